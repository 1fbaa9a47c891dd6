from earshot.core.errors import ConflictError


class SlotTermsFrozenError(ConflictError):
    code = "slot_terms_frozen"
    message = "A band has applied, so the date, length, fee and notice can't change."


class SlotNotReopenableError(ConflictError):
    code = "slot_not_reopenable"
    message = "Only a cancelled or withdrawn date that is still ahead can be reopened."
