"""Reads the invented content in the repository's dev/demo directory."""

import csv
import json
from pathlib import Path
from uuid import NAMESPACE_URL, UUID, uuid5

CONTENT_DIRECTORY = Path(__file__).parents[3] / "dev" / "demo"

Record = dict[str, str]


def read_logins() -> list[Record]:
    return json.loads((CONTENT_DIRECTORY / "logins.json").read_text(encoding="utf-8"))


def read_records(file_name: str) -> list[Record]:
    with (CONTENT_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def build_demo_id(name: str) -> UUID:
    """Return the same id on every run, so that links and generated artwork are stable."""
    return uuid5(NAMESPACE_URL, f"earshot://demo/{name}")
