import asyncio
from datetime import timedelta

import httpx
import pytest
from sqlalchemy import update

from orderlane.auth.models import FailedAttempt
from orderlane.main import create_app
from tests.accounts import create_user, get_error, post_login, reset_password


def create_client(app, client_address):
    transport = httpx.ASGITransport(app, client=(client_address, 50000))
    return httpx.AsyncClient(transport=transport, base_url="http://localhost")


async def send_wrong_passwords(client, user_name, count):
    for _ in range(count):
        await post_login(client, user_name, "wrong")


@pytest.mark.parametrize("user_name", ["rep", "nobody"])
async def test_the_sixth_attempt_is_refused_whether_or_not_the_user_exists(
    client, session, user_name
):
    await create_user(session)
    await send_wrong_passwords(client, user_name, 5)

    response = await post_login(client, user_name)

    assert get_error(response) == (429, "too_many_attempts")
    assert response.json()["params"] == {"minutes": "15"}


async def test_concurrent_guesses_get_five_password_checks(client, session):
    await create_user(session)

    responses = await asyncio.gather(*(post_login(client, "rep", "wrong") for _ in range(9)))

    assert sorted(response.status_code for response in responses) == [401] * 5 + [429] * 4


async def test_the_limit_applies_in_another_server_process(client, session, settings):
    await create_user(session)
    await send_wrong_passwords(client, "rep", 5)
    other_app = create_app(settings)

    async with other_app.router.lifespan_context(other_app):
        response = await post_login(create_client(other_app, "127.0.0.1"), "rep")

    assert response.status_code == 429


async def test_guesses_from_one_address_do_not_lock_the_user_out(app, client, session):
    await create_user(session)
    await send_wrong_passwords(create_client(app, "203.0.113.7"), "rep", 6)

    response = await post_login(client, "rep")

    assert response.status_code == 200


async def test_guesses_spread_over_addresses_reach_the_limit_of_the_user(app, client, session):
    await create_user(session)
    for index in range(6):
        await send_wrong_passwords(create_client(app, f"203.0.113.{index}"), "rep", 5)

    response = await post_login(client, "rep")

    assert response.status_code == 429


async def test_guesses_spread_over_user_names_reach_the_limit_of_the_address(client):
    for index in range(50):
        await post_login(client, f"user{index}")

    response = await post_login(client, "another")

    assert response.status_code == 429


async def test_the_limit_ends_after_fifteen_minutes(client, session):
    await create_user(session)
    await send_wrong_passwords(client, "rep", 5)
    await session.execute(
        update(FailedAttempt).values(created_at=FailedAttempt.created_at - timedelta(minutes=15))
    )
    await session.commit()

    response = await post_login(client, "rep")

    assert response.status_code == 200


async def test_a_sign_in_resets_the_count(client, session):
    await create_user(session)
    await send_wrong_passwords(client, "rep", 4)
    await post_login(client, "rep")
    await send_wrong_passwords(client, "rep", 4)

    response = await post_login(client, "rep")

    assert response.status_code == 200


async def test_a_password_reset_lifts_the_limit(client, session, admin_headers):
    user = await create_user(session)
    await send_wrong_passwords(client, "rep", 5)
    await reset_password(client, admin_headers, user, "new-password-1")

    response = await post_login(client, "rep", "new-password-1")

    assert response.status_code == 200
