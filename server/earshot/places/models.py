from typing import Annotated

from sqlalchemy import Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from earshot.core.models import Base
from earshot.core.search_text import normalize_search_text

# The "C" collation orders by code point, so a prefix is a contiguous range of the index.
SearchKey = Annotated[str, mapped_column(Text(collation="C"), primary_key=True)]


def build_search_key(text: str) -> str:
    return normalize_search_text(text).replace(" ", "")


class Place(Base):
    """A town from the bundled GeoNames table."""

    __tablename__ = "places"
    __table_args__ = (Index(None, "lat", "lng"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    region: Mapped[str]
    country_code: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    population: Mapped[int]
    time_zone: Mapped[str]


class PlaceName(Base):
    """A name by which a town can be found."""

    __tablename__ = "place_names"

    search_key: Mapped[SearchKey]
    # Written once, together with the places. A foreign key would only slow that load.
    place_id: Mapped[int] = mapped_column(primary_key=True)
    is_alternate: Mapped[bool]
    # Copies of the town's values, so that ranking the matches of a short prefix needs no join.
    lat: Mapped[float]
    lng: Mapped[float]
    population: Mapped[int]


class Postcode(Base):
    __tablename__ = "postcodes"

    search_key: Mapped[SearchKey]
    country_code: Mapped[str] = mapped_column(primary_key=True)
    code: Mapped[str]
    place_name: Mapped[str]
    region: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
