"""The one definition of what a user may reach."""

from http import HTTPStatus

from sqlalchemy import ColumnElement, SQLColumnExpression, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.customers.models import Customer, PurchaseHistory
from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError
from orderlane.transactions.models import Submission
from orderlane.users.models import User
from orderlane.users.permissions import Permission

IdColumn = SQLColumnExpression[str] | SQLColumnExpression[str | None]


def has_permission(user: User, permission: Permission) -> bool:
    return permission in user.permissions


def has_all_customers(user: User) -> bool:
    return user.role != "portal" and user.customer_scope == "all"


def build_customer_filter(user: User, customer_id: IdColumn) -> ColumnElement[bool]:
    """Return the condition that `customer_id` is in the access scope of `user`."""
    if has_all_customers(user):
        return true()
    is_listed = customer_id.in_(user.allowed_customer_ids or [])
    if user.role == "portal":
        return is_listed
    created_ids = select(Submission.customer_id).where(
        Submission.user_id == user.id, Submission.kind == "customer", Submission.state == "synced"
    )
    assigned_ids = select(Customer.id).where(Customer.salesperson_code == user.salesperson_code)
    is_assigned = (
        customer_id.in_(assigned_ids.correlate(None))
        if user.customer_scope == "salesperson"
        else is_listed
    )
    return or_(is_assigned, customer_id.in_(created_ids.correlate(None)))


def build_item_filter(user: User, item_code: IdColumn) -> ColumnElement[bool]:
    """Return the condition that `user` may see `item_code`."""
    if has_permission(user, "view_all_items"):
        return true()
    purchased_codes = select(PurchaseHistory.item_code).where(
        ~PurchaseHistory.is_deleted, build_customer_filter(user, PurchaseHistory.customer_id)
    )
    return item_code.in_(purchased_codes.correlate(None))


def require_permission(user: User, permission: Permission) -> None:
    if not has_permission(user, permission):
        raise ApiError(
            HTTPStatus.FORBIDDEN,
            ErrorCode.PERMISSION_DENIED,
            f"The user lacks the permission {permission!r}.",
            {"permission": permission},
        )


async def require_customer(session: AsyncSession, user: User, customer_id: str) -> Customer:
    """Return the customer. An unknown id and one outside the access scope fail alike."""
    customer = await session.scalar(
        select(Customer).where(
            Customer.id == customer_id,
            ~Customer.is_deleted,
            build_customer_filter(user, Customer.id),
        )
    )
    if customer is None:
        raise ApiError(
            HTTPStatus.FORBIDDEN,
            ErrorCode.CUSTOMER_NOT_ALLOWED,
            f"customerId {customer_id!r} is outside the user's access scope.",
            {"customerId": customer_id},
        )
    return customer
