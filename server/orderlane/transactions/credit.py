"""The server's credit check."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    and_,
    exists,
    func,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.advisory_locks import build_lock_key
from orderlane.customers.models import Customer, CustomerBalance
from orderlane.documents.models import Document
from orderlane.transactions.models import Submission
from orderlane.transactions.schemas import TransactionType

CHECKED_TYPES = ("order", "invoice")
EXPOSED_ORDER_STATUSES = ("new", "open", "backOrder")


@dataclass(frozen=True)
class CreditCheck:
    credit_limit: Decimal
    is_on_credit_hold: bool
    balance: Decimal
    open_documents_total: Decimal
    pending_total: Decimal
    total: Decimal
    is_checked_type: bool

    @property
    def exposure(self) -> Decimal:
        return self.balance + self.open_documents_total + self.pending_total + self.total

    @property
    def is_approved(self) -> bool:
        is_over_limit = 0 < self.credit_limit < self.exposure
        return not (self.is_checked_type and (is_over_limit or self.is_on_credit_hold))


def get_bill_to_id(customer: Customer) -> str:
    return customer.national_account_id or customer.id


async def check_credit(
    session: AsyncSession,
    customer: Customer,
    transaction_type: TransactionType,
    total: Decimal,
    local_id: str,
) -> CreditCheck:
    """Lock the bill-to customer until `session` commits, and measure its exposure."""
    bill_to_id = get_bill_to_id(customer)
    lock_key = build_lock_key(f"credit:{bill_to_id}")
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    member_ids = select(Customer.id).where(
        or_(Customer.id == bill_to_id, Customer.national_account_id == bill_to_id)
    )
    is_live_balance = ~CustomerBalance.is_deleted
    # One statement reads one snapshot, so an amount that moves between tables counts once.
    statement = select(
        select_sum(CustomerBalance.credit_limit, CustomerBalance.id == bill_to_id, is_live_balance),
        exists().where(
            CustomerBalance.id.in_([customer.id, bill_to_id]),
            CustomerBalance.is_on_credit_hold,
            is_live_balance,
        ),
        select_sum(CustomerBalance.balance, CustomerBalance.id.in_(member_ids), is_live_balance),
        select_open_documents_total(bill_to_id),
        select_pending_total(member_ids, local_id),
    )
    limit, is_on_hold, balance, documents_total, pending_total = (
        await session.execute(statement)
    ).one()
    is_checked_type = transaction_type in CHECKED_TYPES
    return CreditCheck(
        credit_limit=limit,
        is_on_credit_hold=is_on_hold,
        balance=balance,
        open_documents_total=documents_total,
        pending_total=pending_total,
        total=total if is_checked_type else Decimal(0),
        is_checked_type=is_checked_type,
    )


def select_sum(
    amount: SQLColumnExpression[Any], *conditions: ColumnElement[bool]
) -> ScalarSelect[Decimal]:
    return select(func.coalesce(func.sum(amount), 0)).where(*conditions).scalar_subquery()


def select_open_documents_total(bill_to_id: str) -> ScalarSelect[Decimal]:
    is_open_order = and_(Document.kind == "order", Document.status.in_(EXPOSED_ORDER_STATUSES))
    is_unposted_invoice = and_(
        Document.kind == "invoice", Document.status == "unposted", Document.order_number.is_(None)
    )
    return select_sum(
        Document.balance,
        Document.bill_to_customer_id == bill_to_id,
        ~Document.is_deleted,
        or_(is_open_order, is_unposted_invoice),
    )


def select_pending_total(member_ids: Select[str], excluded_id: str) -> ScalarSelect[Decimal]:
    """Sum the submissions that passed their check and that the mirror does not hold yet."""
    is_mirrored = exists().where(
        Document.kind.in_(CHECKED_TYPES),
        or_(
            Document.local_id == Submission.id,
            and_(
                Document.kind == "order",
                Document.number == Submission.payload["quoteNumber"].as_string(),
            ),
        ),
    )
    return select_sum(
        Submission.approved_total,
        Submission.state.in_(("queued", "review")),
        Submission.id != excluded_id,
        Submission.approved_payload["customerId"].as_string().in_(member_ids),
        Submission.approved_payload["type"].as_string().in_(CHECKED_TYPES),
        ~is_mirrored,
    )
