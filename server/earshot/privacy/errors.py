from earshot.core.errors import ConflictError


class BandBookedError(ConflictError):
    code = "band_booked"
    message = "This band has a signed agreement. Play or cancel it before you delete the band."


class AccountNotSuspendedError(ConflictError):
    code = "account_not_suspended"
    message = "This email has no suspended account. Sign in again to continue."
