"""The server's one rounding function, and its decimal constants."""

from decimal import ROUND_HALF_UP, Decimal

MAX_DECIMAL_PLACES = 6
ZERO_AMOUNT = Decimal("0.00")


def round_decimal(value: Decimal, decimal_places: int = 2) -> Decimal:
    """Round `value` half away from zero."""
    return value.quantize(Decimal(1).scaleb(-decimal_places), rounding=ROUND_HALF_UP)
