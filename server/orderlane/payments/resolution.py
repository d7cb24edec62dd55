"""The card payments that need an administrator."""

from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.audit.service import record_audit_event
from orderlane.customers.models import Customer
from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError
from orderlane.payments.attachment import ACTIVE_STATUSES, set_payment_status
from orderlane.payments.models import CardPayment
from orderlane.payments.schemas import PaymentResolution, UnresolvedPaymentRow
from orderlane.sync.revisions import allocate_revision
from orderlane.transactions.models import NumberReservation, Submission
from orderlane.users.models import User

# A gateway call that is unfinished after this time belongs to a process that has ended.
MAX_GATEWAY_CALL_DURATION = timedelta(minutes=3)
IS_RESOLVABLE = or_(
    CardPayment.is_gateway_call_finished,
    CardPayment.created_at < func.now() - MAX_GATEWAY_CALL_DURATION,
)
# The ERP may have refused a mistyped reference. No create call is running for a failed submission.
IS_CORRECTABLE = and_(
    CardPayment.status == "approved",
    CardPayment.transaction_local_id.in_(
        select(Submission.id)
        .where(Submission.state == "failed", Submission.error_code == ErrorCode.ERP_REJECTED)
        .correlate(None)
    ),
)
OUTCOME_CONDITIONS = {
    "approved": or_(CardPayment.status == "pending", IS_CORRECTABLE),
    "notCharged": CardPayment.status == "pending",
    "voided": CardPayment.status == "approved",
}


async def load_unresolved_payments(session: AsyncSession) -> list[UnresolvedPaymentRow]:
    rows = await session.execute(
        select(
            CardPayment.__table__,
            (CardPayment.vault_token == "").label("is_recovered"),
            IS_CORRECTABLE.label("is_correctable"),
            User.name.label("user_name"),
            func.coalesce(Customer.name, "").label("customer_name"),
            NumberReservation.number.label("order_number"),
            Submission.state.label("submission_state"),
        )
        .join(User, User.id == CardPayment.user_id)
        .outerjoin(Customer, Customer.id == CardPayment.customer_id)
        .outerjoin(Submission, Submission.id == CardPayment.transaction_local_id)
        .outerjoin(
            NumberReservation, NumberReservation.local_id == CardPayment.transaction_local_id
        )
        .where(
            CardPayment.status.in_(ACTIVE_STATUSES),
            or_(CardPayment.status == "pending", Submission.state.is_distinct_from("synced")),
            IS_RESOLVABLE,
        )
        .order_by(CardPayment.created_at)
    )
    return [UnresolvedPaymentRow.model_validate(row) for row in rows]


async def apply_payment_resolution(
    session: AsyncSession, admin: User, payment_id: str, resolution: PaymentResolution
) -> CardPayment:
    revision = await allocate_revision(session)
    payment = await session.scalar(
        select(CardPayment).where(
            CardPayment.id == payment_id, IS_RESOLVABLE, OUTCOME_CONDITIONS[resolution.outcome]
        )
    )
    if payment is None:
        raise ApiError(
            HTTPStatus.CONFLICT,
            ErrorCode.PAYMENT_CHANGED,
            f"Payment {payment_id} is not a finished attempt that allows {resolution.outcome!r}.",
        )
    is_approved = resolution.outcome == "approved"
    if is_approved:
        payment.authorization_number = resolution.authorization_number
        payment.gateway_transaction_id = resolution.gateway_transaction_id
    await set_payment_status(session, payment, "approved" if is_approved else "voided", revision)
    payment.message = ""
    details = {
        "paymentId": payment.id,
        "outcome": resolution.outcome,
        "amount": str(payment.amount),
    }
    record_audit_event(session, admin, "payment_resolved", payment.customer_id, details)
    return payment
