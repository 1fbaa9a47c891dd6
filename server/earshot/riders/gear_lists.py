"""Splits pasted gear lists into entries."""

import re
from collections.abc import Iterator
from typing import Annotated

from pydantic import Field

from earshot.core.field_types import MAX_LINE_LENGTH, normalize_line
from earshot.riders.parsing import parse_gear_text

MAX_GEAR_ENTRIES = 200
MAX_GEAR_LIST_LENGTH = 50_000

# A comma separates entries unless it is in brackets, in a number, or before a trailing count.
ENTRY_SEPARATOR = re.compile(
    r"[•·▪●|]|(?:;|(?<!\d),|,(?!\d{3}))(?![^()]{0,200}\))(?!\s?[x×]?\s?\d{1,3}\s?(?:[,;]|$))"
)
LIST_MARKER = re.compile(r"^(?:[-–—*+>✓✔]+\s*|\d{1,3}[.)]\s+|and\s+)")
SECTION_HEADING = re.compile(
    r"(?:pa|foh|sound|audio|backline|lights|lighting|stage|mics|microphones|monitors|gear)"
    r"\s*:\s*(?P<entry>.+)",
    re.IGNORECASE,
)
CONJUNCTION = re.compile(
    r"(?:\s(?:and|with|plus|[&+/])\s|\sw/|(?<=\w\w)/)(?![^()]*\))", re.IGNORECASE
)
NEGATION = re.compile(r"\b(?:no|not|own|unavailable)\b", re.IGNORECASE)
# Each pattern ends where a list omits a repeated word: "mics and stands", "guitar and bass amps".
OMITTED_WORDS = {
    "mic": r"\b(?:mic|microphone|sm-?5[78])s?(?:,| and| with| [&+])(?= stands?\b)",
    "amp": r"\b(?:guitar|bass)(?= (?:and|[&+]) (?:guitar|bass) amp)",
}


def split_gear_list(text: str) -> Iterator[str]:
    """Yield the entries of `text` as typed, without bullets, numbering or section headings."""
    for line in text.splitlines():
        for segment in ENTRY_SEPARATOR.split(_insert_omitted_words(str(normalize_line(line)))):
            entry = LIST_MARKER.sub("", segment.strip())
            if len(entry) > MAX_LINE_LENGTH:
                raise ValueError(f"Use {MAX_LINE_LENGTH} characters or fewer for each gear item.")
            if entry and not entry.endswith(":"):
                yield from _split_catalogue_items(entry)


def _insert_omitted_words(line: str) -> str:
    for word, pattern in OMITTED_WORDS.items():
        line = re.sub(pattern, rf"\g<0> {word}", line, flags=re.IGNORECASE)
    return line


def _split_catalogue_items(entry: str) -> list[str]:
    """Split "Backline: drums and bass amp", but not a name such as "guitar amp and cab"."""
    heading = SECTION_HEADING.fullmatch(entry)
    content = heading["entry"] if heading else entry
    parts = [part.strip() for part in CONJUNCTION.split(content)]
    gear_ids = [parse_gear_text(part).gear_id for part in parts]
    if all(gear_ids):
        return parts
    if parse_gear_text(content).gear_id:
        return [content]
    # A negation can apply to every part: "drums and bass amp not provided".
    return parts if gear_ids[0] and all(parts) and not NEGATION.search(content) else [entry]


def normalize_gear_entries(texts: list[str]) -> list[str]:
    """Split each of `texts`, and drop the entries that repeat an earlier one."""
    gear_list = "\n".join(texts)
    if len(gear_list) > MAX_GEAR_LIST_LENGTH:
        raise ValueError(f"Use {MAX_GEAR_LIST_LENGTH:,} characters or fewer for the gear list.")
    entries: dict[str, str] = {}
    for entry in split_gear_list(gear_list):
        entries.setdefault(entry.casefold(), entry)
        if len(entries) > MAX_GEAR_ENTRIES:
            raise ValueError(f"The limit is {MAX_GEAR_ENTRIES} gear items.")
    return list(entries.values())


# The request type of a venue's gear. An element may be a whole pasted list, so a route passes the
# value to `split_gear_entries`.
GearEntries = Annotated[list[str], Field(max_length=MAX_GEAR_ENTRIES)]
