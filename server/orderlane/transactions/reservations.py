"""ERP numbers, each committed before anything is created under it."""

from collections.abc import Awaitable, Callable

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.erp.client import ErpClient
from orderlane.transactions.models import NumberReservation


async def find_reserved_number(session: AsyncSession, local_id: str) -> str | None:
    return await session.scalar(
        select(NumberReservation.number).where(NumberReservation.local_id == local_id)
    )


async def reserve_order_number(session: AsyncSession, erp: ErpClient, local_id: str) -> str:
    """Return the one order number of `local_id`. Commits `session`."""
    return await reserve_number(session, local_id, erp.allocate_order_number)


async def reserve_number(
    session: AsyncSession, local_id: str, allocate_number: Callable[[], Awaitable[str]]
) -> str:
    reserved_number = await find_reserved_number(session, local_id)
    await session.commit()
    if reserved_number is not None:
        return reserved_number
    # When a concurrent caller stores its number first, the update returns that number.
    result = await session.execute(
        insert(NumberReservation)
        .values(local_id=local_id, number=await allocate_number())
        .on_conflict_do_update(index_elements=["local_id"], set_={"local_id": local_id})
        .returning(NumberReservation.number)
    )
    await session.commit()
    return result.scalar_one()


async def release_number(session: AsyncSession, local_id: str) -> None:
    await session.execute(delete(NumberReservation).where(NumberReservation.local_id == local_id))
