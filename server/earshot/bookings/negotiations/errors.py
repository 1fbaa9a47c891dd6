from earshot.core.errors import ConflictError, ForbiddenError


class NegotiationClosedError(ConflictError):
    code = "negotiation_closed"
    message = "This negotiation isn't open."


class PartyUnavailableError(ForbiddenError):
    """Covers blocks and inactive accounts alike, so that the refusal does not reveal a block."""

    code = "party_unavailable"
    message = "You can't contact this account."


class MessageIdConflictError(ConflictError):
    code = "message_id_conflict"
    message = "That message was already sent in another conversation."
