"""The bundled gear catalogue, and lookup by name or alias."""

import csv
import re
from dataclasses import dataclass
from functools import cache
from importlib.resources import files

from earshot.riders.categories import GearCategory
from earshot.riders.phrases import build_phrase_key, split_words

MAX_ALIAS_WORDS = 6
MAX_DESCRIPTION_WORDS = 16

# Leading words that do not change what an item is. Any other word prevents a match, so "pool
# table" is not an equipment table. The patterns apply to the output of split_words.
MANUFACTURER = (
    r"(?:akg|allen and heath|ampeg|ashdown|audix|behringer|bose|chauvet|dw|ev|fender|gretsch"
    r"|hartke|jbl|korg|ludwig|mackie|mapex|markbass|marshall|midas?|nord|orange|pearl|peavey"
    r"|pioneer|presonus?|qsc|radial|rcf|roland|sennheiser|shure|sonor|soundcraft|steinway|tama"
    r"|technics?|turbosound|vox|yamaha)"
)
QUALITY = (
    r"(?:an?|the|our|(?:in )?house|full|small|large|big|good|new|basic|standard|professional"
    r"|experienced|assorted|various?|several|some|(?:plenty|lot|selection) of"
    r"|powered|active|passive|stereo|mono|digital|analog|analogue|valve|tube|wired|led)"
)
MODEL_NUMBER = r"(?:(?!(?:no|pa|di) )[a-z]{1,2} )?[a-z]*\d\w*"
MEASUREMENT_UNIT = r"(?:channel|ch|piece|pc|inch|way|gang|string|key|watt|w|kw)"
# After a word without digits, "w" abbreviates "with": "PA w/ subs".
MEASUREMENT = rf"(?![a-z]+ w )\w+ {MEASUREMENT_UNIT}"
DESCRIPTOR = re.compile(rf"(?:{MEASUREMENT}|{MANUFACTURER}|{QUALITY}|{MODEL_NUMBER}) ")
# "Ampeg SVT" or "Pearl Export". It is accepted only before an alias of several words.
PRODUCT_NAME = re.compile(rf"{MANUFACTURER} (?:(?!(?:no|for|without) )\w+ ){{1,3}}")
# Trailing words that do not change what an item is: "X32 Compact", "CDJ 2000 NXS2".
VARIANT = re.compile(rf"(?:{MEASUREMENT}|{MODEL_NUMBER}|compact|producer|nexus?) ")
# "Green room with shower", "4 wedges on 2 mixes". A later negation can apply to the item itself.
NOTE_PREPOSITION = r"\s(?:with|w/|on(?=.* mix))\s(?!.*(?:\bnot|n['’]t)\b)"
NAME_WITH_NOTE = re.compile(
    rf"(?P<name>.+?)(?:\(|:|\s[-–—]\s|{NOTE_PREPOSITION})(?P<note>.+)", re.IGNORECASE
)
BRING_YOUR_OWN = r"(?:please |bands? (?:must )?)?(?:byo|bring (?:your |their )?own)\b(?: please)?"
UNAVAILABLE_NOTE = re.compile(
    rf"\W*(?:(?:no|{BRING_YOUR_OWN})\W*$|(?:none|n/a|not|unavailable|broken)\b)",
    re.IGNORECASE,
)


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
    """Return the item that `text` names, allowing descriptors and a trailing note."""
    if item := _find_described_gear(text):
        return item
    parts = NAME_WITH_NOTE.fullmatch(text)
    if parts is None or UNAVAILABLE_NOTE.match(parts["note"]):
        return None
    # A note can select another item: "Piano (digital)" is a digital piano, not an acoustic one.
    qualified_item = find_gear_by_alias(f"{parts['note']} {parts['name']}")
    return qualified_item or _find_described_gear(parts["name"])


def _find_described_gear(text: str) -> GearItem | None:
    """Return the item of the longest alias in `text` that has only descriptors around it."""
    words = split_words(text)
    if len(words) > MAX_DESCRIPTION_WORDS:
        return None
    for alias_length in range(MAX_ALIAS_WORDS, 0, -1):
        for start in range(len(words) - alias_length + 1):
            end = start + alias_length
            item = _index_gear_by_phrase().get("".join(words[start:end]))
            if (
                item
                and _is_descriptive_prefix(words[:start], alias_length)
                and _is_descriptive_suffix(words[end:], item)
            ):
                return item
    return None


def _is_descriptive_prefix(words: list[str], alias_length: int) -> bool:
    prefix = "".join(f"{word} " for word in words)
    is_product_name = alias_length > 1 and PRODUCT_NAME.fullmatch(prefix) is not None
    return is_product_name or DESCRIPTOR.sub("", prefix) == ""


def _is_descriptive_suffix(words: list[str], item: GearItem) -> bool:
    """The noun of the item's name may follow a model, as in "SM57 microphone"."""
    noun = split_words(item.name.partition("(")[0])[-1]
    suffix = "".join(f"{word} " for word in words if word != noun)
    return VARIANT.sub("", suffix) == ""
