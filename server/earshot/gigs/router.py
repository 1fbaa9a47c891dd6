from fastapi import APIRouter

import earshot.gigs.models  # noqa: F401
from earshot.gigs.listings.router import router as listings_router

router = APIRouter(tags=["gigs"])
router.include_router(listings_router)
