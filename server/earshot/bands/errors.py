from earshot.core.errors import ConflictError


class TrackLimitError(ConflictError):
    code = "track_limit_reached"

    def __init__(self, max_track_count: int) -> None:
        super().__init__(f"A band can have {max_track_count} tracks. Delete one to add another.")
