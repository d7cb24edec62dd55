import asyncio

import pytest
from typer.testing import CliRunner

from orderlane.cli import app as cli
from tests.accounts import PASSWORD, create_user, post_login
from tests.conftest import build_database_url

CREATE_ADMIN = ["create-admin", "--user-name", "Morgan", "--name", "Morgan Lee"]


@pytest.fixture
def run_command(settings):
    async def run_command(arguments, password=PASSWORD, **environment_overrides):
        environment = {
            "DATABASE_URL": settings.database_url,
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "SIGNATURE_DIRECTORY": str(settings.signature_directory),
            "PASSWORD_HASH_ROUNDS": "4",
            **environment_overrides,
        }
        # A command starts its own event loop, so it needs its own thread.
        return await asyncio.to_thread(
            CliRunner().invoke, cli, arguments, input=f"{password}\n" * 2, env=environment
        )

    return run_command


async def test_create_admin_adds_an_administrator_who_can_sign_in(run_command, client):
    await run_command(CREATE_ADMIN)

    response = await post_login(client, "morgan")

    assert response.json()["user"]["role"] == "admin"


async def test_create_admin_refuses_a_user_name_in_use(run_command, session):
    await create_user(session, user_name="morgan")

    result = await run_command(CREATE_ADMIN)

    assert result.exit_code == 1
    assert result.stderr.endswith("Error: The user 'morgan' exists.\n")


async def test_create_admin_refuses_a_short_password(run_command):
    result = await run_command(CREATE_ADMIN, password="short")

    assert result.stderr.endswith("Error: The password has fewer than 10 characters.\n")


async def test_reset_sync_revokes_every_session(run_command, client, admin_headers):
    await run_command(["reset-sync"])

    response = await client.get("/admin/users", headers=admin_headers)

    assert response.status_code == 401


async def test_migrate_leaves_a_current_schema_unchanged(run_command):
    result = await run_command(["migrate"])

    assert result.exit_code == 0


@pytest.mark.parametrize("command", ["serve", "run-worker", "migrate", "reset-sync"])
async def test_missing_settings_are_named_in_one_line(run_command, command):
    result = await run_command([command], DATABASE_URL=None, SECRET_KEY=None)

    assert result.exit_code == 1
    assert result.stderr == "Error: DATABASE_URL is not set; SECRET_KEY is not set.\n"


async def test_a_short_secret_key_is_refused_without_being_printed(run_command):
    result = await run_command(["serve"], SECRET_KEY="too-short-secret")

    assert result.stderr.startswith("Error: SECRET_KEY is invalid")
    assert "too-short-secret" not in result.stderr


async def test_a_malformed_database_url_is_explained(run_command):
    result = await run_command(["migrate"], DATABASE_URL="localhost")

    assert result.stderr == "Error: DATABASE_URL is not of the form postgresql://host/database.\n"


async def test_an_unreachable_database_is_one_line_without_the_password(
    run_command, closed_address
):
    url = f"postgresql://app:db-secret@{closed_address}/orderlane"

    result = await run_command(["serve"], DATABASE_URL=url)

    assert result.stderr.startswith("Error: PostgreSQL at DATABASE_URL is unavailable:")
    assert result.stderr.count("\n") == 1
    assert "db-secret" not in result.stderr


async def test_serve_refuses_a_database_without_the_schema(run_command):
    result = await run_command(["serve"], DATABASE_URL=build_database_url("postgres"))

    assert result.stderr.endswith("Run `orderlane migrate`.\n")
