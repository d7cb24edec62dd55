"""The reasons for which a submission does not reach the ERP."""

from http import HTTPStatus

from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError
from orderlane.transactions.schemas import PriceChange


class SubmissionError(ApiError):
    """A business rule refuses the record, which becomes `failed`."""

    def __init__(self, code: ErrorCode, message: str, params: dict[str, str] | None = None) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, code, message, params)


class PriceChangedError(SubmissionError):
    def __init__(self, price_changes: list[PriceChange]) -> None:
        super().__init__(
            ErrorCode.PRICE_CHANGED,
            f"The ERP's unit price differs on {len(price_changes)} of the lines.",
        )
        self.price_changes = price_changes


class CreditError(SubmissionError):
    """The credit check fails, and the transaction goes on `hold`."""


class DependencyPendingError(SubmissionError):
    """The transaction needs the result of another record, and stays `queued`."""


class OutcomeUnknownError(SubmissionError):
    """The ERP may hold the record, which goes to `review`."""

    def __init__(self, message: str, params: dict[str, str] | None = None) -> None:
        super().__init__(ErrorCode.OUTCOME_UNKNOWN, message, params)
