"""The access rules that a recalculation and a push share."""

from datetime import date, timedelta
from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.customers.models import Customer
from orderlane.items.models import Item
from orderlane.transactions.customer_checks import require_active_customer
from orderlane.transactions.item_checks import require_sellable_items
from orderlane.transactions.schemas import TransactionContent, TransactionType
from orderlane.users.access import has_permission, require_permission
from orderlane.users.models import User
from orderlane.users.permissions import Permission

Content = TypeVar("Content", bound=TransactionContent)

CREATE_PERMISSIONS: dict[TransactionType, Permission] = {
    "order": "create_order",
    "quote": "create_quote",
    "invoice": "create_invoice",
    "creditMemo": "create_credit_memo",
}
MAX_PRICING_DATE_AGE = timedelta(days=7)
TIME_ZONE_MARGIN = timedelta(days=1)


async def authorize_content(
    session: AsyncSession, user: User, content: Content
) -> tuple[Content, Customer]:
    """Return `content` with the values that the server decides for `user`, and its customer."""
    require_permission(user, CREATE_PERMISSIONS[content.type])
    customer = await require_active_customer(session, user, content.customer_id)
    items = await require_sellable_items(session, user, customer, content)
    content = content.model_copy(update={"customer_id": customer.id})
    if user.role == "portal":
        content.salesperson_code = customer.salesperson_code
    if content.freight > 0 or content.discount_pct > customer.discount_pct:
        require_permission(user, "override_price")
    if not has_permission(user, "override_price"):
        apply_standard_terms(content, customer, items)
    return content, customer


def apply_standard_terms(
    content: TransactionContent, customer: Customer, items: dict[str, Item]
) -> None:
    content.discount_pct = customer.discount_pct
    content.lines = [
        line.model_copy(
            update={
                "is_price_overridden": False,
                "discountable": line.discountable and items[line.item_code].is_discountable,
            }
        )
        for line in content.lines
    ]


def limit_pricing_date(user: User, content: Content) -> Content:
    """Return `content` for a preview, which the ERP prices by its order date.

    Without `override_price`, a device's wrong or altered clock must not select a past or future
    promotion. The booked document keeps its own date.
    """
    today = date.today()
    is_plausible = today - MAX_PRICING_DATE_AGE <= content.order_date <= today + TIME_ZONE_MARGIN
    if is_plausible or has_permission(user, "override_price"):
        return content
    return content.model_copy(
        update={"order_date": today, "ship_date": max(today, content.ship_date)}
    )
