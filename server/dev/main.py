"""The development entry: the real application with a fake mailer."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fake_mailer import FakeMailer
from dev.settings import build_development_settings
from earshot.core.mail import Email
from earshot.main import create_app


def create_development_app() -> FastAPI:
    settings = build_development_settings()
    mailer = FakeMailer()
    app = create_app(settings, mailer=mailer)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )

    @app.get("/dev/emails")
    async def list_emails() -> list[Email]:
        return mailer.sent_emails

    return app
