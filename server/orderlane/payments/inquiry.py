"""What became of a card charge whose reply the device never received."""

from decimal import Decimal
from http import HTTPStatus
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError, NotFoundError
from orderlane.payments.models import CardPayment
from orderlane.payments.recovery import is_in_recovery_period
from orderlane.sync.revisions import allocate_revision
from orderlane.users.models import User


async def find_or_void_attempt(
    session: AsyncSession, user: User, payment_id: UUID, transaction_local_id: UUID
) -> CardPayment:
    """Store an unknown `payment_id` as voided, so that its request cannot charge if it is late."""
    revision = await allocate_revision(session)
    payment = await session.get(CardPayment, str(payment_id))
    if payment is None:
        if await is_in_recovery_period(session):
            raise ApiError(
                HTTPStatus.CONFLICT,
                ErrorCode.PAYMENT_LOST,
                f"Payment {payment_id} may have been charged before the database was restored.",
            )
        payment = CardPayment(
            id=str(payment_id),
            revision=revision,
            user_id=user.id,
            transaction_local_id=str(transaction_local_id),
            amount=Decimal(0),
            status="voided",
            last_four_digits="",
            message="",
        )
        session.add(payment)
    elif payment.user_id != user.id:
        raise NotFoundError(f"The user has no payment {payment_id}.")
    return payment
