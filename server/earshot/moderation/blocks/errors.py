from earshot.core.errors import ConflictError


class OwnProfileError(ConflictError):
    code = "own_profile"
    message = "You can't block your own band or venue."


class VenueUnclaimedError(ConflictError):
    code = "venue_unclaimed"
    message = "Nobody runs this venue on Earshot, so there's no one to block."
