"""Hypothesis strategies for the values that commonly break a parser, a driver or a query."""

import math
import os
from functools import reduce

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st

# For a longer run: FUZZ_SCALE=20 python -m pytest -k malformed
FUZZ_SCALE = int(os.environ.get("FUZZ_SCALE", "1"))

TEXTS = st.sampled_from(
    [
        *("a\x00b", "\x00", "a\ud83d", "", " ", "\u200b", "\u202e", "\u0301", "ﷺ" * 80, "🎸" * 80),
        *("a\r\nBcc: b@example.com", "=?utf-8?q?a?=", "'\"\\", "%_\\", "([*", "{0}%s", "<b>", "²①"),
        *("..", "../proofs/licence.pdf", "a/", "localtime", "Etc/GMT-14", "xxx", "a" * 5000),
    ]
) | st.text(st.characters(codec=None), max_size=20)
NUMBERS = st.sampled_from(
    [
        *(5e-324, -1e-200, math.nan, math.inf, -math.inf, 1e308, -0.0, 0.5, 0, 1, -1, 90, -180),
        *(2**31 - 1, 2**31, -(2**31), 2**63, 10**400, "1e999999999", "0e999999999", "1e-999999999"),
        *("9999999999.99", "10000000000", "0.001", "-0", "NaN", "sNaN", "1_0", "٣", "9" * 5000),
    ]
)
DATES = st.sampled_from(
    [
        *("0001-01-01", "9999-12-30", "9999-12-31", "0000-01-01", "1900-01-01", "2027-02-30"),
        *("0001-01-01T00:00:00", "0001-01-01T00:00:00+23:59", "2000-01-01T00:00:00"),
        *("9999-12-31T23:59:59", "9999-12-31T23:59:59-23:59", "2099-12-31T23:59:59.999999"),
        *("2099-12-31T23:59:59-23:59", "2096-03-11T02:30:00", 4_000_000_000, 1e18, -1e11),
    ]
)
WRONG_TYPES = st.sampled_from(
    [None, True, [], {}, [None], {"\ud83d": 1}, reduce(lambda value, _: [value], range(200), [])]
)
MALFORMED_VALUES = TEXTS | NUMBERS | DATES | WRONG_TYPES
MALFORMED_DOCUMENTS = st.sampled_from(
    [b"", b"null", b"[]", b'"a"', b"\xff\xfe\x00", b"[" * 15_000, b'{"a":' * 3000, b"9" * 15_000]
)


def limit_examples(example_count):
    """Return Hypothesis settings for a test whose examples can share their fixtures."""
    return settings(
        max_examples=example_count * FUZZ_SCALE,
        suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
    )


@st.composite
def corrupt_content(draw, content):
    """Overwrite a few bytes among the headers at the start of `content`, or truncate it there."""
    offset = draw(st.integers(0, min(len(content), 400)))
    patch = draw(st.sampled_from([b"\x00" * 4, b"\xff" * 4, b"\r\n"]) | st.binary(max_size=4))
    suffix = draw(st.sampled_from([content[offset + len(patch) :], b""]))
    return content[:offset] + patch + suffix
