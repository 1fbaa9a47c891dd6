"""Loads the GeoNames tables that ship in the package."""

import csv
import gzip
from collections.abc import Iterator
from importlib.resources import files

from sqlalchemy import exists, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.places.models import Place


def _read_bundled_rows(file_name: str) -> Iterator[dict[str, str]]:
    content = gzip.decompress(files("earshot").joinpath("data", file_name).read_bytes())
    return csv.DictReader(content.decode().splitlines())


async def load_bundled_places(session: AsyncSession) -> None:
    if await session.scalar(select(exists(Place))):
        return
    places = [
        {
            "id": index,
            "name": row["name"],
            "region": row["region"],
            "country_code": row["country_code"],
            "lat": float(row["latitude"]),
            "lng": float(row["longitude"]),
            "population": int(row["population"]),
            "time_zone": row["time_zone"],
        }
        for index, row in enumerate(_read_bundled_rows("places.csv.gz"))
    ]
    await session.execute(insert(Place), places)
