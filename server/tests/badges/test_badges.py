import pytest

from earshot.badges.service import build_rank
from tests.support.checkins import post_check_in
from tests.support.gigs import create_started_gig


@pytest.fixture
def attend_gigs(session, user_client, band):
    async def check_in_at_styles(styles):
        gigs = [await create_started_gig(session, band, style=style) for style in styles]
        return [(await post_check_in(user_client, gig)).json() for gig in gigs]

    return check_in_at_styles


def list_awards(results):
    """Return `(check-in number, badge id)` for each badge in the check-in results."""
    return [
        (number, badge["id"])
        for number, result in enumerate(results, start=1)
        for badge in result["newBadges"]
    ]


async def test_gig_badges_are_awarded_at_exactly_1_5_and_25_check_ins(attend_gigs):
    results = await attend_gigs(["rock"] * 26)

    assert list_awards(results) == [(1, "first_gig"), (5, "high_five"), (25, "front_row")]


async def test_explorer_is_awarded_at_the_fifth_distinct_style(attend_gigs):
    results = await attend_gigs(["rock", "jazz", "folk", "pop", "rock", "soul", "punk"])

    assert list_awards(results) == [(1, "first_gig"), (5, "high_five"), (6, "explorer")]


async def test_one_check_in_can_award_two_badges(attend_gigs):
    results = await attend_gigs(["rock", "jazz", "folk", "pop", "soul"])

    assert [badge["name"] for badge in results[-1]["newBadges"]] == ["High five", "Explorer"]


async def test_result_names_a_new_rank_only_when_the_tier_changes(attend_gigs):
    results = await attend_gigs(["rock"] * 21)

    promotions = [
        (item["rankPoints"], item["rank"]["name"]) for item in results if item["isNewRank"]
    ]
    assert promotions == [(50, "Regular"), (200, "Legend")]


async def test_progress_counts_towards_locked_badges(user_client, attend_gigs):
    await attend_gigs(["rock", "jazz", "rock"])

    response = await user_client.get("/me/progress")

    assert [
        (badge["id"], badge["currentCount"], badge["requiredCount"], bool(badge["awardedAt"]))
        for badge in response.json()["badges"]
    ] == [
        ("first_gig", 1, 1, True),
        ("high_five", 3, 5, False),
        ("explorer", 2, 5, False),
        ("front_row", 3, 25, False),
    ]


@pytest.mark.parametrize(
    ("points", "expected_name"),
    [(0, "Newcomer"), (49, "Newcomer"), (50, "Regular"), (199, "Regular"), (200, "Legend")],
)
def test_rank_tier_boundaries(points, expected_name):
    assert build_rank(points).name == expected_name


def test_rank_counts_the_check_ins_to_the_next_tier():
    next_rank = build_rank(70).next

    assert (next_rank.name, next_rank.remaining_check_in_count) == ("Legend", 13)


def test_highest_rank_has_no_next_tier():
    assert build_rank(200).next is None
