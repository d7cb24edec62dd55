async def test_a_new_company_checks_credit_and_allows_printing(client, admin_headers):
    company = (await client.get("/admin/company", headers=admin_headers)).json()

    assert (company["checkCredit"], company["allowPrintEmail"]) == (True, True)


async def test_saved_settings_are_returned(client, admin_headers):
    body = {"name": " Harbor Supply Co. ", "shipDays": 3}
    await client.put("/admin/company", json=body, headers=admin_headers)

    company = (await client.get("/admin/company", headers=admin_headers)).json()

    assert (company["name"], company["shipDays"]) == ("Harbor Supply Co.", 3)


async def test_the_audit_log_records_the_changed_settings(client, admin_headers):
    await client.put("/admin/company", json={"checkCredit": False}, headers=admin_headers)

    event = (await client.get("/admin/audit-log", headers=admin_headers)).json()["events"][0]

    assert event["details"] == {"checkCredit": "false"}


async def test_an_invalid_setting_is_named(client, admin_headers):
    response = await client.put("/admin/company", json={"shipDays": -1}, headers=admin_headers)

    assert (response.status_code, response.json()["params"]) == (422, {"field": "shipDays"})
