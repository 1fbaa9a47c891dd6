"""Seeds bookings in every state, around the band and the venue of the test logins."""

import time_machine
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.booking_driver import BookingDriver
from dev.demo.profiles import FAN_NAME, Profiles
from earshot.bookings.agreements.ending import complete_ended_agreements
from earshot.bookings.applications.service import reject_as_venue, set_shortlisted, withdraw_as_band
from earshot.bookings.negotiation_models import Party
from earshot.bookings.slots.expiry import expire_slots
from earshot.core.clock import get_current_time
from earshot.gigs.lifecycle import complete_ended_gigs
from earshot.gigs.models import Gig, Plan

LOGIN_BAND = "Paper Lanterns"
LOGIN_VENUE = "The Copper Heron"


async def seed_bookings(session: AsyncSession, profiles: Profiles) -> None:
    with time_machine.travel(get_current_time()) as clock:
        driver = BookingDriver(session, profiles, clock)
        await _seed_past_bookings(driver)
        await _seed_active_agreements(driver)
        await _seed_cancelled_agreement(driver)
        await _seed_closed_applications(driver)
        await _seed_applications_to_compare(driver)
        await _seed_negotiations(driver)
        await _seed_offers(driver)
    await complete_ended_agreements(session)
    await complete_ended_gigs(session)


async def _seed_past_bookings(driver: BookingDriver) -> None:
    """A completed agreement, a late cancellation and an expired slot."""
    driver.move_to_day(-40)
    slot = await driver.publish_slot(LOGIN_VENUE, ["indie"], day_offset=-21, fee=400)
    await driver.book_band(slot, LOGIN_BAND)
    slot = await driver.publish_slot(LOGIN_VENUE, ["indie"], day_offset=-13, fee=280)
    application = await driver.book_band(slot, "Velvet Antler")
    await driver.publish_slot(LOGIN_VENUE, ["blues"], day_offset=-9, fee=200)

    driver.move_to_day(-15)
    await driver.cancel_agreement(application, Party.BAND, "Our van broke down in El Paso.")
    driver.move_to_day(-8)
    await expire_slots(driver.session)


async def _seed_active_agreements(driver: BookingDriver) -> None:
    """The first agreement is past its cancellation deadline, so cancelling it is late."""
    driver.move_to_day(-14)
    for venue_name, band_name, day_offset, fee in (
        (LOGIN_VENUE, LOGIN_BAND, 3, 425),
        (LOGIN_VENUE, "Marlowe Quartet", 0, 500),
        ("Velvet Room", "The Amber Keys", 2, 550),
        ("Starling Ballroom", "Peach Arcade", 8, 900),
    ):
        styles = driver.profiles.bands[band_name].styles
        slot = await driver.publish_slot(venue_name, styles, day_offset=day_offset, fee=fee)
        await driver.book_band(slot, band_name)

    driver.move_to_day(-2)
    slot = await driver.publish_slot("Juniper Hall", ["indie", "folk"], day_offset=19, fee=650)
    await driver.send_application(slot, "Prairie Almanac")
    await driver.book_band(slot, LOGIN_BAND)


async def _seed_cancelled_agreement(driver: BookingDriver) -> None:
    """A gig in the fan's plans is cancelled on time, and the venue can reopen its date."""
    driver.move_to_day(-10)
    slot = await driver.publish_slot(LOGIN_VENUE, ["folk"], day_offset=11, fee=300)
    application = await driver.book_band(slot, "Cedar & Wren")
    agreement_id = await driver.get_agreement_id(application)
    gig_id = await driver.session.scalar(select(Gig.id).where(Gig.agreement_id == agreement_id))
    driver.session.add(Plan(user_id=driver.profiles.users[FAN_NAME].id, gig_id=gig_id))

    driver.move_to_day(-1)
    await driver.cancel_agreement(application, Party.BAND, "Wren is on vocal rest for a month.")


async def _seed_closed_applications(driver: BookingDriver) -> None:
    driver.move_to_day(-6)
    slot = await driver.publish_slot(LOGIN_VENUE, ["jazz", "soul"], day_offset=23, fee=500)
    await driver.send_application(slot, "The Amber Keys", note="We can bring the horn section.")
    rejected = await driver.send_application(slot, "Indigo Transit", fee=750)
    await reject_as_venue(driver.session, rejected.id, rejected.venue_user_id)
    withdrawn = await driver.send_application(slot, "The Tuesday Standard")
    await withdraw_as_band(driver.session, withdrawn.id, withdrawn.band_user_id)

    slot = await driver.publish_slot("Blackthorn Cellar", ["rock"], day_offset=16, fee=300)
    unsigned = await driver.open_negotiation(slot, LOGIN_BAND, fee=450)
    await driver.send_message(unsigned, Party.VENUE, "We can't stretch to 450. Another time!")
    await driver.send_message(unsigned, Party.BAND, "Understood. Keep us in mind.")
    await reject_as_venue(driver.session, unsigned.id, unsigned.venue_user_id)


async def _seed_applications_to_compare(driver: BookingDriver) -> None:
    driver.move_to_day(-3)
    slot = await driver.publish_slot(
        LOGIN_VENUE,
        ["indie", "rock"],
        day_offset=13,
        fee=450,
        note="Headline set. Dinner is on us.",
    )
    await driver.send_application(slot, "Static Orchard", fee=520, note="We sold out The Kiln.")
    shortlisted = await driver.send_application(
        slot, LOGIN_BAND, fee=500, note="It would be the launch night of our new single."
    )
    await set_shortlisted(
        driver.session, shortlisted.id, shortlisted.venue_user_id, is_shortlisted=True
    )
    await driver.send_application(slot, "Velvet Antler", fee=380)
    await driver.send_application(slot, "Night Ferry")


async def _seed_negotiations(driver: BookingDriver) -> None:
    """One negotiation waits for the band login, and one for the venue login."""
    driver.move_to_day(-4)
    slot = await driver.publish_slot(LOGIN_VENUE, ["indie"], day_offset=27, fee=450)
    application = await driver.open_negotiation(slot, LOGIN_BAND, fee=500)
    driver.move_to_day(-1)
    await driver.send_message(
        application, Party.VENUE, "We'd love to have you. Could you do 475 if we hire the bass amp?"
    )
    await driver.send_message(application, Party.BAND, "Works for us, with two weeks' notice.")
    await driver.send_proposal(application, Party.VENUE, fee=475, cancel_notice_days=14)
    await driver.sign_agreement(application, Party.VENUE)

    slot = await driver.publish_slot(LOGIN_VENUE, ["soul"], day_offset=18, fee=550)
    application = await driver.open_negotiation(slot, "Miss Odessa & the Embers", fee=700)
    await driver.send_message(
        application, Party.VENUE, "700 is above our budget. Any room to move?"
    )
    await driver.send_proposal(application, Party.BAND, fee=620)
    await driver.send_message(application, Party.BAND, "620, and we'll play two sets.")


async def _seed_offers(driver: BookingDriver) -> None:
    """Three slots match the band login. The last one is below its minimum fee."""
    driver.move_to_day(-2)
    await driver.publish_slot(LOGIN_VENUE, ["indie"], day_offset=21, fee=450)
    await driver.publish_slot(
        "Lantern Yard", ["rock"], day_offset=29, fee=350, note="Outdoor stage, covered if it rains."
    )
    await driver.publish_slot("Juniper Hall", ["indie", "folk"], day_offset=37, fee=600)
    await driver.publish_slot("The Rusted Anchor", ["rock", "blues"], day_offset=24, fee=200)
