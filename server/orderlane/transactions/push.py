"""One push: store its records, then wait for the worker's results."""

import asyncio
import logging
from contextlib import suppress
from http import HTTPStatus

from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError
from orderlane.hotlists.schemas import HotlistChange
from orderlane.hotlists.service import apply_hotlist_changes
from orderlane.sync.listener import RevisionListener
from orderlane.sync.revisions import allocate_revision
from orderlane.transactions.intake import build_unstored_result, store_record
from orderlane.transactions.models import Submission
from orderlane.transactions.parsing import (
    ParsedRecord,
    convert_validation_error,
    parse_pushed_record,
)
from orderlane.transactions.schemas import (
    MAX_RECORD_COUNT,
    PushRequest,
    SubmissionKind,
    SubmissionRow,
)
from orderlane.users.models import User

MIN_QUERY_INTERVAL_SECONDS = 0.1

logger = logging.getLogger(__name__)


async def store_push(
    session: AsyncSession, user: User, request: PushRequest
) -> list[SubmissionRow]:
    require_record_limit(request)
    # Parsing comes first, so that the revision lock is not held during it.
    records = [
        *(parse_or_reject("customer", raw_record) for raw_record in request.customers),
        *(parse_or_reject("transaction", raw_record) for raw_record in request.transactions),
    ]
    await apply_hotlist_changes(session, user, parse_hotlist_changes(request))
    if not records:
        return []
    revision = await allocate_revision(session)
    return [
        await store_record(session, user, record, revision)
        if isinstance(record, ParsedRecord)
        else record
        for record in records
    ]


def require_record_limit(request: PushRequest) -> None:
    record_count = len(request.customers) + len(request.transactions) + len(request.hotlist_changes)
    if record_count > MAX_RECORD_COUNT:
        raise ApiError(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            ErrorCode.TOO_MANY_RECORDS,
            f"The push has {record_count} records; the limit is {MAX_RECORD_COUNT}.",
            {"limit": str(MAX_RECORD_COUNT)},
        )


def parse_or_reject(kind: SubmissionKind, raw_record: object) -> ParsedRecord | SubmissionRow:
    try:
        return parse_pushed_record(kind, raw_record)
    except ValidationError as error:
        return build_unstored_result(kind, "", 0, convert_validation_error(error))


def parse_hotlist_changes(request: PushRequest) -> list[HotlistChange]:
    """A change has no result, so an invalid one is logged and the next pull corrects the list."""
    changes = []
    for raw_change in request.hotlist_changes:
        try:
            changes.append(HotlistChange.model_validate(raw_change))
        except ValidationError as error:
            logger.warning("Skipped a hotlist change: %s", convert_validation_error(error))
    return changes


async def wait_for_results(
    session: AsyncSession,
    listener: RevisionListener,
    results: list[SubmissionRow],
    deadline: float,
) -> list[SubmissionRow]:
    """Return `results` once the worker has answered each queued one, or at `deadline`."""
    queued_ids = [result.id for result in results if is_awaiting_worker(result)]
    if not queued_ids:
        return results
    with listener.subscribe(set(queued_ids)) as revision_event, suppress(TimeoutError):
        while await has_unanswered_submission(session, queued_ids):
            async with asyncio.timeout_at(deadline):
                await asyncio.sleep(MIN_QUERY_INTERVAL_SECONDS)
                await revision_event.wait()
            revision_event.clear()
    submissions = await session.scalars(
        select(Submission)
        .where(Submission.id.in_(queued_ids))
        .execution_options(populate_existing=True)
    )
    latest = {row.id: SubmissionRow.model_validate(row) for row in submissions}
    return [latest[result.id] if is_awaiting_worker(result) else result for result in results]


def is_awaiting_worker(result: SubmissionRow) -> bool:
    return result.state == "queued" and result.error_code != ErrorCode.VERSION_CONFLICT


async def has_unanswered_submission(session: AsyncSession, submission_ids: list[str]) -> bool:
    unanswered_id = await session.scalar(
        select(Submission.id)
        .where(
            Submission.id.in_(submission_ids),
            Submission.state == "queued",
            Submission.retry_at.is_(None),
        )
        .limit(1)
    )
    # The commit returns the connection to the pool for the time of the wait.
    await session.commit()
    return unanswered_id is not None
