"""Opaque pagination cursors: a typed tuple, as JSON, in URL-safe Base64."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import Annotated, Generic, TypeVar

from fastapi import Query
from pydantic import Field, TypeAdapter

from berm.errors import FieldErrorCode, InvalidInputError

PositionT = TypeVar("PositionT")

CursorParameter = Annotated[str | None, Query(max_length=200)]
# A position component that fits PostgreSQL's bigint.
SequenceNumber = Annotated[int, Field(ge=0, lt=2**63)]


class CursorCodec(Generic[PositionT]):
    def __init__(self, position_type: type[PositionT]) -> None:
        self._adapter = TypeAdapter(position_type)

    def encode(self, position: PositionT) -> str:
        return urlsafe_b64encode(self._adapter.dump_json(position)).decode()

    def decode(self, cursor: str) -> PositionT:
        try:
            return self._adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError:
            raise InvalidInputError(
                "cursor was not issued by this route.", fields={"cursor": FieldErrorCode.INVALID}
            ) from None
