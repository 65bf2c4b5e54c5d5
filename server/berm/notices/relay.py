"""Delivery of notice changes to the WebSockets of one API process.

A Redis message only signals that something changed. The relay then reads the changes after each
subscriber's position from PostgreSQL, so a repeated signal sends nothing twice, and a lost signal
delays a change only until the next signal or heartbeat.
"""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator, Mapping, Sequence
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from fastapi import FastAPI
from redis import RedisError
from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.models import SignIn, User
from berm.notices.schemas import HeartbeatFrame
from berm.notices.updates import SELECT_CHANGES, build_frame
from berm.pagination import AnyRow
from berm.resources import Resources

logger = logging.getLogger(__name__)

UNAUTHENTICATED_CLOSE_CODE = 4401
RETRY_DELAY_SECONDS = 1

SELECT_RECIPIENTS = (
    select(SignIn.id, User.notifications_enabled)
    .join(User)
    .where(SignIn.id == any_(bindparam("sign_in_ids", type_=ARRAY(Uuid))))
)
HEARTBEAT_FRAME = HeartbeatFrame().model_dump_json()


@dataclass(eq=False)
class Subscriber:
    sign_in_id: UUID
    # The change sequence up to which frames have been queued.
    position: int
    # Serialized frames, and finally a close code.
    outbox: asyncio.Queue[str | int] = field(default_factory=asyncio.Queue)


async def signal_relays(resources: Resources) -> None:
    """Make every API process read the changes. If Redis fails, their next heartbeat does."""
    try:
        await resources.redis.publish(resources.settings.notice_channel, "")
    except RedisError as error:
        logger.warning("The notice relays were not signalled: Redis failed: %s", error)


def queue_change(change: AnyRow, recipients: Mapping[Subscriber, AnyRow]) -> None:
    """Queue a row of SELECT_CHANGES for the subscribers that have not had it."""
    sequence = change.change_sequence
    alerting_frame = build_frame(change, may_alert=True).model_dump_json()
    silent_frame = build_frame(change, may_alert=False).model_dump_json()
    for subscriber, recipient in recipients.items():
        if subscriber.position < sequence:
            subscriber.position = sequence
            may_alert = recipient.notifications_enabled
            subscriber.outbox.put_nowait(alerting_frame if may_alert else silent_frame)


class NoticeRelay:
    def __init__(self, resources: Resources) -> None:
        self._resources = resources
        self._subscribers: set[Subscriber] = set()
        self._change_signal = asyncio.Event()
        self._is_heartbeat_due = False

    @contextmanager
    def subscribe(self, sign_in_id: UUID, position: int) -> Iterator[Subscriber]:
        subscriber = Subscriber(sign_in_id, position)
        self._subscribers.add(subscriber)
        # A change may have been signalled since `position` was read.
        self._change_signal.set()
        try:
            yield subscriber
        finally:
            self._subscribers.discard(subscriber)

    async def receive_signals(self) -> None:
        settings = self._resources.settings
        while True:
            try:
                async with self._resources.redis.pubsub() as pubsub:
                    await pubsub.subscribe(settings.notice_channel)
                    while True:
                        # The confirmation of a subscription is a signal too: it ends an outage.
                        if await pubsub.get_message(timeout=settings.notice_heartbeat_seconds):
                            self._change_signal.set()
                        else:
                            await pubsub.ping()
            except RedisError as error:
                logger.warning("The notice relay is not subscribed: Redis failed: %s", error)
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def schedule_heartbeats(self) -> None:
        while True:
            await asyncio.sleep(self._resources.settings.notice_heartbeat_seconds)
            self._is_heartbeat_due = True
            self._change_signal.set()

    async def dispatch_frames(self) -> None:
        while True:
            await self._change_signal.wait()
            self._change_signal.clear()
            with_heartbeat, self._is_heartbeat_due = self._is_heartbeat_due, False
            subscribers = list(self._subscribers)
            try:
                if subscribers:
                    await self._queue_frames(subscribers, with_heartbeat=with_heartbeat)
            except Exception as error:
                # The positions are unchanged, so the next attempt finds the same changes.
                logger.error("The notice relay failed to read the changes: %r", error)
                await asyncio.sleep(RETRY_DELAY_SECONDS)
                self._change_signal.set()

    async def _queue_frames(
        self, subscribers: Sequence[Subscriber], *, with_heartbeat: bool
    ) -> None:
        after = min(subscriber.position for subscriber in subscribers)
        async with self._resources.database.read() as session:
            changes = (await session.execute(SELECT_CHANGES, {"after": after})).all()
            if not changes and not with_heartbeat:
                return
            recipients = await self._load_recipients(session, subscribers)
        for change in changes:
            queue_change(change, recipients)
        if with_heartbeat:
            for subscriber in recipients:
                subscriber.outbox.put_nowait(HEARTBEAT_FRAME)

    async def _load_recipients(
        self, session: AsyncSession, subscribers: Sequence[Subscriber]
    ) -> dict[Subscriber, AnyRow]:
        """Return each subscriber's row of SELECT_RECIPIENTS. Close those whose sign-in ended."""
        sign_in_ids = [subscriber.sign_in_id for subscriber in subscribers]
        rows = await session.execute(SELECT_RECIPIENTS, {"sign_in_ids": sign_in_ids})
        row_by_sign_in_id = {row.id: row for row in rows}
        recipients: dict[Subscriber, AnyRow] = {}
        for subscriber in subscribers:
            if row := row_by_sign_in_id.get(subscriber.sign_in_id):
                recipients[subscriber] = row
            else:
                subscriber.outbox.put_nowait(UNAUTHENTICATED_CLOSE_CODE)
                self._subscribers.discard(subscriber)
        return recipients


@asynccontextmanager
async def run_relay(app: FastAPI, resources: Resources) -> AsyncIterator[None]:
    relay = app.state.notice_relay = NoticeRelay(resources)
    loops = (relay.receive_signals, relay.schedule_heartbeats, relay.dispatch_frames)
    tasks = {asyncio.create_task(run_loop()) for run_loop in loops}
    try:
        yield
    finally:
        # Python 3.11's `asyncio.wait_for`, which the clients use, can swallow a cancellation.
        while tasks:
            for task in tasks:
                task.cancel()
            _, tasks = await asyncio.wait(tasks, timeout=RETRY_DELAY_SECONDS)
