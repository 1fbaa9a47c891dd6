from datetime import datetime
from enum import StrEnum
from uuid import UUID

from earshot.accounts.models import ProfileType
from earshot.core.schemas import ApiModel, RowModel


class BlockTargetType(StrEnum):
    BAND = "band"
    VENUE = "venue"
    # The other party of an application's thread.
    APPLICATION = "application"


class BlockTarget(ApiModel):
    target_type: BlockTargetType
    target_id: UUID


class BlockResponse(RowModel):
    id: UUID
    profile_type: ProfileType
    label: str
    created_at: datetime


class BlockStatus(ApiModel):
    """`block` is set only if the caller blocked this very profile."""

    block: BlockResponse | None
