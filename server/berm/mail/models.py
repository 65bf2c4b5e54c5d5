from sqlalchemy.orm import Mapped

from berm.database import Base, InsertionTime, UuidPrimaryKey


class QueuedMail(Base):
    """A mail that the SMTP server has not accepted yet."""

    __tablename__ = "queued_mails"

    id: Mapped[UuidPrimaryKey]
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[InsertionTime]
