from fastapi import APIRouter

import earshot.venues.models  # noqa: F401

router = APIRouter(tags=["venues"])
