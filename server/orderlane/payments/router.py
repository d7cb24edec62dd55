"""Card payments, and their resolution by an administrator."""

from uuid import UUID

from fastapi import APIRouter

from orderlane.auth.dependencies import CurrentAdmin, CurrentUser
from orderlane.database import DatabaseSession
from orderlane.dependencies import AppSettings
from orderlane.payments.card_tokens import issue_card_token
from orderlane.payments.charging import process_card_payment
from orderlane.payments.inquiry import find_or_void_attempt
from orderlane.payments.resolution import apply_payment_resolution, load_unresolved_payments
from orderlane.payments.schemas import (
    CardPaymentCheck,
    CardPaymentRequest,
    CardPaymentRow,
    CardToken,
    CardTokenRequest,
    PaymentResolution,
    UnresolvedPaymentRow,
)
from orderlane.users.access import require_permission

router = APIRouter(tags=["payments"])


@router.post("/payments/card-tokens")
async def create_card_token(
    request: CardTokenRequest, session: DatabaseSession, user: CurrentUser, settings: AppSettings
) -> CardToken:
    require_permission(user, "create_payment")
    return await issue_card_token(session, settings, user, request)


@router.post("/payments/card")
async def charge_card(
    request: CardPaymentRequest, session: DatabaseSession, user: CurrentUser, settings: AppSettings
) -> CardPaymentRow:
    """Return the attempt, which is an earlier one when that is a repeat or still pending.

    A 4xx response means that this request charged nothing.
    """
    require_permission(user, "create_payment")
    payment = await process_card_payment(session, settings, user, request)
    await session.commit()
    return CardPaymentRow.model_validate(payment)


@router.post("/payments/card/{payment_id}/check")
async def check_card_payment(
    payment_id: UUID, request: CardPaymentCheck, session: DatabaseSession, user: CurrentUser
) -> CardPaymentRow:
    """Return the attempt without charging. One that never arrived becomes `voided`."""
    require_permission(user, "create_payment")
    payment = await find_or_void_attempt(session, user, payment_id, request.transaction_local_id)
    await session.commit()
    return CardPaymentRow.model_validate(payment)


@router.get("/admin/payments")
async def list_unresolved_payments(
    session: DatabaseSession, _: CurrentAdmin
) -> list[UnresolvedPaymentRow]:
    return await load_unresolved_payments(session)


@router.post("/admin/payments/{payment_id}/resolution")
async def resolve_payment(
    payment_id: UUID, resolution: PaymentResolution, session: DatabaseSession, admin: CurrentAdmin
) -> CardPaymentRow:
    payment = await apply_payment_resolution(session, admin, str(payment_id), resolution)
    await session.commit()
    return CardPaymentRow.model_validate(payment)
