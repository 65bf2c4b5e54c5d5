"""Running the worker's functions inside a test."""

from arq import Worker

from berm.auth import jobs as auth_jobs
from berm.mail import jobs as mail_jobs
from berm.notices import jobs as notice_jobs


async def run_queued_jobs(resources):
    """Run an arq worker until the queue is empty."""
    worker = Worker(
        functions=[*auth_jobs.FUNCTIONS, *mail_jobs.FUNCTIONS, *notice_jobs.FUNCTIONS],
        redis_pool=resources.redis,
        queue_name=resources.settings.queue_name,
        ctx={"resources": resources},
        burst=True,
        poll_delay=0.01,
        keep_result=0,
        handle_signals=False,
    )
    await worker.main()
