from earshot.core.errors import ConflictError


class OwnContentError(ConflictError):
    code = "own_content"
    message = "That's your own, so you can't report it."


class AlreadyReportedError(ConflictError):
    code = "already_reported"
    message = "You've already reported this. A moderator will look at it."


class ReportAlreadyDecidedError(ConflictError):
    code = "report_already_decided"
    message = "This report has already been decided."


class ActionUnavailableError(ConflictError):
    code = "action_unavailable"
    message = "One of those actions no longer applies. Look at the report again."
