import math
from datetime import timedelta

from earshot.core.errors import ApiError, ForbiddenError, RateLimitError


class InvalidCodeError(ApiError):
    status_code = 400
    code = "invalid_code"
    message = "That code is wrong or has expired. Check it, or ask for a new one."


class EmailLockedError(RateLimitError):
    code = "email_locked"

    def __init__(self, remaining_time: timedelta) -> None:
        seconds = math.ceil(remaining_time.total_seconds())
        super().__init__(
            f"Too many wrong codes. Try again in {math.ceil(seconds / 60)} min.", seconds
        )


class ProfileRequiredError(ApiError):
    status_code = 422
    code = "profile_required"
    message = "Add your name and date of birth to create your account."


class UnderageError(ForbiddenError):
    code = "underage"
    message = "You need to be 16 or older to create an account. You can still browse the map."


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"
    message = "This account has been suspended by a moderator."


class EmailSuspendedError(ForbiddenError):
    code = "email_suspended"
    message = "This email's account was deleted while suspended, so it can't sign up again."
