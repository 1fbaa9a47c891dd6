import asyncio
from contextlib import closing

from sqlalchemy import make_url

from tests.support.loopback_server import LoopbackServer

DEFAULT_POSTGRESQL_PORT = 5432
CHUNK_BYTES = 65536


class DatabaseProxy(LoopbackServer):
    """Forwards to the test database. To a client, an outage looks like a PostgreSQL restart."""

    def __init__(self, database_url):
        super().__init__()
        self._target_url = make_url(database_url)

    @property
    def database_url(self):
        proxy_url = self._target_url.set(host="127.0.0.1", port=self.port)
        return proxy_url.render_as_string(hide_password=False)

    async def serve_connection(self, reader, writer):
        target_reader, target_writer = await asyncio.open_connection(
            self._target_url.host, self._target_url.port or DEFAULT_POSTGRESQL_PORT
        )
        await asyncio.gather(
            _copy_stream(reader, target_writer), _copy_stream(target_reader, writer)
        )


async def _copy_stream(reader, writer):
    with closing(writer):
        while chunk := await reader.read(CHUNK_BYTES):
            writer.write(chunk)
            await writer.drain()
