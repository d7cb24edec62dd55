"""A card charge, which is committed as `pending` before the gateway call and never repeated."""

import logging
from http import HTTPStatus

from sqlalchemy import and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.config import Settings
from orderlane.erp.client import ErpClient, open_erp_client
from orderlane.erp.client_types import CardAuthorizationRequest
from orderlane.erp.connection import require_erp_config
from orderlane.erp.errors import ErpRejectedError, ErpUnavailableError
from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError
from orderlane.payments.attachment import (
    load_active_payments,
    require_compatible_transaction,
    set_payment_status,
    sum_payments,
)
from orderlane.payments.card_tokens import decode_card_token
from orderlane.payments.models import CardPayment
from orderlane.payments.recovery import find_lost_payments, recover_lost_payments
from orderlane.payments.schemas import CardPaymentRequest, CardPaymentStatus
from orderlane.sync.revisions import allocate_revision
from orderlane.transactions.approval import PAYABLE_TYPES, Approval, approve_transaction
from orderlane.transactions.errors import SubmissionError
from orderlane.transactions.intake import REPLACEABLE_STATES
from orderlane.transactions.models import Submission
from orderlane.transactions.reservations import reserve_order_number
from orderlane.transactions.schemas import PushedTransaction
from orderlane.users.models import User

logger = logging.getLogger(__name__)


async def process_card_payment(
    session: AsyncSession, settings: Settings, user: User, request: CardPaymentRequest
) -> CardPayment:
    if await find_lost_payments(session, request.transaction):
        await require_payable_transaction(session, user, request.transaction)
        await recover_lost_payments(session, user, request.transaction)
    if earlier_attempt := await find_earlier_attempt(session, user, request):
        return earlier_attempt
    local_id = str(request.transaction.local_id)
    card = decode_card_token(settings, user, request.card_token)
    await require_payable_transaction(session, user, request.transaction)
    async with open_erp_client(await require_erp_config(session, settings)) as erp:
        approval = await approve_transaction(session, erp, user, request.transaction)
        await session.commit()
        order_number = request.transaction.quote_number
        if request.transaction.type == "order" and not order_number:
            order_number = await reserve_order_number(session, erp, local_id)

        # The revision lock serializes these checks with every other charge and push.
        revision = await allocate_revision(session)
        if earlier_attempt := await find_earlier_attempt(session, user, request):
            return earlier_attempt
        await require_payable_transaction(session, user, request.transaction)
        await require_amount_due(session, approval, request)
        payment = CardPayment(
            **card.model_dump(),
            id=str(request.idempotency_key),
            revision=revision,
            transaction_local_id=local_id,
            transaction_type=approval.transaction.type,
            customer_id=approval.transaction.customer_id,
            amount=request.amount,
            status="pending",
            message="",
        )
        session.add(payment)
        await session.commit()
        await authorize_payment(session, erp, payment, request, order_number)
    return payment


async def find_earlier_attempt(
    session: AsyncSession, user: User, request: CardPaymentRequest
) -> CardPayment | None:
    """Return the attempt with the same key, or else a pending one for the same transaction."""
    local_id = str(request.transaction.local_id)
    has_same_key = CardPayment.id == str(request.idempotency_key)
    is_pending = and_(CardPayment.transaction_local_id == local_id, CardPayment.status == "pending")
    attempt = await session.scalar(
        select(CardPayment).where(or_(has_same_key, is_pending)).order_by(has_same_key.desc())
    )
    if attempt and (attempt.user_id, attempt.transaction_local_id) != (user.id, local_id):
        raise ApiError(
            HTTPStatus.CONFLICT,
            ErrorCode.VERSION_CONFLICT,
            "idempotencyKey or localId belongs to another user or transaction.",
        )
    return attempt


async def require_payable_transaction(
    session: AsyncSession, user: User, transaction: PushedTransaction
) -> None:
    if transaction.type not in PAYABLE_TYPES or transaction.is_cancelled:
        raise SubmissionError(
            ErrorCode.PAYMENT_NOT_ALLOWED, "Only an order or an invoice takes a card payment."
        )
    submission = await session.get(Submission, str(transaction.local_id), populate_existing=True)
    if submission and (submission.user_id != user.id or submission.state not in REPLACEABLE_STATES):
        raise SubmissionError(
            ErrorCode.TRANSACTION_ALREADY_SENT,
            f"Transaction {transaction.local_id} is already pushed and cannot take a payment.",
        )


async def require_amount_due(
    session: AsyncSession, approval: Approval, request: CardPaymentRequest
) -> None:
    transaction = approval.transaction
    payments = await load_active_payments(session, str(transaction.local_id))
    require_compatible_transaction(payments, transaction, approval.total)
    deposit = transaction.payment.amount if transaction.payment else 0
    amount_due = approval.total - sum_payments(payments) - deposit
    if request.amount > amount_due:
        raise SubmissionError(
            ErrorCode.PAYMENT_EXCEEDS_TOTAL,
            f"amount {request.amount} exceeds the amount due, {amount_due}.",
            {"amountDue": str(amount_due)},
        )


async def authorize_payment(
    session: AsyncSession,
    erp: ErpClient,
    payment: CardPayment,
    request: CardPaymentRequest,
    order_number: str | None,
) -> None:
    status: CardPaymentStatus
    try:
        authorization = await erp.authorize_card(
            CardAuthorizationRequest(
                payment_type=payment.payment_type,
                token=payment.vault_token,
                security_code=request.security_code,
                amount=payment.amount,
                customer_id=payment.customer_id,
                cardholder_name=request.cardholder_name,
                postal_code=request.postal_code,
                order_number=order_number,
            )
        )
    except ErpRejectedError as error:
        status, payment.message = "declined", str(error)
    except ErpUnavailableError as error:
        logger.warning("The result of card payment %s is unknown: %s", payment.id, error)
        status, payment.message = "pending", error.body.message
    else:
        status = "approved" if authorization.is_approved else "declined"
        payment.message = authorization.message
        payment.authorization_number = authorization.authorization_number
        payment.gateway_transaction_id = authorization.transaction_id
    await set_payment_status(session, payment, status, await allocate_revision(session))
