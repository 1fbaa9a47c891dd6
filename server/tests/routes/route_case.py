from dataclasses import dataclass, field
from enum import Enum, auto


class Access(Enum):
    """Who may send a request. A guest gets 401 unless the route is public."""

    PUBLIC = auto()
    # Any signed-in user, who reads or changes only their own rows.
    ACCOUNT = auto()
    # An unrelated user gets 403.
    FORBIDDEN = auto()
    # An unrelated user gets 404, because the resource's existence is private.
    HIDDEN = auto()


@dataclass(frozen=True)
class RouteCase:
    """A request that succeeds for `caller`. `{name}` in a string refers to `Dataset.values`."""

    route: str
    access: Access
    caller: str = "fan"
    # Overrides the dataset value that has a path parameter's name.
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: dict | None = None
    # Multipart fields. A bytes value is a file.
    form: dict | None = None

    def __str__(self):
        return f"{self.route} by {self.caller}"
