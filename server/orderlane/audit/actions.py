"""What the audit log records. The app translates each action."""

from typing import Literal

AuditAction = Literal[
    "signed_in",
    "sign_in_failed",
    "signed_out",
    "password_changed",
    "password_reset",
    "user_created",
    "user_updated",
    "user_disabled",
    "user_enabled",
    "session_revoked",
    "company_settings_updated",
    "erp_connection_updated",
    "erp_refresh_requested",
    "credit_overridden",
    "submission_resolved",
    "payment_resolved",
    "confirmation_failed",
]
