from fastapi import APIRouter

from earshot.bookings.agreements.router import router as agreements_router
from earshot.bookings.applications.router import router as applications_router
from earshot.bookings.negotiations.router import router as negotiations_router
from earshot.bookings.offers.router import router as offers_router
from earshot.bookings.slots.router import router as slots_router

router = APIRouter()
router.include_router(slots_router)
router.include_router(offers_router)
router.include_router(applications_router)
router.include_router(negotiations_router)
router.include_router(agreements_router)
