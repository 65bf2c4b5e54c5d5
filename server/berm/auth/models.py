from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, String, true
from sqlalchemy.orm import Mapped, mapped_column

from berm.database import Base, InsertionTime, UuidPrimaryKey


class Role(StrEnum):
    RIDER = "rider"
    PLATFORM_ADMIN = "platform_admin"


class Units(StrEnum):
    KM = "km"
    MI = "mi"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("char_length(display_name) >= 2", "display_name_length"),)

    id: Mapped[UuidPrimaryKey]
    # Stored in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[str] = mapped_column(String(40))
    phone: Mapped[str | None]
    role: Mapped[Role] = mapped_column(server_default=Role.RIDER)
    units: Mapped[Units] = mapped_column(server_default=Units.KM)
    notifications_enabled: Mapped[bool] = mapped_column(server_default=true())
    created_at: Mapped[InsertionTime]


class SignIn(Base):
    """One signed-in device. Deleting the row revokes all of the device's tokens."""

    __tablename__ = "sign_ins"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    push_token: Mapped[str | None]
    refreshed_at: Mapped[InsertionTime]


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    sign_in_id: Mapped[UUID] = mapped_column(ForeignKey(SignIn.id, ondelete="CASCADE"), index=True)
    # The token that was exchanged for this one.
    predecessor_hash: Mapped[bytes | None]


class PasswordReset(Base):
    """A request for a reset link. The worker adds the token if `email` has an account."""

    __tablename__ = "password_resets"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(index=True)
    token_hash: Mapped[bytes | None] = mapped_column(unique=True)
    created_at: Mapped[InsertionTime]
    # Null until the SMTP server has accepted the mail.
    sent_at: Mapped[datetime | None]
    expires_at: Mapped[datetime | None]
