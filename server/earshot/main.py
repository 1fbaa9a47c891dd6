"""The ASGI application factory."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI

from earshot.api import create_api
from earshot.core.body_limits import BodyLimitMiddleware
from earshot.core.database import Database
from earshot.core.dedicated_connections import maintain_connection
from earshot.core.error_handlers import register_error_handlers
from earshot.core.file_storage import FileStorage
from earshot.core.logs import RequestLogMiddleware, configure_logging
from earshot.core.mail import Mailer, SmtpMailer
from earshot.jobs.definitions import build_jobs
from earshot.jobs.runner import JobRunner
from earshot.notifications.push import PushService, SocketPushService, install_push_service
from earshot.realtime.clients import ClientRegistry
from earshot.realtime.dispatcher import EventDispatcher
from earshot.realtime.middleware import SocketMiddleware
from earshot.settings import Settings, load_settings

LIFESPAN_TIMEOUT_SECONDS = 5
# More objects than most requests hold. The default of 700 starts several collections in each.
GC_ALLOCATION_THRESHOLD = 10_000


def create_app(
    settings: Settings | None = None,
    mailer: Mailer | None = None,
    push_service: PushService | None = None,
) -> FastAPI:
    settings = settings or load_settings(Settings)
    configure_logging()
    database = Database(settings.database_url)
    install_push_service(database, push_service or SocketPushService(database))

    app = create_api(run_background_tasks)
    app.state.settings = settings
    app.state.database = database
    app.state.file_storage = FileStorage(settings.upload_directory)
    app.state.mailer = mailer or SmtpMailer(settings)
    app.state.client_registry = ClientRegistry()

    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(SocketMiddleware)
    return app


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    """The lifespan. Both tasks retry by themselves, so the server starts without PostgreSQL."""
    database: Database = app.state.database
    dispatcher = EventDispatcher(database, app.state.client_registry)
    job_runner = JobRunner(build_jobs(database, app.state.mailer, app.state.file_storage))
    tasks = [
        asyncio.create_task(maintain_connection(database, dispatcher.listen_for_events)),
        asyncio.create_task(maintain_connection(database, job_runner.run_when_elected)),
    ]
    with suppress(TimeoutError):
        await asyncio.wait_for(dispatcher.first_listen_event.wait(), LIFESPAN_TIMEOUT_SECONDS)
    _configure_garbage_collector()
    try:
        yield
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks, timeout=LIFESPAN_TIMEOUT_SECONDS)
        await database.engine.dispose()


def _configure_garbage_collector() -> None:
    gc.collect()
    # Otherwise each full collection scans every imported object, and pauses for about 100 ms.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
