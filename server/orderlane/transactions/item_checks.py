"""The items that a transaction names."""

from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.customers.models import Customer, ShipTo
from orderlane.error_codes import ErrorCode
from orderlane.items.models import Item, PurchaseControl
from orderlane.reference.models import ErpOptions
from orderlane.transactions.errors import SubmissionError
from orderlane.transactions.schemas import TransactionContent
from orderlane.users.access import build_item_filter
from orderlane.users.models import User


async def require_sellable_items(
    session: AsyncSession, user: User, customer: Customer, content: TransactionContent
) -> dict[str, Item]:
    """Return the items by code. An unknown code and one outside the access scope fail alike."""
    item_codes = [line.item_code for line in content.lines]
    visible_items = await session.scalars(
        select(Item).where(
            Item.id.in_(item_codes), ~Item.is_deleted, build_item_filter(user, Item.id)
        )
    )
    items = {item.id: item for item in visible_items}
    blocked_codes = await find_blocked_item_codes(
        session, customer, content.ship_to_code, items.values()
    )
    for item_code in item_codes:
        if item_code not in items:
            raise build_item_error(
                ErrorCode.ITEM_NOT_ALLOWED, item_code, "outside the access scope"
            )
        if items[item_code].is_inactive:
            raise build_item_error(ErrorCode.ITEM_INACTIVE, item_code, "inactive")
        if item_code in blocked_codes:
            raise build_item_error(ErrorCode.ITEM_BLOCKED, item_code, "under a purchase control")
    return items


def build_item_error(code: ErrorCode, item_code: str, condition: str) -> SubmissionError:
    return SubmissionError(code, f"Item {item_code!r} is {condition}.", {"itemCode": item_code})


async def find_blocked_item_codes(
    session: AsyncSession, customer: Customer, ship_to_code: str, items: Collection[Item]
) -> set[str]:
    options = await session.scalar(select(ErpOptions))
    if options is None or options.purchase_control_mode == "off":
        return set()
    applies_to_customer = (
        PurchaseControl.customer_id == customer.id
        if options.purchase_control_basis == "customer"
        else PurchaseControl.state == await find_ship_to_state(session, customer, ship_to_code)
    )
    controls = (
        await session.scalars(
            select(PurchaseControl).where(applies_to_customer, ~PurchaseControl.is_deleted)
        )
    ).all()
    item_codes = {control.item_code for control in controls}
    product_lines = {control.product_line for control in controls}
    listed_codes = {
        item.id for item in items if item.id in item_codes or item.product_line in product_lines
    }
    if options.purchase_control_mode == "deny":
        return listed_codes
    return {item.id for item in items} - listed_codes


async def find_ship_to_state(session: AsyncSession, customer: Customer, ship_to_code: str) -> str:
    state = await session.scalar(
        select(ShipTo.state).where(
            ShipTo.customer_id == customer.id, ShipTo.code == ship_to_code, ~ShipTo.is_deleted
        )
    )
    return state or customer.state
