from datetime import UTC, datetime

import pytest


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 12, tzinfo=UTC))
