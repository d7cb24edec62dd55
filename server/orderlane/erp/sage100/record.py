"""One row of a Sage table, whichever interface delivered it."""

from datetime import date, datetime
from decimal import Decimal, InvalidOperation

BLANK_DATE = date(1753, 1, 1)
MAX_INTEGER_DIGITS = 15


class Record(dict[str, str]):
    """The non-blank values by column name. A getter raises ValueError for a malformed value."""

    def get_text(self, column: str) -> str:
        return self.get(column, "")

    def require_text(self, column: str) -> str:
        if column not in self:
            raise ValueError(f"{column} is blank.")
        return self[column]

    def get_flag(self, column: str) -> bool:
        return self.get(column) == "Y"

    def get_decimal(self, column: str) -> Decimal:
        try:
            value = Decimal(self.get(column, "0"))
        except InvalidOperation:
            # The message omits the value, which can be a cost.
            raise ValueError(f"{column} is not a number.") from None
        if not value.is_finite() or value.adjusted() >= MAX_INTEGER_DIGITS:
            raise ValueError(f"{column} is out of range.")
        return value

    def get_date(self, column: str) -> date | None:
        """Return the calendar date as written, ignoring any time and UTC offset."""
        if column not in self:
            return None
        try:
            value = datetime.fromisoformat(self[column]).date()
        except ValueError:
            raise ValueError(f"{column} is not an ISO date: {self[column]!r}.") from None
        return value if value > BLANK_DATE else None

    def require_date(self, column: str) -> date:
        value = self.get_date(column)
        if value is None:
            raise ValueError(f"{column} is blank.")
        return value
