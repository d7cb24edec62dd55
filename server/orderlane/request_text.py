"""Refusal of text that PostgreSQL cannot store: NUL, and surrogates without their pair."""

import re
from http import HTTPStatus

from fastapi import Request
from fastapi.requests import HTTPConnection

from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError

INVALID_CHARACTER = re.compile("[\x00\ud800-\udfff]")
# A push cleans each of its records by itself, so that one record never blocks the others.
SELF_VALIDATING_ROUTES = ("push_changes", "recalculate_transaction")


def require_valid_text(value: object) -> None:
    """Raise ApiError when a string in the JSON `value`, or a key, has an invalid character."""
    pending_values = [value]
    while pending_values:
        match pending_values.pop():
            case str(text) if INVALID_CHARACTER.search(text):
                raise ApiError(
                    HTTPStatus.UNPROCESSABLE_ENTITY,
                    ErrorCode.INVALID_TEXT,
                    "A string contains NUL or an unpaired surrogate.",
                )
            case dict(members):
                pending_values += [*members.keys(), *members.values()]
            case list(elements) | tuple(elements):
                pending_values += elements


async def reject_invalid_text(connection: HTTPConnection) -> None:
    """Check the path, the query and the body that FastAPI has parsed for the route."""
    require_valid_text([connection.path_params, connection.query_params.multi_items()])
    if not isinstance(connection, Request):
        return
    route = connection.scope["route"]
    if route.body_field is None or route.name in SELF_VALIDATING_ROUTES:
        return
    if "json" in connection.headers.get("content-type", "").lower():
        require_valid_text(await read_json_body(connection))
    else:
        require_valid_text((await connection.form()).multi_items())


async def read_json_body(request: Request) -> object:
    try:
        return await request.json()
    except ValueError as error:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.INVALID_REQUEST, "The body is not JSON."
        ) from error
