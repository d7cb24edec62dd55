"""Every code that the API returns. The app translates each one."""

from enum import StrEnum


class ErrorCode(StrEnum):
    # Requests
    INVALID_REQUEST = "invalid_request"
    INVALID_TEXT = "invalid_text"
    NOT_FOUND = "not_found"
    REQUEST_TOO_LARGE = "request_too_large"
    DATABASE_UNAVAILABLE = "database_unavailable"
    INTERNAL_ERROR = "internal_error"

    # Accounts
    WRONG_CREDENTIALS = "wrong_credentials"
    WRONG_PASSWORD = "wrong_password"
    TOO_MANY_ATTEMPTS = "too_many_attempts"
    PASSWORD_TOO_SHORT = "password_too_short"
    PASSWORD_TOO_LONG = "password_too_long"
    USER_NAME_TAKEN = "user_name_taken"
    LAST_ADMINISTRATOR = "last_administrator"
    SESSION_EXPIRED = "session_expired"
    PERMISSION_DENIED = "permission_denied"
    CUSTOMER_NOT_ALLOWED = "customer_not_allowed"

    # ERP
    ERP_NOT_CONFIGURED = "erp_not_configured"
    ERP_CREDENTIALS_REQUIRED = "erp_credentials_required"
    ERP_UNAVAILABLE = "erp_unavailable"
    ERP_REJECTED = "erp_rejected"

    # Submissions
    TOO_MANY_RECORDS = "too_many_records"
    TOO_MANY_LINES = "too_many_lines"
    VERSION_CONFLICT = "version_conflict"
    PRICE_CHANGED = "price_changed"
    CREDIT_LIMIT_EXCEEDED = "credit_limit_exceeded"
    CREDIT_HOLD = "credit_hold"
    CUSTOMER_INACTIVE = "customer_inactive"
    CUSTOMER_PENDING = "customer_pending"
    CUSTOMER_FAILED = "customer_failed"
    CANCELLED_BY_OFFICE = "cancelled_by_office"
    CUSTOMER_CANCELLED = "customer_cancelled"
    ITEM_NOT_ALLOWED = "item_not_allowed"
    ITEM_INACTIVE = "item_inactive"
    ITEM_BLOCKED = "item_blocked"
    SALESPERSON_REQUIRED = "salesperson_required"
    WAREHOUSE_REQUIRED = "warehouse_required"
    SIGNATURE_REQUIRED = "signature_required"
    SIGNATURE_MISSING = "signature_missing"
    PAYMENT_NOT_ALLOWED = "payment_not_allowed"
    INVOICES_UNAVAILABLE = "invoices_unavailable"
    QUOTE_NOT_FOUND = "quote_not_found"
    QUOTE_CHANGED = "quote_changed"
    QUOTE_CONVERSION_PENDING = "quote_conversion_pending"
    OUTCOME_UNKNOWN = "outcome_unknown"
    SUBMISSION_CHANGED = "submission_changed"
    ERP_RECORD_NOT_FOUND = "erp_record_not_found"
    ERP_RECORD_ALREADY_LINKED = "erp_record_already_linked"

    # Payments and signatures
    CARD_NUMBER_INVALID = "card_number_invalid"
    PAYMENT_EXCEEDS_TOTAL = "payment_exceeds_total"
    PAYMENT_PENDING = "payment_pending"
    PAYMENT_LOST = "payment_lost"
    PAYMENT_CHANGED = "payment_changed"
    LOCKED_BY_PAYMENT = "locked_by_payment"
    TRANSACTION_ALREADY_SENT = "transaction_already_sent"
    SIGNATURE_TOO_LARGE = "signature_too_large"
    SIGNATURE_NOT_PNG = "signature_not_png"
    SIGNATURE_CONFLICT = "signature_conflict"
