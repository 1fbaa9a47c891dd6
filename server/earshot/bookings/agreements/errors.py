from earshot.core.errors import ConflictError


class StaleProposalError(ConflictError):
    code = "stale_proposal"
    message = "The terms have changed. Read the latest proposal before you sign."


class ProposalDatePassedError(ConflictError):
    code = "proposal_date_passed"
    message = "The proposed date has passed. Propose a new one."


class BandDoubleBookedError(ConflictError):
    code = "band_double_booked"

    def __init__(self, band_name: str) -> None:
        super().__init__(f"{band_name} is already booked at that time. Propose another time.")


class AgreementNotActiveError(ConflictError):
    code = "agreement_not_active"
    message = "Only an agreement that both sides have signed can be cancelled."


class AgreementCompletedError(ConflictError):
    code = "agreement_completed"
    message = "This gig has ended, so it can't be cancelled."
