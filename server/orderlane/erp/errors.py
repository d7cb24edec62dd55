"""The ways in which an ERP call fails."""

from http import HTTPStatus

from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError


class ErpUnavailableError(ApiError):
    """The ERP gave no usable answer, so the outcome of a write is unknown.

    `cause` can name the ERP's host or login. `str(error)` returns it, for the log and for an
    administrator, and the error body omits it.
    """

    def __init__(self, cause: str) -> None:
        super().__init__(
            HTTPStatus.BAD_GATEWAY, ErrorCode.ERP_UNAVAILABLE, "The ERP gave no usable answer."
        )
        self.args = (cause,)


class ErpRejectedError(ApiError):
    """The ERP refused the request for a business reason and stored nothing."""

    def __init__(self, erp_code: str, message: str) -> None:
        super().__init__(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            ErrorCode.ERP_REJECTED,
            message,
            {"erpCode": erp_code, "erpMessage": message},
        )
        self.erp_code = erp_code


class ErpNumberInUseError(ErpRejectedError):
    """The ERP refused to create a record because another one has its number."""


class ErpCredentialsRequiredError(ApiError):
    """The administrator has to enter a credential of the connection again."""

    def __init__(self, field: str) -> None:
        super().__init__(
            HTTPStatus.CONFLICT,
            ErrorCode.ERP_CREDENTIALS_REQUIRED,
            f"The ERP connection's {field} is not stored for this address and SECRET_KEY.",
            {"field": field},
        )
