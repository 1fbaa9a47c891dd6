"""The bundled gear catalogue, and lookup by name or alias."""

import csv
import re
from dataclasses import dataclass
from functools import cache
from importlib.resources import files

from earshot.riders.categories import GearCategory
from earshot.riders.phrases import build_phrase_key, split_words

# Leading words that do not change what an item is: model numbers, qualities and manufacturers.
# Any other word prevents a match, so "pool table" is not an equipment table.
DESCRIPTOR = re.compile(
    r"\w*\d\w*|a|an|the|and|our|house|full|small|large|big|good|new|basic|standard|professional"
    r"|powered|active|passive|stereo|mono|digital|analog|analogue|valve|tube|wired|led"
    r"|channel|ch|piece|inch|watt|w|kw"
    r"|akg|allen|heath|ampeg|ashdown|behringer|bose|bss|chauvet|dw|ev|fender|gretsch|hartke|jbl"
    r"|korg|ludwig|mackie|mapex|markbass|marshall|midas|orange|pearl|peavey|pioneer|presonus"
    r"|qsc|radial|rcf|roland|sennheiser|shure|sonor|soundcraft|steinway|tama|vox|yamaha"
)
NAME_WITH_NOTE = re.compile(r"(?P<name>.+?)(?:\(|:|\s[-–—]\s)(?P<note>.+)")
UNAVAILABLE_NOTE = re.compile(r"^\W*(no|none|n/a)\W*$|\b(not|unavailable|broken)\b", re.IGNORECASE)


@dataclass(frozen=True)
class GearItem:
    id: str
    category: GearCategory
    name: str
    aliases: tuple[str, ...]
    has_quantity: bool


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
            has_quantity=row["has_quantity"] == "true",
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
    if parts is None or UNAVAILABLE_NOTE.search(parts["note"]):
        return None
    # A note can select another item: "Piano (digital)" is a digital piano, not an acoustic one.
    qualified_item = find_gear_by_alias(f"{parts['note']} {parts['name']}")
    return qualified_item or _find_described_gear(parts["name"])


def _find_described_gear(text: str) -> GearItem | None:
    words = split_words(text)
    for index, word in enumerate(words):
        if item := _index_gear_by_phrase().get("".join(words[index:])):
            return item
        # split_words removes the final "s" of a manufacturer such as Midas.
        if not (DESCRIPTOR.fullmatch(word) or DESCRIPTOR.fullmatch(f"{word}s")):
            break
    return None
