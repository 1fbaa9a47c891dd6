from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from earshot.core.models import Base


class StyleId(StrEnum):
    ROCK = "rock"
    INDIE = "indie"
    POP = "pop"
    PUNK = "punk"
    METAL = "metal"
    ELECTRONIC = "electronic"
    HIP_HOP = "hip-hop"
    SOUL = "soul"
    JAZZ = "jazz"
    BLUES = "blues"
    FOLK = "folk"
    REGGAE = "reggae"
    LATIN = "latin"
    CLASSICAL = "classical"


class Style(Base):
    __tablename__ = "styles"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    color_hex: Mapped[str]
    sort_index: Mapped[int]
