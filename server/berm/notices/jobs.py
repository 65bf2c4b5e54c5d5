from arq.cron import CronJob
from arq.typing import WorkerCoroutine

FUNCTIONS: list[WorkerCoroutine] = []
CRON_JOBS: list[CronJob] = []
