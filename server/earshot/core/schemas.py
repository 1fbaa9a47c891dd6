"""Base classes of request and response schemas."""

from datetime import datetime

from pydantic import AliasGenerator, BaseModel, ConfigDict, computed_field
from pydantic.alias_generators import to_camel

from earshot.core.local_time import convert_to_local_time


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class RowModel(ApiModel):
    """A response that is validated from a database row or an ORM entity.

    It has no camelCase validation aliases, whose failed lookups would double the validation time.
    """

    model_config = ConfigDict(alias_generator=AliasGenerator(serialization_alias=to_camel))


class StartTimeModel(RowModel):
    """A response with a start time, as both an instant and the venue's wall-clock time."""

    starts_at: datetime
    time_zone: str

    @computed_field
    def starts_at_local(self) -> datetime:
        return convert_to_local_time(self.starts_at, self.time_zone)


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = None
