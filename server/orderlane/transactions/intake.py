"""Stores pushed records as submissions, by version."""

from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.database import JsonObject
from orderlane.error_codes import ErrorCode
from orderlane.payments.attachment import build_lock_error, load_active_payments
from orderlane.payments.recovery import store_lost_payments
from orderlane.transactions.errors import SubmissionError
from orderlane.transactions.models import Submission
from orderlane.transactions.parsing import ParsedRecord
from orderlane.transactions.schemas import PushedTransaction, SubmissionKind, SubmissionRow
from orderlane.transactions.transitions import set_submission_state
from orderlane.users.models import User

REPLACEABLE_STATES = ("failed", "hold")
NON_CONTENT_FIELDS = ("version", "wasSentBefore", "overrideCredit", "cardPayments")


async def store_record(
    session: AsyncSession, user: User, record: ParsedRecord, revision: int
) -> SubmissionRow:
    """Return the record's result. `session` holds the revision lock, which serializes pushes."""
    local_id, version = str(record.envelope.local_id), record.envelope.version
    stored = await session.get(Submission, local_id, populate_existing=True)
    if stored is None:
        stored = Submission(id=local_id, user_id=user.id, kind=record.kind)
        await replace_submission(session, stored, record)
    elif (stored.user_id, stored.kind) != (user.id, record.kind):
        error = SubmissionError(ErrorCode.VERSION_CONFLICT, f"localId {local_id} is in use.")
        return build_unstored_result(record.kind, local_id, version, error)
    elif version > stored.version and stored.state in REPLACEABLE_STATES:
        await replace_submission(session, stored, record)
    elif not await has_same_content(session, stored, record):
        # After a restore, an earlier version can be booked before the paid one arrives again.
        if record.kind == "transaction" and record.error is None:
            transaction = PushedTransaction.model_validate(record.payload)
            await store_lost_payments(session, user, transaction, stored.customer_id)
        return build_conflict_result(stored, version)
    else:
        await repeat_submission(session, stored, version, revision)
    return SubmissionRow.model_validate(stored)


async def replace_submission(
    session: AsyncSession, submission: Submission, record: ParsedRecord
) -> None:
    if record.envelope.is_cancelled:
        await cancel_submission(session, submission)
    elif record.error:
        await set_submission_state(session, submission, "failed", record.error)
    else:
        await set_submission_state(session, submission, "queued")
    submission.version = record.envelope.version
    submission.payload = record.payload
    submission.customer_id = record.payload.get("customerId", submission.id)
    submission.retry_count = 0
    submission.is_credit_overridden = False
    session.add(submission)
    await session.flush()


async def cancel_submission(session: AsyncSession, submission: Submission) -> None:
    if payments := await load_active_payments(session, submission.id):
        await set_submission_state(session, submission, "failed", build_lock_error(payments))
    else:
        await set_submission_state(session, submission, "cancelled")


async def repeat_submission(
    session: AsyncSession, submission: Submission, version: int, revision: int
) -> None:
    """Adopt a newer `version`, without which the device ignores the result, and end a backoff."""
    if version > submission.version:
        submission.version = version
        submission.revision = revision
    submission.retry_at = None
    await session.flush()


async def has_same_content(session: AsyncSession, stored: Submission, record: ParsedRecord) -> bool:
    if record.envelope.is_cancelled:
        return stored.state == "cancelled" or bool(stored.payload.get("isCancelled"))
    stored_content, pushed_content = (
        extract_content(stored.payload),
        extract_content(record.payload),
    )
    # A device rewrites a new customer's `local_id` to its ERP id without raising the version.
    new_customer = await session.get(Submission, stored_content.get("customerId", ""))
    if new_customer and new_customer.customer_id == pushed_content.get("customerId"):
        stored_content["customerId"] = new_customer.customer_id
    return stored_content == pushed_content


def extract_content(payload: JsonObject) -> JsonObject:
    return {name: value for name, value in payload.items() if name not in NON_CONTENT_FIELDS}


def build_conflict_result(stored: Submission, pushed_version: int) -> SubmissionRow:
    return SubmissionRow.model_validate(stored).model_copy(
        update={
            "version": max(pushed_version, stored.version),
            "error_code": ErrorCode.VERSION_CONFLICT,
            "error_text": (
                f"Version {pushed_version} cannot replace version {stored.version}, "
                f"whose state is {stored.state!r}."
            ),
            "error_params": {},
        }
    )


def build_unstored_result(
    kind: SubmissionKind, local_id: str, version: int, error: SubmissionError
) -> SubmissionRow:
    return SubmissionRow(
        id=local_id,
        kind=kind,
        version=version,
        revision=0,
        state="failed",
        customer_id="",
        erp_number=None,
        booked_total=None,
        error_code=error.body.code,
        error_text=error.body.message,
        error_params=error.body.params,
        price_changes=[],
    )
