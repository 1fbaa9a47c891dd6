"""Collects an account's data. Columns are listed one by one, so a new one is never leaked."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Label, Select, SQLColumnExpression, case, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import AuthSession, Block, User
from earshot.accounts.service import build_user_response
from earshot.bands.models import Band, Follow, RiderItem, Track
from earshot.bookings.models import Application, ApplicationState, DeclinedOffer, Slot
from earshot.bookings.negotiation_models import Agreement, Message, Proposal, ReadPosition
from earshot.bookings.parties import build_party_condition
from earshot.checkins.models import CheckIn
from earshot.core.clock import get_current_time
from earshot.core.file_storage import build_media_url
from earshot.gigs.models import Gig, Plan
from earshot.moderation.models import Report, Suspension
from earshot.notifications.models import Notification
from earshot.privacy.schemas import AccountExport
from earshot.venues.models import Venue, VenueClaim

Statements = dict[str, Select[*tuple[Any, ...]]]

BAND_NAME = Band.name.label("band_name")
VENUE_NAME = Venue.name.label("venue_name")


async def export_account(session: AsyncSession, user: User) -> AccountExport:
    records = {}
    for section_name, statement in build_export_statements(user.id).items():
        result = await session.execute(statement)
        keys = list(map(to_camel, result.keys()))
        records[section_name] = [dict(zip(keys, row, strict=True)) for row in result]
    account = await build_user_response(session, user)
    return AccountExport(exported_at=get_current_time(), account=account, records=records)


def build_export_statements(user_id: UUID) -> Statements:
    return (
        _select_account_records(user_id)
        | _select_audience_records(user_id)
        | _select_band_records(user_id)
        | _select_venue_records(user_id)
        | _select_booking_records(user_id)
    )


def _select_account_records(user_id: UUID) -> Statements:
    return {
        "sessions": select(AuthSession.created_at, AuthSession.expires_at).where(
            AuthSession.user_id == user_id
        ),
        "notifications": select(Notification.type, Notification.title, Notification.body)
        .add_columns(Notification.created_at, Notification.read_at)
        .where(Notification.user_id == user_id)
        .order_by(Notification.created_at),
        "blocks": select(Block.profile_type, Block.label, Block.created_at)
        .where(Block.blocker_id == user_id)
        .order_by(Block.created_at),
        "reports": select(Report.target_type, Report.target_id, Report.reason, Report.note)
        .add_columns(Report.created_at)
        .where(Report.reporter_id == user_id),
        "suspensions": select(Suspension.reason, Suspension.created_at).where(
            Suspension.user_id == user_id
        ),
    }


def _select_audience_records(user_id: UUID) -> Statements:
    gigs = select(Gig.id.label("gig_id"), BAND_NAME, Gig.place_name, Gig.starts_at).join(Gig.band)
    return {
        "plans": gigs.add_columns(Plan.calendar_event_id, Plan.created_at)
        .join(Plan, Plan.gig_id == Gig.id)
        .where(Plan.user_id == user_id),
        "checkIns": gigs.add_columns(CheckIn.lat, CheckIn.lng, CheckIn.at)
        .join(CheckIn, CheckIn.gig_id == Gig.id)
        .where(CheckIn.user_id == user_id),
        "follows": select(Follow.band_id, BAND_NAME, Follow.created_at)
        .join_from(Follow, Band)
        .where(Follow.user_id == user_id),
    }


def _select_band_records(user_id: UUID) -> Statements:
    band_ids = select(Band.id).where(Band.owner_id == user_id)
    return {
        "bands": select(Band.id, Band.name, Band.town, Band.styles, Band.biography)
        .add_columns(Band.home_lat, Band.home_lng, Band.radius_km, Band.min_fee, Band.currency)
        .add_columns(Band.late_cancel_count, Band.agreement_count, Band.created_at)
        .add_columns(_build_url_column(Band.photo_key, "photo_url"))
        .where(Band.owner_id == user_id),
        "tracks": select(Track.band_id, Track.title, Track.style, Track.duration_sec)
        .add_columns(_build_url_column(Track.audio_key, "audio_url"), Track.created_at)
        .where(Track.band_id.in_(band_ids)),
        "riderItems": select(RiderItem.band_id, RiderItem.category, RiderItem.name)
        .add_columns(RiderItem.quantity, RiderItem.required)
        .where(RiderItem.band_id.in_(band_ids)),
        "gigs": select(Gig.id, Gig.band_id, Gig.venue_id, Gig.place_name, Gig.lat, Gig.lng)
        .add_columns(Gig.starts_at, Gig.time_zone, Gig.style, Gig.price_note, Gig.source, Gig.state)
        .where(Gig.band_id.in_(band_ids)),
        "declinedOffers": select(DeclinedOffer.band_id, DeclinedOffer.slot_id).where(
            DeclinedOffer.band_id.in_(band_ids)
        ),
    }


def _select_venue_records(user_id: UUID) -> Statements:
    return {
        "venues": select(Venue.id, Venue.name, Venue.address, Venue.town, Venue.lat, Venue.lng)
        .add_columns(Venue.capacity, Venue.currency, Venue.gear, Venue.verified)
        .add_columns(Venue.late_cancel_count, Venue.agreement_count, Venue.created_at)
        .add_columns(_build_url_column(Venue.photo_key, "photo_url"))
        .where(or_(Venue.claimed_by == user_id, Venue.created_by == user_id)),
        "claims": select(VenueClaim.id, VenueClaim.venue_id, VenueClaim.state, VenueClaim.reason)
        .add_columns(VenueClaim.created_at, VenueClaim.decided_at)
        .where(VenueClaim.user_id == user_id),
        "slots": select(Slot.id, Slot.venue_id, Slot.starts_at, Slot.time_zone, Slot.styles)
        .add_columns(Slot.duration_minutes, Slot.fee_offered, Slot.currency, Slot.apply_by)
        .add_columns(Slot.cancel_notice_days, Slot.price_note, Slot.note, Slot.state)
        .where(Slot.publisher_id == user_id),
    }


def _select_booking_records(user_id: UUID) -> Statements:
    # Shortlisting is private to the venue.
    application_state = case(
        (Application.state == ApplicationState.SHORTLISTED, ApplicationState.SENT.value),
        else_=Application.state,
    )
    return {
        "applications": select(Application.id, Application.slot_id, Application.band_id)
        .add_columns(Application.asking_fee, Slot.currency, Application.rider_match_pct)
        .add_columns(Application.note, application_state.label("state"), Application.created_at)
        .join(Application.slot)
        .where(Application.band_user_id == user_id),
        "messages": select(Message.application_id, Message.body, Message.sent_at)
        .where(Message.sender_id == user_id)
        .order_by(Message.sent_at),
        "proposals": select(Proposal.application_id, Proposal.version, Proposal.date, Proposal.fee)
        .add_columns(Proposal.cancel_notice_days, Proposal.created_at)
        .where(Proposal.author_id == user_id),
        "readPositions": select(ReadPosition.application_id, ReadPosition.sequence_number).where(
            ReadPosition.user_id == user_id
        ),
        "agreements": select(Agreement.id, Agreement.application_id, BAND_NAME, VENUE_NAME)
        .add_columns(Agreement.starts_at, Slot.time_zone, Agreement.fee, Slot.currency)
        .add_columns(Agreement.cancel_notice_days, Agreement.state)
        .add_columns(Agreement.band_signed_at, Agreement.venue_signed_at)
        .add_columns(Agreement.cancelled_at, Agreement.cancel_reason, Agreement.late_cancel)
        .join(Agreement.application)
        .join(Application.band)
        .join(Application.slot)
        .join(Slot.venue)
        .where(build_party_condition(user_id)),
    }


def _build_url_column(file_key: SQLColumnExpression[Any], name: str) -> Label[Any]:
    return (build_media_url("") + file_key).label(name)
