"""The one definition of what a user may reach."""

from http import HTTPStatus
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    SelectBase,
    SQLColumnExpression,
    Text,
    any_,
    false,
    func,
    literal,
    or_,
    select,
    true,
    union,
)
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.company.models import CompanySettings
from orderlane.customers.models import Customer, PurchaseHistory
from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError
from orderlane.items.models import PriceLevelOverride
from orderlane.transactions.models import Submission
from orderlane.users.models import User
from orderlane.users.permissions import Permission

IdColumn = SQLColumnExpression[str] | SQLColumnExpression[str | None]


def has_permission(user: User, permission: Permission) -> bool:
    return permission in user.permissions


def has_all_customers(user: User) -> bool:
    return user.role != "portal" and user.customer_scope == "all"


def select_customer_ids(user: User) -> SelectBase:
    """Select the customer ids in the scope of a `user` for whom `has_all_customers` is false."""
    listed_ids = select(func.unnest(literal(user.allowed_customer_ids or [], ARRAY(Text))))
    if user.role == "portal":
        return listed_ids
    created_ids = select(Submission.customer_id).where(
        Submission.user_id == user.id, Submission.kind == "customer", Submission.state == "synced"
    )
    if user.customer_scope == "list":
        return union(listed_ids, created_ids.correlate(None))
    # The collations must agree for UNION; an empty code does not match unassigned customers.
    assigned_ids = select(Customer.id.collate("default")).where(
        Customer.salesperson_code == user.salesperson_code, Customer.salesperson_code != ""
    )
    return union(assigned_ids.correlate(None), created_ids.correlate(None))


def select_item_codes(user: User) -> SelectBase:
    """Select the codes of the items that customers in the scope of `user` have bought."""
    return (
        select(PurchaseHistory.item_code)
        .where(
            ~PurchaseHistory.is_deleted, build_customer_filter(user, PurchaseHistory.customer_id)
        )
        .correlate(None)
    )


def select_customer_column(user: User, column: IdColumn) -> Select[Any]:
    """Select `column` of the live customers in the scope of `user`."""
    values = select(column).where(~Customer.is_deleted).correlate(None)
    if has_all_customers(user):
        return values
    # With an array PostgreSQL uses the primary key; with IN it scans every customer, on each pull.
    customer_ids = func.array(select_customer_ids(user).scalar_subquery())
    return values.where(Customer.id == any_(customer_ids))


def select_bill_to_ids(user: User) -> SelectBase:
    """Select the bill-to customers whose price rules apply to customers in the scope of `user`."""
    return select_customer_column(user, Customer.national_account_id)


def select_price_levels(user: User) -> SelectBase:
    """Select the price levels of customers in the scope of `user`, and of a new customer."""
    customer_levels = select_customer_column(user, Customer.price_level)
    override_levels = select(PriceLevelOverride.price_level).where(
        ~PriceLevelOverride.is_deleted,
        build_pricing_customer_filter(user, PriceLevelOverride.customer_id),
    )
    default_levels = select(CompanySettings.default_price_level).where(
        build_permission_filter(user, "create_customer")
    )
    return union(
        *(levels.correlate(None) for levels in (customer_levels, override_levels, default_levels))
    )


def build_permission_filter(user: User, permission: Permission) -> ColumnElement[bool]:
    return true() if has_permission(user, permission) else false()


def build_customer_filter(user: User, customer_id: IdColumn) -> ColumnElement[bool]:
    """Return the condition that `customer_id` is in the access scope of `user`."""
    return true() if has_all_customers(user) else customer_id.in_(select_customer_ids(user))


def build_pricing_customer_filter(user: User, customer_id: IdColumn) -> ColumnElement[bool]:
    """Return the condition that the prices of `customer_id` apply within the scope of `user`."""
    return or_(build_customer_filter(user, customer_id), customer_id.in_(select_bill_to_ids(user)))


def build_price_level_filter(user: User, price_level: IdColumn) -> ColumnElement[bool]:
    return true() if has_all_customers(user) else price_level.in_(select_price_levels(user))


def build_item_filter(user: User, item_code: IdColumn) -> ColumnElement[bool]:
    """Return the condition that `user` may see `item_code`."""
    if has_permission(user, "view_all_items"):
        return true()
    return item_code.in_(select_item_codes(user))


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
