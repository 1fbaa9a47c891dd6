"""Starter riders, which fill a band's rider in one tap."""

from earshot.riders.catalogue import load_gear_catalogue
from earshot.riders.schemas import RiderItemFields, StarterRider


def list_starter_riders() -> list[StarterRider]:
    return [
        _build_starter_rider(
            "solo",
            "Solo",
            required={"pa_system": 1, "vocal_mic": 1, "mic_stand_boom": 1, "di_box": 1},
            optional={"floor_monitor": 1, "bar_stool": 1},
        ),
        _build_starter_rider(
            "duo",
            "Duo",
            required={
                "pa_system": 1,
                "mixing_desk": 1,
                "vocal_mic": 2,
                "mic_stand_boom": 2,
                "di_box": 2,
                "floor_monitor": 2,
            },
            optional={"stage_wash": 1, "power_outlet": 2},
        ),
        _build_starter_rider(
            "rock_band",
            "Rock band",
            required={
                "pa_system": 1,
                "mixing_desk": 1,
                "floor_monitor": 3,
                "vocal_mic": 3,
                "mic_stand_boom": 3,
                "instrument_mic": 2,
                "di_box": 1,
                "drum_kit": 1,
                "bass_amp": 1,
            },
            optional={"sound_engineer": 1, "guitar_amp": 2, "stage_wash": 1, "power_outlet": 4},
        ),
        _build_starter_rider(
            "dj",
            "DJ",
            required={"pa_system": 1, "floor_monitor": 1, "dj_player": 2, "dj_mixer": 1},
            optional={"subwoofer": 2, "table": 1, "power_outlet": 2},
        ),
    ]


def _build_starter_rider(
    starter_id: str, name: str, *, required: dict[str, int], optional: dict[str, int]
) -> StarterRider:
    """`required` and `optional` map gear ids to quantities."""
    catalogue = load_gear_catalogue()
    items = [
        RiderItemFields(
            category=catalogue[gear_id].category,
            name=catalogue[gear_id].name,
            required=gear_id in required,
            quantity=quantity,
        )
        for gear_id, quantity in (required | optional).items()
    ]
    return StarterRider(id=starter_id, name=name, items=items)
