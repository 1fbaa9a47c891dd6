from fastapi import WebSocket

from earshot.realtime.socket_handler import SocketHandler


async def serve_socket(websocket: WebSocket) -> None:
    state = websocket.app.state
    jwt_secret = state.settings.jwt_secret.get_secret_value()
    await SocketHandler(websocket, state.database, state.client_registry, jwt_secret).serve_socket()
