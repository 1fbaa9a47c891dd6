"""The two ways in which an active agreement ends: cancellation and completion."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bookings.agreements.errors import AgreementCompletedError, AgreementNotActiveError
from earshot.bookings.agreements.locking import lock_agreement
from earshot.bookings.deadlines import calculate_cancel_deadline, is_notice_waived
from earshot.bookings.models import Application
from earshot.bookings.negotiation_models import Agreement, AgreementState
from earshot.bookings.negotiations.notifications import notify_cancellation
from earshot.bookings.transitions import withdraw_slot
from earshot.core.clock import get_current_time
from earshot.core.events import EventType, publish_event
from earshot.gigs.lifecycle import cancel_gig
from earshot.gigs.models import Gig
from earshot.gigs.timing import build_ended_condition


async def cancel_agreement(
    session: AsyncSession, agreement_id: UUID, user_id: UUID, reason: str = ""
) -> None:
    """Cancel the agreement and its gig, and withdraw its slot. A repeat changes nothing."""
    agreement = await lock_agreement(session, agreement_id, user_id)
    application = agreement.application
    if not agreement.is_fully_signed:
        raise AgreementNotActiveError
    if agreement.current_state == AgreementState.COMPLETED:
        raise AgreementCompletedError
    if agreement.state == AgreementState.CANCELLED:
        return

    gig = (await session.scalars(select(Gig).where(Gig.agreement_id == agreement.id))).one()
    is_waived = is_notice_waived(application, user_id, is_gig_removed=gig.removed_at is not None)
    cancel_deadline = calculate_cancel_deadline(agreement.starts_at, agreement.cancel_notice_days)
    agreement.state = AgreementState.CANCELLED
    agreement.cancelled_by = user_id
    agreement.cancelled_at = get_current_time()
    agreement.cancel_reason = reason
    agreement.late_cancel = agreement.cancelled_at > cancel_deadline and not is_waived
    if agreement.late_cancel:
        _count_late_cancellation(application, user_id)

    await withdraw_slot(session, application.slot)
    await cancel_gig(session, gig)
    await notify_cancellation(session, agreement, user_id)
    await publish_event(session, EventType.AGREEMENT_UPDATED, agreement.id, application.party_ids)


def _count_late_cancellation(application: Application, user_id: UUID) -> None:
    venue = application.slot.venue
    if user_id == application.band_user_id:
        application.band.late_cancel_count += 1
    # A venue's next owner does not inherit the mark of its previous owner.
    elif venue.claimed_by in (user_id, None):
        venue.late_cancel_count += 1


async def complete_ended_agreements(session: AsyncSession) -> None:
    # SKIP LOCKED prevents a deadlock with a request. The next run completes a skipped agreement.
    ended_agreement_ids = (
        select(Agreement.id)
        .where(Agreement.state == AgreementState.ACTIVE, build_ended_condition(Agreement.starts_at))
        .with_for_update(key_share=True, skip_locked=True)
    )
    await session.execute(
        update(Agreement)
        .where(Agreement.id.in_(ended_agreement_ids))
        .values(state=AgreementState.COMPLETED)
        .execution_options(synchronize_session=False)
    )
