from datetime import timedelta

from pydantic import computed_field

from earshot.core.clock import get_current_time
from earshot.core.local_time import convert_to_local_time
from earshot.core.schemas import RowModel
from earshot.places.regions import get_country_name


class PlaceResponse(RowModel):
    """A town, or a postcode with the name of its town."""

    name: str
    postcode: str | None = None
    region: str
    country_code: str
    lat: float
    lng: float
    time_zone: str

    @computed_field
    def country_name(self) -> str:
        return get_country_name(self.country_code)

    @computed_field
    def utc_offset_minutes(self) -> int:
        now = get_current_time()
        offset = convert_to_local_time(now, self.time_zone) - now.replace(tzinfo=None)
        return offset // timedelta(minutes=1)
