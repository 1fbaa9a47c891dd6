from earshot.core.errors import ConflictError


class OwnVenueError(ConflictError):
    code = "own_venue"
    message = "This is your own venue. Publish the gig yourself instead of applying."


class DeadlinePassedError(ConflictError):
    code = "deadline_passed"
    message = "Applications for this date have closed."


class OfferUnavailableError(ConflictError):
    code = "offer_unavailable"
    message = "This date isn't on offer to your band."


class SlotChangedError(ConflictError):
    code = "slot_changed"
    message = "The venue has changed this offer. Check the new terms, then send again."


class AlreadyAppliedError(ConflictError):
    code = "already_applied"
    message = "Your band has already applied for this date."


class AlreadyNegotiatingError(ConflictError):
    code = "already_negotiating"
    message = "You're already negotiating with this band."
