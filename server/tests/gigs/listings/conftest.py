from datetime import UTC, datetime

import pytest
import time_machine


@pytest.fixture(autouse=True)
def fixed_date():
    with time_machine.travel(datetime(2027, 1, 8, 12, tzinfo=UTC)):
        yield
