"""The columns and response fields that bands and venues have in common."""

from datetime import datetime
from uuid import UUID

from pydantic import Field
from sqlalchemy.orm import Mapped, mapped_column

from earshot.core.file_storage import build_media_url
from earshot.core.models import CreationTime, UuidPrimaryKey
from earshot.core.schemas import RowModel


class PublicProfileMixin:
    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    town: Mapped[str]
    photo_key: Mapped[str | None]
    # The reliability mark: late cancellations out of the agreements that became active.
    late_cancel_count: Mapped[int] = mapped_column(default=0)
    agreement_count: Mapped[int] = mapped_column(default=0)
    # Identifies the create request, so that a retry after a lost response makes no duplicate.
    client_request_id: Mapped[UUID | None]
    created_at: Mapped[CreationTime]
    # Set by a takedown or an account deletion. Public routes treat the row as absent.
    removed_at: Mapped[datetime | None]

    @property
    def photo_url(self) -> str | None:
        return build_media_url(self.photo_key) if self.photo_key else None


class PublicProfileSummary(RowModel):
    id: UUID
    name: str
    town: str
    photo_url: str | None
    late_cancel_count: int
    agreement_count: int
    is_hidden: bool = Field(
        description="The profile has no public page any more.", examples=[False]
    )
