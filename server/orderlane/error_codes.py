"""Every code that the API returns. The app translates each one."""

from enum import StrEnum


class ErrorCode(StrEnum):
    # Requests
    INVALID_REQUEST = "invalid_request"
    NOT_FOUND = "not_found"
    REQUEST_TOO_LARGE = "request_too_large"
    DATABASE_UNAVAILABLE = "database_unavailable"
    INTERNAL_ERROR = "internal_error"

    # Accounts
    WRONG_CREDENTIALS = "wrong_credentials"
    SESSION_EXPIRED = "session_expired"
    PERMISSION_DENIED = "permission_denied"
    CUSTOMER_NOT_ALLOWED = "customer_not_allowed"

    # ERP
    ERP_NOT_CONFIGURED = "erp_not_configured"
    ERP_UNAVAILABLE = "erp_unavailable"
    ERP_REJECTED = "erp_rejected"

    # Submissions
    TOO_MANY_RECORDS = "too_many_records"
    TOO_MANY_LINES = "too_many_lines"
    VERSION_CONFLICT = "version_conflict"
    PRICE_CHANGED = "price_changed"
    CREDIT_LIMIT_EXCEEDED = "credit_limit_exceeded"
    CREDIT_HOLD = "credit_hold"

    # Payments and signatures
    SIGNATURE_TOO_LARGE = "signature_too_large"
