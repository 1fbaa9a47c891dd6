from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from tests.support.gigs import create_gig


def parse_austin_time(local_time):
    return datetime.fromisoformat(local_time).replace(tzinfo=ZoneInfo("America/Chicago"))


@pytest.fixture
def assert_window(search_gigs, session, band, time_machine):
    """Return a function that checks which Austin start times a search includes at time `now`."""

    async def check_search(now, params, included, excluded):
        for local_time in (*included, *excluded):
            await create_gig(session, band, starts_at=parse_austin_time(local_time))
        time_machine.move_to(parse_austin_time(now).timestamp(), tick=False)
        page = await search_gigs(**params)
        assert [gig["startsAtLocal"][:16] for gig in page["items"]] == included

    return check_search


async def test_upcoming_runs_from_four_hours_ago_for_30_days(assert_window):
    await assert_window(
        now="2027-05-12T12:00",
        params={},
        included=["2027-05-12T08:00", "2027-06-11T11:59"],
        excluded=["2027-05-12T07:59", "2027-06-11T12:00"],
    )


async def test_today_ends_at_six_on_the_next_day(assert_window):
    await assert_window(
        now="2027-05-12T22:00",
        params={"when": "today"},
        included=["2027-05-13T05:59"],
        excluded=["2027-05-13T06:00"],
    )


async def test_today_keeps_a_gig_that_is_on_now_after_midnight(assert_window):
    await assert_window(
        now="2027-05-15T00:15", params={"when": "today"}, included=["2027-05-14T22:30"], excluded=[]
    )


async def test_today_drops_a_gig_four_hours_after_its_start(assert_window):
    await assert_window(
        now="2027-05-15T02:31", params={"when": "today"}, included=[], excluded=["2027-05-14T22:30"]
    )


async def test_weekend_runs_from_friday_evening_to_monday_in_the_searched_zone(assert_window):
    await assert_window(
        now="2027-05-10T00:00",
        params={"when": "weekend"},
        included=["2027-05-14T18:00", "2027-05-16T21:00", "2027-05-16T23:59"],
        excluded=["2027-05-14T17:59", "2027-05-17T00:00"],
    )


async def test_weekend_means_the_current_one_on_sunday_night(assert_window):
    await assert_window(
        now="2027-05-16T22:00",
        params={"when": "weekend"},
        included=["2027-05-16T23:00"],
        excluded=["2027-05-15T21:00", "2027-05-22T21:00"],
    )


async def test_weekend_follows_a_clock_change(assert_window):
    await assert_window(
        now="2027-03-10T12:00",
        params={"when": "weekend"},
        included=["2027-03-12T18:00", "2027-03-14T23:59"],
        excluded=["2027-03-12T17:59", "2027-03-15T00:00"],
    )


async def test_chosen_day_runs_from_midnight_to_six_on_the_next_day(assert_window):
    await assert_window(
        now="2027-01-08T12:00",
        params={"day": "2027-07-17"},
        included=["2027-07-17T00:00", "2027-07-18T05:59"],
        excluded=["2027-07-16T23:59", "2027-07-18T06:00"],
    )


@pytest.mark.parametrize(
    "params",
    [
        {"from": "2027-07-17T20:00:00", "to": "2027-07-17T22:00:00"},
        {"from": "2027-07-18T01:00:00Z", "to": "2027-07-18T05:00:00+02:00"},
    ],
    ids=["wall-clock times", "instants"],
)
async def test_from_is_inclusive_and_to_is_exclusive(assert_window, params):
    await assert_window(
        now="2027-01-08T12:00",
        params=params,
        included=["2027-07-17T20:00", "2027-07-17T21:59"],
        excluded=["2027-07-17T19:59", "2027-07-17T22:00"],
    )


async def test_extreme_bounds_include_every_gig_that_has_not_ended(assert_window):
    await assert_window(
        now="2027-05-12T12:00",
        params={"from": "0001-01-01T00:00:00+14:00", "to": "9999-12-31T23:59:59"},
        included=["2030-01-01T21:00"],
        excluded=["2027-05-11T21:00"],
    )
