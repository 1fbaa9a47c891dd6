"""Moves the seed's rows by whole days, so that the demo is relative to today again."""

import re
from datetime import date, timedelta

from sqlalchemy import Table, delete, func, insert, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.dates import TIME_ZONE, get_local_date
from dev.demo.mark import (
    build_fingerprint,
    build_seeded_condition,
    list_dated_tables,
    list_timestamp_columns,
    mark_table,
    seeded_rows_table,
)
from earshot.bookings.models import Application, Slot
from earshot.bookings.negotiation_models import (
    Agreement,
    AgreementState,
    Message,
    Proposal,
    Signature,
)
from earshot.checkins.models import CheckIn
from earshot.core.clock import get_current_time
from earshot.gigs.models import GIG_DURATION, Gig, GigState
from earshot.notifications.models import Notification

# The date part of `format_local_time`, such as "Fri, May 28".
DATE_TEXT_PATTERN = re.compile(r"\b\w{3}, \w{3} \d{1,2}\b")
DEMO_DAY_OFFSETS = range(-120, 120)

# For each table of a booking, the id of the slot that a row belongs to.
SLOT_ID_EXPRESSIONS = {
    Slot.__table__: Slot.id,
    Application.__table__: Application.slot_id,
    Agreement.__table__: Agreement.slot_id,
    Gig.__table__: select(Agreement.slot_id)
    .where(Agreement.id == Gig.agreement_id)
    .scalar_subquery(),
    **{
        model.__table__: select(Application.slot_id)
        .where(Application.id == model.application_id)
        .scalar_subquery()
        for model in (Message, Proposal, Signature, Notification)
    },
}


async def redate_demo(session: AsyncSession) -> None:
    reference_date = await session.scalar(select(mark_table.c.reference_date))
    offset = get_local_date() - reference_date
    if not offset:
        return

    await _release_used_rows(session)
    await _redate_notification_text(session, reference_date, offset)
    fingerprints = [
        fingerprint
        for table in list_dated_tables()
        for fingerprint in await _shift_timestamps(session, table, offset)
    ]
    await session.execute(delete(seeded_rows_table))
    await session.execute(
        insert(seeded_rows_table), [{"fingerprint": item} for item in fingerprints]
    )
    await session.execute(update(mark_table).values(reference_date=reference_date + offset))
    await _restore_unfinished_states(session)


async def _release_used_rows(session: AsyncSession) -> None:
    """Stop re-dating each booking that a developer has acted on, and each gig checked in at."""
    attended_gig_ids = select(CheckIn.gig_id).where(~build_seeded_condition(CheckIn.__table__))
    is_attended_gig = Gig.id.in_(attended_gig_ids)
    used_slots = union(
        select(SLOT_ID_EXPRESSIONS[Gig.__table__]).select_from(Gig).where(is_attended_gig),
        *(
            select(slot_id).select_from(table).where(~build_seeded_condition(table))
            for table, slot_id in SLOT_ID_EXPRESSIONS.items()
            # Reading a notification changes its fingerprint, but is no action on the booking.
            if table is not Notification.__table__
        ),
    )
    used_slot_ids = (await session.scalars(used_slots)).all()
    fingerprints = union(
        select(build_fingerprint(Gig.__table__)).where(is_attended_gig),
        *(
            select(build_fingerprint(table)).where(slot_id.in_(used_slot_ids))
            for table, slot_id in SLOT_ID_EXPRESSIONS.items()
        ),
    )
    await session.execute(
        delete(seeded_rows_table).where(seeded_rows_table.c.fingerprint.in_(fingerprints))
    )


async def _shift_timestamps(session: AsyncSession, table: Table, offset: timedelta) -> list[str]:
    """Shift in wall-clock time, across clock changes too. Return the rows' new fingerprints."""
    shifted_values = {
        column: func.timezone(TIME_ZONE, func.timezone(TIME_ZONE, column) + offset)
        for column in list_timestamp_columns(table)
    }
    fingerprints = await session.scalars(
        update(table)
        .where(build_seeded_condition(table))
        .values(shifted_values)
        .returning(build_fingerprint(table))
    )
    return list(fingerprints)


async def _redate_notification_text(
    session: AsyncSession, reference_date: date, offset: timedelta
) -> None:
    days = [reference_date + timedelta(days=day_offset) for day_offset in DEMO_DAY_OFFSETS]
    replacements = {_format_date(day): _format_date(day + offset) for day in days}
    statement = select(Notification).where(build_seeded_condition(Notification.__table__))
    for notification in await session.scalars(statement):
        notification.body = DATE_TEXT_PATTERN.sub(
            lambda match: replacements.get(match.group(), match.group()), notification.body
        )
    await session.flush()


def _format_date(day: date) -> str:
    return f"{day:%a, %b} {day.day}"


async def _restore_unfinished_states(session: AsyncSession) -> None:
    """Undo the jobs' work on gigs and agreements that had ended, and now lie ahead again."""
    earliest_start = get_current_time() - GIG_DURATION
    for model, ended_state, restored_state in (
        (Gig, GigState.DONE, GigState.SCHEDULED),
        (Agreement, AgreementState.COMPLETED, AgreementState.ACTIVE),
    ):
        await session.execute(
            update(model)
            .where(
                build_seeded_condition(model.__table__),
                model.state == ended_state,
                model.starts_at > earliest_start,
            )
            .values(state=restored_state)
        )
