"""SMTP delivery from a worker function."""

import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote

import aiosmtplib
from arq import Retry
from pydantic import HttpUrl

from berm.config import Settings
from berm.jobs import JobContext, get_job_resources

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 15
FIRST_PERMANENT_FAILURE_CODE = 500


def encode_domain(address: str) -> str:
    """Write the domain of `address` in Punycode, because many SMTP servers lack SMTPUTF8."""
    local_part, _, domain = address.rpartition("@")
    return f"{local_part}@{HttpUrl(f'https://{domain}').host}"


def build_message(settings: Settings, recipient: str, subject: str, body: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = settings.mail_from or f"Berm <no-reply@{settings.public_url.host}>"
    message["To"] = encode_domain(recipient)
    message["Subject"] = " ".join(subject.split())
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=settings.public_url.host)
    message.set_content(body)
    return message


def create_retry(context: JobContext) -> Retry:
    return Retry(defer=2 * context["job_try"])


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
    except aiosmtplib.SMTPRecipientsRefused as error:
        # Only the code is logged, because the error holds the recipient's address.
        code = error.recipients[0].code
        logger.warning("SMTP refused the recipient of job %s with %d", context["job_id"], code)
        if code < FIRST_PERMANENT_FAILURE_CODE:
            raise create_retry(context) from None
    except aiosmtplib.SMTPException as error:
        logger.warning("SMTP delivery failed in job %s: %r", context["job_id"], error)
        raise create_retry(context) from None
