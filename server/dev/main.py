"""The development entry: the real application with a fake mailer."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.databases import get_database_url
from dev.fake_mailer import FakeMailer
from earshot.core.mail import Email
from earshot.main import create_app
from earshot.settings import Settings


def create_development_app() -> FastAPI:
    settings = Settings(
        database_url=get_database_url(),
        jwt_secret="development-secret-of-32-characters",
        upload_directory=Path(__file__).parents[2] / ".development-data" / "uploads",
        mail_from="Earshot <hello@example.com>",
        smtp_host="localhost",
        smtp_port=25,
    )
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
