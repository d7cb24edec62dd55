import logging
import re

from dev.sage100.protocol import PASSWORD as ERP_PASSWORD
from orderlane.main import build_api
from tests.accounts import PASSWORD, create_user, post_login


def test_no_route_takes_a_secret_in_its_url():
    operations = [
        operation for path in build_api().openapi()["paths"].values() for operation in path.values()
    ]
    names = {
        parameter["name"]
        for operation in operations
        for parameter in operation.get("parameters", [])
    }

    assert "since" in names
    assert [name for name in names if re.search("token|password|secret|card", name, re.I)] == []


async def test_debug_logs_hold_no_password_or_token(client, session, sage, caplog):
    await create_user(session, role="admin")
    caplog.set_level(logging.DEBUG)
    caplog.set_level(logging.DEBUG, "sqlalchemy.engine")
    token = (await post_login(client, "admin")).json()["token"]
    headers = {"Authorization": f"Bearer {token}"}
    connection = sage.build_connection_body()

    await client.post("/admin/erp-connection/check", json=connection, headers=headers)
    await client.put("/admin/erp-connection", json=connection, headers=headers)

    assert "INSERT INTO erp_connection" in caplog.text
    assert [secret for secret in (PASSWORD, ERP_PASSWORD, token) if secret in caplog.text] == []
