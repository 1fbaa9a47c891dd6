from typing import Annotated

from pydantic import AfterValidator

from earshot.core.schemas import ApiModel
from earshot.styles.models import StyleId

UniqueStyleIds = Annotated[list[StyleId], AfterValidator(lambda ids: list(dict.fromkeys(ids)))]


class StyleResponse(ApiModel):
    id: StyleId
    name: str
    color_hex: str
