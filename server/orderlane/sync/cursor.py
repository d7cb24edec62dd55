"""The opaque `since` value: a device's position in each synced table."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from http import HTTPStatus
from typing import Annotated, NamedTuple

from pydantic import BaseModel, Field

from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError

Revision = Annotated[int, Field(ge=0, lt=2**63)]
RowId = Annotated[str, Field(pattern=r"^[^\x00]*$")]


class TablePosition(NamedTuple):
    """The last `(revision, row_id)` sent; `row_id` is None when all of `revision` was sent.

    `reset_revision` is set while the table is being sent from its start. Tombstones up to that
    revision are skipped, because the device deletes every row that is not resent.
    """

    scope_hash: str
    revision: Revision
    row_id: RowId | None
    reset_revision: Revision | None


class Cursor(BaseModel):
    """`remaining_count` saves counting the remaining rows again for each page."""

    positions: dict[str, TablePosition] = {}
    remaining_count: int = 0


def encode_cursor(cursor: Cursor) -> str:
    return urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(since: str | None) -> Cursor:
    if not since:
        return Cursor()
    try:
        return Cursor.model_validate_json(urlsafe_b64decode(since))
    except ValueError as error:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            ErrorCode.INVALID_REQUEST,
            "since must be a cursor that /sync/pull returned.",
            {"field": "since"},
        ) from error
