import bcrypt
import pytest
from sqlalchemy import select

from orderlane.audit.models import AuditEvent
from orderlane.auth.passwords import hash_password
from tests.accounts import create_user, get_error, post_login


async def test_login_ignores_case_and_spaces_in_the_user_name(client, session):
    await create_user(session, user_name="dana")

    response = await post_login(client, " Dana ")

    assert response.json()["user"]["userName"] == "dana"


async def test_login_accepts_a_password_whose_accent_is_a_separate_code_point(client, session):
    await create_user(session, password_hash=await hash_password("contrase\u00f1a-1", rounds=4))

    response = await post_login(client, "rep", "contrasen\u0303a-1")

    assert response.status_code == 200


@pytest.mark.parametrize("password", ["wrong", "", "x" * 73])
async def test_login_refuses_a_wrong_password(client, session, password):
    await create_user(session, user_name="dana")

    response = await post_login(client, "dana", password)

    assert get_error(response) == (401, "wrong_credentials")


async def test_unknown_and_disabled_users_get_the_response_of_a_wrong_password(client, session):
    await create_user(session, user_name="dana")
    await create_user(session, user_name="former", is_disabled=True)

    wrong_password = await post_login(client, "dana", "wrong")
    unknown_user = await post_login(client, "nobody")
    disabled_user = await post_login(client, "former")

    assert wrong_password.content == unknown_user.content == disabled_user.content


async def test_an_unknown_user_costs_one_bcrypt_check_at_the_configured_rounds(client, monkeypatch):
    checked_prefixes = []
    check_password = bcrypt.checkpw

    def record_check(password, password_hash):
        checked_prefixes.append(password_hash[:7])
        return check_password(password, password_hash)

    monkeypatch.setattr(bcrypt, "checkpw", record_check)

    await post_login(client, "nobody")

    assert checked_prefixes == [b"$2b$04$"]


async def test_the_audit_log_names_only_existing_users_in_failed_sign_ins(client, session):
    await create_user(session, user_name="dana")

    await post_login(client, "dana", "wrong")
    await post_login(client, "my-password-in-the-wrong-field")
    await post_login(client, "dana")

    events = await session.execute(
        select(AuditEvent.action, AuditEvent.actor_user_name, AuditEvent.subject).order_by("id")
    )
    assert events.all() == [
        ("sign_in_failed", None, "dana"),
        ("sign_in_failed", None, ""),
        ("signed_in", "dana", ""),
    ]
