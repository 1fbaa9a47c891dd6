"""The bundled gear catalogue, and lookup by name or alias."""

import csv
import re
from dataclasses import dataclass
from functools import cache
from importlib.resources import files

from earshot.riders.categories import GearCategory
from earshot.riders.phrases import build_phrase_key, split_words

MAX_ALIAS_WORDS = 6

# Leading words that do not change what an item is. Any other word prevents a match, so "pool
# table" is not an equipment table. The patterns apply to the output of split_words.
MANUFACTURER = (
    r"(?:akg|allen and heath|ampeg|ashdown|behringer|bose|chauvet|dw|ev|fender|gretsch|hartke|jbl"
    r"|korg|ludwig|mackie|mapex|markbass|marshall|midas?|orange|pearl|peavey|pioneer|presonus?"
    r"|qsc|radial|rcf|roland|sennheiser|shure|sonor|soundcraft|steinway|tama|vox|yamaha)"
)
QUALITY = (
    r"(?:an?|the|our|house|full|small|large|big|good|new|basic|standard|professional"
    r"|powered|active|passive|stereo|mono|digital|analog|analogue|valve|tube|wired|led)"
)
MODEL_NUMBER = r"(?:(?!no )[a-z]{1,2} )?[a-z]*\d\w*"
MEASUREMENT_UNIT = r"(?:channel|ch|piece|inch|way|gang|string|key|watt|w|kw)"
# After a word without digits, "w" abbreviates "with": "PA w/ subs".
MEASUREMENT = rf"(?![a-z]+ w )\w+ {MEASUREMENT_UNIT}"
DESCRIPTOR = re.compile(rf"(?:{MEASUREMENT}|{MANUFACTURER}|{QUALITY}|{MODEL_NUMBER}) ")
# "Ampeg SVT" or "Pearl Export". It is accepted only before an alias of several words.
PRODUCT_NAME = re.compile(rf"{MANUFACTURER} (?:(?!(?:no|for|without) )\w+ ){{1,3}}")
NAME_WITH_NOTE = re.compile(r"(?P<name>.+?)(?:\(|:|\s[-–—]\s)(?P<note>.+)")
UNAVAILABLE_NOTE = re.compile(r"\W*(?:no\W*$|(?:none|n/a|not|unavailable|broken)\b)", re.IGNORECASE)


@dataclass(frozen=True)
class GearItem:
    id: str
    category: GearCategory
    name: str
    aliases: tuple[str, ...]


@cache
def load_gear_catalogue() -> dict[str, GearItem]:
    """Return the catalogue by gear id, in display order."""
    content = files("earshot").joinpath("data/gear.csv").read_text(encoding="utf-8")
    return {
        row["id"]: GearItem(
            id=row["id"],
            category=GearCategory(row["category"]),
            name=row["name"],
            aliases=tuple(row["aliases"].split("|")),
        )
        for row in csv.DictReader(content.splitlines())
    }


@cache
def _index_gear_by_phrase() -> dict[str, GearItem]:
    return {
        build_phrase_key(phrase): item
        for item in load_gear_catalogue().values()
        for phrase in (item.name, *item.aliases)
    }


def find_gear_by_alias(phrase: str) -> GearItem | None:
    """Return the item whose name or alias is the whole of `phrase`."""
    return _index_gear_by_phrase().get(build_phrase_key(phrase))


def find_gear_item(text: str) -> GearItem | None:
    """Return the item that `text` names, allowing leading descriptors and a trailing note."""
    if item := _find_described_gear(text):
        return item
    parts = NAME_WITH_NOTE.fullmatch(text)
    if parts is None or UNAVAILABLE_NOTE.match(parts["note"]):
        return None
    # A note can select another item: "Piano (digital)" is a digital piano, not an acoustic one.
    qualified_item = find_gear_by_alias(f"{parts['note']} {parts['name']}")
    return qualified_item or _find_described_gear(parts["name"])


def _find_described_gear(text: str) -> GearItem | None:
    """Return the item of the longest alias that ends `text`, if only descriptors precede it."""
    words = split_words(text)
    for index in range(len(words))[-MAX_ALIAS_WORDS:]:
        alias_words = words[index:]
        if item := _index_gear_by_phrase().get("".join(alias_words)):
            prefix = "".join(f"{word} " for word in words[:index])
            has_only_descriptors = DESCRIPTOR.sub("", prefix) == ""
            is_product = len(alias_words) > 1 and PRODUCT_NAME.fullmatch(prefix)
            return item if has_only_descriptors or is_product else None
    return None
