"""Publishes, edits, withdraws and reopens slots."""

from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import Role, User
from earshot.accounts.service import enable_role
from earshot.bookings import transitions
from earshot.bookings.locking import lock_published_slot
from earshot.bookings.matching import select_offer_recipients
from earshot.bookings.models import Slot, SlotState
from earshot.bookings.queries import get_slot, select_slots
from earshot.bookings.slots import notifications, schedule
from earshot.bookings.slots.errors import SlotNotReopenableError, SlotTermsFrozenError
from earshot.bookings.slots.queries import has_applications
from earshot.bookings.slots.schemas import SlotCreate, SlotUpdate
from earshot.core.rate_limits import RateLimit, consume_rate_limit
from earshot.venues.service import get_owned_venue, require_venue_owner

SLOT_PUBLICATION_LIMIT = RateLimit(
    "slot_publication", 200, timedelta(days=1), "A venue can publish up to 200 dates a day."
)
# The attributes that every slot of a series, and a reopened copy, have in common.
CONTENT_FIELDS = {
    "styles",
    "fee_offered",
    "cancel_notice_days",
    "duration_minutes",
    "price_note",
    "note",
}
MATCHING_FIELDS = {"styles", "fee_offered"}
FROZEN_FIELDS = {"starts_at", "duration_minutes", "fee_offered", "cancel_notice_days"}


async def publish_slots(session: AsyncSession, publisher: User, request: SlotCreate) -> Slot:
    """Publish a slot or a weekly series, and return its first slot."""
    await enable_role(session, publisher, Role.VENUE)
    venue = await get_owned_venue(session, request.venue_id, publisher.id)
    if published_slot := await _find_repeated_publication(session, publisher, request):
        return published_slot

    schedules = schedule.build_weekly_schedules(request, venue.time_zone)
    await consume_rate_limit(session, SLOT_PUBLICATION_LIMIT, venue.id, len(schedules))
    slots = [
        Slot(
            **request.model_dump(by_alias=False, include=CONTENT_FIELDS),
            **asdict(slot_schedule),
            venue=venue,
            publisher_id=publisher.id,
            time_zone=venue.time_zone,
            currency=venue.currency,
            client_request_id=request.client_request_id,
        )
        for slot_schedule in schedules
    ]
    session.add_all(slots)
    await session.flush()
    await notifications.notify_slot_published(session, slots[0], len(slots))
    return slots[0]


async def _find_repeated_publication(
    session: AsyncSession, publisher: User, request: SlotCreate
) -> Slot | None:
    if request.client_request_id is None:
        return None
    slots = await session.scalars(
        select_slots()
        .where(Slot.publisher_id == publisher.id)
        .where(Slot.client_request_id == request.client_request_id)
        .order_by(Slot.starts_at)
    )
    return slots.first()


async def update_slot(
    session: AsyncSession, slot_id: UUID, publisher: User, update: SlotUpdate
) -> None:
    slot = await lock_published_slot(session, slot_id, publisher)
    require_venue_owner(slot.venue, slot.publisher_id)
    transitions.require_unfilled_slot(slot)
    values = update.model_dump(by_alias=False, exclude_none=True, include=CONTENT_FIELDS)
    values |= asdict(schedule.build_updated_schedule(slot, update))
    changes = {name: value for name, value in values.items() if value != getattr(slot, name)}
    if not changes:
        return
    if changes.keys() & FROZEN_FIELDS and await has_applications(session, slot):
        raise SlotTermsFrozenError

    previous_recipients = select_offer_recipients(slot)
    for name, value in changes.items():
        setattr(slot, name, value)
    await notifications.notify_slot_changed(session, slot)
    if changes.keys() & MATCHING_FIELDS and slot.takes_applications:
        await notifications.notify_new_matches(session, slot, previous_recipients)


async def withdraw_unfilled_slot(session: AsyncSession, slot_id: UUID, publisher: User) -> None:
    """Repeating the call changes nothing."""
    slot = await lock_published_slot(session, slot_id, publisher)
    if slot.state != SlotState.WITHDRAWN:
        transitions.require_unfilled_slot(slot)
        await transitions.withdraw_slot(session, slot)


async def reopen_slot(session: AsyncSession, slot_id: UUID, publisher: User) -> Slot:
    """Publish and return a copy of a withdrawn slot. A repeat returns the same copy."""
    slot = await lock_published_slot(session, slot_id, publisher)
    await enable_role(session, publisher, Role.VENUE)
    await get_owned_venue(session, slot.venue_id, publisher.id)
    if slot.reopened_slot_id:
        return await get_slot(session, slot.reopened_slot_id)
    if not slot.is_reopenable:
        raise SlotNotReopenableError

    await consume_rate_limit(session, SLOT_PUBLICATION_LIMIT, slot.venue_id)
    copy = Slot(
        **{name: getattr(slot, name) for name in CONTENT_FIELDS},
        venue=slot.venue,
        publisher_id=slot.publisher_id,
        starts_at=slot.starts_at,
        apply_by=schedule.calculate_reopened_deadline(slot.starts_at),
        time_zone=slot.time_zone,
        currency=slot.currency,
    )
    session.add(copy)
    await session.flush()
    slot.reopened_slot_id = copy.id
    await notifications.notify_slot_reopened(session, slot, copy)
    return copy
