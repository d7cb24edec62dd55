"""User accounts."""

from http import HTTPStatus
from unicodedata import normalize
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError, NotFoundError
from orderlane.sync.revisions import allocate_revision
from orderlane.users.models import User
from orderlane.users.permissions import DEFAULT_PERMISSIONS, Role

# A device names its database after the user's id. An id that derives from the user name lets a user
# who is created again after a restore reach their unsent work.
USER_ID_NAMESPACE = UUID("6f1d3c52-8a47-4b0e-9d35-2c7e5b91a8f4")


def normalize_user_name(user_name: str) -> str:
    return normalize("NFKC", user_name).strip().casefold()


async def require_user(session: AsyncSession, user_id: str) -> User:
    user = await session.get(User, user_id, populate_existing=True)
    if user is None:
        raise NotFoundError(f"No user has the id {user_id!r}.")
    return user


async def lock_user(session: AsyncSession, user_id: str) -> User:
    """Return the user with a new revision. Other writes to users wait until `session` commits."""
    revision = await allocate_revision(session)
    user = await require_user(session, user_id)
    user.revision = revision
    await session.flush()
    return user


async def require_unused_user_name(session: AsyncSession, user_name: str) -> None:
    if await session.scalar(select(User.id).where(User.user_name == user_name)):
        raise ApiError(
            HTTPStatus.CONFLICT, ErrorCode.USER_NAME_TAKEN, f"The user {user_name!r} exists."
        )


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
    revision = await allocate_revision(session)
    user_name = normalize_user_name(user_name)
    await require_unused_user_name(session, user_name)
    user = User(
        id=str(uuid5(USER_ID_NAMESPACE, user_name)),
        revision=revision,
        user_name=user_name,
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
