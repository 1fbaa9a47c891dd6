from earshot.core.errors import ConflictError, ForbiddenError


class DuplicateGigError(ConflictError):
    code = "duplicate_gig"
    message = "Your band already has a gig at that place and time. You'll find it under Gigs."


class BookedGigError(ConflictError):
    code = "gig_has_agreement"
    message = "This gig comes from a signed agreement. To call it off, cancel the agreement."


class GigClosedError(ConflictError):
    code = "gig_closed"
    message = "This gig has ended or was cancelled, so it can't be changed."


class ListingBlockedError(ForbiddenError):
    code = "listing_blocked"
    message = "You can't list a gig at this venue."
