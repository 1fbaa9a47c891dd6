"""Parses and serializes the JSON frames of the WebSocket protocol."""

import json
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, ValidationError
from pydantic_core import to_json

from earshot.core.errors import ApiError, TooLargeError
from earshot.core.schemas import ApiModel, ErrorResponse
from earshot.realtime.errors import InvalidFrameError

MAX_FRAME_KB = 16


class AuthFrame(ApiModel):
    type: Literal["auth"]
    token: Annotated[str, Field(pattern=r"^[A-Za-z0-9._-]+$")]


class MessageReference(ApiModel):
    client_message_id: UUID | None = None


class ErrorFrame(ErrorResponse, MessageReference):
    type: Literal["error"] = "error"


def parse_frame(data: bytes) -> dict[str, Any]:
    if len(data) > MAX_FRAME_KB * 1024:
        raise TooLargeError(f"{MAX_FRAME_KB} KB")
    try:
        frame = json.loads(data)
    except (ValueError, RecursionError) as error:
        raise InvalidFrameError from error
    if not isinstance(frame, dict):
        raise InvalidFrameError
    return frame


def serialize_frame(frame_type: str, **resources: ApiModel) -> str:
    return to_json({"type": frame_type, **resources}).decode()


def serialize_error(error: ApiError, request_frame: dict[str, Any] | None = None) -> str:
    """Return an `error` frame that repeats the `clientMessageId` of `request_frame`, if valid."""
    try:
        reference = MessageReference.model_validate(request_frame or {})
    except ValidationError:
        reference = MessageReference()
    return ErrorFrame(
        code=error.code,
        message=error.message,
        fields=error.fields,
        client_message_id=reference.client_message_id,
    ).model_dump_json(exclude_none=True)
