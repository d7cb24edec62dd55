"""The size limit of a request body. Starlette's own answers in plain text, not with ErrorBody."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_REQUEST_BYTES = 5 * 1024 * 1024


def require_size_within_limit(byte_count: int) -> None:
    if byte_count > MAX_REQUEST_BYTES:
        # FastAPI turns any other exception that it meets while reading a body into status 400.
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            f"The request body exceeds {MAX_REQUEST_BYTES} bytes.",
        )


class RequestLimitMiddleware:
    """Refuses a declared length before reading, and a chunked body once it passes the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        declared_byte_count = int(Headers(scope=scope).get("content-length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            require_size_within_limit(declared_byte_count)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            require_size_within_limit(received_byte_count)
            return message

        await self.app(scope, receive_within_limit, send)
