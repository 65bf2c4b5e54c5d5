from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from berm.auth.models import Role, Units
from berm.auth.schemas import CurrentPassword, DisplayName, NewPassword, Tokens
from berm.schemas import BlankAsNone, PhoneNumber, RequestModel, ResponseModel
from berm.tracks.schemas import TrackDetail, TrackSummary


class Profile(ResponseModel):
    id: UUID
    email: str
    display_name: str
    phone: str | None
    role: Role
    units: Units
    notifications_enabled: bool
    created_at: datetime
    followed_track_ids: list[UUID]
    administered_track_ids: list[UUID]
    pending_tracks: list[TrackSummary]
    hidden_author_count: int


class AuthResponse(Tokens):
    user: Profile


class ProfileUpdate(RequestModel):
    """An omitted field is unchanged. A null removes the phone, and leaves the others unchanged."""

    display_name: DisplayName | None = None
    phone: Annotated[PhoneNumber | None, BlankAsNone] = None
    units: Units | None = None
    notifications_enabled: bool | None = None


class PasswordChange(RequestModel):
    current_password: CurrentPassword
    new_password: NewPassword


class AccountDeletion(RequestModel):
    password: CurrentPassword


class PushTokenUpdate(RequestModel):
    push_token: str | None = Field(max_length=200)


class AdministeredTrack(ResponseModel):
    track: TrackDetail
    follower_count: int
    last_notice_read_count: int | None
