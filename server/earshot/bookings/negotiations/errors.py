from earshot.core.errors import ConflictError, ForbiddenError


class NegotiationClosedError(ConflictError):
    code = "negotiation_closed"
    message = "This negotiation isn't open."


class PartyUnavailableError(ForbiddenError):
    """Covers blocks and unavailable parties alike, so that the refusal does not name a block."""

    code = "party_unavailable"
    message = "You can't contact this account."


class MessageIdConflictError(ConflictError):
    code = "message_id_conflict"
    message = "That message was already sent in another conversation."


class ProposalLimitError(ConflictError):
    code = "proposal_limit_reached"

    def __init__(self, max_count: int) -> None:
        super().__init__(f"A negotiation can have at most {max_count} proposals.")


class UnchangedTermsError(ConflictError):
    """Stops a repeated request from clearing the signatures of the proposal that it created."""

    code = "unchanged_terms"
    message = "These are already the latest terms. Change the fee, date or notice."
