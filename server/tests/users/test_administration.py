import asyncio

import pytest
from sqlalchemy import text

from orderlane.errors import ApiError
from orderlane.users.administration import change_user_access
from orderlane.users.schemas import UserAccess
from tests.accounts import (
    PASSWORD,
    create_auth_headers,
    create_user,
    get_error,
    post_login,
    reset_password,
)


def build_access(**overrides):
    return {
        "name": "Dana Reyes",
        "role": "rep",
        "permissions": ["create_order"],
        "customerScope": "all",
        "allowedCustomerIds": None,
        "salespersonCode": "01-0100",
        "isDisabled": False,
        **overrides,
    }


async def post_user(client, headers, **overrides):
    body = build_access(**{"userName": "dana", "password": PASSWORD, **overrides})
    return await client.post("/admin/users", json=body, headers=headers)


async def put_user(client, headers, user, **overrides):
    body = build_access(**overrides)
    return await client.put(f"/admin/users/{user.id}", json=body, headers=headers)


async def wait_until_blocked_or_done(blocking_session, task):
    is_blocking = text(
        "SELECT count(*) > 0 FROM pg_locks "
        "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    while not task.done() and not await blocking_session.scalar(is_blocking):
        pass


async def test_a_created_user_signs_in_with_the_chosen_permissions(client, admin_headers):
    await post_user(client, admin_headers, permissions=["view_stock", "create_quote"])

    response = await post_login(client, "dana")

    assert response.json()["user"]["permissions"] == ["create_quote", "view_stock"]


async def test_a_user_name_is_unique_regardless_of_case(client, admin_headers):
    responses = await asyncio.gather(
        post_user(client, admin_headers, userName="dana"),
        post_user(client, admin_headers, userName=" DANA "),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_a_portal_user_never_gets_all_customers(client, admin_headers):
    response = await post_user(client, admin_headers, role="portal", customerScope="all")

    assert (response.json()["customerScope"], response.json()["allowedCustomerIds"]) == ("list", [])


async def test_the_salesperson_scope_needs_a_salesperson(client, admin_headers):
    response = await post_user(
        client, admin_headers, customerScope="salesperson", salespersonCode=""
    )

    assert get_error(response) == (422, "salesperson_required")


async def test_an_update_takes_a_new_revision(client, session, admin_headers):
    user = await create_user(session)

    await put_user(client, admin_headers, user)

    await session.refresh(user)
    assert user.revision == 3


async def test_an_update_of_an_unknown_user_is_not_found(client, admin_headers):
    response = await client.put("/admin/users/nobody", json=build_access(), headers=admin_headers)

    assert get_error(response) == (404, "not_found")


async def test_a_disabled_user_stays_signed_out_after_being_enabled(
    client, session, settings, admin_headers
):
    user = await create_user(session)
    user_headers = await create_auth_headers(session, settings, user)

    await put_user(client, admin_headers, user, isDisabled=True)
    await put_user(client, admin_headers, user, isDisabled=False)

    response = await client.post("/auth/logout", headers=user_headers)
    assert get_error(response) == (401, "session_expired")


async def test_a_password_reset_ends_the_sessions_of_the_user(
    client, session, settings, admin_headers
):
    user = await create_user(session)
    user_headers = await create_auth_headers(session, settings, user)

    await reset_password(client, admin_headers, user, "new-password-1")

    response = await client.post("/auth/logout", headers=user_headers)
    assert get_error(response) == (401, "session_expired")


@pytest.mark.parametrize("change", [{"role": "rep"}, {"role": "admin", "isDisabled": True}])
async def test_the_last_administrator_is_protected(
    client, session, admin_user, admin_headers, change
):
    await create_user(session, role="admin", user_name="former", is_disabled=True)

    response = await put_user(client, admin_headers, admin_user, **change)

    assert get_error(response) == (409, "last_administrator")


async def test_two_administrators_cannot_demote_each_other_at_once(
    session, session_factory, admin_user
):
    other_admin = await create_user(session, role="admin", user_name="other")
    demotion = UserAccess.model_validate(build_access())
    await change_user_access(session, admin_user, other_admin.id, demotion)

    async with session_factory() as other_session:
        counter_demotion = asyncio.create_task(
            change_user_access(other_session, other_admin, admin_user.id, demotion)
        )
        await wait_until_blocked_or_done(session, counter_demotion)
        await session.commit()

        with pytest.raises(ApiError, match="last enabled administrator"):
            await counter_demotion


async def test_the_audit_log_records_the_changed_fields(client, session, admin_headers):
    user = await create_user(session, name="Dana Reyes", salesperson_code="01-0100")

    await put_user(client, admin_headers, user, permissions=["create_order", "view_stock"])

    event = (await client.get("/admin/audit-log", headers=admin_headers)).json()["events"][0]
    assert (event["actorUserName"], event["action"], event["subject"], event["details"]) == (
        "admin",
        "user_updated",
        "rep",
        {"permissions": "create_order, view_stock"},
    )


async def test_the_user_list_has_no_password_hash(client, admin_headers):
    response = await client.get("/admin/users", headers=admin_headers)

    assert [user["userName"] for user in response.json()] == ["admin"]
    assert "$2b$" not in response.text
