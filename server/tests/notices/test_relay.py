import asyncio

from berm.notices.relay import run_relay
from tests.support.notices import FRAME_TIMEOUT_SECONDS


async def test_relay_stops_at_any_point_of_its_subscription(app, resources):
    tasks_before = asyncio.all_tasks()

    async with asyncio.timeout(FRAME_TIMEOUT_SECONDS):
        for iteration_count in range(40):
            async with run_relay(app, resources):
                for _ in range(iteration_count):
                    await asyncio.sleep(0)

    remaining_tasks = asyncio.all_tasks() - tasks_before
    assert [task for task in remaining_tasks if "NoticeRelay" in repr(task)] == []
