"""The administrator's actions on a submission. The caller commits."""

from http import HTTPStatus

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.advisory_locks import build_lock_key
from orderlane.audit.actions import AuditAction
from orderlane.audit.service import record_audit_event
from orderlane.config import Settings
from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError, NotFoundError
from orderlane.payments.attachment import build_lock_error, load_active_payments
from orderlane.sync.revisions import allocate_revision
from orderlane.transactions.admin_queries import list_allowed_actions
from orderlane.transactions.admin_schemas import SubmissionResolution
from orderlane.transactions.linking import link_submission
from orderlane.transactions.models import Submission
from orderlane.transactions.processing import build_lock_name
from orderlane.transactions.reservations import release_number
from orderlane.transactions.transitions import set_submission_state
from orderlane.users.models import User


async def apply_resolution(
    session: AsyncSession,
    settings: Settings,
    admin: User,
    submission_id: str,
    resolution: SubmissionResolution,
) -> None:
    submission = await lock_submission(session, submission_id, resolution)
    details = {"localId": submission.id, "action": resolution.action, "state": submission.state}
    match resolution.action:
        case "link":
            await link_submission(session, settings, submission, resolution.erp_number or "")
            details["erpNumber"] = submission.erp_number or ""
        case "cancel":
            if payments := await load_active_payments(session, submission.id):
                raise build_lock_error(payments)
            await set_submission_state(session, submission, "cancelled")
        case "retry":
            await set_submission_state(session, submission, "queued")
        case "release":
            details |= submission.error_params
            submission.is_credit_overridden = True
            await set_submission_state(session, submission, "queued")
        case "createNew":
            await release_number(session, submission.id)
            submission.attempted_at = None
            await set_submission_state(session, submission, "queued")
    action: AuditAction = (
        "credit_overridden" if resolution.action == "release" else "submission_resolved"
    )
    subject = submission.payload.get("name", submission.customer_id)
    record_audit_event(session, admin, action, subject, details)


async def lock_submission(
    session: AsyncSession, submission_id: str, resolution: SubmissionResolution
) -> Submission:
    """Exclude workers and pushes until `session` commits, and verify that the action applies."""
    lock_key = build_lock_key(build_lock_name(submission_id))
    is_locked = await session.scalar(select(func.pg_try_advisory_xact_lock(lock_key)))
    # Linking calls the ERP, so it takes the revision lock afterwards. No push replaces a
    # submission in review.
    if resolution.action != "link":
        await allocate_revision(session)
    submission = await session.get(Submission, submission_id)
    if submission is None:
        raise NotFoundError(f"No submission has the id {submission_id!r}.")
    is_current = is_locked and submission.version == resolution.version
    if not is_current or resolution.action not in list_allowed_actions(submission):
        raise ApiError(
            HTTPStatus.CONFLICT,
            ErrorCode.SUBMISSION_CHANGED,
            f"The submission is being processed, or {resolution.action!r} does not apply to "
            f"version {submission.version} in the state {submission.state!r}.",
        )
    return submission
