from fastapi import APIRouter

from earshot.moderation.claims.router import router as claims_router

router = APIRouter(tags=["moderation"])
router.include_router(claims_router)
