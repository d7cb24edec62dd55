"""The customer that a transaction names."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.customers.models import Customer
from orderlane.error_codes import ErrorCode
from orderlane.transactions.errors import DependencyPendingError, SubmissionError
from orderlane.transactions.models import Submission
from orderlane.users.access import require_customer
from orderlane.users.models import User


async def require_active_customer(session: AsyncSession, user: User, customer_id: str) -> Customer:
    """`customer_id` is an ERP customer's id or the `local_id` of one that `user` pushed."""
    customer = await require_customer(
        session, user, await resolve_customer_id(session, user, customer_id)
    )
    if customer.status == "inactive":
        raise SubmissionError(
            ErrorCode.CUSTOMER_INACTIVE,
            f"Customer {customer.id!r} is inactive.",
            {"customerId": customer.id, "customerName": customer.name},
        )
    return customer


async def resolve_customer_id(session: AsyncSession, user: User, customer_id: str) -> str:
    submission = await session.scalar(
        select(Submission)
        .where(
            Submission.id == customer_id,
            Submission.kind == "customer",
            Submission.user_id == user.id,
        )
        .execution_options(populate_existing=True)
    )
    if submission is None:
        # After a database restore, only the mirror knows the customer's `local_id`.
        mirrored_id = await session.scalar(
            select(Customer.id).where(Customer.local_id == customer_id, ~Customer.is_deleted)
        )
        return mirrored_id or customer_id
    if submission.state != "synced":
        raise build_unsynced_customer_error(submission)
    return submission.customer_id


def build_unsynced_customer_error(submission: Submission) -> SubmissionError:
    message = f"The state of the new customer {submission.id} is {submission.state!r}."
    params = {"customerName": submission.payload.get("name", "")}
    if submission.state == "cancelled":
        return SubmissionError(ErrorCode.CUSTOMER_CANCELLED, message, params)
    if submission.state == "failed":
        params["reason"] = submission.error_text or ""
        return DependencyPendingError(ErrorCode.CUSTOMER_FAILED, message, params)
    return DependencyPendingError(ErrorCode.CUSTOMER_PENDING, message, params)
