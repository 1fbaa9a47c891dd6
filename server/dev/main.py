"""`python -m dev.main HOST PORT` serves the real application with a fake mailer and /dev routes."""

import typer
import uvicorn
from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import delete

from dev.fake_mailer import FakeMailer
from dev.fake_push_service import FakePushService
from dev.logs import configure_console_logging
from dev.settings import build_development_settings
from earshot.core.database import DatabaseSession
from earshot.core.mail import Email
from earshot.core.rate_limits import RateLimitCounter
from earshot.main import create_app
from earshot.notifications.push import Push, SocketPushService

SHUTDOWN_TIMEOUT_SECONDS = 2


def create_development_app() -> FastAPI:
    mailer = FakeMailer()
    push_service = FakePushService()
    app = create_app(build_development_settings(), mailer=mailer, push_service=push_service)
    # Forward each recorded push, so that it still reaches the app.
    push_service.add_callback(SocketPushService(app.state.database).send_push)
    configure_console_logging()

    app.include_router(_create_development_router(mailer, push_service))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app


def _create_development_router(mailer: FakeMailer, push_service: FakePushService) -> APIRouter:
    router = APIRouter(prefix="/dev", tags=["development"])

    @router.get("/emails")
    async def list_emails() -> list[Email]:
        return mailer.sent_emails

    @router.get("/pushes")
    async def list_pushes() -> list[Push]:
        return push_service.sent_pushes

    @router.delete("/rate-limits", status_code=204)
    async def reset_rate_limits(email: str, session: DatabaseSession) -> None:
        """Switching between test logins would otherwise exceed the limits on sign-in codes."""
        await session.execute(delete(RateLimitCounter).where(RateLimitCounter.subject == email))

    return router


def serve_development_app(host: str, port: int) -> None:
    uvicorn.run(
        "dev.main:create_development_app",
        factory=True,
        host=host,
        port=port,
        reload=True,
        reload_dirs=["earshot", "dev"],
        log_level="warning",
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


if __name__ == "__main__":
    typer.run(serve_development_app)
