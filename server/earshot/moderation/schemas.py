from uuid import UUID

from earshot.accounts.models import UserState
from earshot.core.schemas import RowModel


class ModeratedAccount(RowModel):
    """An account as only moderators see it."""

    id: UUID
    display_name: str
    email: str | None
    state: UserState
