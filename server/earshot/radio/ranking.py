"""Orders candidate tracks into a queue, and explains each choice."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from random import Random
from uuid import UUID

from earshot.styles.models import StyleId
from earshot.styles.service import STYLE_NAMES_AND_COLORS

QUEUE_LENGTH = 20
# The last positions of a queue go to styles that its other tracks do not cover.
DISCOVERY_TRACK_COUNT = 4

# Each score is at least the sum of all the smaller ones, so that the criteria apply in this order.
PREFERRED_STYLE_SCORE = 8
CHECK_IN_STYLE_SCORE = 4
NEARBY_GIG_SCORE = 2


@dataclass(frozen=True)
class ListenerProfile:
    preferred_styles: Sequence[str]
    check_in_counts_by_style: Mapping[str, int]


@dataclass(frozen=True)
class Candidate:
    track_id: UUID
    band_id: UUID
    style: str
    has_nearby_gig: bool


def build_queue(
    candidates: Sequence[Candidate],
    profile: ListenerProfile,
    *,
    recent_track_ids: Sequence[UUID],
    previous_band_id: UUID | None,
    random: Random,
) -> list[Candidate]:
    """Return the next tracks to play. A band follows itself only when there is no other band."""
    ranked = sorted(
        _exclude_recent_tracks(candidates, recent_track_ids, previous_band_id),
        key=lambda item: _calculate_score(item, profile) + random.random(),
        reverse=True,
    )
    return _separate_bands(_promote_other_styles(ranked), previous_band_id) or ranked[:QUEUE_LENGTH]


def describe_reason(candidate: Candidate, profile: ListenerProfile) -> str:
    style_name, _ = STYLE_NAMES_AND_COLORS[StyleId(candidate.style)]
    if candidate.style != StyleId.LATIN:
        style_name = style_name.lower()
    if candidate.style in profile.preferred_styles:
        return f"Because you like {style_name}"
    if check_in_count := profile.check_in_counts_by_style.get(candidate.style):
        noun = "gig" if check_in_count == 1 else "gigs"
        return f"Because you checked in at {check_in_count} {style_name} {noun}"
    if candidate.has_nearby_gig:
        return "Because they play near you soon"
    return "Something new to try"


def _exclude_recent_tracks(
    candidates: Sequence[Candidate], recent_track_ids: Sequence[UUID], previous_band_id: UUID | None
) -> Sequence[Candidate]:
    """Recent tracks repeat only when no other band has an unplayed track."""
    unplayed = [item for item in candidates if item.track_id not in recent_track_ids]
    if any(item.band_id != previous_band_id for item in unplayed):
        return unplayed
    return [item for item in candidates if item.track_id not in recent_track_ids[-1:]] or candidates


def _calculate_score(candidate: Candidate, profile: ListenerProfile) -> float:
    score = 0.0
    if candidate.style in profile.preferred_styles:
        score += PREFERRED_STYLE_SCORE
    if check_in_count := profile.check_in_counts_by_style.get(candidate.style):
        check_in_share = check_in_count / sum(profile.check_in_counts_by_style.values())
        score += CHECK_IN_STYLE_SCORE + check_in_share
    if candidate.has_nearby_gig:
        score += NEARBY_GIG_SCORE
    return score


def _promote_other_styles(ranked: list[Candidate]) -> list[Candidate]:
    split_index = QUEUE_LENGTH - DISCOVERY_TRACK_COUNT
    best, others = ranked[:split_index], ranked[split_index:]
    covered_styles = {item.style for item in best}
    return best + sorted(others, key=lambda item: item.style in covered_styles)


def _separate_bands(ranked: list[Candidate], previous_band_id: UUID | None) -> list[Candidate]:
    """Repeatedly take the best track whose band differs from the previous track's band."""
    remaining = list(ranked)
    queue: list[Candidate] = []
    while len(queue) < QUEUE_LENGTH:
        candidate = next((item for item in remaining if item.band_id != previous_band_id), None)
        if candidate is None:
            break
        remaining.remove(candidate)
        queue.append(candidate)
        previous_band_id = candidate.band_id
    return queue
