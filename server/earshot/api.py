"""Assembles the routes of every feature."""

from fastapi import FastAPI
from starlette.types import Lifespan

from earshot.accounts.router import router as accounts_router
from earshot.bands.router import router as bands_router
from earshot.bookings.router import router as bookings_router
from earshot.checkins.router import router as checkins_router
from earshot.core.health import router as health_router
from earshot.core.schemas import ErrorResponse
from earshot.follows.router import router as follows_router
from earshot.gigs.router import router as gigs_router
from earshot.media.router import router as media_router
from earshot.moderation.router import router as moderation_router
from earshot.notifications.router import router as notifications_router
from earshot.places.router import router as places_router
from earshot.plans.router import router as plans_router
from earshot.privacy.router import router as privacy_router
from earshot.radio.router import router as radio_router
from earshot.riders.router import router as riders_router
from earshot.styles.router import router as styles_router
from earshot.venues.router import router as venues_router

# FastAPI tries the routes in order, so gig search, the most frequent request, is first.
ROUTERS = (
    gigs_router,
    health_router,
    accounts_router,
    styles_router,
    places_router,
    bands_router,
    riders_router,
    media_router,
    venues_router,
    plans_router,
    checkins_router,
    follows_router,
    radio_router,
    notifications_router,
    bookings_router,
    moderation_router,
    privacy_router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Return an application with routes only, which is enough to generate the OpenAPI file."""
    app = FastAPI(
        title="Earshot",
        version="1.1.0",
        lifespan=lifespan,
        # The interactive documentation pages load scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "A refusal or a failure"}},
    )
    for router in ROUTERS:
        app.include_router(router)
    return app
