"""Compares a band's rider with a venue's gear."""

from collections import Counter
from collections.abc import Iterable, Sequence
from typing import Protocol

from earshot.riders.parsing import parse_gear_text
from earshot.riders.schemas import CoverageState, ItemCoverage, RiderMatch, RiderShortage


class RiderRequirement(Protocol):
    name: str
    quantity: int
    required: bool


def calculate_rider_match(
    rider_items: Iterable[RiderRequirement], gear_entries: Iterable[str]
) -> RiderMatch:
    """Count the required items that are present. A count that is too low is only a warning."""
    required_items = [item for item in rider_items if item.required]
    coverages = calculate_item_coverage(required_items, gear_entries)

    missing_items = []
    shortages: dict[str, RiderShortage] = {}
    for item, coverage in zip(required_items, coverages, strict=True):
        if coverage.state == CoverageState.MISSING:
            missing_items.append(_format_item_label(item))
        elif coverage.state == CoverageState.SHORT:
            gear = parse_gear_text(item.name)
            shortages.setdefault(gear.key, RiderShortage(name=gear.name, **dict(coverage)))

    required_count = len(required_items)
    covered_count = required_count - len(missing_items)
    return RiderMatch(
        covered_count=covered_count,
        required_count=required_count,
        percent=100 * covered_count // required_count if required_count else 100,
        missing_items=missing_items,
        shortages=list(shortages.values()),
    )


def calculate_item_coverage(
    rider_items: Sequence[RiderRequirement], gear_entries: Iterable[str]
) -> list[ItemCoverage]:
    """Return the coverage of each of `rider_items`, in the same order."""
    available_counts = _sum_available_counts(gear_entries)
    # Required items that name the same gear, such as "SM58" and "vocal mic", share its count.
    required_counts: Counter[str] = Counter()
    for item in rider_items:
        if item.required:
            required_counts[parse_gear_text(item.name).key] += _get_needed_count(item)

    coverages = []
    for item in rider_items:
        key = parse_gear_text(item.name).key
        needed_count = required_counts[key] + (0 if item.required else _get_needed_count(item))
        coverages.append(_compare_counts(needed_count, available_counts.get(key, 0)))
    return coverages


def _sum_available_counts(gear_entries: Iterable[str]) -> dict[str, int | None]:
    """Map each gear key to its total count, or to None if an entry for it states no count."""
    counts: dict[str, int | None] = {}
    for gear in map(parse_gear_text, gear_entries):
        total = counts.get(gear.key, 0)
        counts[gear.key] = None if total is None or gear.count is None else total + gear.count
    return counts


def _compare_counts(needed_count: int, available_count: int | None) -> ItemCoverage:
    if available_count is None or available_count >= needed_count:
        state = CoverageState.COVERED
    else:
        state = CoverageState.SHORT if available_count else CoverageState.MISSING
    return ItemCoverage(state=state, needed_count=needed_count, available_count=available_count)


def _get_needed_count(item: RiderRequirement) -> int:
    """Return the quantity, which a free-text name such as "2 floor monitors" can also state."""
    return max(item.quantity, parse_gear_text(item.name).count or 1)


def _format_item_label(item: RiderRequirement) -> str:
    if item.quantity == 1:
        return item.name
    return f"{_get_needed_count(item)} × {parse_gear_text(item.name).name}"
