"""The ASGI application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from earshot.api import create_api
from earshot.core.body_limits import BodyLimitMiddleware
from earshot.core.database import Database
from earshot.core.error_handlers import register_error_handlers
from earshot.core.file_storage import FileStorage
from earshot.core.logs import RequestLogMiddleware, configure_logging
from earshot.core.mail import Mailer, SmtpMailer
from earshot.notifications.push import PushService, SocketPushService, install_push_service
from earshot.settings import Settings, load_settings


def create_app(
    settings: Settings | None = None,
    mailer: Mailer | None = None,
    push_service: PushService | None = None,
) -> FastAPI:
    settings = settings or load_settings(Settings)
    configure_logging()
    database = Database(settings.database_url)
    install_push_service(database, push_service or SocketPushService(database))

    app = create_api(lifespan)
    app.state.settings = settings
    app.state.database = database
    app.state.file_storage = FileStorage(settings.upload_directory)
    app.state.mailer = mailer or SmtpMailer(settings)

    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.database.engine.dispose()
