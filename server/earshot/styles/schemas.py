from typing import Annotated

from pydantic import AfterValidator, Field

from earshot.core.schemas import RowModel
from earshot.styles.models import StyleId

# Without fail_fast, a long list of invalid ids would build one validation error for each.
StyleIds = Annotated[list[StyleId], Field(fail_fast=True)]
UniqueStyleIds = Annotated[StyleIds, AfterValidator(lambda ids: list(dict.fromkeys(ids)))]


class StyleResponse(RowModel):
    id: StyleId
    name: str
    color_hex: str
