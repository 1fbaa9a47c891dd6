from earshot.core.errors import ConflictError, ForbiddenError


class VenueNotVerifiedError(ForbiddenError):
    code = "venue_not_verified"
    message = "Only a verified venue can do that. A moderator has to approve your claim first."


class VenueFrozenError(ConflictError):
    code = "venue_frozen"
    message = "The name, address and map pin can't change while a claim is in review."


class VenueInUseError(ConflictError):
    code = "venue_in_use"
    message = "A venue can't be deleted once it's verified, has a claim in review or has gigs."


class VenueAlreadyVerifiedError(ConflictError):
    code = "venue_already_verified"
    message = "This venue already has a verified owner."


class ClaimAlreadyPendingError(ConflictError):
    code = "claim_already_pending"
    message = "Your claim for this venue is already in review."


class ClaimAlreadyDecidedError(ConflictError):
    code = "claim_already_decided"

    def __init__(self, state: str) -> None:
        super().__init__(f"A moderator has already {state} this claim.")
