from datetime import datetime

from earshot.core.schemas import ApiModel


class AwardedBadge(ApiModel):
    id: str
    name: str
    rule: str
    awarded_at: datetime
