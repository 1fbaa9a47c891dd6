"""A valid request for every route, and who may send it. A new route needs an entry here."""

from tests.routes.route_case import Access, RouteCase
from tests.support.media_files import build_photo, build_wav
from tests.support.places import AUSTIN
from tests.support.venues import PDF_CONTENT

PUBLIC, ACCOUNT, FORBIDDEN, HIDDEN = Access.PUBLIC, Access.ACCOUNT, Access.FORBIDDEN, Access.HIDDEN
FAN, BAND, VENUE, MODERATOR = "fan", "band_owner", "venue_owner", "moderator"

POINT = {"lat": AUSTIN.lat, "lng": AUSTIN.lng}
SIGN_UP_FIELDS = {
    "email": "{sign_up_email}",
    "code": "{sign_up_code}",
    "birthDate": "1990-01-02",
    "displayName": "Ada Reyes",
}
SUSPENDED_CREDENTIALS = {"email": "{suspended_email}", "code": "{suspended_code}"}
BAND_FIELDS = {
    "name": "Glass Orchard",
    "styles": ["indie"],
    "homeLat": AUSTIN.lat,
    "homeLng": AUSTIN.lng,
    "radiusKm": 50,
    "minFee": "100.00",
    "currency": "USD",
    "riderItems": [{"category": "PA", "name": "DI box", "required": True, "quantity": 2}],
}
VENUE_FIELDS = {
    **POINT,
    "name": "The Tin Finch",
    "address": "12 Elm St",
    "capacity": 90,
    "currency": "USD",
    "gear": ["2 x wedges"],
}
GIG_FIELDS = {**POINT, "placeName": "Elm Park", "startsAtLocal": "{start_time}", "style": "indie"}
SLOT_FIELDS = {
    "startsAtLocal": "{start_time}",
    "applyByLocal": "{deadline}",
    "styles": ["indie"],
    "feeOffered": "500.00",
    "cancelNoticeDays": 7,
}
APPLICATION_FIELDS = {"slotId": "{slot_id}", "bandId": "{band_id}", "askingFee": "400.00"}
PROPOSAL_FIELDS = {
    "applicationId": "{negotiation_id}",
    "dateLocal": "{start_time}",
    "fee": "450.00",
    "cancelNoticeDays": 7,
}
TRACK_FORM = {"audio": build_wav(1), "title": "Night Bus", "style": "indie"}
PHOTO_FORM = {"photo": build_photo()}
BAND_TARGET = {"targetType": "band", "targetId": "{band_id}"}
THREAD_TARGET = {"targetType": "application", "targetId": "{negotiation_id}"}
MESSAGE_REPORT = {"targetType": "message", "targetId": "{message_id}", "reason": "spam"}
NEGOTIATION = {"application_id": "{negotiation_id}"}

