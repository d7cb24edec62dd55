"""Card payments that a device holds and that a restored database lacks."""

from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.company.service import load_company_settings
from orderlane.payments.models import CardPayment
from orderlane.sync.models import SyncState
from orderlane.sync.revisions import allocate_revision
from orderlane.transactions.customer_checks import resolve_customer_id
from orderlane.transactions.schemas import PushedCardPayment, PushedTransaction
from orderlane.users.models import User

# For this long after a restore, an attempt that the database lacks may have reached the gateway.
RECOVERY_PERIOD = timedelta(days=30)


async def is_in_recovery_period(session: AsyncSession) -> bool:
    return bool(await session.scalar(select(SyncState.reset_at > func.now() - RECOVERY_PERIOD)))


async def find_lost_payments(
    session: AsyncSession, transaction: PushedTransaction
) -> list[PushedCardPayment]:
    """Outside the recovery period, a missing `pending` attempt is a request that never arrived."""
    payments = {str(payment.id): payment for payment in transaction.card_payments}
    if not payments:
        return []
    stored_ids = set(
        await session.scalars(select(CardPayment.id).where(CardPayment.id.in_(payments)))
    )
    is_recovering = await is_in_recovery_period(session)
    return [
        payment
        for payment_id, payment in payments.items()
        if payment_id not in stored_ids and (payment.status == "approved" or is_recovering)
    ]


async def recover_lost_payments(
    session: AsyncSession, user: User, transaction: PushedTransaction
) -> None:
    """Commits `session`."""
    if await find_lost_payments(session, transaction):
        customer_id = await resolve_customer_id(session, user, transaction.customer_id)
        await store_lost_payments(session, user, transaction, customer_id)
    await session.commit()


async def store_lost_payments(
    session: AsyncSession, user: User, transaction: PushedTransaction, customer_id: str
) -> None:
    """Store each lost payment as `pending`, for the administrator to resolve.

    The ERP cannot look up an authorization, and a device's claim is no proof of one.
    """
    for payment in await find_lost_payments(session, transaction):
        await session.execute(
            insert(CardPayment)
            .values(
                id=str(payment.id),
                user_id=user.id,
                transaction_local_id=str(transaction.local_id),
                transaction_type=transaction.type,
                customer_id=customer_id,
                payment_type=(await load_company_settings(session)).card_payment_type,
                amount=payment.amount,
                last_four_digits=payment.last_four_digits,
                status="pending",
                message="",
                is_gateway_call_finished=True,
                revision=await allocate_revision(session),
            )
            .on_conflict_do_nothing()
        )
