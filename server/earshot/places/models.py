from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from earshot.core.models import Base


class Place(Base):
    """A town from the bundled GeoNames table."""

    __tablename__ = "places"
    __table_args__ = (Index(None, "lat", "lng"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    region: Mapped[str]
    country_code: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    population: Mapped[int]
    time_zone: Mapped[str]
