"""The conditions that select scheduled gigs by area and time.

`ix_gigs_search` divides the world into strips of one degree of latitude, and orders the gigs of
each strip by start. A statement that names its strips reads only its time window in each of them.
"""

import math
from typing import Any

from sqlalchemy import Integer, and_, any_, bindparam, func, select

from earshot.core.geography import (
    ORIGIN_PARAMETERS,
    Point,
    build_circle_parameters,
    build_distance_condition,
)
from earshot.gigs.models import IS_GIG_SCHEDULED, Gig
from earshot.gigs.time_windows import TimeWindow

GIG_STRIP = func.floor(Gig.lat)
# A subquery, because with an array parameter PostgreSQL plans the statement on each execution.
SEARCHED_STRIPS = func.array(
    select(
        func.generate_series(
            bindparam("first_strip", type_=Integer), bindparam("last_strip", type_=Integer)
        )
    ).scalar_subquery()
)

IS_IN_STRIPS = any_(SEARCHED_STRIPS) == GIG_STRIP
IS_IN_BOX_AND_WINDOW = and_(
    IS_GIG_SCHEDULED,
    Gig.lat.between(bindparam("south"), bindparam("north")),
    Gig.lng.between(bindparam("west"), bindparam("east")),
    Gig.starts_at >= bindparam("starts_from"),
    Gig.starts_at < bindparam("starts_before"),
)
IS_IN_CIRCLE = build_distance_condition(Gig.lat, Gig.lng, ORIGIN_PARAMETERS, bindparam("radius_km"))


def build_area_parameters(origin: Point, window: TimeWindow, radius_km: float) -> dict[str, Any]:
    """Return the bind parameters of this module's conditions."""
    circle = build_circle_parameters(origin, radius_km)
    return {
        **circle,
        **window._asdict(),
        "first_strip": math.floor(circle["south"]),
        "last_strip": math.floor(circle["north"]),
    }
