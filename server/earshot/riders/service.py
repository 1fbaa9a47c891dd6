"""Parses gear in a worker thread, because a list at the size limit would block the event loop."""

import asyncio
from collections.abc import Sequence

from earshot.core.errors import InvalidInputError
from earshot.riders.gear_lists import normalize_gear_entries
from earshot.riders.matching import RiderMatcher, RiderRequirement
from earshot.riders.parsing import parse_gear_text
from earshot.riders.schemas import GearEntryResponse, RiderMatch


async def split_gear_entries(texts: list[str]) -> list[str]:
    """Return the entries of a request's `gear` field, or refuse the field."""
    try:
        return await asyncio.to_thread(normalize_gear_entries, texts)
    except ValueError as error:
        raise InvalidInputError({"gear": str(error)}) from error


async def describe_gear_entries(entries: Sequence[str]) -> list[GearEntryResponse]:
    return await asyncio.to_thread(lambda: [_describe_gear_entry(text) for text in entries])


def _describe_gear_entry(text: str) -> GearEntryResponse:
    gear = parse_gear_text(text)
    return GearEntryResponse(text=text, name=gear.name, count=gear.count, gear_id=gear.gear_id)


async def calculate_rider_matches(
    rider_items: Sequence[RiderRequirement], gear_lists: Sequence[Sequence[str]]
) -> list[RiderMatch]:
    """Return the match with each of `gear_lists`, in the same order."""
    return await asyncio.to_thread(
        lambda: list(map(RiderMatcher(rider_items).calculate_match, gear_lists))
    )
