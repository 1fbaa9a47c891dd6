"""Converts every exception to the `{code, message, fields?}` response format."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError, SQLAlchemyError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from earshot.core.errors import (
    ApiError,
    DatabaseUnavailableError,
    InternalError,
    InvalidInputError,
    NotFoundError,
)
from earshot.core.schemas import ErrorResponse
from earshot.core.validation_messages import describe_validation_errors

# SQLSTATE classes: connection exception, transaction rollback, insufficient resources and
# operator intervention. A retry can succeed after each of them.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")

logger = structlog.get_logger()


class HttpProtocolError(ApiError):
    """A refusal by the framework, such as an unknown route or method."""

    def __init__(self, error: HTTPException) -> None:
        status = HTTPStatus(error.status_code)
        self.status_code = status.value
        self.code = status.name.lower()
        super().__init__(f"{status.description}.")
        self.headers = dict(error.headers or {})


def convert_to_api_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        if any(item["loc"][0] == "path" for item in error.errors()):
            return NotFoundError("link")
        return InvalidInputError(describe_validation_errors(error.errors()))
    if isinstance(error, HTTPException):
        return HttpProtocolError(error)
    if _is_transient_database_error(error):
        return DatabaseUnavailableError()
    return InternalError()


def _is_transient_database_error(error: Exception) -> bool:
    if isinstance(error, DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES)
    return isinstance(error, PoolTimeoutError | ConnectionError)


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


async def _handle_exception(request: Request, error: Exception) -> JSONResponse:
    api_error = convert_to_api_error(error)
    if api_error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        logger.error("request_failed", code=api_error.code, path=request.url.path, exc_info=error)
    return build_error_response(api_error)


def register_error_handlers(app: FastAPI) -> None:
    # Starlette re-raises after the handler for `Exception`, so expected classes are listed too.
    for error_class in (
        ApiError,
        RequestValidationError,
        HTTPException,
        SQLAlchemyError,
        ConnectionError,
        Exception,
    ):
        app.add_exception_handler(error_class, _handle_exception)
