"""The aiosmtpd handler of `npm run dev`, which prints each mail instead of delivering it."""

import email
import email.policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session


def get_plain_text(message: EmailMessage) -> str:
    body = message.get_body(("plain",))
    return str(body.get_content()).replace("\r\n", "\n") if body else ""


class MailPrinter:
    async def handle_DATA(  # noqa: N802 (aiosmtpd's name)
        self, server: SMTP, session: Session, envelope: Envelope
    ) -> str:
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        print(f"To: {message['To']}\nSubject: {message['Subject']}\n\n{get_plain_text(message)}")
        return "250 OK"
