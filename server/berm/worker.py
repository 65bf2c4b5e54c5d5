"""The background worker: `arq berm.worker.WorkerSettings`."""

from contextlib import AsyncExitStack
from dataclasses import replace

from arq.connections import RedisSettings

from berm.auth import jobs as auth_jobs
from berm.config import Settings, load_settings
from berm.jobs import JobContext
from berm.mail import jobs as mail_jobs
from berm.notices import jobs as notice_jobs
from berm.resources import open_resources

settings = load_settings(Settings)
exit_stack = AsyncExitStack()


async def open_worker_resources(context: JobContext) -> None:
    context["resources"] = await exit_stack.enter_async_context(open_resources(settings))


async def close_worker_resources(context: JobContext) -> None:
    await exit_stack.aclose()


class WorkerSettings:
    functions = (*auth_jobs.FUNCTIONS, *mail_jobs.FUNCTIONS, *notice_jobs.FUNCTIONS)
    # Cron job names are Redis keys, which deployments that share a Redis server must not share.
    cron_jobs = tuple(
        replace(job, name=f"{settings.redis_key_prefix}:{job.name}")
        for job in (*auth_jobs.CRON_JOBS, *mail_jobs.CRON_JOBS, *notice_jobs.CRON_JOBS)
    )
    redis_settings = RedisSettings.from_dsn(str(settings.redis_url))
    queue_name = settings.queue_name
    on_startup = open_worker_resources
    on_shutdown = close_worker_resources
    poll_delay = 0.1
    job_timeout = 60
    health_check_interval = 30
    # A kept result would prevent a sweep from queueing the same job identifier again.
    keep_result = 0
