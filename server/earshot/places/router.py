from fastapi import APIRouter

import earshot.places.models  # noqa: F401

router = APIRouter(tags=["places"])
