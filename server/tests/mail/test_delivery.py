import pytest
from arq import Retry

from berm.mail.jobs import send_queued_mail, sweep_queued_mails
from berm.mail.models import QueuedMail
from berm.mail.service import queue_mail
from tests.support.jobs import run_queued_jobs

RECIPIENT = "marta@example.com"


@pytest.fixture
def context(resources):
    return {"resources": resources, "job_id": "test", "job_try": 1}


async def store_mail(database, subject="Hello", recipient=RECIPIENT):
    async with database.begin() as session:
        return queue_mail(session, recipient=recipient, subject=subject, body="Głażewo")


async def is_queued(database, mail_id):
    async with database.read() as session:
        return await session.get(QueuedMail, mail_id) is not None


async def test_sweep_delivers_a_queued_mail_once(context, resources, mailbox):
    await store_mail(resources.database)

    for _ in range(2):
        await sweep_queued_mails(context)
        await run_queued_jobs(resources)

    assert [message.get_content().strip() for message in mailbox] == ["Głażewo"]


async def test_line_break_in_the_subject_adds_no_header(context, database, mailbox):
    mail_id = await store_mail(database, subject="Hello\r\nBcc: other@example.com")

    await send_queued_mail(context, mail_id)

    assert mailbox[0]["Subject"] == "Hello Bcc: other@example.com"
    assert mailbox[0]["Bcc"] is None


async def test_mail_is_retried_while_the_smtp_server_is_unreachable(context, database):
    mail_id = await store_mail(database)

    with pytest.raises(Retry):
        await send_queued_mail(context, mail_id)

    assert await is_queued(database, mail_id)


@pytest.mark.usefixtures("mailbox")
async def test_temporary_refusal_is_retried(context, database, smtp_listener):
    smtp_listener.recipient_reply = "450 Try again later"
    mail_id = await store_mail(database)

    with pytest.raises(Retry):
        await send_queued_mail(context, mail_id)

    assert await is_queued(database, mail_id)


@pytest.mark.usefixtures("mailbox")
async def test_mail_to_a_missing_mailbox_is_dropped(context, database, smtp_listener):
    smtp_listener.recipient_reply = "550 No such user"
    mail_id = await store_mail(database)

    await send_queued_mail(context, mail_id)

    assert not await is_queued(database, mail_id)


@pytest.mark.usefixtures("mailbox")
async def test_refusal_is_logged_without_the_recipient(context, database, smtp_listener, caplog):
    smtp_listener.recipient_reply = f"550 <{RECIPIENT}>: No such user"
    mail_id = await store_mail(database)

    await send_queued_mail(context, mail_id)

    assert "550" in caplog.text
    assert RECIPIENT not in caplog.text


async def test_international_domain_is_sent_in_punycode(context, database, mailbox):
    mail_id = await store_mail(database, recipient="jan@müller.example")

    await send_queued_mail(context, mail_id)

    assert mailbox[0]["To"] == "jan@xn--mller-kva.example"
