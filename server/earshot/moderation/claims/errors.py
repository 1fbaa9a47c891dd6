from earshot.core.errors import ConflictError, ForbiddenError


class OwnClaimError(ForbiddenError):
    code = "own_claim"
    message = "Another moderator has to decide your own claim."


class ClaimantInactiveError(ConflictError):
    code = "claimant_inactive"
    message = "The claimant's account is suspended or closed, so this claim can only be rejected."
