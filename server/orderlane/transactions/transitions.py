"""The state changes of a submission. The caller commits."""

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.errors import ApiError
from orderlane.sync.revisions import allocate_revision
from orderlane.transactions.errors import PriceChangedError
from orderlane.transactions.models import Submission
from orderlane.transactions.schemas import SubmissionState


async def set_submission_state(
    session: AsyncSession,
    submission: Submission,
    state: SubmissionState,
    error: ApiError | None = None,
) -> None:
    """Record `state` and its reason under a new revision, which wakes workers and pushes."""
    submission.revision = await allocate_revision(session, submission.id)
    submission.state = state
    submission.retry_at = None
    submission.error_code = error.body.code if error else None
    submission.error_text = error.body.message if error else None
    submission.error_params = error.body.params if error else {}
    price_changes = error.price_changes if isinstance(error, PriceChangedError) else []
    submission.price_changes = [row.model_dump(mode="json", by_alias=True) for row in price_changes]
    if state in ("failed", "hold", "cancelled"):
        submission.attempted_at = None
        submission.approved_total = None
    if submission.kind == "customer":
        await wake_dependent_transactions(session, submission.id)


async def wake_dependent_transactions(session: AsyncSession, customer_local_id: str) -> None:
    await session.execute(
        update(Submission)
        .where(
            Submission.kind == "transaction",
            Submission.state == "queued",
            Submission.customer_id == customer_local_id,
        )
        .values(retry_at=None)
    )
