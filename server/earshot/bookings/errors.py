"""The refusals that several booking steps share."""

from earshot.core.errors import ConflictError, ForbiddenError


class VenueNotVerifiedError(ForbiddenError):
    code = "venue_not_verified"
    message = "Only a verified venue can book bands."


class SlotFilledError(ConflictError):
    code = "slot_filled"
    message = "This date has already been filled."


class SlotClosedError(ConflictError):
    code = "slot_closed"
    message = "This date is no longer open."


class ApplicationClosedError(ConflictError):
    code = "application_closed"
    message = "This application is no longer open."
