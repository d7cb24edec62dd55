"""Takes one submission to its next state, under its advisory lock."""

import logging
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import ColumnElement, and_, exists, func, or_, select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession
from sqlalchemy.orm import aliased

from orderlane.advisory_locks import open_locked_session
from orderlane.config import Settings
from orderlane.erp.client import open_erp_client
from orderlane.erp.connection import require_erp_config
from orderlane.erp.errors import ErpCredentialsRequiredError, ErpUnavailableError
from orderlane.erp.mirror.status import request_price_scan
from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError
from orderlane.transactions.completion import complete_submission
from orderlane.transactions.customer_booking import book_customer
from orderlane.transactions.errors import (
    CreditError,
    DependencyPendingError,
    OutcomeUnknownError,
    PriceChangedError,
)
from orderlane.transactions.models import Submission
from orderlane.transactions.quote_conversion import book_quote_conversion
from orderlane.transactions.schemas import SubmissionRow, SubmissionState
from orderlane.transactions.transaction_booking import book_transaction
from orderlane.transactions.transitions import set_submission_state
from orderlane.users.models import User

MIN_BACKOFF_SECONDS = 1
MAX_BACKOFF_SECONDS = 60

logger = logging.getLogger(__name__)


def build_lock_name(submission_id: str) -> str:
    return f"submission:{submission_id}"


def build_due_filter() -> ColumnElement[bool]:
    """A transaction is not due while its new customer has had no answer."""
    customer = aliased(Submission)
    has_unanswered_customer = exists().where(
        Submission.kind == "transaction",
        customer.id == Submission.customer_id,
        customer.kind == "customer",
        customer.state == "queued",
        customer.retry_at.is_(None),
    )
    return and_(
        Submission.state == "queued",
        or_(Submission.retry_at.is_(None), Submission.retry_at <= func.now()),
        ~has_unanswered_customer,
    )


async def process_submission(engine: AsyncEngine, settings: Settings, submission_id: str) -> None:
    """Do nothing when the submission is not due or another worker holds it."""
    async with open_locked_session(engine, build_lock_name(submission_id)) as session:
        if session is None:
            return
        submission = await session.scalar(
            select(Submission).where(Submission.id == submission_id, build_due_filter())
        )
        if submission is None:
            return
        try:
            await book_submission(session, settings, submission)
        except ApiError as error:
            await record_error(session, submission, error)
        except DBAPIError as error:
            # The lock ends with its connection, so nothing more may be written.
            if error.connection_invalidated:
                raise
            await record_unexpected_error(session, submission)
        except Exception:
            await record_unexpected_error(session, submission)


async def book_submission(
    session: AsyncSession, settings: Settings, submission: Submission
) -> None:
    config = await require_erp_config(session, settings)
    user = await session.get_one(User, submission.user_id)
    await session.commit()
    async with open_erp_client(config) as erp:
        if submission.kind == "customer":
            record = await book_customer(session, erp, user, submission)
        elif submission.payload["quoteNumber"]:
            record = await book_quote_conversion(session, erp, user, submission)
        else:
            record = await book_transaction(session, erp, user, submission)
    await complete_submission(session, config, submission, record)
    await session.commit()


async def record_unexpected_error(session: AsyncSession, submission: Submission) -> None:
    logger.exception("Processing a submission raised an unhandled exception.")
    error = ApiError(
        HTTPStatus.INTERNAL_SERVER_ERROR,
        ErrorCode.INTERNAL_ERROR,
        "Unhandled exception; see the worker log.",
    )
    await record_error(session, submission, error)


async def record_error(session: AsyncSession, submission: Submission, error: ApiError) -> None:
    await session.rollback()
    await session.refresh(submission)
    state = select_error_state(submission, error)
    previous_result = SubmissionRow.model_validate(submission).model_dump(exclude={"revision"})
    previous_revision = submission.revision
    await set_submission_state(session, submission, state, error)
    if SubmissionRow.model_validate(submission).model_dump(exclude={"revision"}) == previous_result:
        # A retry with the same outcome gives the device nothing to pull.
        submission.revision = previous_revision
    if isinstance(error, ErpUnavailableError):
        logger.warning("Submission %s stays queued: %s", submission.id, error)
    if isinstance(error, PriceChangedError):
        await request_price_scan(session)
    if state == "queued":
        backoff_seconds = min(MIN_BACKOFF_SECONDS * 2**submission.retry_count, MAX_BACKOFF_SECONDS)
        submission.retry_at = func.now() + timedelta(seconds=backoff_seconds)
        submission.retry_count += 1
    await session.commit()


def select_error_state(submission: Submission, error: ApiError) -> SubmissionState:
    """Only a business rejection fails, and never while the outcome of a create is unknown."""
    if isinstance(error, OutcomeUnknownError):
        return "review"
    is_temporary = (
        isinstance(error, DependencyPendingError | ErpCredentialsRequiredError)
        or error.status >= HTTPStatus.INTERNAL_SERVER_ERROR
    )
    if is_temporary or submission.attempted_at is not None:
        return "queued"
    return "hold" if isinstance(error, CreditError) else "failed"
