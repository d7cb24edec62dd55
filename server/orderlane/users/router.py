"""Routes under /admin/users, and the customer search of the user form."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from orderlane.auth.dependencies import CurrentAdmin
from orderlane.database import DatabaseSession
from orderlane.dependencies import AppSettings
from orderlane.users.administration import change_user_access, register_user, replace_password
from orderlane.users.queries import find_customer_options, load_user_detail, load_users
from orderlane.users.schemas import (
    CustomerOption,
    ManagedUser,
    ManagedUserDetail,
    NewUser,
    PasswordReset,
    UserAccess,
)

router = APIRouter(prefix="/admin", tags=["admin"])


@router.get("/users")
async def list_users(_: CurrentAdmin, session: DatabaseSession) -> list[ManagedUser]:
    return await load_users(session)


@router.post("/users", status_code=HTTPStatus.CREATED)
async def create_user(
    body: NewUser, admin: CurrentAdmin, session: DatabaseSession, settings: AppSettings
) -> ManagedUser:
    user = await register_user(session, settings, admin, body)
    await session.commit()
    return ManagedUser.model_validate(user)


@router.get("/users/{user_id}")
async def get_user(user_id: str, _: CurrentAdmin, session: DatabaseSession) -> ManagedUserDetail:
    return await load_user_detail(session, user_id)


@router.put("/users/{user_id}")
async def update_user(
    user_id: str, body: UserAccess, admin: CurrentAdmin, session: DatabaseSession
) -> ManagedUser:
    user = await change_user_access(session, admin, user_id, body)
    await session.commit()
    return ManagedUser.model_validate(user)


@router.put("/users/{user_id}/password", status_code=HTTPStatus.NO_CONTENT)
async def reset_password(
    user_id: str,
    body: PasswordReset,
    admin: CurrentAdmin,
    session: DatabaseSession,
    settings: AppSettings,
) -> None:
    await replace_password(session, settings, admin, user_id, body.password.get_secret_value())
    await session.commit()


@router.get("/customers")
async def search_customers(
    _: CurrentAdmin, session: DatabaseSession, search: Annotated[str, Query(max_length=100)] = ""
) -> list[CustomerOption]:
    return await find_customer_options(session, search)
