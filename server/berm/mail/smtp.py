"""SMTP delivery from a worker function."""

import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote

import aiosmtplib
from arq import Retry

from berm.config import Settings
from berm.jobs import JobContext, get_job_resources

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 15
FIRST_PERMANENT_FAILURE_CODE = 500


def build_message(settings: Settings, recipient: str, subject: str, body: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = settings.mail_from or f"Berm <no-reply@{settings.public_url.host}>"
    message["To"] = recipient
    message["Subject"] = " ".join(subject.split())
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=settings.public_url.host)
    message.set_content(body)
    return message


def is_recipient_rejected(error: aiosmtplib.SMTPException) -> bool:
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused) and all(
        refusal.code >= FIRST_PERMANENT_FAILURE_CODE for refusal in error.recipients
    )


async def send_mail(context: JobContext, *, recipient: str, subject: str, body: str) -> None:
    """Send a plain-text mail. Raise arq's Retry unless it was accepted or can never be."""
    settings = get_job_resources(context).settings
    url = settings.smtp_url
    try:
        await aiosmtplib.send(
            build_message(settings, recipient, subject, body),
            hostname=url.host,
            port=url.port,
            username=url.username and unquote(url.username),
            password=url.password and unquote(url.password),
            use_tls=url.scheme == "smtps",
            start_tls=url.scheme == "smtp+starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except aiosmtplib.SMTPException as error:
        logger.warning("SMTP delivery failed in job %s: %r", context["job_id"], error)
        if not is_recipient_rejected(error):
            raise Retry(defer=2 * context["job_try"]) from None
