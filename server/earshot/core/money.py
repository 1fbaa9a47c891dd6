from decimal import Decimal

from babel.numbers import format_currency


def format_fee(amount: Decimal, currency: str) -> str:
    """Format an amount for notification text: `$350` or `$275.50`."""
    pattern = "¤#,##0" if amount == amount.to_integral_value() else "¤#,##0.00"
    return format_currency(amount, currency, pattern, locale="en", currency_digits=False)
