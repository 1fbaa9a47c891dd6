from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from earshot.bookings.agreements.schemas import AgreementResponse, ProposalResponse
from earshot.bookings.negotiation_models import Party
from earshot.bookings.slots.schemas import CancelNoticeDays
from earshot.core.field_types import LocalDateTime, Money, RequiredLongText
from earshot.core.schemas import ApiModel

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


class MessageResponse(ApiModel):
    id: UUID
    application_id: UUID
    sequence_number: int
    sender_id: UUID
    client_message_id: UUID
    body: str
    sent_at: datetime
    removed_at: datetime | None


class SignatureResponse(ApiModel):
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


class NegotiationSummary(ApiModel):
    """The negotiation fields of an application. The first two are null until one is opened."""

    latest_proposal: ProposalResponse | None
    agreement: AgreementResponse | None
    unread_count: int
