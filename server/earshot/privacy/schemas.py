from datetime import datetime
from typing import Any

from earshot.accounts.schemas import UserResponse
from earshot.core.schemas import ApiModel


class AccountExport(ApiModel):
    """`records` maps a section name, such as `plans` or `messages`, to its rows."""

    exported_at: datetime
    account: UserResponse
    records: dict[str, list[dict[str, Any]]]
