import pytest

from dev.database import load_logins, prepare_database, seed_database
from tests.accounts import post_login


def test_an_unreachable_database_gives_one_line_without_the_password(closed_address):
    address = f"{closed_address}/orderlane_dev"

    with pytest.raises(SystemExit) as error:
        prepare_database(f"postgresql://dev:secret@{address}")

    [line] = str(error.value).splitlines()
    assert line.startswith(f"Cannot use PostgreSQL at postgresql://dev:***@{address} ")


async def test_seeding_twice_leaves_a_portal_login_for_bayview(client, session, settings, sage):
    for _ in range(2):
        await seed_database(session, settings, sage.company)
        await session.commit()

    [login] = [login for login in load_logins() if login.role == "portal"]
    response = await post_login(client, login.user_name, login.password)

    assert response.json()["user"]["allowedCustomerIds"] == ["01-BAYVIEW"]
