"""The gazetteer's tables. They are derived data, which `berm load-gazetteer` fills once."""

from sqlalchemy import Index, Text, func, text
from sqlalchemy.orm import Mapped, mapped_column

from berm.database import Base

# Names from this weight up have an index of their own, which keeps short prefixes fast.
PROMINENT_WEIGHT = 50_000


class GazetteerPlace(Base):
    __tablename__ = "gazetteer_places"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    label: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]


PLACE_POINT = func.point(GazetteerPlace.lng, GazetteerPlace.lat)
Index("ix_gazetteer_places_point", PLACE_POINT, postgresql_using="spgist")


class GazetteerName(Base):
    """A normalized primary or alternate name of a place."""

    __tablename__ = "gazetteer_names"
    __table_args__ = (
        Index(
            "ix_gazetteer_names_prominent",
            "name",
            postgresql_include=["place_id", "weight", "area_code"],
            postgresql_where=text(f"weight >= {PROMINENT_WEIGHT}"),
        ),
    )

    # In the "C" collation, the names with a prefix are one range of the index.
    name: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    # No foreign key: checking 900,000 rows would double the load time.
    place_id: Mapped[int] = mapped_column(primary_key=True)
    area_code: Mapped[str]
    weight: Mapped[int]
