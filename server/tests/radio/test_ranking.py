from itertools import pairwise
from random import Random
from uuid import UUID, uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from earshot.radio.ranking import (
    QUEUE_LENGTH,
    Candidate,
    ListenerProfile,
    build_queue,
    describe_reason,
)

EMPTY_PROFILE = ListenerProfile([], {})


def build_candidate(style="rock", *, band_id=None, has_nearby_gig=False):
    return Candidate(uuid4(), band_id or uuid4(), style, has_nearby_gig)


def rank_candidates(candidates, profile=EMPTY_PROFILE, *, recent=(), seed=0):
    return build_queue(
        candidates,
        profile,
        recent_track_ids=[item.track_id for item in recent],
        previous_band_id=recent[-1].band_id if recent else None,
        random=Random(seed),
    )


@given(seed=st.integers())
def test_queue_ranks_by_preference_then_check_ins_then_nearby_gigs(seed):
    expected_queue = [
        build_candidate("jazz"),
        build_candidate("indie", has_nearby_gig=True),
        build_candidate("indie"),
        build_candidate("rock", has_nearby_gig=True),
        build_candidate("rock"),
    ]

    queue = rank_candidates(
        expected_queue[::-1], ListenerProfile(["jazz"], {"indie": 30}), seed=seed
    )

    assert queue == expected_queue


@given(band_numbers=st.lists(st.integers(1, 4)), seed=st.integers())
def test_queue_has_no_band_twice_in_a_row(band_numbers, seed):
    candidates = [build_candidate(band_id=UUID(int=number)) for number in [1, 2, *band_numbers]]

    queue = rank_candidates(candidates, seed=seed)

    assert all(first.band_id != second.band_id for first, second in pairwise(queue))


def test_queue_does_not_start_with_the_previous_band():
    previous = build_candidate("jazz")
    same_band, other_band = build_candidate("jazz", band_id=previous.band_id), build_candidate()

    queue = rank_candidates(
        [same_band, other_band], ListenerProfile(["jazz"], {}), recent=[previous]
    )

    assert queue == [other_band, same_band]


def test_queue_continues_with_the_only_band():
    previous = build_candidate()
    other_track = build_candidate(band_id=previous.band_id)

    assert rank_candidates([previous, other_track], recent=[previous]) == [other_track]


def test_queue_repeats_tracks_when_all_are_recent():
    older, latest = build_candidate(), build_candidate()

    assert rank_candidates([older, latest], recent=[older, latest]) == [older]


def test_queue_repeats_the_only_track():
    track = build_candidate()

    assert rank_candidates([track], recent=[track]) == [track]


def test_queue_varies_between_requests():
    candidates = [build_candidate() for _ in range(QUEUE_LENGTH)]

    assert rank_candidates(candidates, seed=1) != rank_candidates(candidates, seed=2)


def test_full_queue_ends_with_other_styles():
    candidates = [build_candidate(style) for style in ["jazz", "punk"] * 30]

    queue = rank_candidates(candidates, ListenerProfile(["jazz"], {}))

    assert [item.style for item in queue] == ["jazz"] * 16 + ["punk"] * 4


@pytest.mark.parametrize(
    ("style", "has_nearby_gig", "expected_reason"),
    [
        ("jazz", True, "Because you like jazz"),
        ("indie", True, "Because you checked in at 3 indie gigs"),
        ("latin", False, "Because you checked in at 1 Latin gig"),
        ("rock", True, "Because they play near you soon"),
        ("rock", False, "Something new to try"),
    ],
)
def test_reason_names_the_strongest_criterion(style, has_nearby_gig, expected_reason):
    candidate = build_candidate(style, has_nearby_gig=has_nearby_gig)

    assert (
        describe_reason(candidate, ListenerProfile(["jazz"], {"indie": 3, "latin": 1}))
        == expected_reason
    )
