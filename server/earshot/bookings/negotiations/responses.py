from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from earshot.bookings.deadlines import calculate_cancel_deadline
from earshot.bookings.models import Application
from earshot.bookings.negotiation_models import Proposal
from earshot.bookings.negotiations.schemas import ProposalResponse, ProposalTerms
from earshot.bookings.parties import get_party
from earshot.core.local_time import convert_to_local_time


def select_proposals() -> Select[Proposal]:
    """Select proposals with the relationships that `build_proposal_response` reads."""
    return select(Proposal).options(
        joinedload(Proposal.application).joinedload(Application.slot),
        joinedload(Proposal.previous_proposal),
    )


def build_proposal_response(proposal: Proposal) -> ProposalResponse:
    slot = proposal.application.slot
    time_zone = slot.time_zone
    previous_proposal = proposal.previous_proposal
    cancel_deadline = calculate_cancel_deadline(proposal.date, proposal.cancel_notice_days)
    return ProposalResponse(
        **vars(_build_terms(proposal, time_zone)),
        id=proposal.id,
        application_id=proposal.application_id,
        sequence_number=proposal.sequence_number,
        version=proposal.version,
        author_id=proposal.author_id,
        author_party=get_party(proposal.application, proposal.author_id),
        time_zone=time_zone,
        currency=slot.currency,
        cancel_deadline=cancel_deadline,
        cancel_deadline_local=convert_to_local_time(cancel_deadline, time_zone),
        created_at=proposal.created_at,
        created_at_local=convert_to_local_time(proposal.created_at, time_zone),
        previous_terms=previous_proposal and _build_terms(previous_proposal, time_zone),
    )


def _build_terms(proposal: Proposal, time_zone: str) -> ProposalTerms:
    return ProposalTerms(
        date=proposal.date,
        date_local=convert_to_local_time(proposal.date, time_zone),
        fee=proposal.fee,
        cancel_notice_days=proposal.cancel_notice_days,
    )
