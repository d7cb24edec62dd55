"""The administrator's list of submissions that have not reached the ERP."""

from collections.abc import Sequence
from typing import get_args

from sqlalchemy import ColumnElement, Uuid, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from orderlane.customers.models import Customer
from orderlane.signatures.models import Signature
from orderlane.transactions.admin_schemas import (
    AdminSubmission,
    AdminSubmissionPage,
    OpenSubmissionState,
    SubmissionAction,
    SubmissionCounts,
)
from orderlane.transactions.attempts import get_record_kind
from orderlane.transactions.models import NumberReservation, Submission
from orderlane.transactions.schemas import SubmissionRow
from orderlane.users.models import User

OPEN_STATES: tuple[OpenSubmissionState, ...] = get_args(OpenSubmissionState)
PAGE_SIZE = 100


def list_allowed_actions(submission: Submission) -> list[SubmissionAction]:
    match submission.state:
        case "hold":
            return ["release", "retry", "cancel"]
        case "failed":
            # A retry of a refused cancellation would book a record that its user deleted.
            is_bookable = submission.payload and not submission.payload["isCancelled"]
            return ["retry", "cancel"] if is_bookable else ["cancel"]
        case "queued":
            # The ERP may hold an attempted submission, so it is cancelled only from review.
            return ["retry"] if submission.attempted_at else ["retry", "cancel"]
        case "review":
            return ["link", "createNew", "retry", "cancel"]
    return []


async def load_submission_page(
    session: AsyncSession, states: Sequence[OpenSubmissionState], offset: int
) -> AdminSubmissionPage:
    """Return the submissions in `states`, or in any open state when it is empty."""
    state_counts = await session.execute(
        select(Submission.state, func.count())
        .where(Submission.state.in_(OPEN_STATES))
        .group_by(Submission.state)
    )
    counts = {state: count for state, count in state_counts}
    states = states or OPEN_STATES
    next_offset = offset + PAGE_SIZE
    has_more = sum(count for state, count in counts.items() if state in states) > next_offset
    return AdminSubmissionPage(
        submissions=await load_submissions(session, Submission.state.in_(states), offset),
        counts=SubmissionCounts(**counts),
        next_offset=next_offset if has_more else None,
    )


async def load_submissions(
    session: AsyncSession, condition: ColumnElement[bool], offset: int = 0
) -> list[AdminSubmission]:
    """Return one page: those in review first, then the newest."""
    new_customer = aliased(Submission)
    customer_name = func.coalesce(Customer.name, new_customer.payload["name"].as_string(), "")
    signature_id = cast(Submission.payload["signatureId"].as_string(), Uuid)
    rows = await session.execute(
        select(Submission, User.name, customer_name, NumberReservation.number, Signature.id)
        .join(User, User.id == Submission.user_id)
        .outerjoin(Customer, Customer.id == Submission.customer_id)
        .outerjoin(new_customer, new_customer.id == Submission.customer_id)
        .outerjoin(NumberReservation, NumberReservation.local_id == Submission.id)
        .outerjoin(Signature, Signature.id == signature_id)
        .where(condition)
        .order_by(Submission.state != "review", Submission.created_at.desc(), Submission.id)
        .offset(offset)
        .limit(PAGE_SIZE)
    )
    return [
        AdminSubmission(
            **SubmissionRow.model_validate(submission).model_dump(),
            user_name=user_name,
            customer_name=name,
            type=get_record_kind(submission) if submission.payload else None,
            total=submission.payload.get("total"),
            reserved_number=reserved_number,
            signature_id=stored_signature_id,
            created_at=submission.created_at,
            actions=list_allowed_actions(submission),
        )
        for submission, user_name, name, reserved_number, stored_signature_id in rows
    ]
