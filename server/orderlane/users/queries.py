"""What the user administration screens read."""

from sqlalchemy import ColumnElement, SQLColumnExpression, func, literal, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.customers.models import Customer
from orderlane.users.models import User
from orderlane.users.schemas import CustomerOption, ManagedUser, ManagedUserDetail
from orderlane.users.service import require_user

MAX_CUSTOMER_OPTIONS = 50


async def load_users(session: AsyncSession) -> list[ManagedUser]:
    users = await session.scalars(select(User).order_by(User.is_disabled, func.lower(User.name)))
    return [ManagedUser.model_validate(user) for user in users]


async def load_user_detail(session: AsyncSession, user_id: str) -> ManagedUserDetail:
    """An allowed customer that the mirror does not hold is named by its id."""
    user = await require_user(session, user_id)
    customer_ids = user.allowed_customer_ids or []
    rows = await session.execute(
        select(Customer.id, Customer.name).where(Customer.id.in_(customer_ids))
    )
    names = {row.id: row.name for row in rows}
    return ManagedUserDetail(
        **ManagedUser.model_validate(user).model_dump(),
        allowed_customers=[
            CustomerOption(id=customer_id, name=names.get(customer_id, customer_id))
            for customer_id in customer_ids
        ],
    )


def fold_text(value: SQLColumnExpression[str]) -> ColumnElement[str]:
    """Return `value` in lower case, without accents or punctuation."""
    decomposed = func.normalize(value, text("NFD"))
    return func.lower(func.regexp_replace(decomposed, r"[\u0300-\u036f[:punct:]]", "", "g"))


async def find_customer_options(session: AsyncSession, search: str) -> list[CustomerOption]:
    searched_text = fold_text(Customer.id + " " + Customer.name)
    rows = await session.execute(
        select(Customer.id, Customer.name)
        .where(
            ~Customer.is_deleted,
            *(func.strpos(searched_text, fold_text(literal(word))) > 0 for word in search.split()),
        )
        .order_by(Customer.name, Customer.id)
        .limit(MAX_CUSTOMER_OPTIONS)
    )
    return [CustomerOption.model_validate(row) for row in rows]
