from fastapi import APIRouter

from earshot.core.database import DatabaseSession
from earshot.core.pagination import Page
from earshot.styles import service
from earshot.styles.schemas import StyleResponse

router = APIRouter(tags=["styles"])


@router.get("/styles")
async def list_styles(session: DatabaseSession) -> Page[StyleResponse]:
    styles = await service.list_styles(session)
    return Page(items=[StyleResponse.model_validate(style) for style in styles], next_cursor=None)
