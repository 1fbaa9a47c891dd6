from earshot.bands.schemas import TrackResponse
from earshot.gigs.schemas import GigSummary


class RadioTrack(TrackResponse):
    band_name: str
    band_photo_url: str | None
    reason: str
    next_gig: GigSummary | None
