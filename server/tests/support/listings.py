from sqlalchemy import select

from earshot.gigs.models import Plan
from earshot.notifications.models import Notification
from tests.support.accounts import create_user
from tests.support.rows import save_row

MADRID_GIG = {
    "placeName": "Plaza del Mirlo",
    "lat": 40.4168,
    "lng": -3.7038,
    "startsAtLocal": "2027-07-17T21:00:00",
    "style": "indie",
    "priceNote": "Free",
}


async def create_planner(session, gig):
    user = await create_user(session)
    await save_row(session, Plan(user_id=user.id, gig_id=gig.id))
    return user


async def list_recipient_ids(session, notification_type):
    statement = select(Notification.user_id).where(Notification.type == notification_type)
    return list(await session.scalars(statement))
