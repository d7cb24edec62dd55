"""The audit log."""

from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.audit.actions import AuditAction
from orderlane.audit.models import AuditEvent
from orderlane.users.models import User


def record_audit_event(
    session: AsyncSession,
    actor: User | None,
    action: AuditAction,
    subject: str = "",
    details: dict[str, str] | None = None,
) -> None:
    """Add an event that commits, or rolls back, with the change that it describes.

    `subject` is shown as is, so it is a user name, customer id or document number. `details` has
    camelCase keys and holds no secret. `actor` is None for the CLI and for an anonymous caller.
    """
    session.add(
        AuditEvent(
            actor_user_name=actor.user_name if actor else None,
            action=action,
            subject=subject,
            details=details or {},
        )
    )
