from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from earshot.bookings.negotiation_models import Party
from earshot.bookings.slots.schemas import CancelNoticeDays
from earshot.core.field_types import (
    MAX_TEXT_LENGTH,
    LocalDateTime,
    Money,
    RequiredLongText,
    StoredMoney,
)
from earshot.core.schemas import ApiModel, RowModel

SequenceNumber = Annotated[int, Field(ge=0, lt=2**31)]


class MessageSend(ApiModel):
    application_id: UUID
    client_message_id: UUID
    body: RequiredLongText


class ProposalCreate(ApiModel):
    application_id: UUID
    date_local: LocalDateTime
    fee: Money
    cancel_notice_days: CancelNoticeDays


class ReadPositionUpdate(ApiModel):
    sequence_number: SequenceNumber


class MessageResponse(RowModel):
    id: UUID
    application_id: UUID
    sequence_number: int
    sender_id: UUID
    client_message_id: UUID
    body: str = Field(json_schema_extra={"maxLength": MAX_TEXT_LENGTH})
    sent_at: datetime
    removed_at: datetime | None


class ProposalTerms(ApiModel):
    date: datetime
    date_local: datetime
    fee: StoredMoney
    cancel_notice_days: int


class ProposalResponse(ProposalTerms):
    id: UUID
    application_id: UUID
    sequence_number: int
    version: int
    author_id: UUID
    author_party: Party
    time_zone: str
    currency: str
    cancel_deadline: datetime
    cancel_deadline_local: datetime
    created_at: datetime
    created_at_local: datetime
    previous_terms: ProposalTerms | None


class SignatureResponse(RowModel):
    proposal_id: UUID
    proposal_version: int
    party: Party
    signed_at: datetime


class TimelineEntry(ApiModel):
    """Exactly one of `message`, `proposal` and `signature` is set."""

    sequence_number: int
    message: MessageResponse | None = None
    proposal: ProposalResponse | None = None
    signature: SignatureResponse | None = None
