"""Builds application responses for one viewer, from rows loaded by `select_applications`."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bookings.applications.negotiation_summaries import load_negotiation_summaries
from earshot.bookings.applications.schemas import (
    ApplicationAction,
    ApplicationResponse,
    NegotiationSummary,
)
from earshot.bookings.models import Application, ApplicationState
from earshot.bookings.negotiation_models import Party
from earshot.bookings.parties import get_party
from earshot.bookings.slots.nested_responses import NestedResponseBuilder

VENUE_DECISIONS = [ApplicationAction.NEGOTIATE, ApplicationAction.REJECT]
ALLOWED_ACTIONS = {
    (Party.BAND, ApplicationState.SENT): [ApplicationAction.WITHDRAW],
    (Party.BAND, ApplicationState.NEGOTIATING): [ApplicationAction.WITHDRAW],
    (Party.VENUE, ApplicationState.SENT): [ApplicationAction.SHORTLIST, *VENUE_DECISIONS],
    (Party.VENUE, ApplicationState.SHORTLISTED): [ApplicationAction.UNSHORTLIST, *VENUE_DECISIONS],
    (Party.VENUE, ApplicationState.NEGOTIATING): [ApplicationAction.REJECT],
}
# For an application that a concurrent reapplication deleted after it was loaded.
NO_NEGOTIATION = NegotiationSummary(latest_proposal=None, agreement=None, unread_count=0)


async def build_application_response(
    session: AsyncSession, application: Application, viewer_id: UUID
) -> ApplicationResponse:
    [response] = await build_application_responses(session, [application], viewer_id)
    return response


async def build_application_responses(
    session: AsyncSession, applications: Sequence[Application], viewer_id: UUID
) -> list[ApplicationResponse]:
    builder = NestedResponseBuilder()
    summaries = await load_negotiation_summaries(session, applications, viewer_id, builder)
    return [
        _build_response(
            application, summaries.get(application.id, NO_NEGOTIATION), viewer_id, builder
        )
        for application in applications
    ]


def _build_response(
    application: Application,
    summary: NegotiationSummary,
    viewer_id: UUID,
    builder: NestedResponseBuilder,
) -> ApplicationResponse:
    party = get_party(application, viewer_id)
    state = application.current_state
    # The shortlist is private to the venue.
    if party == Party.BAND and state == ApplicationState.SHORTLISTED:
        state = ApplicationState.SENT
    return ApplicationResponse(
        **vars(summary),
        id=application.id,
        slot_id=application.slot_id,
        band_id=application.band_id,
        slot=builder.build_slot(application.slot),
        band=builder.build_band(application.band),
        asking_fee=application.asking_fee,
        currency=application.slot.currency,
        rider_match_pct=application.rider_match_pct,
        missing_items=application.missing_items,
        note=application.note,
        state=state,
        closure_reason=application.current_closure_reason,
        created_at=application.created_at,
        viewer_party=party,
        allowed_actions=ALLOWED_ACTIONS.get((party, state), []),
    )
