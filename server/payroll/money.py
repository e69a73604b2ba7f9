from decimal import Decimal

from babel.numbers import get_currency_precision

# SQLite stores a decimal as a double, which holds 15 significant digits exactly.
MAX_DIGITS = 15
AMOUNT_DECIMAL_PLACES = 3
RATE_DECIMAL_PLACES = 8


def count_decimal_places(value: Decimal) -> int:
    """Count the decimal places of value, without trailing zeros."""
    return max(0, -int(value.normalize().as_tuple().exponent))


def format_amount(amount: Decimal, currency: str) -> str:
    """Return amount exactly, padded to 2 decimal places, or to 3 in a currency that has them."""
    decimal_places = max(2, get_currency_precision(currency), count_decimal_places(amount))
    return f"{amount:z.{decimal_places}f}"


def format_rate(rate: Decimal) -> str:
    return f"{rate.normalize():f}"
