from starlette.types import ASGIApp, Receive, Scope, Send
from starlette.websockets import WebSocket

from earshot.realtime.socket_handler import SocketHandler

SOCKET_PATH = "/ws"


class SocketMiddleware:
    """Serves SOCKET_PATH. As a route, each idle socket would also hold FastAPI's inner layers."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "websocket" or scope["path"] != scope["root_path"] + SOCKET_PATH:
            await self._app(scope, receive, send)
            return
        websocket = WebSocket(scope, receive, send)
        state = websocket.app.state
        jwt_secret = state.settings.jwt_secret.get_secret_value()
        handler = SocketHandler(websocket, state.database, state.client_registry, jwt_secret)
        await handler.serve_socket()
