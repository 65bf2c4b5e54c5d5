from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from berm.moderation.models import TrackReportReason
from berm.ratings.schemas import Rating
from berm.schemas import BlankAsNone, Email, Page, RequestModel, ResponseModel, SingleLine
from berm.tracks.models import TrackStatus, TrackType

ReportMessage = Annotated[str | None, Field(max_length=500), BlankAsNone]


class ClaimCreate(RequestModel):
    message: str = Field(min_length=1, max_length=1000)
    contact: Annotated[
        str,
        Field(min_length=1, max_length=200, description="How to reach the claimant, as free text"),
        SingleLine,
    ]


class TrackReportCreate(RequestModel):
    reason: TrackReportReason
    message: ReportMessage = None


class RatingReportCreate(RequestModel):
    message: ReportMessage = None


class TrackRejection(RequestModel):
    reason: str = Field(min_length=1, max_length=500)


class AdministratorAssignment(RequestModel):
    email: Email


class RatingVisibility(RequestModel):
    hidden: bool


class OwnClaim(ResponseModel):
    track_id: UUID
    created_at: datetime


class ModerationCounts(ResponseModel):
    pending_track_count: int
    claim_count: int
    report_count: int
    orphaned_track_count: int
    total_count: int


class UserContact(ResponseModel):
    id: UUID
    display_name: str
    email: str
    phone: str | None


class ModerationTrack(ResponseModel):
    """GET /tracks/{id} gives a platform administrator the other fields, whatever the status."""

    id: UUID
    name: str
    type: TrackType
    status: TrackStatus
    locality: str | None
    lat: float
    lng: float
    photo_key: str | None
    phone: str | None
    email: str | None
    website: str | None
    rejection_reason: str | None
    orphaned_at: datetime | None = Field(description="When the last administrator left")
    updated_at: datetime
    administrators: list[UserContact]


class ModerationTrackPage(Page[ModerationTrack]):
    pass


class ModerationRatingPage(Page[Rating]):
    pass


class Claim(ResponseModel):
    id: UUID
    track: ModerationTrack
    claimant: UserContact
    message: str
    contact: str
    created_at: datetime


class ClaimPage(Page[Claim]):
    pass


class Report(ResponseModel):
    """A report on a track has a `reason`. A report on one of its ratings has a `rating`."""

    id: UUID
    track: ModerationTrack
    reason: TrackReportReason | None
    rating: Rating | None
    reporter: UserContact
    message: str | None
    created_at: datetime


class ReportPage(Page[Report]):
    pass
