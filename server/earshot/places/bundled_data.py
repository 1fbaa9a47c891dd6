"""Loads the GeoNames tables that ship in the package."""

import csv
import gzip
from collections.abc import Iterator
from importlib.resources import files

from sqlalchemy import exists, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.core.search_text import normalize_search_text
from earshot.places.loading import PostcodeRow, copy_rows
from earshot.places.models import Place, PlaceName, Postcode, build_search_key

CsvRow = dict[str, str]

ABBREVIATIONS = {"saint": "st", "sainte": "ste", "fort": "ft", "mount": "mt"}
EQUIVALENT_WORDS = ABBREVIATIONS | {short: word for word, short in ABBREVIATIONS.items()}
# The bundled alternate names include no initialisms. The keys are (name, region).
INITIALISMS = {
    ("Austin", "Texas"): "atx",
    ("Kansas City", "Missouri"): "kc",
    ("Los Angeles", "California"): "la",
    ("New Orleans", "Louisiana"): "nola",
    ("New York City", "New York"): "nyc",
    ("Oklahoma City", "Oklahoma"): "okc",
    ("Salt Lake City", "Utah"): "slc",
    ("San Francisco", "California"): "sf",
    ("Washington", "District of Columbia"): "dc",
}


async def load_bundled_places(session: AsyncSession) -> None:
    """Load towns, their names and postcodes, unless they have been loaded."""
    if await session.scalar(select(exists(Place))):
        return
    towns = list(enumerate(_read_bundled_rows("places.csv.gz")))
    names = sorted(name for place_id, row in towns for name in _build_name_rows(place_id, row))
    postcodes = map(_build_postcode_row, _read_bundled_rows("postcodes.csv.gz"))

    await copy_rows(session, Place, (_build_place_row(place_id, row) for place_id, row in towns))
    await copy_rows(session, PlaceName, names)
    await copy_rows(session, Postcode, postcodes)
    await session.execute(text("ANALYZE places, place_names, postcodes"))


def _read_bundled_rows(file_name: str) -> Iterator[CsvRow]:
    content = gzip.decompress(files("earshot").joinpath("data", file_name).read_bytes())
    return csv.DictReader(content.decode().splitlines())


def _build_place_row(place_id: int, row: CsvRow) -> tuple[object, ...]:
    return (
        place_id,
        row["name"],
        row["region"],
        row["country_code"],
        *_read_point_and_population(row),
        row["time_zone"],
    )


def _read_point_and_population(row: CsvRow) -> tuple[float, float, int]:
    return float(row["latitude"]), float(row["longitude"]), int(row["population"])


def _build_name_rows(place_id: int, row: CsvRow) -> list[tuple[str, int, bool, float, float, int]]:
    words = normalize_search_text(row["name"]).split()
    primary_keys = {"".join(words), "".join(EQUIVALENT_WORDS.get(word, word) for word in words)}
    if row["ascii_name"] != row["name"]:
        primary_keys.add(build_search_key(row["ascii_name"]))
    alternate_keys = {build_search_key(name) for name in row["alternate_names"].split("|")}
    alternate_keys.add(INITIALISMS.get((row["name"], row["region"]), ""))
    return [
        (key, place_id, key not in primary_keys, *_read_point_and_population(row))
        for key in primary_keys | alternate_keys
        if key
    ]


def _build_postcode_row(row: CsvRow) -> PostcodeRow:
    return PostcodeRow(
        search_key=build_search_key(row["postcode"]),
        country_code=row["country_code"],
        code=row["postcode"],
        place_name=row["place_name"],
        region=row["region"],
        lat=float(row["latitude"]),
        lng=float(row["longitude"]),
    )
