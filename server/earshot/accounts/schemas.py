import unicodedata
from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from earshot.accounts.models import Role
from earshot.badges.schemas import AwardedBadge
from earshot.core.clock import get_current_time
from earshot.core.field_types import Name, remove_invisible_characters
from earshot.core.schemas import ApiModel, RowModel
from earshot.styles.models import StyleId
from earshot.styles.schemas import UniqueStyleIds

EARLIEST_BIRTH_DATE = date(1900, 1, 1)
INVALID_EMAIL_MESSAGE = "Enter an email address, such as name@example.com."


def normalize_email(value: str) -> str:
    # A phone's keyboard replaces an apostrophe with its typographic form.
    address = remove_invisible_characters(value).replace("’", "'").strip()
    # A mail header would decode an RFC 2047 encoded word to a different recipient.
    if "=?" in address:
        raise ValueError(INVALID_EMAIL_MESSAGE)
    try:
        return validate_email(address, check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise ValueError(INVALID_EMAIL_MESSAGE) from error


def _normalize_code(value: str) -> str:
    """Keep only the digits, so that a pasted `042 917` equals `042917`."""
    return "".join(str(unicodedata.decimal(digit)) for digit in value if digit.isdecimal())


def _validate_birth_date(value: date) -> date:
    if not EARLIEST_BIRTH_DATE <= value <= get_current_time().date():
        raise ValueError("Choose a date of birth between 1900 and today.")
    return value


EmailAddress = Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]
SelectableRoles = Annotated[list[Literal["audience", "band", "venue"]], Field(fail_fast=True)]


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeCredentials(CodeRequest):
    code: Annotated[str, Field(max_length=80), AfterValidator(_normalize_code)]


class VerifyRequest(CodeCredentials):
    birth_date: Annotated[date, AfterValidator(_validate_birth_date)] | None = None
    display_name: Name | None = None


class UserUpdate(ApiModel):
    """An absent or null field keeps its value."""

    display_name: Name | None = None
    preferred_styles: UniqueStyleIds | None = None
    email_notifications_enabled: bool | None = None
    roles: SelectableRoles | None = None


class UserFields(RowModel):
    id: UUID
    email: str
    display_name: str
    birth_date: date
    roles: list[Role]
    preferred_styles: list[StyleId]
    email_notifications_enabled: bool
    rank_points: int
    check_in_count: int
    created_at: datetime


class UserResponse(UserFields):
    badges: list[AwardedBadge]


class SessionResponse(ApiModel):
    token: str
    user: UserResponse
