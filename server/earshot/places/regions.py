"""The names by which people qualify a town: its region and its country."""

import csv
from functools import cache
from importlib.resources import files

from babel import Locale, UnknownLocaleError

from earshot.places.models import build_search_key

COUNTRY_ALIASES = {
    "AE": ("UAE",),
    "CZ": ("Czech Republic",),
    "GB": ("UK", "Great Britain", "Britain"),
    "NL": ("Holland", "The Netherlands"),
    "TR": ("Turkey",),
    "US": ("USA", "United States of America"),
}


def get_country_name(country_code: str) -> str:
    return str(Locale("en").territories.get(country_code, country_code))


def _get_local_country_name(country_code: str) -> str:
    """Return the country's name in its main language, or "" if Babel has no such locale."""
    try:
        return Locale.parse(f"und_{country_code}").territories.get(country_code) or ""
    except UnknownLocaleError:
        return ""


@cache
def _load_region_codes() -> dict[tuple[str, str], str]:
    lines = files("earshot").joinpath("data", "region_codes.csv").read_text("utf-8").splitlines()
    return {
        (row["country_code"], row["region"]): row["region_code"] for row in csv.DictReader(lines)
    }


@cache
def list_qualifier_keys(region: str, country_code: str) -> frozenset[str]:
    """Return the search keys of each spelling of `region`, `country` and `region, country`."""
    region_names = ("", region, _load_region_codes().get((country_code, region), ""))
    country_names = (
        "",
        country_code,
        get_country_name(country_code),
        _get_local_country_name(country_code),
        *COUNTRY_ALIASES.get(country_code, ()),
    )
    return frozenset(
        build_search_key(region_name + country_name)
        for region_name in region_names
        for country_name in country_names
    )
