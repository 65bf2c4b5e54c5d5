from datetime import date, datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, RootModel, ValidationInfo, field_validator, model_validator

from berm.notices.models import NoticeCategory
from berm.schemas import Page, RequestModel, ResponseModel, SingleLine
from berm.tracks.schemas import TrackSummary

# The largest integer that JavaScript represents exactly.
MAX_SEQUENCE = 2**53 - 1


class NoticeCreate(RequestModel):
    """Only a closure has days, in the track's time zone. firstDay alone has no end."""

    id: UUID = Field(description="Chosen by the client, so that a retry never sends twice")
    category: NoticeCategory
    title: Annotated[str, Field(min_length=1, max_length=60), SingleLine]
    body: str = Field(min_length=1, max_length=500)
    first_day: date | None = None
    last_day: date | None = None

    @field_validator("first_day")
    @classmethod
    def validate_first_day(cls, first_day: date | None, info: ValidationInfo) -> date | None:
        if first_day and info.data.get("category") is not NoticeCategory.CLOSURE:
            raise ValueError("firstDay requires the category closure")
        return first_day

    @field_validator("last_day")
    @classmethod
    def validate_last_day(cls, last_day: date | None, info: ValidationInfo) -> date | None:
        first_day = info.data.get("first_day")
        if last_day and (first_day is None or last_day < first_day):
            raise ValueError("lastDay requires a firstDay that is not later")
        return last_day


class NoticeReadRequest(RequestModel):
    """Either the notices that were opened, or an inbox's latestSequence for "Mark all read"."""

    notice_ids: list[UUID] | None = Field(default=None, max_length=100)
    through_sequence: int | None = Field(default=None, ge=0, le=MAX_SEQUENCE)

    @model_validator(mode="after")
    def validate_single_choice(self) -> Self:
        if (self.notice_ids is None) == (self.through_sequence is None):
            raise ValueError("exactly one of noticeIds and throughSequence is required")
        return self


class Notice(ResponseModel):
    id: UUID
    sequence: int
    track_id: UUID
    track_name: str
    category: NoticeCategory
    title: str
    body: str
    sent_at: datetime
    first_day: date | None
    last_day: date | None
    withdrawn_at: datetime | None
    closure_ended_at: datetime | None


class NoticePage(Page[Notice]):
    pass


class InboxNotice(Notice):
    is_read: bool = Field(description="Always true for a withdrawn notice")


class InboxStatus(ResponseModel):
    unread_count: int = Field(description="Across all categories, and at most 100")
    latest_sequence: int = Field(description='The throughSequence for "Mark all read"')


class InboxPage(Page[InboxNotice], InboxStatus):
    followed: list[InboxNotice] = Field(
        description="Recent notices of followed tracks, on the first page only. Not in `items`."
    )


class SentNotice(Notice):
    recipient_count: int | None = Field(description="Null until the worker has counted")
    read_count: int


class NoticeQuota(ResponseModel):
    limit: int
    remaining: int
    next_available_at: datetime | None = Field(description="Null unless `remaining` is 0")


class SentNoticePage(Page[SentNotice]):
    quota: NoticeQuota


class NoticeFrame(ResponseModel):
    """A notice that was sent, withdrawn or ended, in its current state."""

    type: Literal["notice"] = "notice"
    notice: Notice
    track: TrackSummary | None = Field(description="Null if the track is no longer published")
    should_alert: bool = Field(
        description="The notice is new, its track is published, and notifications are on"
    )


class NoticeUpdates(ResponseModel):
    frames: list[NoticeFrame] = Field(description="Oldest first, and at most 7 days old")
    after: int = Field(description="The `after` of the next request")
    has_more: bool


class AuthenticateFrame(RequestModel):
    """The client's first and only frame on /notices/websocket.

    Close code 4401 means that the token was refused or that its sign-in has ended.
    """

    access_token: str = Field(max_length=1000)


class ReadyFrame(ResponseModel):
    """Every later change follows once, in order. GET /notices/updates has the earlier ones."""

    type: Literal["ready"] = "ready"
    heartbeat_seconds: float


class HeartbeatFrame(ResponseModel):
    type: Literal["heartbeat"] = "heartbeat"


class ServerFrame(RootModel[ReadyFrame | HeartbeatFrame | NoticeFrame]):
    """A frame that the server sends on /notices/websocket."""
