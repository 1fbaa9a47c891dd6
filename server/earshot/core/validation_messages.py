"""Rewrites Pydantic validation errors as messages that a form can show below a field."""

from collections.abc import Iterable

from pydantic_core import ErrorDetails

MESSAGE_TEMPLATES = {
    "missing": "This is required.",
    "string_too_short": "This is required.",
    "string_too_long": "Use {max_length:,} characters or fewer.",
    "too_short": "Choose at least {min_length}.",
    "too_long": "The limit is {max_length}.",
    "greater_than": "Enter more than {gt}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than": "Enter less than {lt}.",
    "less_than_equal": "Enter {le} or less.",
    "int_parsing": "Enter a whole number.",
    "int_from_float": "Enter a whole number.",
    "int_type": "Enter a whole number.",
    "float_parsing": "Enter a number.",
    "finite_number": "Enter a number.",
    "decimal_parsing": "Enter an amount, such as 350 or 275.50.",
    "decimal_max_places": "Use at most {decimal_places} decimal places.",
    "decimal_max_digits": "That amount is too large.",
    "decimal_whole_digits": "That amount is too large.",
    "enum": "Choose one of {expected}.",
    "literal_error": "Choose one of {expected}.",
    "timezone_naive": "Enter the time at the venue, without a time zone offset.",
    "json_invalid": "The request isn't valid JSON.",
    "value_error": "{error}",
}
DEFAULT_MESSAGE = "This value isn't valid."
REQUEST_PARTS = ("body", "query", "path")


def describe_validation_errors(errors: Iterable[ErrorDetails]) -> dict[str, str]:
    """Map dotted field paths, such as `riderItems.0.name`, to messages."""
    return {_format_field_path(error): _format_message(error) for error in errors}


def _format_field_path(error: ErrorDetails) -> str:
    location = error["loc"]
    if location and location[0] in REQUEST_PARTS and len(location) > 1:
        location = location[1:]
    return ".".join(str(segment) for segment in location)


def _format_message(error: ErrorDetails) -> str:
    context = {
        name: f"{value:g}" if isinstance(value, float) else value
        for name, value in error.get("ctx", {}).items()
    }
    return MESSAGE_TEMPLATES.get(error["type"], DEFAULT_MESSAGE).format(**context)
