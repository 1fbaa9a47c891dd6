from enum import StrEnum


class GearCategory(StrEnum):
    PA = "PA"
    BACKLINE = "backline"
    LIGHTS = "lights"
    STAGE = "stage"
