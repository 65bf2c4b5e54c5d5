"""The statements on the gazetteer."""

from typing import Any

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    Double,
    Select,
    Text,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    true,
    union_all,
)

from berm.geocoding.models import PLACE_POINT, PROMINENT_WEIGHT, GazetteerName, GazetteerPlace
from berm.geocoding.ranking import EXACT_MATCH_FACTOR

RESULT_COUNT = 10
MINOR_NAME_SCAN_COUNT = 100
NEAREST_CANDIDATE_COUNT = 8


def _inline_integer(value: int) -> ColumnElement[int]:
    """Put `value` in the SQL text, so that one prepared plan serves every execution."""
    return literal_column(str(value))


def _build_place_search(*conditions: ColumnElement[bool]) -> Select[Any, Any, Any]:
    """Rank the exact matches, the prominent prefix matches and the first other prefix matches."""
    name, weight = GazetteerName.name, GazetteerName.weight
    result_count = _inline_integer(RESULT_COUNT)
    scan_count = _inline_integer(MINOR_NAME_SCAN_COUNT)
    exact_score = cast(weight, BigInteger) * _inline_integer(EXACT_MATCH_FACTOR)
    exact_matches = select(GazetteerName.place_id, exact_score.label("score")).where(
        name == bindparam("prefix"), *conditions
    )
    prefix_matches = select(GazetteerName.place_id, weight).where(
        name > bindparam("prefix"), name < bindparam("prefix_end"), *conditions
    )
    matches = union_all(
        exact_matches,
        prefix_matches.where(weight >= _inline_integer(PROMINENT_WEIGHT)),
        prefix_matches.order_by(name).limit(scan_count),
    ).subquery()
    score = func.max(matches.c.score).label("score")
    best_matches = (
        select(matches.c.place_id, score)
        .group_by(matches.c.place_id)
        .order_by(score.desc(), matches.c.place_id)
        .limit(result_count)
        .subquery()
    )
    return (
        select(GazetteerPlace.label, GazetteerPlace.lat, GazetteerPlace.lng)
        .join(best_matches, best_matches.c.place_id == GazetteerPlace.id)
        .order_by(best_matches.c.score.desc(), GazetteerPlace.id)
    )


def _build_nearest_search() -> Select[Any, Any, Any, Any]:
    """Select several places for each position, because the index orders by degrees, not km."""
    positions = (
        func.unnest(bindparam("lats", type_=ARRAY(Double)), bindparam("lngs", type_=ARRAY(Double)))
        .table_valued("lat", "lng", with_ordinality="ordinal")
        .render_derived()
    )
    places = (
        select(GazetteerPlace.name, GazetteerPlace.lat, GazetteerPlace.lng)
        .order_by(PLACE_POINT.op("<->")(func.point(positions.c.lng, positions.c.lat)))
        .limit(_inline_integer(NEAREST_CANDIDATE_COUNT))
        .lateral()
    )
    return select(positions.c.ordinal, places.c.name, places.c.lat, places.c.lng).join_from(
        positions, places, true()
    )


SELECT_PLACES = _build_place_search()
SELECT_PLACES_IN_AREAS = _build_place_search(
    GazetteerName.area_code == any_(bindparam("area_codes", type_=ARRAY(Text)))
)
SELECT_NEAREST_PLACES = _build_nearest_search()
