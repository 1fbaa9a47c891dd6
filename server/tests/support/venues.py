from earshot.venues.models import Venue, VenueClaim
from tests.support.database import save_row
from tests.support.places import AUSTIN_LOCATION

PDF_CONTENT = b"%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\n%%EOF\n"


async def create_venue(session, creator, **overrides):
    creator.roles = sorted({*creator.roles, "venue"})
    defaults = {
        **AUSTIN_LOCATION,
        "created_by": creator.id,
        "name": "The Copper Heron",
        "town": "Austin",
        "address": "410 Alder St",
        "capacity": 180,
        "currency": "USD",
    }
    return await save_row(session, Venue(**defaults | overrides))


async def create_verified_venue(session, owner, **overrides):
    return await create_venue(session, owner, claimed_by=owner.id, verified=True, **overrides)


async def create_claim(session, venue, claimant, **overrides):
    """Insert a pending claim without a proof file."""
    return await save_row(session, VenueClaim(venue_id=venue.id, user_id=claimant.id, **overrides))


async def post_claim(client, venue, content=PDF_CONTENT):
    files = {"proof": ("licence.pdf", content, "application/pdf")}
    return await client.post(f"/venues/{venue.id}/claims", files=files)
