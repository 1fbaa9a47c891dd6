"""Reads the item and the count from one rider item name or gear entry."""

import re
from dataclasses import dataclass
from functools import lru_cache

from earshot.riders.catalogue import (
    MANUFACTURER,
    MEASUREMENT_UNIT,
    GearItem,
    find_gear_by_alias,
    find_gear_item,
)
from earshot.riders.phrases import build_phrase_key

COUNT_WORDS = {
    "one": 1,
    "two": 2,
    "three": 3,
    "four": 4,
    "five": 5,
    "six": 6,
    "seven": 7,
    "eight": 8,
    "nine": 9,
    "ten": 10,
    "pair of": 2,
    "a pair of": 2,
}
COUNT = r"(?P<count>[0-9]{1,3})"
# A number before a unit or a speaker size is a measurement: "16 channel mixer", "2 x 12 cab".
SPEAKER_SIZE = r"\s*[x×]\s*1[0258]\W*(?:$|cab|combo|guitar|bass)"
COUNT_PATTERNS = [
    re.compile(pattern, re.IGNORECASE | re.ASCII)
    for pattern in (
        rf"{COUNT}(?!{SPEAKER_SIZE})\s*(?:x\s|[×*]|pcs\b\.?)\s*(?P<name>.+)",
        rf"{COUNT}(?!{SPEAKER_SIZE})\s+(?!{MEASUREMENT_UNIT}\b)(?P<name>\S.*)",
        rf"{COUNT}x(?P<name>[a-z].+)",
        rf"(?P<count>{'|'.join(COUNT_WORDS)})\s+(?!{MEASUREMENT_UNIT}\b)(?P<name>\S.*)",
        rf"(?P<name>.+?)[\s,:-]*(?:\bx|[×*])\s*{COUNT}",
        rf"(?P<name>.+?)\s*\(\s*[x×]?\s*{COUNT}\s*[x×]?\s*\)",
        rf"(?P<name>.+?)\s*(?:[:,=]|\s[-–—])\s*{COUNT}",
        rf"(?P<name>.+?)\s+{COUNT}\s*(?:[x×]|pcs?\.?)",
    )
]
# In free text or as the first number after a manufacturer, it is a model: "Nord Stage 3".
BARE_TRAILING_COUNT = re.compile(
    rf"(?!.*\b{MANUFACTURER}\b\D*\d+$)(?P<name>.+?)\s+{COUNT}", re.IGNORECASE
)
# The words of a sentence around an item: "We provide up to 4 wedges", "Piano available".
SENTENCE_WORDS = re.compile(
    r"^(?:we (?:also |can )?(?:have|provide|supply|need) )?(?:at least |up to )?"
    r"|(?: (?:is |are )?(?:available|provided|included|supplied))?(?: on (?:request|site))?\.?$",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class ParsedGear:
    # Equal for two texts that name the same item.
    key: str
    # The text without its count.
    name: str
    count: int | None
    # None for free text.
    gear_id: str | None


@lru_cache(maxsize=20_000)
def parse_gear_text(text: str) -> ParsedGear:
    text = " ".join(text.split())
    gear = _parse_item_text(SENTENCE_WORDS.sub("", text))
    return gear if gear.gear_id else _parse_item_text(text)


def _parse_item_text(text: str) -> ParsedGear:
    # An alias can start or end with a number that is not a count: "4x12 cab", "Beta 58".
    if item := find_gear_by_alias(text):
        return _build_parsed_gear(text, None, item)

    count_matches = [match for pattern in COUNT_PATTERNS if (match := pattern.fullmatch(text))]
    for match in (*count_matches, BARE_TRAILING_COUNT.fullmatch(text)):
        if match and (item := find_gear_item(match["name"])):
            return _build_parsed_gear(match["name"], _read_count(match), item)

    item = find_gear_item(text)
    if item is None and count_matches:
        return _build_parsed_gear(count_matches[0]["name"], _read_count(count_matches[0]), None)
    return _build_parsed_gear(text, None, item)


def _read_count(match: re.Match[str]) -> int:
    return COUNT_WORDS.get(match["count"].lower()) or int(match["count"])


def _build_parsed_gear(name: str, count: int | None, item: GearItem | None) -> ParsedGear:
    key = build_phrase_key(item.name if item else name)
    return ParsedGear(key, name, count, item.id if item else None)
