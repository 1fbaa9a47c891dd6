from earshot.core.errors import ConflictError


class BandBookedError(ConflictError):
    code = "band_booked"
    message = "This band has a signed agreement. Play or cancel it before you delete the band."
