from fastapi import APIRouter

import earshot.bookings.negotiation_models  # noqa: F401

router = APIRouter(tags=["agreements"])
