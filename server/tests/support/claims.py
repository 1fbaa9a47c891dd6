from earshot.venues.models import VenueClaim
from tests.support.accounts import create_auth_headers, create_user
from tests.support.rows import save_row

PDF_CONTENT = b"%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\n%%EOF\n"


async def create_moderator(session):
    return await create_user(session, roles=["audience", "moderator"])


async def create_claim(session, venue, claimant, **overrides):
    """Insert a pending claim without a proof file."""
    return await save_row(session, VenueClaim(venue_id=venue.id, user_id=claimant.id, **overrides))


async def post_claim(client, session, venue, claimant, content=PDF_CONTENT):
    headers = await create_auth_headers(session, claimant)
    files = {"proof": ("licence.pdf", content, "application/pdf")}
    return await client.post(f"/venues/{venue.id}/claims", files=files, headers=headers)
