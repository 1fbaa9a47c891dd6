from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from earshot.core.database import DatabaseSession
from earshot.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: DatabaseSession) -> HealthResponse:
    await session.execute(select(1))
    return HealthResponse(status="ok")
