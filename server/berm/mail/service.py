from uuid import UUID, uuid4

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from berm.mail.models import QueuedMail

SEND_MAIL_JOB = "send_queued_mail"


def queue_mail(session: AsyncSession, *, recipient: str, subject: str, body: str) -> UUID:
    """Store a plain-text mail in the caller's transaction, and return its identifier.

    The next sweep sends it. Enqueue SEND_MAIL_JOB after the commit to send it at once.
    """
    mail = QueuedMail(id=uuid4(), recipient=recipient, subject=subject, body=body)
    session.add(mail)
    return mail.id


async def delete_queued_mails(session: AsyncSession, recipient: str) -> None:
    await session.execute(delete(QueuedMail).where(QueuedMail.recipient == recipient))
