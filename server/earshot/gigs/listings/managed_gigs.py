"""The gigs of a band or a venue as its owner sees them, cancelled ones included."""

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.core.pagination import Page, PageRequest, fetch_page
from earshot.gigs.listings.schemas import GigAction, ManagedGig
from earshot.gigs.models import Gig, GigSource, GigState
from earshot.gigs.queries import select_gig_summaries
from earshot.gigs.timing import GigPeriod, build_ended_condition


async def list_managed_gigs(
    session: AsyncSession,
    condition: ColumnElement[bool],
    period: GigPeriod,
    page: PageRequest,
    *,
    listing_actions: list[GigAction],
) -> Page[ManagedGig]:
    """`listing_actions` are allowed on the upcoming gigs that a band listed itself."""
    is_past = period == GigPeriod.PAST
    has_ended = build_ended_condition(Gig.starts_at)
    rows, next_cursor = await fetch_page(
        session,
        select_gig_summaries().where(condition, has_ended if is_past else ~has_ended),
        page,
        sort_columns=(Gig.starts_at, Gig.id),
        descending=is_past,
    )
    items = []
    for row in rows:
        is_open = not is_past and row.source == GigSource.BAND and row.state == GigState.SCHEDULED
        items.append(
            ManagedGig(**row._asdict(), allowed_actions=listing_actions if is_open else [])
        )
    return Page(items=items, next_cursor=next_cursor)
