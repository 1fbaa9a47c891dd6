"""The gear lists and riders that venues.csv and bands.csv refer to by key."""

from earshot.bands.models import RiderItem
from earshot.riders.categories import GearCategory

CAFE_GEAR = ["PA system", "2 x Vocal microphone", "2 x DI box", "Floor monitor", "Armless chair"]
CLUB_GEAR = [
    "PA system",
    "Mixing desk",
    "4 x Vocal microphone",
    "4 x DI box",
    "Drum kit",
    "2 x Guitar amplifier",
    "Acoustic piano",
    "Stage lighting",
    "Equipment table",
]
HALL_GEAR = [*CLUB_GEAR, "4 x Floor monitor", "Bass amplifier", "Subwoofer", "Dressing room"]
GEAR_LISTS = {"cafe": CAFE_GEAR, "club": CLUB_GEAR, "hall": HALL_GEAR}

PA_SYSTEM = (GearCategory.PA, "PA system", 1)
MIXING_DESK = (GearCategory.PA, "Mixing desk", 1)
MICROPHONES = (GearCategory.PA, "Vocal microphone", 2)
MONITORS = (GearCategory.PA, "Floor monitor", 2)
DI_BOXES = (GearCategory.PA, "DI box", 2)
SUBWOOFER = (GearCategory.PA, "Subwoofer", 1)
DRUM_KIT = (GearCategory.BACKLINE, "Drum kit", 1)
GUITAR_AMPLIFIERS = (GearCategory.BACKLINE, "Guitar amplifier", 2)
BASS_AMPLIFIER = (GearCategory.BACKLINE, "Bass amplifier", 1)
PIANO = (GearCategory.BACKLINE, "Acoustic piano", 1)
LIGHTING = (GearCategory.LIGHTS, "Stage lighting", 1)
TABLE = (GearCategory.STAGE, "Equipment table", 1)
CHAIRS = (GearCategory.STAGE, "Armless chair", 4)
DRESSING_ROOM = (GearCategory.STAGE, "Dressing room", 1)

BASIC_RIDER = [PA_SYSTEM, MICROPHONES, DRUM_KIT]
ROCK_RIDER = [*BASIC_RIDER, BASS_AMPLIFIER]
REQUIRED_ITEMS = {
    "basic": BASIC_RIDER,
    "rock": ROCK_RIDER,
    "full": [*ROCK_RIDER, MIXING_DESK, MONITORS, DI_BOXES, GUITAR_AMPLIFIERS, LIGHTING],
    "touring": [PA_SYSTEM, DRUM_KIT, MONITORS, SUBWOOFER],
    "piano": [*BASIC_RIDER, PIANO],
    "acoustic": [PA_SYSTEM, MICROPHONES, DI_BOXES],
    "decks": [PA_SYSTEM, SUBWOOFER, DI_BOXES, TABLE],
    "chamber": [CHAIRS, LIGHTING],
}


def build_rider_items(rider_key: str) -> list[RiderItem]:
    """Return the rider's required items, followed by one optional item."""
    required_items = REQUIRED_ITEMS[rider_key]
    return [
        RiderItem(
            category=category,
            name=name,
            quantity=quantity,
            required=index < len(required_items),
            sort_index=index,
        )
        for index, (category, name, quantity) in enumerate([*required_items, DRESSING_ROOM])
    ]
