"""One error type and one response body for every failure."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from orderlane.error_codes import ErrorCode
from orderlane.schemas import ApiModel

ERROR_CODES_BY_STATUS = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.REQUEST_TOO_LARGE,
}

logger = logging.getLogger(__name__)


class ErrorBody(ApiModel):
    code: ErrorCode
    message: str
    params: dict[str, str]


class ApiError(Exception):
    def __init__(
        self,
        status: HTTPStatus,
        code: ErrorCode,
        message: str,
        params: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.body = ErrorBody(code=code, message=message, params=params or {})

    def build_response(self) -> JSONResponse:
        return JSONResponse(self.body.model_dump(mode="json"), self.status)


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, ErrorCode.NOT_FOUND, message)


def install_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        if error.status >= HTTPStatus.INTERNAL_SERVER_ERROR:
            logger.warning("%s failed: %s", request.scope["route"].name, error)
        return error.build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The input value is omitted because it can be a password or a card number.
        first_error = error.errors()[0]
        field = ".".join(str(part) for part in first_error["loc"][1:])
        return ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            ErrorCode.INVALID_REQUEST,
            f"{field}: {first_error['msg']}",
            {"field": field},
        ).build_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        code = ERROR_CODES_BY_STATUS.get(status, ErrorCode.INVALID_REQUEST)
        return ApiError(status, code, error.detail).build_response()

    @app.exception_handler(OperationalError)
    async def handle_database_error(_: Request, __: OperationalError) -> JSONResponse:
        return ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            ErrorCode.DATABASE_UNAVAILABLE,
            "The connection to PostgreSQL failed.",
        ).build_response()

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return ApiError(
            HTTPStatus.INTERNAL_SERVER_ERROR,
            ErrorCode.INTERNAL_ERROR,
            "Unhandled exception; see the server log.",
        ).build_response()
