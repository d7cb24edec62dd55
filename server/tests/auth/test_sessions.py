from datetime import timedelta

import pytest
from sqlalchemy import update

from orderlane.auth.models import AuthSession
from tests.accounts import PASSWORD, create_auth_headers, get_error, post_login


async def get_status(client, headers):
    return (await client.get("/admin/sessions", headers=headers)).status_code


async def change_password(client, headers, current=PASSWORD, new="new-password-1"):
    body = {"currentPassword": current, "newPassword": new}
    return await client.put("/auth/password", json=body, headers=headers)


@pytest.fixture
async def other_device_headers(session, settings, admin_user, admin_headers):
    return await create_auth_headers(session, settings, admin_user)


async def test_logout_ends_only_its_own_session(client, admin_headers, other_device_headers):
    await client.post("/auth/logout", headers=admin_headers)

    assert await get_status(client, admin_headers) == 401
    assert await get_status(client, other_device_headers) == 200


async def test_a_password_change_ends_only_the_other_sessions(
    client, admin_headers, other_device_headers
):
    await change_password(client, admin_headers)

    assert await get_status(client, admin_headers) == 200
    assert await get_status(client, other_device_headers) == 401


async def test_a_password_change_replaces_the_password(client, admin_headers):
    await change_password(client, admin_headers)

    assert (await post_login(client, "admin")).status_code == 401
    assert (await post_login(client, "admin", "new-password-1")).status_code == 200


async def test_a_password_change_needs_the_current_password(client, admin_headers):
    response = await change_password(client, admin_headers, current="wrong")

    assert get_error(response) == (422, "wrong_password")


async def test_guesses_of_the_current_password_are_throttled(client, admin_headers):
    for _ in range(5):
        await change_password(client, admin_headers, current="wrong")

    response = await change_password(client, admin_headers)

    assert get_error(response) == (429, "too_many_attempts")


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [("123456789", "password_too_short"), ("ñ" * 37, "password_too_long")],
)
async def test_a_new_password_must_have_a_valid_length(
    client, admin_headers, password, expected_code
):
    response = await change_password(client, admin_headers, new=password)

    assert get_error(response) == (422, expected_code)


async def test_the_session_list_marks_the_caller(client, admin_headers, other_device_headers):
    response = await client.get("/admin/sessions", headers=admin_headers)

    assert [(row["deviceName"], row["isCurrent"]) for row in response.json()] == [
        ("Test device", False),
        ("Test device", True),
    ]


async def test_the_session_list_omits_expired_sessions(client, session, admin_headers):
    await session.execute(
        update(AuthSession).values(created_at=AuthSession.created_at - timedelta(days=31))
    )
    await session.commit()

    response = await client.get("/admin/sessions", headers=admin_headers)

    assert response.json() == []


async def test_a_revoked_session_fails_on_its_next_request(
    client, admin_headers, other_device_headers
):
    other_session = (await client.get("/admin/sessions", headers=admin_headers)).json()[0]

    await client.delete(f"/admin/sessions/{other_session['id']}", headers=admin_headers)

    assert await get_status(client, other_device_headers) == 401
