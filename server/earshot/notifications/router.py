from fastapi import APIRouter

import earshot.notifications.models  # noqa: F401

router = APIRouter(tags=["notifications"])
