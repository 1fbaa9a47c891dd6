"""Multipart uploads that are authorised before their body is read."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Any, TypeVar

import filetype
from fastapi import APIRouter, Request, UploadFile
from fastapi.routing import APIRoute
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import ClientDisconnect
from starlette.types import Receive, Scope, Send

from earshot.core.body_limits import LIMIT_LABEL_SCOPE_KEY
from earshot.core.errors import InvalidInputError, TooLargeError
from earshot.core.schemas import ApiModel
from earshot.core.validation_messages import describe_validation_errors

MULTIPART_OVERHEAD_BYTES = 64 * 1024
SIGNATURE_BYTES = 8192
MAX_FORM_FIELDS = 10
MAX_TEXT_FIELD_BYTES = 64 * 1024

FormT = TypeVar("FormT", bound=ApiModel)


@dataclass(frozen=True)
class UploadRule:
    field_name: str
    max_megabytes: int
    extensions: frozenset[str]
    formats_label: str

    @property
    def max_bytes(self) -> int:
        return self.max_megabytes * 1024 * 1024

    @property
    def limit_label(self) -> str:
        return f"{self.max_megabytes} MB"


def create_upload_router(rule: UploadRule, tag: str) -> APIRouter:
    """Return a router whose routes accept bodies up to the size limit of `rule`."""

    class UploadRoute(APIRoute):
        async def handle(self, scope: Scope, receive: Receive, send: Send) -> None:
            scope[LIMIT_LABEL_SCOPE_KEY] = rule.limit_label
            max_body_size = rule.max_bytes + MULTIPART_OVERHEAD_BYTES
            await RequestBodyLimitMiddleware(super().handle, max_body_size)(scope, receive, send)

    return APIRouter(route_class=UploadRoute, tags=[tag])


def describe_upload_form(form_class: type[ApiModel], rule: UploadRule) -> dict[str, Any]:
    """Return the `openapi_extra` of a route that reads `form_class` with `read_upload_form`."""
    schema = form_class.model_json_schema(ref_template="#/components/schemas/{model}")
    schema.pop("$defs", None)
    schema["properties"][rule.field_name]["maxLength"] = rule.max_bytes
    content = {"multipart/form-data": {"schema": schema}}
    return {"requestBody": {"required": True, "content": content}}


@asynccontextmanager
async def read_upload_form(
    request: Request, session: AsyncSession, form_class: type[FormT]
) -> AsyncIterator[FormT]:
    """Stream the body to a temporary file and validate it. Call this after authorisation."""
    # End the read-only authorisation transaction, so that a slow client holds no connection.
    await session.commit()
    try:
        form_data = await request.form(
            max_files=1, max_fields=MAX_FORM_FIELDS, max_part_size=MAX_TEXT_FIELD_BYTES
        )
    except ClientDisconnect as error:
        raise InvalidInputError({"body": "The upload was interrupted."}) from error
    except ValueError as error:
        # Starlette decodes each part's name with whatever charset the request declares.
        raise InvalidInputError({"body": "We can't read that upload."}) from error
    try:
        yield _validate_form(form_class, dict(form_data))
    finally:
        await form_data.close()


def _validate_form(form_class: type[FormT], values: dict[str, Any]) -> FormT:
    try:
        return form_class.model_validate(values)
    except ValidationError as error:
        raise InvalidInputError(describe_validation_errors(error.errors())) from error


async def identify_upload(upload: UploadFile, rule: UploadRule) -> str:
    """Return the extension that matches the content of `upload`, or refuse it under `rule`."""
    if upload.size and upload.size > rule.max_bytes:
        raise TooLargeError(rule.limit_label)
    extension: str | None = filetype.guess_extension(await upload.read(SIGNATURE_BYTES))
    await upload.seek(0)
    if extension is not None and extension in rule.extensions:
        return extension
    problem = (
        f"{extension.upper()} files aren't supported." if extension else "We can't read that file."
    )
    raise InvalidInputError({rule.field_name: f"{problem} Use {rule.formats_label}."})
