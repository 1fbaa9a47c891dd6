from datetime import datetime

from earshot.core.schemas import ApiModel
from earshot.moderation.models import ReportReason
from earshot.moderation.schemas import ModeratedAccount


class SuspensionResponse(ApiModel):
    user: ModeratedAccount
    reason: ReportReason
    created_at: datetime
