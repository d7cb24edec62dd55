"""The steps around a create call, which every kind of record shares."""

from collections.abc import Awaitable, Callable
from datetime import UTC, datetime, timedelta

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.erp.client import ErpClient
from orderlane.erp.client_types import ErpRecord, RecordKind
from orderlane.erp.errors import ErpNumberInUseError, ErpRejectedError
from orderlane.transactions.errors import OutcomeUnknownError
from orderlane.transactions.models import Submission

# A submission of this age can come from a backup that was taken before it was booked.
KEY_SEARCH_AGE = timedelta(minutes=1)
# The ERP can still commit a call for this long after the call has timed out.
LATE_COMMIT_PERIOD = timedelta(minutes=5)


def get_record_kind(submission: Submission) -> RecordKind:
    kind: RecordKind = "customer" if submission.kind == "customer" else submission.payload["type"]
    return kind


async def find_earlier_booking(erp: ErpClient, submission: Submission) -> ErpRecord | None:
    """Search for the key of a record that may have been booked before a database restore."""
    is_recent = datetime.now(UTC) - submission.created_at < KEY_SEARCH_AGE
    if is_recent and not submission.payload["wasSentBefore"]:
        return None
    return await erp.search_record(get_record_kind(submission), submission.id)


async def require_key_search(session: AsyncSession) -> None:
    """After a restore, the ERP may hold any submission that the backup shows as unbooked."""
    await session.execute(
        update(Submission)
        .where(Submission.state != "synced", Submission.payload.has_key("wasSentBefore"))
        .values(payload=Submission.payload.concat({"wasSentBefore": True}))
    )


async def begin_attempt(session: AsyncSession, submission: Submission) -> None:
    submission.attempted_at = datetime.now(UTC)
    await session.commit()


async def end_attempt(session: AsyncSession, submission: Submission) -> None:
    """Record that the ERP is known to hold nothing for `submission`."""
    submission.attempted_at = None
    await session.commit()


async def read_back_record(erp: ErpClient, submission: Submission, number: str) -> ErpRecord | None:
    record = await erp.find_record(get_record_kind(submission), number)
    if record is not None and record.local_id != submission.id:
        raise build_number_in_use_error(number)
    return record


def build_number_in_use_error(number: str) -> OutcomeUnknownError:
    return OutcomeUnknownError(
        f"The ERP has the number {number} without the submission's idempotency key.",
        {"erpNumber": number},
    )


async def create_under_number(
    session: AsyncSession,
    erp: ErpClient,
    submission: Submission,
    number: str,
    create_record: Callable[[], Awaitable[None]],
) -> None:
    """Call `create_record` unless an earlier attempt succeeded. The ERP takes `number` once."""
    if submission.attempted_at is None:
        await begin_attempt(session, submission)
    elif await read_back_record(erp, submission, number):
        return
    try:
        await create_record()
    except ErpRejectedError as error:
        # An earlier attempt that timed out can have committed since it was read back.
        if await read_back_record(erp, submission, number):
            return
        if isinstance(error, ErpNumberInUseError):
            raise build_number_in_use_error(number) from error
        await end_attempt(session, submission)
        raise
