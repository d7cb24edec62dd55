import pytest
from pydantic import SecretStr
from sqlalchemy import text

from dev.sage100.protocol import PASSWORD
from orderlane.erp.connection import find_erp_config, save_erp_config
from orderlane.erp.mirror.job import refresh_mirror_when_due
from tests.accounts import get_error

URL = "/admin/erp-connection"


@pytest.fixture
def body(sage):
    return sage.build_connection_body()


@pytest.fixture
def save_connection(client, admin_headers, body):
    return lambda **overrides: client.put(URL, json={**body, **overrides}, headers=admin_headers)


@pytest.fixture
def check_connection(client, admin_headers, body):
    return lambda **overrides: client.post(
        f"{URL}/check", json={**body, **overrides}, headers=admin_headers
    )


def list_failed_services(response):
    return [check["service"] for check in response.json() if check["errorText"]]


async def test_a_new_server_has_no_connection(client, admin_headers):
    report = (await client.get(URL, headers=admin_headers)).json()

    assert (report["connection"], report["mirror"]["state"]) == (None, "not_configured")


async def test_saving_requests_a_full_scan(save_connection):
    mirror = (await save_connection()).json()["mirror"]

    assert (mirror["state"], mirror["isScanPending"]) == ("loading", True)


async def test_secrets_are_in_no_response_and_no_table(save_connection, session):
    await save_connection()

    response = await save_connection(tableReader="sql", sqlUrl="mssql://app:sql-secret@db/MAS")

    stored_text = await session.scalar(
        text("SELECT string_agg(c::text || e::text, '') FROM erp_connection c, audit_events e")
    )
    assert response.status_code == 200
    assert PASSWORD not in response.text + stored_text
    assert "sql-secret" not in response.text + stored_text


async def test_the_password_is_kept_while_the_addresses_stay(save_connection, session, settings):
    await save_connection()

    await save_connection(password="", historyMonths=24)

    config = await find_erp_config(session, settings)
    assert (config.password.get_secret_value(), config.history_months) == (PASSWORD, 24)


@pytest.mark.parametrize("field", ["webServicesUrl", "sdataUrl", "userName"])
async def test_a_changed_address_needs_the_password_again(
    save_connection, check_connection, body, field
):
    await save_connection()
    change = {field: f"{body[field]}/other", "password": ""}

    assert get_error(await save_connection(**change)) == (409, "erp_credentials_required")
    assert get_error(await check_connection(**change)) == (409, "erp_credentials_required")


async def test_a_changed_secret_key_needs_the_password_again(
    save_connection, sage, session, settings
):
    old_settings = settings.model_copy(update={"secret_key": SecretStr("o" * 32)})
    await save_erp_config(session, old_settings, sage.build_erp_config())
    await session.commit()

    assert get_error(await save_connection(password="")) == (409, "erp_credentials_required")
    assert (await save_connection()).status_code == 200


async def test_the_sql_reader_needs_its_url(save_connection):
    response = await save_connection(tableReader="sql")

    assert response.json()["params"] == {"field": "sqlUrl"}


@pytest.mark.parametrize(
    "address",
    [
        " sage.example/MasService.svc ",
        "https://SAGE.example/MasService.svc?wsdl",
        "https://sage.example:443/MasService.svc/",
    ],
)
async def test_an_address_is_normalized(save_connection, address):
    connection = (await save_connection(webServicesUrl=address)).json()["connection"]

    assert connection["webServicesUrl"] == "https://sage.example/MasService.svc"


@pytest.mark.parametrize("address", ["", "not a host", "ftp://sage.example", "a:b@sage.example"])
async def test_an_invalid_address_is_refused(save_connection, address):
    response = await save_connection(webServicesUrl=address)

    assert (response.status_code, response.json()["params"]) == (422, {"field": "webServicesUrl"})


async def test_the_check_passes_for_a_working_site(check_connection):
    response = await check_connection()

    assert [(check["service"], check["errorText"]) for check in response.json()] == [
        ("webServices", None),
        ("tables", None),
        ("invoices", None),
    ]


async def test_the_check_saves_nothing(check_connection, session, settings):
    await check_connection()

    assert await find_erp_config(session, settings) is None


@pytest.mark.parametrize("change", [{"password": "wrong"}, {"companyCode": "XYZ"}])
async def test_the_check_fails_for_a_wrong_logon(check_connection, change):
    response = await check_connection(**change)

    assert list_failed_services(response) == ["webServices", "tables", "invoices"]


async def test_the_check_names_only_the_failed_service(check_connection, sage):
    response = await check_connection(webServicesUrl=f"{sage.url}/wrong.svc")

    assert list_failed_services(response) == ["webServices"]


async def test_the_report_has_the_error_of_the_last_refresh(
    client, admin_headers, engine, settings, sage, erp_config
):
    sage.faults.is_down = True
    await refresh_mirror_when_due(engine, settings)

    mirror = (await client.get(URL, headers=admin_headers)).json()["mirror"]

    assert (mirror["state"], mirror["errorCode"]) == ("failing", "erp_unavailable")


async def test_refresh_now_reports_a_missing_table_as_a_warning(
    client, admin_headers, engine, settings, sage, erp_config
):
    await refresh_mirror_when_due(engine, settings)
    sage.faults.missing_tables = ["IM_ItemMemo"]

    await client.post(f"{URL}/refresh", headers=admin_headers)
    await refresh_mirror_when_due(engine, settings)

    mirror = (await client.get(URL, headers=admin_headers)).json()["mirror"]
    assert (mirror["state"], mirror["isScanPending"]) == ("ok", False)
    assert [warning["table"] for warning in mirror["warnings"]] == ["IM_ItemMemo"]
