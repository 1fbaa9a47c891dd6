"""The error base class and the refusals that all features share."""


class ApiError(Exception):
    """A refusal. The app branches on `code` and shows `message` to the user."""

    status_code: int
    code: str
    message: str

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.message
        self.fields: dict[str, str] | None = None
        self.headers: dict[str, str] = {}
        super().__init__(f"{self.code}: {self.message}")


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"
    message = "Sign in to continue."


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"
    message = "Your account isn't allowed to do that."


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"

    def __init__(self, resource_name: str) -> None:
        super().__init__(f"We couldn't find that {resource_name}.")


class ConflictError(ApiError):
    """Base class of rule and state conflicts. A subclass sets `code` and `message`."""

    status_code = 409


class TooLargeError(ApiError):
    status_code = 413
    code = "too_large"

    def __init__(self, limit_label: str) -> None:
        super().__init__(f"That's too large. The limit is {limit_label}.")


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"

    def __init__(self, fields: dict[str, str]) -> None:
        """`fields` maps each invalid camelCase field path to its message."""
        first_message, *other_messages = fields.values()
        super().__init__("Some details need another look." if other_messages else first_message)
        self.fields = fields


class RateLimitError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.headers = {"Retry-After": str(retry_after_seconds)}


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    message = "Something went wrong on our side. Please try again."


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"
    message = "Earshot is briefly unavailable. Try again in a moment."
