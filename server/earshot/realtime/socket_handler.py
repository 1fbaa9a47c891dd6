"""Serves one WebSocket: authentication, incoming frames and closure."""

import asyncio
from contextlib import suppress
from http import HTTPStatus
from typing import Any

import structlog
from pydantic import ValidationError
from starlette import status
from starlette.websockets import WebSocket, WebSocketDisconnect

from earshot.accounts.auth_sessions import authenticate_token, decode_token
from earshot.bookings.negotiations.messages import send_message
from earshot.bookings.negotiations.schemas import MessageSend
from earshot.core.clock import get_current_time
from earshot.core.database import Database
from earshot.core.error_handlers import convert_to_api_error
from earshot.core.errors import ApiError, InvalidInputError, UnauthenticatedError
from earshot.core.validation_messages import describe_validation_errors
from earshot.realtime.clients import Client, ClientRegistry
from earshot.realtime.errors import AuthTimeoutError, ClientTooSlowError, InvalidFrameError
from earshot.realtime.frames import AuthFrame, parse_frame, serialize_error, serialize_frame

AUTH_TIMEOUT_SECONDS = 10
SEND_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


class SocketHandler:
    """Holds a database connection only while it handles a frame."""

    def __init__(
        self, websocket: WebSocket, database: Database, registry: ClientRegistry, jwt_secret: str
    ) -> None:
        self._websocket = websocket
        self._database = database
        self._registry = registry
        self._jwt_secret = jwt_secret

    async def serve_socket(self) -> None:
        await self._websocket.accept()
        try:
            await self._serve_client(await self._receive_token())
        except* WebSocketDisconnect:
            pass
        except* Exception as errors:
            await self._close_socket(_report_error(errors.exceptions[0]))

    async def _receive_token(self) -> str:
        try:
            async with asyncio.timeout(AUTH_TIMEOUT_SECONDS):
                return AuthFrame.model_validate(parse_frame(await self._receive_data())).token
        except TimeoutError as error:
            raise AuthTimeoutError from error
        except ValidationError as error:
            raise UnauthenticatedError from error

    async def _serve_client(self, token: str) -> None:
        claims = decode_token(token, self._jwt_secret)
        client = Client(claims.user_id, claims.auth_session_id)
        # Register before the session check, so that a revocation just after it closes the client.
        with self._registry.register_client(client):
            await self._check_session(token)
            await self._websocket.send_text(serialize_frame("auth.ok"))
            remaining_seconds = (claims.expires_at - get_current_time()).total_seconds()
            try:
                async with asyncio.timeout(remaining_seconds), asyncio.TaskGroup() as tasks:
                    tasks.create_task(self._read_frames(token))
                    await self._write_frames(client)
            except TimeoutError as error:
                raise UnauthenticatedError from error

    async def _check_session(self, token: str) -> None:
        async with self._database.begin_transaction() as session:
            await authenticate_token(session, token, self._jwt_secret)

    async def _write_frames(self, client: Client) -> None:
        while True:
            frame = await client.dequeue_frame()
            try:
                async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                    await self._websocket.send_text(frame)
            except TimeoutError as error:
                raise ClientTooSlowError from error

    async def _read_frames(self, token: str) -> None:
        while True:
            if response := await self._handle_frame(await self._receive_data(), token):
                await self._websocket.send_text(response)

    async def _handle_frame(self, data: bytes, token: str) -> str | None:
        """Return the direct response. A message has none: its event is the acknowledgement."""
        frame = None
        try:
            frame = parse_frame(data)
            match frame.get("type"):
                case "ping":
                    return serialize_frame("pong")
                case "message.send":
                    await self._store_message(frame, token)
                    return None
                case _:
                    raise InvalidFrameError
        except Exception as error:
            return serialize_error(_report_error(error), frame)

    async def _store_message(self, frame: dict[str, Any], token: str) -> None:
        try:
            request = MessageSend.model_validate(frame)
        except ValidationError as error:
            raise InvalidInputError(describe_validation_errors(error.errors())) from error
        async with self._database.begin_transaction() as session:
            auth_session = await authenticate_token(session, token, self._jwt_secret)
            await send_message(session, auth_session.user_id, request)

    async def _receive_data(self) -> bytes:
        message = await self._websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return message.get("bytes") or (message.get("text") or "").encode()

    async def _close_socket(self, error: ApiError) -> None:
        is_retryable = error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR
        code = status.WS_1013_TRY_AGAIN_LATER if is_retryable else status.WS_1008_POLICY_VIOLATION
        # The peer may be stalled (TimeoutError) or already disconnected (the other two).
        with suppress(TimeoutError, WebSocketDisconnect, RuntimeError):
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await self._websocket.send_text(serialize_error(error))
                await self._websocket.close(code)


def _report_error(error: Exception) -> ApiError:
    """Log a server failure, and return the error to show the client."""
    api_error = convert_to_api_error(error)
    if api_error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        logger.error("socket_failed", code=api_error.code, exc_info=error)
    return api_error
