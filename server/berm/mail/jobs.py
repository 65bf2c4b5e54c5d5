from datetime import timedelta
from uuid import UUID

from arq import cron
from sqlalchemy import delete, func, select

from berm.jobs import SWEEP_SECONDS, JobContext, enqueue_pending_jobs, get_job_resources
from berm.mail.models import QueuedMail
from berm.mail.service import SEND_MAIL_JOB
from berm.mail.smtp import send_mail

# How long an undelivered mail is retried.
DELIVERY_PERIOD = timedelta(days=5)


async def send_queued_mail(ctx: JobContext, mail_id: UUID) -> None:
    database = get_job_resources(ctx).database
    async with database.read() as session:
        mail = await session.get(QueuedMail, mail_id)
    if mail is None:
        return
    await send_mail(ctx, recipient=mail.recipient, subject=mail.subject, body=mail.body)
    async with database.begin() as session:
        await session.execute(delete(QueuedMail).where(QueuedMail.id == mail_id))


async def sweep_queued_mails(ctx: JobContext) -> None:
    async with get_job_resources(ctx).database.begin() as session:
        await session.execute(
            delete(QueuedMail).where(QueuedMail.created_at < func.now() - DELIVERY_PERIOD)
        )
    await enqueue_pending_jobs(ctx, SEND_MAIL_JOB, select(QueuedMail.id))


FUNCTIONS = [send_queued_mail]
CRON_JOBS = [cron(sweep_queued_mails, second=SWEEP_SECONDS, run_at_startup=True)]
