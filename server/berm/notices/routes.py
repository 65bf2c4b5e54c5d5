from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query, WebSocket

from berm.auth.dependencies import CurrentCaller, PollingCaller
from berm.cursors import CursorParameter
from berm.dependencies import AppResources, ReadSession, WriteSession
from berm.notices import inbox, queries, service, updates
from berm.notices.jobs import FAN_OUT_JOB
from berm.notices.models import NoticeCategory
from berm.notices.relay import signal_relays
from berm.notices.schemas import (
    MAX_SEQUENCE,
    InboxPage,
    InboxStatus,
    NoticeCreate,
    NoticePage,
    NoticeReadRequest,
    NoticeUpdates,
    SentNotice,
    SentNoticePage,
)
from berm.notices.websocket import serve_socket

router = APIRouter(tags=["notices"])


@router.get("/notices")
async def list_inbox(
    caller: CurrentCaller,
    session: ReadSession,
    category: NoticeCategory | None = None,
    cursor: CursorParameter = None,
) -> InboxPage:
    """The notices sent since the account was created, newest first."""
    return await inbox.list_inbox(session, caller.user_id, category, cursor)


@router.post("/notices/read")
async def mark_notices_read(
    body: NoticeReadRequest, caller: CurrentCaller, session: WriteSession
) -> InboxStatus:
    if body.notice_ids is not None:
        await inbox.mark_notices_read(session, caller.user_id, body.notice_ids)
    if body.through_sequence is not None:
        await inbox.mark_all_read(session, caller.user_id, body.through_sequence)
    return await inbox.get_inbox_status(session, caller.user_id)


@router.get("/notices/updates")
async def list_notice_updates(
    caller: PollingCaller,
    session: ReadSession,
    after: Annotated[int | None, Query(ge=0, le=MAX_SEQUENCE)] = None,
) -> NoticeUpdates:
    """The changes after `after`, or only the current position without it. Takes a poll token."""
    return await updates.list_updates(session, caller.user_id, after)


@router.websocket("/notices/websocket")
async def stream_notices(websocket: WebSocket, resources: AppResources) -> None:
    await serve_socket(websocket, resources)


@router.get("/tracks/{track_id}/notices")
async def list_track_notices(
    track_id: UUID, caller: CurrentCaller, session: ReadSession, cursor: CursorParameter = None
) -> NoticePage:
    """The track's notices, newest first, including withdrawn ones."""
    return await queries.list_track_notices(session, caller, track_id, cursor)


@router.get("/tracks/{track_id}/sent-notices")
async def list_sent_notices(
    track_id: UUID, caller: CurrentCaller, session: ReadSession, cursor: CursorParameter = None
) -> SentNoticePage:
    return await queries.list_sent_notices(session, caller, track_id, cursor)


@router.post("/tracks/{track_id}/notices", status_code=201)
async def send_notice(
    track_id: UUID,
    body: NoticeCreate,
    caller: CurrentCaller,
    resources: AppResources,
    session: WriteSession,
    background_tasks: BackgroundTasks,
) -> SentNotice:
    """Send a notice to every rider. A replay by its sender answers with the stored notice."""
    await service.send_notice(session, caller, track_id, body)
    background_tasks.add_task(resources.enqueue_job, FAN_OUT_JOB, body.id)
    return await queries.get_sent_notice(session, body.id)


@router.post("/notices/{notice_id}/withdrawal")
async def withdraw_notice(
    notice_id: UUID,
    caller: CurrentCaller,
    resources: AppResources,
    session: WriteSession,
    background_tasks: BackgroundTasks,
) -> SentNotice:
    await service.withdraw_notice(session, caller, notice_id)
    background_tasks.add_task(signal_relays, resources)
    return await queries.get_sent_notice(session, notice_id)


@router.post("/notices/{notice_id}/closure-end")
async def end_closure(
    notice_id: UUID,
    caller: CurrentCaller,
    resources: AppResources,
    session: WriteSession,
    background_tasks: BackgroundTasks,
) -> SentNotice:
    await service.end_closure(session, caller, notice_id)
    background_tasks.add_task(signal_relays, resources)
    return await queries.get_sent_notice(session, notice_id)
