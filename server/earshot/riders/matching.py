"""Compares a band's rider with a venue's gear."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Protocol

from earshot.riders.parsing import ParsedGear, parse_gear_text
from earshot.riders.schemas import CoverageState, ItemCoverage, RiderMatch, RiderShortage


class RiderRequirement(Protocol):
    name: str
    quantity: int
    required: bool


@dataclass(frozen=True)
class GearNeed:
    gear: ParsedGear
    count: int
    label: str
    required: bool


class RiderMatcher:
    """Reads a rider once, for comparison with any number of gear lists."""

    def __init__(self, rider_items: Sequence[RiderRequirement]) -> None:
        self._needs = _list_gear_needs(rider_items)

    def calculate_match(self, gear_entries: Iterable[str]) -> RiderMatch:
        """Count the required items that are present. A count that is too low is only a warning."""
        available_counts = _sum_available_counts(gear_entries)
        required_needs = [need for need in self._needs if need.required]

        missing_items = []
        shortages: dict[str, RiderShortage] = {}
        for need in required_needs:
            available_count = available_counts.get(need.gear.key, 0)
            state = _compare_counts(need.count, available_count)
            if state == CoverageState.MISSING:
                missing_items.append(need.label)
            elif state == CoverageState.SHORT and need.gear.key not in shortages:
                shortages[need.gear.key] = RiderShortage(
                    name=need.gear.name, needed_count=need.count, available_count=available_count
                )

        required_count = len(required_needs)
        covered_count = required_count - len(missing_items)
        return RiderMatch(
            covered_count=covered_count,
            required_count=required_count,
            percent=100 * covered_count // required_count if required_count else 100,
            missing_items=missing_items,
            shortages=list(shortages.values()),
        )

    def calculate_item_coverage(self, gear_entries: Iterable[str]) -> list[ItemCoverage]:
        """Return the coverage of each rider item, in the rider's order."""
        available_counts = _sum_available_counts(gear_entries)
        coverages = []
        for need in self._needs:
            available_count = available_counts.get(need.gear.key, 0)
            state = _compare_counts(need.count, available_count)
            coverages.append(
                ItemCoverage(state=state, needed_count=need.count, available_count=available_count)
            )
        return coverages


def _list_gear_needs(rider_items: Sequence[RiderRequirement]) -> list[GearNeed]:
    # Required items that name the same gear, such as "SM58" and "vocal mic", share its count.
    required_counts: Counter[str] = Counter()
    for item in rider_items:
        if item.required:
            required_counts[parse_gear_text(item.name).key] += _get_needed_count(item)

    needs = []
    for item in rider_items:
        gear = parse_gear_text(item.name)
        count = required_counts[gear.key] + (0 if item.required else _get_needed_count(item))
        needs.append(GearNeed(gear, count, _format_item_label(item), item.required))
    return needs


def _sum_available_counts(gear_entries: Iterable[str]) -> dict[str, int | None]:
    """Map each gear key to its total count, or to None if an entry for it states no count."""
    counts: dict[str, int | None] = {}
    for gear in map(parse_gear_text, gear_entries):
        total = counts.get(gear.key, 0)
        counts[gear.key] = None if total is None or gear.count is None else total + gear.count
    return counts


def _compare_counts(needed_count: int, available_count: int | None) -> CoverageState:
    if available_count is None or available_count >= needed_count:
        return CoverageState.COVERED
    return CoverageState.SHORT if available_count else CoverageState.MISSING


def _get_needed_count(item: RiderRequirement) -> int:
    """Return the quantity, which a free-text name such as "2 floor monitors" can also state."""
    return max(item.quantity, parse_gear_text(item.name).count or 1)


def _format_item_label(item: RiderRequirement) -> str:
    if item.quantity == 1:
        return item.name
    return f"{_get_needed_count(item)} × {parse_gear_text(item.name).name}"
