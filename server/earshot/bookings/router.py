from fastapi import APIRouter

import earshot.bookings.models  # noqa: F401

router = APIRouter(tags=["bookings"])
