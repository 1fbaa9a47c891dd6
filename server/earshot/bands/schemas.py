from uuid import UUID

from earshot.core.public_profile import PublicProfileSummary
from earshot.core.schemas import ApiModel
from earshot.styles.models import StyleId


class BandSummary(PublicProfileSummary):
    """The public fields of a band that other resources embed."""

    styles: list[StyleId]
    follower_count: int


class TrackResponse(ApiModel):
    id: UUID
    band_id: UUID
    title: str
    style: StyleId
    audio_url: str
    duration_sec: int
