from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from earshot.accounts.dependencies import CurrentUser
from earshot.core.database import DatabaseSession
from earshot.core.pagination import Page, PageQuery
from earshot.moderation.blocks import service
from earshot.moderation.blocks.schemas import BlockResponse, BlockStatus, BlockTarget

router = APIRouter()


@router.post("/blocks", status_code=201)
async def create_block(
    body: BlockTarget, user: CurrentUser, session: DatabaseSession
) -> BlockResponse:
    return BlockResponse.model_validate(await service.create_block(session, user, body))


@router.get("/blocks")
async def list_blocks(
    user: CurrentUser, session: DatabaseSession, page: PageQuery
) -> Page[BlockResponse]:
    return await service.list_blocks(session, user, page)


@router.get("/blocks/status")
async def get_block_status(
    target: Annotated[BlockTarget, Query()], user: CurrentUser, session: DatabaseSession
) -> BlockStatus:
    return BlockStatus(block=await service.find_block(session, user, target))


@router.delete("/blocks/{block_id}", status_code=204)
async def delete_block(block_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await service.delete_block(session, user, block_id)
