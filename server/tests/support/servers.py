"""Runs the application under Uvicorn, with its lifespan, on a free loopback port."""

import asyncio
import os
import re
import signal
import sys
from contextlib import AsyncExitStack, asynccontextmanager
from pathlib import Path
from tempfile import NamedTemporaryFile

import uvicorn
from httpx import AsyncClient
from websockets.asyncio.client import connect

from tests.support.sockets import receive_frame, send_frame
from tests.support.waiting import TIMEOUT_SECONDS, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]


class ServerClient(AsyncExitStack):
    """HTTP and WebSocket access to a running server. Exit closes every connection."""

    def __init__(self, port):
        super().__init__()
        self.port = port
        self.http = AsyncClient(
            base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS, trust_env=False
        )
        self.push_async_callback(self.http.aclose)

    async def open_socket(self):
        url = f"ws://127.0.0.1:{self.port}/ws"
        return await self.enter_async_context(
            connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS, max_queue=None)
        )

    async def open_authenticated_socket(self, token):
        socket = await self.open_socket()
        await send_frame(socket, type="auth", token=token)
        assert await receive_frame(socket) == {"type": "auth.ok"}
        return socket


@asynccontextmanager
async def serve_app(app):
    """Serve on the test's event loop, where patches and fakes apply. Yield a ServerClient."""
    server = uvicorn.Server(
        uvicorn.Config(app, port=0, log_config=None, timeout_keep_alive=TIMEOUT_SECONDS)
    )
    serve_task = asyncio.create_task(server.serve())
    try:
        await wait_until(lambda: server.started)
        async with ServerClient(server.servers[0].sockets[0].getsockname()[1]) as client:
            yield client
    finally:
        server.should_exit = True
        await serve_task


@asynccontextmanager
async def run_server_process(settings, worker_count=1):
    """Run the production command. Yield its process and a ServerClient."""
    with NamedTemporaryFile() as log_file:
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "uvicorn", "earshot.main:create_app", "--factory", "--port=0"),
            f"--workers={worker_count}",
            f"--timeout-keep-alive={TIMEOUT_SECONDS}",
            f"--timeout-worker-healthcheck={TIMEOUT_SECONDS}",
            cwd=SERVER_DIRECTORY,
            env=os.environ | _build_environment(settings),
            stdout=log_file,
            stderr=log_file,
            start_new_session=True,
        )
        try:
            read_log = Path(log_file.name).read_text
            await wait_until(lambda: read_log().count("startup complete") == worker_count)
            address = await wait_until(lambda: re.search(r"running on \S+:(\d+)", read_log()))
            async with ServerClient(int(address[1])) as client:
                yield process, client
        finally:
            os.killpg(process.pid, signal.SIGKILL)
            await process.wait()


def _build_environment(settings):
    return {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "UPLOAD_DIRECTORY": str(settings.upload_directory),
        "MAIL_FROM": settings.mail_from,
        "SMTP_HOST": settings.smtp_host,
        "SMTP_PORT": str(settings.smtp_port),
        "SMTP_SECURITY": settings.smtp_security,
        "SMTP_USERNAME": "",
    }
