"""Row filters of synced tables, composed from `users.access`."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Literal

from sqlalchemy import ColumnElement, or_

from orderlane.documents.models import Document
from orderlane.documents.schemas import ORDER_KINDS
from orderlane.users import access
from orderlane.users.access import IdColumn
from orderlane.users.models import User
from orderlane.users.permissions import Permission

IdSet = Literal["customers", "bill_tos", "price_levels", "items"]


@dataclass(frozen=True)
class RowFilter:
    """`id_sets` names the resolved ids that `build_condition` reads, for the scope hash."""

    build_condition: Callable[[User], ColumnElement[bool]]
    id_sets: tuple[IdSet, ...] = ()


def filter_by_permission(permission: Permission) -> RowFilter:
    return RowFilter(lambda user: access.build_permission_filter(user, permission))


def filter_by_owner(user_id: IdColumn) -> RowFilter:
    return RowFilter(lambda user: user_id == user.id)


def filter_by_customer(customer_id: IdColumn) -> RowFilter:
    return RowFilter(lambda user: access.build_customer_filter(user, customer_id), ("customers",))


def filter_by_pricing_customer(customer_id: IdColumn) -> RowFilter:
    return RowFilter(
        lambda user: access.build_pricing_customer_filter(user, customer_id),
        ("customers", "bill_tos"),
    )


def filter_by_price_level(price_level: IdColumn) -> RowFilter:
    return RowFilter(
        lambda user: access.build_price_level_filter(user, price_level), ("price_levels",)
    )


def filter_by_item(item_code: IdColumn) -> RowFilter:
    return RowFilter(lambda user: access.build_item_filter(user, item_code), ("items",))


def filter_by_document_kind() -> RowFilter:
    is_order = Document.kind.in_(ORDER_KINDS)
    return RowFilter(
        lambda user: or_(
            access.build_permission_filter(user, "view_orders") & is_order,
            access.build_permission_filter(user, "view_invoices") & ~is_order,
        )
    )


def allow_null(filter_by: Callable[[IdColumn], RowFilter], column: IdColumn) -> RowFilter:
    """Apply `filter_by` only to rows in which `column` is not null."""
    row_filter = filter_by(column)
    return RowFilter(
        lambda user: or_(column.is_(None), row_filter.build_condition(user)), row_filter.id_sets
    )
