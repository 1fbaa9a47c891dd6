from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import func, select

from dev.databases import create_temporary_database
from dev.demo.content import build_demo_id
from dev.demo.dates import TIME_ZONE
from dev.demo.profiles import DOWNTOWN, FAN_NAME
from dev.demo.seed import prepare_demo
from earshot.bands.models import Band, Follow
from earshot.bookings.models import Application, ApplicationState, Slot, SlotState
from earshot.bookings.negotiation_models import Agreement, AgreementState, Message
from earshot.checkins.models import CheckIn
from earshot.core.database import Database
from earshot.core.geography import build_radius_condition
from earshot.core.local_time import convert_to_local_time, format_local_time
from earshot.gigs.models import GIG_DURATION, Gig, GigSource, GigState
from earshot.notifications.models import Notification, NotificationType
from earshot.venues.models import ClaimState, VenueClaim
from tests.support.gigs import create_gig

SEED_TIME = datetime(2027, 3, 2, 18, 30, tzinfo=UTC)
# Austin's clocks go forward on 14 March, between the two runs.
RUN_INTERVAL = timedelta(days=45)
LATER_TIME = SEED_TIME + RUN_INTERVAL


@pytest.fixture(scope="module")
async def demo_database():
    async with create_temporary_database() as database_url:
        database = Database(database_url)
        async with database.begin_transaction() as session:
            await run_prepare(session, SEED_TIME)
        yield database
        await database.engine.dispose()


@pytest.fixture
async def session(demo_database):
    """A session inside a transaction that is rolled back, so that the seed runs only once."""
    async with demo_database.engine.connect() as connection:
        await connection.begin()
        async with demo_database.session_factory(bind=connection) as session:
            yield session


async def run_prepare(session, current_time):
    with time_machine.travel(current_time):
        await session.flush()
        await prepare_demo(session)


async def get_upcoming_gig(session, source=GigSource.BAND):
    return await session.scalar(
        select(Gig).where(
            Gig.source == source, Gig.state == GigState.SCHEDULED, Gig.starts_at > SEED_TIME
        )
    )


async def measure_later_run_shift(session, row):
    """Return how far a later run moves the wall-clock start time of `row`."""
    previous_start = convert_to_local_time(row.starts_at, TIME_ZONE)
    await run_prepare(session, LATER_TIME)
    await session.refresh(row)
    return convert_to_local_time(row.starts_at, TIME_ZONE) - previous_start


@pytest.mark.parametrize(
    ("model", "states"),
    [
        (VenueClaim, ClaimState),
        (Slot, SlotState),
        (Application, ApplicationState),
        (Agreement, AgreementState),
        (Gig, GigState),
    ],
)
async def test_seed_has_rows_in_every_state(session, model, states):
    assert set(await session.scalars(select(model.state))) == set(states)


async def test_follower_counts_match_follow_rows(session):
    stored_counts = await session.execute(select(Band.id, Band.follower_count))
    row_counts = await session.execute(
        select(Follow.band_id, func.count()).group_by(Follow.band_id)
    )

    assert set(stored_counts) == set(row_counts)


@pytest.mark.parametrize("current_time", [SEED_TIME, SEED_TIME + timedelta(hours=5), LATER_TIME])
async def test_one_gig_is_on_now_within_check_in_distance(session, current_time):
    await run_prepare(session, current_time)

    gig_count = await session.scalar(
        select(func.count()).where(
            Gig.state == GigState.SCHEDULED,
            Gig.starts_at.between(current_time - GIG_DURATION, current_time),
            build_radius_condition(Gig.lat, Gig.lng, DOWNTOWN, radius_km=0.3),
        )
    )
    assert gig_count == 1


async def test_later_run_moves_seeded_gig_by_whole_days(session):
    assert await measure_later_run_shift(session, await get_upcoming_gig(session)) == RUN_INTERVAL


async def test_each_later_run_moves_seeded_gig_again(session):
    gig = await get_upcoming_gig(session)
    await run_prepare(session, LATER_TIME - timedelta(days=1))
    await session.refresh(gig)

    assert await measure_later_run_shift(session, gig) == timedelta(days=1)


async def test_later_run_keeps_date_of_entered_gig(session):
    gig = await create_gig(session, await session.get(Band, build_demo_id("Paper Lanterns")))

    assert await measure_later_run_shift(session, gig) == timedelta(0)


async def test_later_run_keeps_edited_date_of_seeded_gig(session):
    gig = await get_upcoming_gig(session)
    gig.starts_at += timedelta(hours=1)

    assert await measure_later_run_shift(session, gig) == timedelta(0)


async def test_later_run_keeps_date_of_gig_with_entered_check_in(session):
    gig = await get_upcoming_gig(session)
    session.add(CheckIn(user_id=build_demo_id(FAN_NAME), gig_id=gig.id, lat=gig.lat, lng=gig.lng))

    assert await measure_later_run_shift(session, gig) == timedelta(0)


async def test_later_run_keeps_every_date_of_booking_with_entered_message(session):
    gig = await get_upcoming_gig(session, GigSource.AGREEMENT)
    agreement = await session.get(Agreement, gig.agreement_id)
    application = await session.get(Application, agreement.application_id)
    expected_start = gig.starts_at
    session.add(
        Message(
            application_id=application.id,
            sender_id=application.band_user_id,
            client_message_id=uuid4(),
            sequence_number=100,
            body="Load-in at six?",
        )
    )

    await run_prepare(session, LATER_TIME)

    starts = await session.execute(
        select(Gig.starts_at, Agreement.starts_at, Slot.starts_at)
        .join(Agreement, Agreement.id == Gig.agreement_id)
        .join(Slot, Slot.id == Agreement.slot_id)
        .where(Gig.id == gig.id)
    )
    assert set(starts.one()) == {expected_start}


async def test_later_run_schedules_gig_that_a_job_completed(session):
    gig = await get_upcoming_gig(session)
    gig.state = GigState.DONE

    await run_prepare(session, LATER_TIME)

    await session.refresh(gig)
    assert gig.state == GigState.SCHEDULED


async def test_later_run_updates_date_in_notification_text(session):
    await run_prepare(session, LATER_TIME)

    rows = await session.execute(
        select(Notification.body, Slot.starts_at)
        .join(Slot, Slot.id == Notification.slot_id)
        .where(Notification.type == NotificationType.MATCHING_OFFER)
    )
    body, starts_at = rows.first()
    assert format_local_time(starts_at, TIME_ZONE) in body
