from earshot.core.geography import Point

AUSTIN = Point(30.2672, -97.7431)
AUSTIN_LOCATION = {"lat": AUSTIN.lat, "lng": AUSTIN.lng, "time_zone": "America/Chicago"}
