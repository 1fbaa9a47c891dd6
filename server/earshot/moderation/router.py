from fastapi import APIRouter

from earshot.moderation.blocks.router import router as blocks_router
from earshot.moderation.claims.router import router as claims_router
from earshot.moderation.reports.router import router as reports_router
from earshot.moderation.suspensions.router import router as suspensions_router

router = APIRouter(tags=["moderation"])
router.include_router(blocks_router)
router.include_router(claims_router)
router.include_router(reports_router)
router.include_router(suspensions_router)
