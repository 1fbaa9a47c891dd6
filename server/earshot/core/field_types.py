"""Validated request field types. Every user-supplied value uses one, or an equally strict type."""

import re
import unicodedata
from datetime import datetime
from decimal import Decimal
from itertools import groupby
from typing import Annotated
from zoneinfo import available_timezones

from babel.numbers import is_currency
from pydantic import AfterValidator, BeforeValidator, Field, NaiveDatetime, WithJsonSchema

MAX_NAME_LENGTH = 80
MAX_LINE_LENGTH = 200
MAX_TEXT_LENGTH = 2000
MAX_RADIUS_KM = 500
SMALLEST_COORDINATE_DEGREES = 1e-12
SUPPORTED_YEARS = range(2000, 2100)
TIME_ZONE_NAMES = available_timezones()
# Control characters other than tab and line feed, and unpaired surrogates.
NON_TEXT_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f-\x9f\ud800-\udfff]")
# Unicode normalization takes quadratic time in the length of a run of combining marks.
MAX_CONSECUTIVE_MARKS = 30


def normalize_text(value: object) -> object:
    """Trim, apply NFC, and drop the control characters and surrogates that are not text."""
    if value is None:
        return ""
    if not isinstance(value, str):
        return value
    text = NON_TEXT_CHARACTERS.sub("", value)
    if not text.isascii():
        _validate_mark_runs(text)
        if not remove_invisible_characters(text).strip():
            return ""
    return unicodedata.normalize("NFC", text).strip()


def remove_invisible_characters(text: str) -> str:
    """Drop zero-width spaces and direction marks, which pasted text can carry."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def _validate_mark_runs(text: str) -> None:
    for is_mark, run in groupby(unicodedata.category(character)[0] == "M" for character in text):
        if is_mark and len(list(run)) > MAX_CONSECUTIVE_MARKS:
            raise ValueError(f"Use at most {MAX_CONSECUTIVE_MARKS} accents on one letter.")


def normalize_line(value: object) -> object:
    """Normalize as text, and collapse each run of whitespace to one space."""
    text = normalize_text(value)
    return " ".join(text.split()) if isinstance(text, str) else text


def _round_tiny_coordinate(degrees: float) -> float:
    """PostgreSQL raises an underflow error in a distance to a coordinate such as 1e-200."""
    return 0.0 if abs(degrees) < SMALLEST_COORDINATE_DEGREES else degrees


def _refuse_thousands_separator(value: object) -> object:
    """`decimal_places` ignores trailing zeros, so it would read "1.250" as 1.25."""
    if isinstance(value, str) and re.fullmatch(r"[1-9]\d{0,2}\.\d{3}", value.strip()):
        raise ValueError("Use at most 2 decimal places, as in 1250.00.")
    return value


def _validate_currency(value: str) -> str:
    currency = value.strip().upper()
    if not is_currency(currency):
        raise ValueError("Choose a currency, such as USD or EUR.")
    return currency


def _validate_time_zone(value: str) -> str:
    if value not in TIME_ZONE_NAMES:
        raise ValueError("Choose a time zone, such as America/Chicago.")
    return value


def validate_year(value: datetime) -> datetime:
    if value.year not in SUPPORTED_YEARS:
        raise ValueError(f"Choose a year from {SUPPORTED_YEARS[0]} to {SUPPORTED_YEARS[-1]}.")
    return value


Name = Annotated[
    str, Field(min_length=1, max_length=MAX_NAME_LENGTH), BeforeValidator(normalize_line)
]
PriceNote = Annotated[str, Field(max_length=MAX_NAME_LENGTH), BeforeValidator(normalize_line)]
TextLine = Annotated[
    str, Field(min_length=1, max_length=MAX_LINE_LENGTH), BeforeValidator(normalize_line)
]
LongText = Annotated[str, Field(max_length=MAX_TEXT_LENGTH), BeforeValidator(normalize_text)]
RequiredLongText = Annotated[
    str, Field(min_length=1, max_length=MAX_TEXT_LENGTH), BeforeValidator(normalize_text)
]
Latitude = Annotated[float, Field(ge=-90, le=90), AfterValidator(_round_tiny_coordinate)]
Longitude = Annotated[float, Field(ge=-180, le=180), AfterValidator(_round_tiny_coordinate)]
# For responses. The column type and `Money` have already checked and rounded the value.
StoredMoney = Annotated[
    Decimal,
    WithJsonSchema({"type": "string", "pattern": r"^\d+(\.\d{1,2})?$", "examples": ["350.00"]}),
]
Money = Annotated[
    StoredMoney,
    Field(ge=0, max_digits=12, decimal_places=2),
    AfterValidator(lambda amount: abs(amount).quantize(Decimal("0.01"))),
    BeforeValidator(_refuse_thousands_separator),
]
Currency = Annotated[str, AfterValidator(_validate_currency)]
TimeZoneName = Annotated[str, AfterValidator(_validate_time_zone)]
LocalDateTime = Annotated[NaiveDatetime, AfterValidator(validate_year)]
