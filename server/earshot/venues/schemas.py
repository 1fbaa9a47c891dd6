from earshot.core.public_profile import PublicProfileSummary


class VenueSummary(PublicProfileSummary):
    """The public fields of a venue that other resources embed."""

    address: str
    lat: float
    lng: float
    time_zone: str
    verified: bool
