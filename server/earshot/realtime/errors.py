from earshot.core.errors import ApiError


class InvalidFrameError(ApiError):
    status_code = 400
    code = "invalid_frame"
    message = "Earshot couldn't read that. Update the app and try again."


class AuthTimeoutError(ApiError):
    status_code = 408
    code = "auth_timeout"
    message = "Connecting took too long. Try again."


class ClientTooSlowError(ApiError):
    status_code = 503
    code = "client_too_slow"
    message = "Your connection fell behind. Try again."
