from uuid import UUID

from arq import cron
from sqlalchemy import func, select, update

from berm.auth.models import User
from berm.jobs import SWEEP_SECONDS, JobContext, enqueue_pending_jobs, get_job_resources
from berm.notices.models import TrackNotice
from berm.notices.relay import signal_relays

FAN_OUT_JOB = "fan_out_notice"

IS_UNCOUNTED = TrackNotice.recipient_count.is_(None)


async def fan_out_notice(ctx: JobContext, notice_id: UUID) -> None:
    """Signal every API process's relay, then record the number of recipients."""
    resources = get_job_resources(ctx)
    await signal_relays(resources)

    is_pending = (TrackNotice.id == notice_id) & IS_UNCOUNTED
    async with resources.database.begin() as session:
        sent_at = await session.scalar(select(TrackNotice.sent_at).where(is_pending))
        if sent_at is None:
            return
        # A separate statement, so that the notice's row is not locked during the slow count.
        recipient_count = await session.scalar(
            select(func.count()).where(User.notifications_enabled, User.created_at <= sent_at)
        )
        await session.execute(
            update(TrackNotice).where(is_pending).values(recipient_count=recipient_count)
        )


async def sweep_notices(ctx: JobContext) -> None:
    await enqueue_pending_jobs(ctx, FAN_OUT_JOB, select(TrackNotice.id).where(IS_UNCOUNTED))


FUNCTIONS = [fan_out_notice]
CRON_JOBS = [cron(sweep_notices, second=SWEEP_SECONDS, run_at_startup=True)]
