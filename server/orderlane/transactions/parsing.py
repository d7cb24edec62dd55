"""The validation of one pushed record."""

from dataclasses import dataclass

from pydantic import ValidationError

from orderlane.database import JsonObject
from orderlane.error_codes import ErrorCode
from orderlane.transactions.errors import SubmissionError
from orderlane.transactions.schemas import (
    MAX_LINE_COUNT,
    PushedCustomer,
    PushedRecord,
    PushedTransaction,
    SubmissionKind,
)

RECORD_MODELS: dict[SubmissionKind, type[PushedRecord]] = {
    "customer": PushedCustomer,
    "transaction": PushedTransaction,
}


@dataclass(frozen=True)
class ParsedRecord:
    """`payload` is empty when `error` is set."""

    kind: SubmissionKind
    envelope: PushedRecord
    payload: JsonObject
    error: SubmissionError | None


def parse_pushed_record(kind: SubmissionKind, raw_record: object) -> ParsedRecord:
    """Raise `ValidationError` only when the record's id, version or flags are not valid."""
    envelope = PushedRecord.model_validate(raw_record)
    try:
        record = RECORD_MODELS[kind].model_validate(raw_record)
    except ValidationError as error:
        return ParsedRecord(kind, envelope, {}, convert_validation_error(error))
    return ParsedRecord(kind, envelope, record.model_dump(mode="json", by_alias=True), None)


def convert_validation_error(error: ValidationError) -> SubmissionError:
    first_error = error.errors()[0]
    field = ".".join(str(part) for part in first_error["loc"])
    message = f"{field}: {first_error['msg']}"
    if (field, first_error["type"]) == ("lines", "too_long"):
        return SubmissionError(ErrorCode.TOO_MANY_LINES, message, {"limit": str(MAX_LINE_COUNT)})
    return SubmissionError(ErrorCode.INVALID_REQUEST, message, {"field": field})
