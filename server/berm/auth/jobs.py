from uuid import UUID

from arq import cron
from sqlalchemy import select

from berm.auth import password_resets
from berm.auth.models import PasswordReset
from berm.auth.sign_ins import delete_idle_sign_ins
from berm.jobs import SWEEP_SECONDS, JobContext, enqueue_pending_jobs, get_job_resources
from berm.mail.smtp import send_mail

RESET_MAIL_SUBJECT = "Reset your Berm password"
RESET_MAIL_BODY = """\
Hello,

Open this link to choose a new password for your Berm account:

{link}

The link works once, for the next hour. If you didn't ask for it, ignore this
mail and your password stays the same.

Berm
"""


async def send_reset_mail(ctx: JobContext, reset_id: UUID) -> None:
    resources = get_job_resources(ctx)
    async with resources.database.begin() as session:
        issued = await password_resets.issue_reset_token(session, reset_id)
    if issued is None:
        return
    email, token = issued
    link = resources.settings.build_public_url(f"/reset-password?token={token}")
    await send_mail(
        ctx, recipient=email, subject=RESET_MAIL_SUBJECT, body=RESET_MAIL_BODY.format(link=link)
    )
    async with resources.database.begin() as session:
        await password_resets.mark_reset_sent(session, reset_id)


async def sweep_password_resets(ctx: JobContext) -> None:
    async with get_job_resources(ctx).database.begin() as session:
        await password_resets.delete_expired_resets(session)
    unsent_ids = select(PasswordReset.id).where(PasswordReset.sent_at.is_(None))
    await enqueue_pending_jobs(ctx, password_resets.SEND_RESET_MAIL_JOB, unsent_ids)


async def sweep_idle_sign_ins(ctx: JobContext) -> None:
    async with get_job_resources(ctx).database.begin() as session:
        await delete_idle_sign_ins(session)


FUNCTIONS = [send_reset_mail]
CRON_JOBS = [
    cron(sweep_password_resets, second=SWEEP_SECONDS, run_at_startup=True),
    cron(sweep_idle_sign_ins, hour=3, minute=0),
]
