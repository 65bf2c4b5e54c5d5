"""What the packages' worker functions share."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select

from berm.resources import Resources

JobContext = dict[Any, Any]

# The seconds of each minute at which the sweeps run.
SWEEP_SECONDS = set(range(0, 60, 10))
SWEEP_BATCH_SIZE = 1000


def get_job_resources(context: JobContext) -> Resources:
    resources: Resources = context["resources"]
    return resources


async def enqueue_pending_jobs(
    context: JobContext, function_name: str, pending_ids: Select[UUID]
) -> None:
    """Queue `function_name` for each row whose job Redis lost or whose tries ran out."""
    resources = get_job_resources(context)
    async with resources.database.read() as session:
        row_ids = (await session.scalars(pending_ids.limit(SWEEP_BATCH_SIZE))).all()
    for row_id in row_ids:
        await resources.enqueue_job(function_name, row_id)
