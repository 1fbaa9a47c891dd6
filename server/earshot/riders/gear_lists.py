"""Splits pasted gear lists into entries."""

import re
from collections.abc import Iterator
from typing import Annotated

from pydantic import Field

from earshot.core.field_types import MAX_LINE_LENGTH, normalize_line
from earshot.riders.catalogue import BRING_YOUR_OWN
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
# A slash before two words joins modifiers, not items: "keyboard/guitar stands".
CONJUNCTION = re.compile(
    r"(?:\s(?:and|with|plus|[&+/])\s|\sw/|(?<=\w\w)/(?!\w+ \w))(?![^()]*\))", re.IGNORECASE
)
# Such a line lists what the venue lacks, so it stays one entry of free text.
MISSING_GEAR_LINE = re.compile(rf"\W*(?:{BRING_YOUR_OWN}|no [^\d;]* n?or [^,;]*$)", re.IGNORECASE)
# Each pattern ends where a list omits a repeated word: "mics and stands", "guitar and bass amps".
OMITTED_WORDS = {
    "mic": r"\b(?:mic|microphone|sm-?5[78])s?(?:,| and| with| [&+])(?= stands?\b)",
    "amp": r"\b(?:guitar|bass)(?= (?:and|[&+]) (?:guitar|bass) amp)",
}


def split_gear_list(text: str) -> Iterator[str]:
    """Yield the entries of `text` as typed, without bullets, numbering or section headings."""
    for line in text.splitlines():
        for segment in _split_line(str(normalize_line(line))):
            entry = LIST_MARKER.sub("", segment.strip())
            if len(entry) > MAX_LINE_LENGTH:
                raise ValueError(f"Use {MAX_LINE_LENGTH} characters or fewer for each gear item.")
            if entry and not entry.endswith(":"):
                yield from _split_catalogue_items(entry)


def _split_line(line: str) -> list[str]:
    if MISSING_GEAR_LINE.match(line):
        return [line]
    for word, pattern in OMITTED_WORDS.items():
        line = re.sub(pattern, rf"\g<0> {word}", line, flags=re.IGNORECASE)
    return ENTRY_SEPARATOR.split(line)


def _split_catalogue_items(entry: str) -> list[str]:
    """Split "Backline: drums and bass amp", but not a name such as "guitar amp and cab"."""
    heading = SECTION_HEADING.fullmatch(entry)
    content = heading["entry"] if heading else entry
    parts = [part.strip() for part in CONJUNCTION.split(content)]
    items = [parse_gear_text(part) for part in parts]
    if all(item.gear_id for item in items):
        return parts
    if parse_gear_text(content).gear_id:
        return [content]
    # Several unknown words can negate every part: "drums and amps must be brought by the band".
    is_item_list = items[0].gear_id and all(item.gear_id or item.name.isalpha() for item in items)
    return parts if is_item_list else [entry]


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
