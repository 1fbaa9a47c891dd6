import asyncio
from contextlib import suppress


class LoopbackServer:
    """A TCP server on a free port that can have an outage. A subclass defines serve_connection."""

    def __init__(self, implicit_tls_context=None):
        self._implicit_tls_context = implicit_tls_context
        self._writers = set()
        self._is_available = True

    async def __aenter__(self):
        self._server = await asyncio.start_server(
            self._accept_connection, "127.0.0.1", 0, ssl=self._implicit_tls_context
        )
        self.port = self._server.sockets[0].getsockname()[1]
        return self

    async def __aexit__(self, *exception_info):
        self.start_outage()
        self._server.close()

    def start_outage(self):
        """Drop every connection and refuse new ones. The port stays reserved."""
        self._is_available = False
        for writer in self._writers:
            writer.transport.abort()

    def end_outage(self):
        self._is_available = True

    async def _accept_connection(self, reader, writer):
        self._writers.add(writer)
        if self._is_available:
            with suppress(OSError, asyncio.IncompleteReadError):
                await self.serve_connection(reader, writer)
        self._writers.remove(writer)
        writer.close()
