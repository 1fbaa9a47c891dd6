from fastapi import APIRouter

import earshot.bands.models  # noqa: F401

router = APIRouter(tags=["bands"])
