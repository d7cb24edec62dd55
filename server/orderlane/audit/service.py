"""The audit log."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.audit.actions import AuditAction
from orderlane.audit.models import AuditEvent
from orderlane.audit.schemas import AuditEventRow, AuditLogPage
from orderlane.schemas import ApiModel
from orderlane.users.models import User

PAGE_SIZE = 50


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


def describe_changes(before: ApiModel, after: ApiModel) -> dict[str, str]:
    """Return the new value of each field that differs, as the `details` of an event."""
    old_values = before.model_dump(mode="json", by_alias=True)
    return {
        name: ", ".join(value) if isinstance(value, list) else format_scalar(value)
        for name, value in after.model_dump(mode="json", by_alias=True).items()
        if name in old_values and value != old_values[name]
    }


def format_scalar(value: str | int | bool | None) -> str:
    if isinstance(value, bool):
        return str(value).lower()
    return "" if value is None else str(value)


async def load_audit_page(
    session: AsyncSession, before_id: int | None, actions: list[AuditAction]
) -> AuditLogPage:
    """Return the newest events older than `before_id`. Empty `actions` selects every action."""
    query = select(AuditEvent).order_by(AuditEvent.id.desc()).limit(PAGE_SIZE + 1)
    if before_id is not None:
        query = query.where(AuditEvent.id < before_id)
    if actions:
        query = query.where(AuditEvent.action.in_(actions))
    events = [AuditEventRow.model_validate(event) for event in await session.scalars(query)]
    next_before_id = events[PAGE_SIZE - 1].id if len(events) > PAGE_SIZE else None
    return AuditLogPage(events=events[:PAGE_SIZE], next_before_id=next_before_id)