ACCOUNT_CASES = [
    RouteCase("GET /health", PUBLIC),
    RouteCase("POST /auth/code", PUBLIC, body={"email": "ada@example.com"}),
    RouteCase("POST /auth/verify", PUBLIC, body=SIGN_UP_FIELDS),
    RouteCase("POST /auth/refresh", ACCOUNT),
    RouteCase("POST /auth/sign-out", ACCOUNT),
    RouteCase("GET /me", ACCOUNT, BAND),
    RouteCase("PATCH /me", ACCOUNT, BAND, body={"displayName": "Ada Reyes"}),
    RouteCase("DELETE /me", ACCOUNT, BAND),
    RouteCase("GET /me/export", ACCOUNT, BAND),
    RouteCase("POST /suspended-account/export", PUBLIC, body=SUSPENDED_CREDENTIALS),
    RouteCase("POST /suspended-account/delete", PUBLIC, body=SUSPENDED_CREDENTIALS),
    RouteCase("GET /notifications", ACCOUNT, BAND),
    RouteCase("GET /notifications/unread-count", ACCOUNT, BAND),
    RouteCase("POST /notifications/read-all", ACCOUNT, BAND),
    RouteCase("POST /notifications/{notification_id}/read", HIDDEN, BAND),
]
MAP_CASES = [
    RouteCase("GET /styles", PUBLIC),
    RouteCase("GET /places", PUBLIC, query=POINT | {"query": "austin"}),
    RouteCase("GET /places/nearest", PUBLIC, query=POINT),
    RouteCase("GET /places/time-zones", PUBLIC, query=POINT),
    RouteCase("GET /gigs", PUBLIC, query=POINT),
    RouteCase("GET /gigs/nearest-town", PUBLIC, query=POINT),
    RouteCase("GET /gigs/{gig_id}", PUBLIC, path={"gig_id": "{agreed_gig_id}"}),
    RouteCase("GET /bands/{band_id}/gigs", PUBLIC),
    RouteCase("GET /venues/{venue_id}/gigs", PUBLIC),
]
AUDIENCE_CASES = [
    RouteCase("GET /plans", ACCOUNT),
    RouteCase("POST /plans", ACCOUNT, body={"gigId": "{agreed_gig_id}"}),
    RouteCase("PATCH /plans/{gig_id}", HIDDEN, body={"calendarEventId": "event-1"}),
    RouteCase("DELETE /plans/{gig_id}", ACCOUNT),
    RouteCase("GET /checkins", ACCOUNT),
    RouteCase("POST /checkins", ACCOUNT, MODERATOR, body=POINT | {"gigId": "{started_gig_id}"}),
    RouteCase("GET /me/progress", ACCOUNT),
    RouteCase("GET /follows", ACCOUNT),
    RouteCase("POST /follows", ACCOUNT, VENUE, body={"bandId": "{band_id}"}),
    RouteCase("GET /follows/{band_id}", ACCOUNT),
    RouteCase("DELETE /follows/{band_id}", ACCOUNT),
    RouteCase("GET /radio/queue", ACCOUNT, query=POINT),
]
BAND_CASES = [
    RouteCase("POST /bands", ACCOUNT, body=BAND_FIELDS),
    RouteCase("GET /bands/{band_id}", PUBLIC),
    RouteCase("PATCH /bands/{band_id}", FORBIDDEN, BAND, body=BAND_FIELDS),
    RouteCase("DELETE /bands/{band_id}", FORBIDDEN, BAND, path={"band_id": "{second_band_id}"}),
    RouteCase("GET /me/bands", ACCOUNT, BAND),
    RouteCase("GET /me/bands/{band_id}", FORBIDDEN, BAND),
    RouteCase("GET /bands/{band_id}/rider", FORBIDDEN, BAND, query={"venueId": "{venue_id}"}),
    RouteCase("POST /bands/{band_id}/photo", FORBIDDEN, BAND, form=PHOTO_FORM),
    RouteCase("DELETE /bands/{band_id}/photo", FORBIDDEN, BAND),
    RouteCase("POST /bands/{band_id}/tracks", FORBIDDEN, BAND, form=TRACK_FORM),
    RouteCase("DELETE /bands/{band_id}/tracks/{track_id}", FORBIDDEN, BAND),
    RouteCase("GET /media/photos/{file_name}", PUBLIC, path={"file_name": "photo.jpg"}),
    RouteCase("GET /media/tracks/{file_name}", PUBLIC, path={"file_name": "track.wav"}),
    RouteCase("GET /gear", PUBLIC),
    RouteCase("POST /gear/parse", ACCOUNT, body={"gear": ["PA, 2 x wedges"]}),
]
VENUE_CASES = [
    RouteCase("GET /venues", PUBLIC, query=POINT | {"query": "heron"}),
    RouteCase("GET /venues/namesakes", PUBLIC, query=POINT | {"name": "Copper Heron"}),
    RouteCase("POST /venues", ACCOUNT, body=VENUE_FIELDS),
    RouteCase("GET /venues/{venue_id}", PUBLIC),
    RouteCase("PATCH /venues/{venue_id}", FORBIDDEN, VENUE, body=VENUE_FIELDS),
    RouteCase("GET /me/venues", ACCOUNT, VENUE),
    RouteCase("GET /me/venues/{venue_id}", ACCOUNT, VENUE, path={"venue_id": "{claimed_venue_id}"}),
    RouteCase(
        "DELETE /venues/{venue_id}", FORBIDDEN, VENUE, path={"venue_id": "{unused_venue_id}"}
    ),
    RouteCase("POST /venues/{venue_id}/photo", FORBIDDEN, VENUE, form=PHOTO_FORM),
    RouteCase("DELETE /venues/{venue_id}/photo", FORBIDDEN, VENUE),
    RouteCase(
        "POST /venues/{venue_id}/claims",
        ACCOUNT,
        path={"venue_id": "{claimed_venue_id}"},
        form={"proof": PDF_CONTENT},
    ),
    RouteCase("GET /claims/{claim_id}/proof", HIDDEN, VENUE),
    RouteCase("DELETE /claims/{claim_id}", HIDDEN, VENUE),
]
LISTING_CASES = [
    RouteCase("POST /gigs", FORBIDDEN, BAND, body=GIG_FIELDS | {"bandId": "{band_id}"}),
    RouteCase("PUT /gigs/{gig_id}", FORBIDDEN, BAND, body=GIG_FIELDS),
    RouteCase("POST /gigs/{gig_id}/cancel", FORBIDDEN, BAND),
    RouteCase("POST /gigs/{gig_id}/remove", FORBIDDEN, VENUE),
    RouteCase("GET /me/bands/{band_id}/gigs", FORBIDDEN, BAND),
    RouteCase("GET /me/venues/{venue_id}/gigs", FORBIDDEN, VENUE),
]
SLOT_CASES = [
    RouteCase("POST /slots", FORBIDDEN, VENUE, body=SLOT_FIELDS | {"venueId": "{venue_id}"}),
    RouteCase("GET /slots/{slot_id}", HIDDEN, VENUE),
    RouteCase("PATCH /slots/{slot_id}", HIDDEN, VENUE, body=SLOT_FIELDS),
    RouteCase("POST /slots/{slot_id}/withdraw", HIDDEN, VENUE),
    RouteCase("POST /slots/{slot_id}/reopen", HIDDEN, VENUE, path={"slot_id": "{closed_slot_id}"}),
    RouteCase("GET /venues/{venue_id}/slots", FORBIDDEN, VENUE),
    RouteCase("GET /venues/{venue_id}/match-count", FORBIDDEN, VENUE, query={"style": ["indie"]}),
    RouteCase("GET /offers", FORBIDDEN, BAND, query={"bandId": "{second_band_id}"}),
    RouteCase("PUT /bands/{band_id}/declined-offers/{slot_id}", FORBIDDEN, BAND),
    RouteCase("DELETE /bands/{band_id}/declined-offers/{slot_id}", FORBIDDEN, BAND),
]
APPLICATION_CASES = [
    RouteCase("POST /applications", FORBIDDEN, BAND, body=APPLICATION_FIELDS),
    RouteCase("GET /applications", ACCOUNT, BAND, query={"bandId": "{band_id}"}),
    RouteCase("GET /applications", ACCOUNT, VENUE, query={"venueId": "{venue_id}"}),
    RouteCase("GET /me/unanswered-counts", ACCOUNT, VENUE),
    RouteCase(
        "GET /slots/{slot_id}/applications", HIDDEN, VENUE, path={"slot_id": "{applied_slot_id}"}
    ),
    RouteCase("GET /applications/{application_id}", HIDDEN, BAND, path=NEGOTIATION),
    RouteCase("POST /applications/{application_id}/shortlist", HIDDEN, VENUE),
    RouteCase("POST /applications/{application_id}/unshortlist", HIDDEN, VENUE),
    RouteCase("POST /applications/{application_id}/reject", HIDDEN, VENUE),
    RouteCase("POST /applications/{application_id}/withdraw", HIDDEN, BAND),
]
NEGOTIATION_CASES = [
    RouteCase("POST /applications/{application_id}/negotiate", HIDDEN, VENUE),
    RouteCase("GET /applications/{application_id}/timeline", HIDDEN, BAND, path=NEGOTIATION),
    RouteCase("GET /applications/{application_id}/messages", HIDDEN, BAND, path=NEGOTIATION),
    RouteCase(
        "POST /applications/{application_id}/read",
        HIDDEN,
        BAND,
        path=NEGOTIATION,
        body={"sequenceNumber": 2},
    ),
    RouteCase("POST /proposals", HIDDEN, BAND, body=PROPOSAL_FIELDS),
    RouteCase("GET /agreements", ACCOUNT, BAND, query={"bandId": "{band_id}"}),
    RouteCase("GET /agreements", ACCOUNT, VENUE, query={"venueId": "{venue_id}"}),
    RouteCase("GET /agreements/{agreement_id}", HIDDEN, BAND),
    RouteCase(
        "POST /agreements/{agreement_id}/sign",
        HIDDEN,
        BAND,
        path={"agreement_id": "{pending_agreement_id}"},
        body={"proposalId": "{proposal_id}"},
    ),
    RouteCase("POST /agreements/{agreement_id}/cancel", HIDDEN, BAND, body={"reason": "Illness"}),
]
MODERATION_CASES = [
    RouteCase("GET /blocks", ACCOUNT),
    RouteCase("POST /blocks", ACCOUNT, body=BAND_TARGET),
    RouteCase("POST /blocks", HIDDEN, BAND, body=THREAD_TARGET),
    RouteCase("GET /blocks/status", ACCOUNT, query=BAND_TARGET),
    RouteCase("GET /blocks/status", HIDDEN, BAND, query=THREAD_TARGET),
    RouteCase("DELETE /blocks/{block_id}", HIDDEN),
    RouteCase("POST /reports", ACCOUNT, VENUE, body=BAND_TARGET | {"reason": "spam"}),
    RouteCase("POST /reports", HIDDEN, BAND, body=MESSAGE_REPORT),
    RouteCase("GET /moderation/claims", FORBIDDEN, MODERATOR),
    RouteCase("POST /moderation/claims/{claim_id}/approve", FORBIDDEN, MODERATOR),
    RouteCase(
        "POST /moderation/claims/{claim_id}/reject", FORBIDDEN, MODERATOR, body={"reason": "Blurry"}
    ),
    RouteCase("GET /moderation/reports", FORBIDDEN, MODERATOR),
    RouteCase("POST /moderation/reports/{report_id}/dismiss", FORBIDDEN, MODERATOR),
    RouteCase(
        "POST /moderation/reports/{report_id}/uphold",
        FORBIDDEN,
        MODERATOR,
        body={"actions": ["take_down"]},
    ),
    RouteCase("GET /moderation/suspensions", FORBIDDEN, MODERATOR),
    RouteCase("DELETE /moderation/suspensions/{user_id}", FORBIDDEN, MODERATOR),
]

ROUTE_CASES = [
    *ACCOUNT_CASES,
    *MAP_CASES,
    *AUDIENCE_CASES,
    *BAND_CASES,
    *VENUE_CASES,
    *LISTING_CASES,
    *SLOT_CASES,
    *APPLICATION_CASES,
    *NEGOTIATION_CASES,
    *MODERATION_CASES,
]


def get_route_case(route):
    return next(case for case in ROUTE_CASES if case.route == route)
