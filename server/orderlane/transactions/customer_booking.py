"""Creates a pushed customer in the ERP, exactly once."""

from functools import partial

from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.erp.client import ErpClient
from orderlane.erp.client_types import ErpRecord
from orderlane.erp.errors import ErpRejectedError
from orderlane.transactions.approval import require_salesperson
from orderlane.transactions.attempts import create_under_number, find_earlier_booking
from orderlane.transactions.models import Submission
from orderlane.transactions.reservations import release_number, reserve_number
from orderlane.transactions.schemas import PushedCustomer
from orderlane.users.access import require_permission
from orderlane.users.models import User


async def book_customer(
    session: AsyncSession, erp: ErpClient, user: User, submission: Submission
) -> ErpRecord:
    customer = PushedCustomer.model_validate(submission.payload)
    if submission.attempted_at is None:
        if record := await find_earlier_booking(erp, submission):
            return record
        require_permission(user, "create_customer")
        require_salesperson(customer.salesperson_code)
    allocate_id = partial(erp.allocate_customer_id, customer.salesperson_code)
    customer_id = await reserve_number(session, submission.id, allocate_id)
    create_customer = partial(erp.create_customer, customer_id, customer)
    try:
        await create_under_number(session, erp, submission, customer_id, create_customer)
    except ErpRejectedError:
        # The id holds the salesperson's division, which the corrected version can change.
        await release_number(session, submission.id)
        await session.commit()
        raise
    return ErpRecord("customer", customer_id, customer_id, submission.id)
