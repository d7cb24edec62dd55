"""User accounts."""

from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.sync.revisions import allocate_revision
from orderlane.users.models import User
from orderlane.users.permissions import DEFAULT_PERMISSIONS, Role


def normalize_user_name(user_name: str) -> str:
    return user_name.strip().casefold()


async def add_user(
    session: AsyncSession,
    *,
    user_name: str,
    name: str,
    password_hash: str,
    role: Role,
    salesperson_code: str = "",
    allowed_customer_ids: list[str] | None = None,
) -> User:
    """Add a user with the default permissions of `role`."""
    user = User(
        id=str(uuid4()),
        revision=await allocate_revision(session),
        user_name=normalize_user_name(user_name),
        name=name,
        password_hash=password_hash,
        role=role,
        permissions=DEFAULT_PERMISSIONS[role],
        customer_scope="all" if allowed_customer_ids is None else "list",
        allowed_customer_ids=allowed_customer_ids,
        salesperson_code=salesperson_code,
    )
    session.add(user)
    await session.flush()
    return user
