"""Reads a GeoNames postal code download: tab-separated UTF-8 with no header, or a ZIP of it."""

import zipfile
import zlib
from collections.abc import Iterator
from pathlib import Path, PurePosixPath
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, ValidationError

from earshot.core.field_types import Latitude, Longitude
from earshot.places.loading import PostcodeRow
from earshot.places.models import build_search_key

COLUMN_NAMES = (
    "country_code",
    "postal_code",
    "place_name",
    "admin_name1",
    "admin_code1",
    "admin_name2",
    "admin_code2",
    "admin_name3",
    "admin_code3",
    "latitude",
    "longitude",
    "accuracy",
)

PrintableText = Annotated[str, Field(pattern=r"^[^\x00-\x1f]*$")]


class PostcodeFileError(Exception):
    pass


class GeoNamesRecord(BaseModel):
    model_config = ConfigDict(str_strip_whitespace=True, allow_inf_nan=False)

    country_code: str = Field(pattern=r"^[A-Z]{2}$")
    postal_code: PrintableText = Field(min_length=1, max_length=20)
    place_name: PrintableText
    admin_name1: PrintableText
    latitude: Latitude
    longitude: Longitude


def read_postcode_file(path: Path) -> list[PostcodeRow]:
    """Return one row per postcode. A postcode that covers several places keeps its first row."""
    rows: dict[tuple[str, str], PostcodeRow] = {}
    try:
        for row in _read_rows(path):
            rows.setdefault((row.search_key, row.country_code), row)
    except (zipfile.BadZipFile, zlib.error) as error:
        raise PostcodeFileError(f"invalid ZIP archive ({error}).") from error
    if not rows:
        raise PostcodeFileError("the file contains no postcode rows.")
    return list(rows.values())


def _read_rows(path: Path) -> Iterator[PostcodeRow]:
    if path.suffix.lower() != ".zip":
        yield from _parse_content(path.read_bytes())
        return
    with zipfile.ZipFile(path) as archive:
        for member_name in filter(_is_data_member, archive.namelist()):
            yield from _parse_content(archive.read(member_name))


def _is_data_member(member_name: str) -> bool:
    file_name = PurePosixPath(member_name).name.lower()
    return file_name.endswith(".txt") and not file_name.startswith(("readme", "."))


def _parse_content(content: bytes) -> Iterator[PostcodeRow]:
    for line_number, encoded_line in enumerate(content.splitlines(), start=1):
        try:
            line = encoded_line.decode("utf-8-sig").rstrip()
            if line:
                yield _parse_line(line)
        except ValueError as error:
            raise PostcodeFileError(f"line {line_number}: {_describe_error(error)}.") from error


def _parse_line(line: str) -> PostcodeRow:
    values = line.split("\t")
    # The last column, accuracy, may be empty.
    if len(values) not in (len(COLUMN_NAMES) - 1, len(COLUMN_NAMES)):
        raise ValueError(f"expected {len(COLUMN_NAMES)} tab-separated columns, got {len(values)}")
    record = GeoNamesRecord.model_validate(dict(zip(COLUMN_NAMES, values, strict=False)))
    return PostcodeRow(
        search_key=build_search_key(record.postal_code),
        country_code=record.country_code,
        code=record.postal_code,
        place_name=record.place_name,
        region=record.admin_name1,
        lat=record.latitude,
        lng=record.longitude,
    )


def _describe_error(error: ValueError) -> str:
    if not isinstance(error, ValidationError):
        return str(error)
    detail = error.errors()[0]
    return f"{detail['loc'][0]}={detail['input']!r} is invalid. {detail['msg']}"
