from fastapi import APIRouter, WebSocket

from earshot.accounts.dependencies import JwtSecret
from earshot.realtime.socket_handler import SocketHandler

router = APIRouter(tags=["realtime"])


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket, jwt_secret: JwtSecret) -> None:
    state = websocket.app.state
    await SocketHandler(websocket, state.database, state.client_registry, jwt_secret).serve_socket()
