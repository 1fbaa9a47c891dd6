"""Request body size limits."""

from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from earshot.core.error_handlers import build_error_response
from earshot.core.errors import TooLargeError

MAX_JSON_BODY_KB = 256
LIMIT_LABEL_SCOPE_KEY = "earshot.body_limit_label"


class BodyLimitMiddleware:
    """Applies the JSON body limit, and rewrites Starlette's plain-text 413 as an API error.

    An upload route raises the limit and stores its label under LIMIT_LABEL_SCOPE_KEY.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = RequestBodyLimitMiddleware(app, MAX_JSON_BODY_KB * 1024)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        is_response_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_response_replaced
            if message.get("status") == TooLargeError.status_code:
                is_response_replaced = True
                limit_label = scope.get(LIMIT_LABEL_SCOPE_KEY, f"{MAX_JSON_BODY_KB} KB")
                await build_error_response(TooLargeError(limit_label))(scope, receive, send)
            elif not is_response_replaced:
                await send(message)

        await self._app(scope, receive, send_or_replace)
