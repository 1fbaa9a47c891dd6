"""The refusals that several booking steps share."""

from earshot.core.errors import ConflictError


class SlotFilledError(ConflictError):
    code = "slot_filled"
    message = "This date has already been filled."


class SlotClosedError(ConflictError):
    code = "slot_closed"
    message = "This date is no longer open."


class ApplicationClosedError(ConflictError):
    code = "application_closed"
    message = "This application is no longer open."
