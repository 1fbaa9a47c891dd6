from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.styles.models import Style, StyleId

STYLE_NAMES_AND_COLORS = {
    StyleId.ROCK: ("Rock", "#DC2626"),
    StyleId.INDIE: ("Indie", "#0E7490"),
    StyleId.POP: ("Pop", "#DB2777"),
    StyleId.PUNK: ("Punk", "#A21CAF"),
    StyleId.METAL: ("Metal", "#1E293B"),
    StyleId.ELECTRONIC: ("Electronic", "#7C3AED"),
    StyleId.HIP_HOP: ("Hip-hop", "#C2410C"),
    StyleId.SOUL: ("Soul & funk", "#A16207"),
    StyleId.JAZZ: ("Jazz", "#2563EB"),
    StyleId.BLUES: ("Blues", "#1E3A8A"),
    StyleId.FOLK: ("Folk & country", "#4D7C0F"),
    StyleId.REGGAE: ("Reggae", "#15803D"),
    StyleId.LATIN: ("Latin", "#9F1239"),
    StyleId.CLASSICAL: ("Classical", "#78350F"),
}


async def load_styles(session: AsyncSession) -> None:
    for index, (style_id, (name, color_hex)) in enumerate(STYLE_NAMES_AND_COLORS.items()):
        await session.merge(Style(id=style_id, name=name, color_hex=color_hex, sort_index=index))


async def list_styles(session: AsyncSession) -> Sequence[Style]:
    return (await session.scalars(select(Style).order_by(Style.sort_index))).all()
