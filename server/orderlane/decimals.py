"""The server's one rounding function."""

from decimal import ROUND_HALF_UP, Decimal


def round_decimal(value: Decimal, decimal_places: int = 2) -> Decimal:
    """Round `value` half away from zero."""
    return value.quantize(Decimal(1).scaleb(-decimal_places), rounding=ROUND_HALF_UP)
