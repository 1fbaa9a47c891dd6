"""The start time and application deadline of a slot."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from earshot.bookings.models import Slot
from earshot.bookings.slots.schemas import SlotCreate, SlotUpdate
from earshot.core.clock import get_current_time
from earshot.core.errors import InvalidInputError
from earshot.core.local_time import convert_to_instant

REOPENED_DEADLINE_LEAD_TIME = timedelta(days=1)


@dataclass(frozen=True)
class Schedule:
    starts_at: datetime
    apply_by: datetime


def build_weekly_schedules(request: SlotCreate, time_zone: str) -> list[Schedule]:
    """Add whole weeks to the wall-clock times, so that a clock change does not shift them."""
    offsets = [timedelta(weeks=week_index) for week_index in range(request.week_count)]
    schedules = [
        Schedule(
            _convert_start(request.starts_at_local + offset, time_zone),
            _convert_deadline(request.apply_by_local + offset, time_zone),
        )
        for offset in offsets
    ]
    _validate_schedule(schedules[0], is_new_deadline=True)
    return schedules


def build_updated_schedule(slot: Slot, update: SlotUpdate) -> Schedule:
    starts_at, apply_by = slot.starts_at, slot.apply_by
    if update.starts_at_local:
        starts_at = _convert_start(update.starts_at_local, slot.time_zone)
    if update.apply_by_local:
        apply_by = _convert_deadline(update.apply_by_local, slot.time_zone)
    schedule = Schedule(starts_at, apply_by)
    _validate_schedule(schedule, is_new_deadline=apply_by != slot.apply_by)
    return schedule


def calculate_reopened_deadline(starts_at: datetime) -> datetime:
    """Return a day before the start, or the start itself if that leaves bands less than a day."""
    deadline = starts_at - REOPENED_DEADLINE_LEAD_TIME
    return deadline if deadline - get_current_time() >= REOPENED_DEADLINE_LEAD_TIME else starts_at


def _convert_start(local_time: datetime, time_zone: str) -> datetime:
    return convert_to_instant(local_time, time_zone, field_name="startsAtLocal")


def _convert_deadline(local_time: datetime, time_zone: str) -> datetime:
    return convert_to_instant(local_time, time_zone, field_name="applyByLocal")


def _validate_schedule(schedule: Schedule, *, is_new_deadline: bool) -> None:
    now = get_current_time()
    if schedule.starts_at <= now:
        raise InvalidInputError({"startsAtLocal": "Choose a start time in the future."})
    if is_new_deadline and schedule.apply_by <= now:
        raise InvalidInputError({"applyByLocal": "Choose an application deadline in the future."})
    if schedule.apply_by > schedule.starts_at:
        raise InvalidInputError({"applyByLocal": "Applications have to close by the start time."})
