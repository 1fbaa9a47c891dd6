from fastapi import APIRouter

import earshot.bookings.models  # noqa: F401
from earshot.bookings.agreements.router import router as agreements_router
from earshot.bookings.negotiations.router import router as negotiations_router

router = APIRouter(tags=["bookings"])
router.include_router(negotiations_router)
router.include_router(agreements_router)
