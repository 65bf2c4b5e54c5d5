from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from berm.schemas import BlankAsNone, Page, RequestModel, ResponseModel


class RatingInput(RequestModel):
    stars: int = Field(ge=1, le=5, strict=True)
    comment: Annotated[str | None, Field(max_length=500), BlankAsNone] = None


class Rating(ResponseModel):
    id: UUID
    author_id: UUID
    author_name: str
    stars: int
    comment: str | None
    hidden: bool
    updated_at: datetime


class RatingPage(Page[Rating]):
    """`items` is newest first. It omits hidden ratings and the caller's hidden authors."""

    distribution: list[int] = Field(description="The numbers of visible ratings with 1 to 5 stars")
    own_rating: Rating | None = Field(description="Also in `items`, unless it is hidden")
