"""Pages of the audit log."""

from datetime import datetime

from orderlane.audit.actions import AuditAction
from orderlane.schemas import ApiModel


class AuditEventRow(ApiModel):
    id: int
    created_at: datetime
    actor_user_name: str | None
    action: AuditAction
    subject: str
    details: dict[str, str]


class AuditLogPage(ApiModel):
    """`next_before_id` is the `beforeId` of the next page, or null on the last page."""

    events: list[AuditEventRow]
    next_before_id: int | None
