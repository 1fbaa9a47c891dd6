from fastapi import APIRouter

import earshot.gigs.models  # noqa: F401

router = APIRouter(tags=["gigs"])
