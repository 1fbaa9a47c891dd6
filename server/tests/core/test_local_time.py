from datetime import UTC, datetime

import pytest

from earshot.core.errors import InvalidInputError
from earshot.core.local_time import convert_to_instant


def test_skipped_local_time_is_refused_with_the_reason():
    with pytest.raises(InvalidInputError, match="clocks go forward and skip 1:30 AM on March 28"):
        convert_to_instant(datetime(2027, 3, 28, 1, 30), "Europe/London", field_name="dateLocal")


def test_repeated_local_time_means_its_first_occurrence():
    local_time = datetime(2027, 10, 31, 1, 30)

    instant = convert_to_instant(local_time, "Europe/London", field_name="dateLocal")

    assert instant == datetime(2027, 10, 31, 0, 30, tzinfo=UTC)
