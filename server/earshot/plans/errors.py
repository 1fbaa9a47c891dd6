from earshot.core.errors import ConflictError


class CancelledGigPlanError(ConflictError):
    code = "gig_cancelled"
    message = "This gig was cancelled, so it can't be added to your plans."
