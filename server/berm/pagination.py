"""Keyset pagination of a statement."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import Row, Select, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from berm.cursors import CursorCodec

PAGE_SIZE = 20

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]

TIME_AND_ID_CODEC = CursorCodec(tuple[AwareDatetime, UUID])


class Paginator:
    """Pages `statement` by `key_columns`, which it must select and which must be unique together.

    Create it at module level: building a statement costs more than executing it.
    """

    def __init__(
        self,
        statement: AnySelect,
        key_columns: Sequence[InstrumentedAttribute[Any]],
        *,
        codec: CursorCodec[Any] = TIME_AND_ID_CODEC,
        descending: bool = False,
    ) -> None:
        self._codec = codec
        self._key_names = [column.key for column in key_columns]
        ordering = [column.desc() if descending else column.asc() for column in key_columns]
        key = tuple_(*key_columns)
        start = tuple_(*(bindparam(f"start_{item.key}", type_=item.type) for item in key_columns))
        # The extra row shows whether another page follows.
        self._first_page = statement.order_by(*ordering).limit(PAGE_SIZE + 1)
        self._later_page = self._first_page.where(key < start if descending else key > start)

    async def load_page(
        self, session: AsyncSession, cursor: str | None, parameters: Mapping[str, object] = {}
    ) -> tuple[Sequence[AnyRow], str | None]:
        """Return the rows after `cursor`, and the cursor of the next page."""
        statement = self._first_page
        if cursor:
            statement = self._later_page
            start = zip(self._key_names, self._codec.decode(cursor), strict=True)
            parameters = {**parameters, **{f"start_{name}": value for name, value in start}}
        rows = (await session.execute(statement, parameters)).all()
        if len(rows) <= PAGE_SIZE:
            return rows, None
        last_key = tuple(getattr(rows[PAGE_SIZE - 1], name) for name in self._key_names)
        return rows[:PAGE_SIZE], self._codec.encode(last_key)
