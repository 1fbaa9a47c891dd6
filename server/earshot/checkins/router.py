from fastapi import APIRouter

from earshot.checkins import models  # noqa: F401

router = APIRouter(tags=["checkins"])
