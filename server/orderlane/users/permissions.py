"""Roles and their default permissions."""

from typing import Literal, get_args

Role = Literal["rep", "portal", "admin"]
CustomerScope = Literal["all", "salesperson", "list"]
Permission = Literal[
    "create_order",
    "create_quote",
    "create_invoice",
    "create_credit_memo",
    "create_customer",
    "create_payment",
    "view_orders",
    "view_invoices",
    "view_balances",
    "view_all_items",
    "view_stock",
    "view_contacts",
    "view_memos",
    "override_price",
    "override_credit",
]

ALL_PERMISSIONS: tuple[Permission, ...] = get_args(Permission)

DEFAULT_PERMISSIONS: dict[Role, list[Permission]] = {
    "rep": [permission for permission in ALL_PERMISSIONS if permission != "override_credit"],
    "portal": ["create_order", "view_orders"],
    "admin": list(ALL_PERMISSIONS),
}
