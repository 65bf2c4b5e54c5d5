import re
from collections import Counter
from datetime import date, datetime
from itertools import pairwise
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, HttpUrl, field_validator, model_validator

from berm.schemas import BlankAsNone, Email, PhoneNumber, RequestModel, ResponseModel, SingleLine
from berm.tracks.models import Service, TrackSource, TrackStatus, TrackType

WEEKDAYS = range(1, 8)
MAX_INTERVALS_PER_DAY = 3
MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY
MIN_NAME_LENGTH = 3
MAX_NAME_LENGTH = 80
MAX_WEBSITE_LENGTH = 300
# A colon before a digit introduces a port, not the rest of a URL.
URL_SCHEME_PATTERN = re.compile(r"[a-z][a-z0-9+.-]*:(?!\d)", re.IGNORECASE)


def normalize_website(value: str) -> str:
    """Return an http or https URL, and assume https when `value` has no scheme."""
    url = HttpUrl(value if URL_SCHEME_PATTERN.match(value) else f"https://{value}")
    if "." not in (url.host or "") or url.username or url.password:
        raise ValueError("website must have a domain name and no credentials")
    if len(str(url)) > MAX_WEBSITE_LENGTH:
        raise ValueError(f"website must have at most {MAX_WEBSITE_LENGTH} characters once encoded")
    return str(url)


TrackName = Annotated[
    str, Field(min_length=MIN_NAME_LENGTH, max_length=MAX_NAME_LENGTH), SingleLine
]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Website = Annotated[str, Field(max_length=MAX_WEBSITE_LENGTH), AfterValidator(normalize_website)]
TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class OpeningHoursInput(RequestModel):
    """An interval whose `closes` is not after its `opens` ends on the next day. Monday is 1."""

    weekday: int = Field(ge=1, le=7)
    opens: TimeOfDay | None = None
    closes: TimeOfDay | None = None
    closed: bool = False

    @model_validator(mode="after")
    def validate_times(self) -> Self:
        if self.closed:
            self.opens = self.closes = None
        elif self.opens is None or self.closes is None:
            raise ValueError("opens and closes are required unless closed is true")
        return self


def parse_minutes(time_of_day: str) -> int:
    hour, minute = time_of_day.split(":")
    return int(hour) * 60 + int(minute)


def has_overlap(hours: list[OpeningHoursInput]) -> bool:
    """Return whether an interval ends after the next one starts. Monday follows Sunday."""
    intervals = []
    for row in hours:
        if row.opens and row.closes:
            opens, closes = parse_minutes(row.opens), parse_minutes(row.closes)
            duration = (closes - opens) % MINUTES_PER_DAY or MINUTES_PER_DAY
            for week_start in (0, MINUTES_PER_WEEK):
                start = week_start + row.weekday * MINUTES_PER_DAY + opens
                intervals.append((start, start + duration))
    return any(end > next_start for (_, end), (next_start, _) in pairwise(sorted(intervals)))


class TrackFields(RequestModel):
    name: TrackName
    type: TrackType
    lat: Latitude
    lng: Longitude
    description: str = Field(default="", max_length=3000)
    price_text: str = Field(default="", max_length=200)
    hours: list[OpeningHoursInput] = Field(
        default=[], max_length=len(WEEKDAYS) * MAX_INTERVALS_PER_DAY
    )
    hours_note: Annotated[str | None, Field(max_length=200), BlankAsNone] = None
    services: list[Service] = Field(default=[], max_length=len(Service))
    photographer: Annotated[str | None, Field(max_length=80), BlankAsNone] = None
    phone: Annotated[PhoneNumber | None, BlankAsNone] = None
    email: Annotated[Email | None, BlankAsNone] = None
    website: Annotated[Website | None, BlankAsNone] = None

    @field_validator("hours")
    @classmethod
    def complete_week(cls, hours: list[OpeningHoursInput]) -> list[OpeningHoursInput]:
        """Mark the weekdays without rows as closed. An empty list means unknown and stays empty."""
        if not hours:
            return hours
        row_counts = Counter(row.weekday for row in hours)
        if max(row_counts.values()) > MAX_INTERVALS_PER_DAY:
            raise ValueError(f"a weekday has at most {MAX_INTERVALS_PER_DAY} intervals")
        if any(row.closed and row_counts[row.weekday] > 1 for row in hours):
            raise ValueError("a closed weekday has no other rows")
        if has_overlap(hours):
            raise ValueError("intervals must not overlap")
        missing_weekdays = [weekday for weekday in WEEKDAYS if weekday not in row_counts]
        return hours + [OpeningHoursInput(weekday=day, closed=True) for day in missing_weekdays]


class TrackCreate(TrackFields):
    id: UUID


class TrackUpdate(TrackFields):
    version: int


class OpeningHours(ResponseModel):
    weekday: int
    opens: str | None
    closes: str | None
    closed: bool


class Closure(ResponseModel):
    """Without firstDay it lasts 7 days from sentAt; with firstDay alone, until further notice."""

    notice_id: UUID
    title: str
    sent_at: datetime
    first_day: date | None
    last_day: date | None


class TrackSummary(ResponseModel):
    id: UUID
    name: str
    type: TrackType
    lat: float
    lng: float
    locality: str | None
    time_zone: str
    hours: list[OpeningHours]
    services: list[Service]
    price_text: str
    phone: str | None
    photo_key: str | None
    rating_avg: float
    rating_count: int
    closures: list[Closure]


class TrackDetail(TrackSummary):
    description: str
    hours_note: str | None
    photographer: str | None
    email: str | None
    website: str | None
    video_key: str | None
    status: TrackStatus
    rejection_reason: str | None
    version: int
    has_administrator: bool
    details_confirmed_at: datetime | None
    source: TrackSource | None
    share_url: str


class CatalogPage(ResponseModel):
    tracks: list[TrackSummary]
    removed_ids: list[UUID]
    cursor: str
    has_more: bool
    remaining_count: int


class UtcOffset(ResponseModel):
    starts_at: int = Field(description="Seconds since the Unix epoch")
    offset_minutes: int


class TimeZoneOffsets(ResponseModel):
    time_zone: str
    offsets: list[UtcOffset]
