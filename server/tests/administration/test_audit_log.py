from orderlane.audit.service import record_audit_event


async def get_page(client, headers, **params):
    return (await client.get("/admin/audit-log", params=params, headers=headers)).json()


async def test_pages_return_each_event_once_newest_first(
    client, session, admin_user, admin_headers
):
    for index in range(51):
        record_audit_event(session, admin_user, "user_created", str(index))
    await session.commit()

    first_page = await get_page(client, admin_headers)
    last_page = await get_page(client, admin_headers, beforeId=first_page["nextBeforeId"])

    subjects = [event["subject"] for event in first_page["events"] + last_page["events"]]
    assert subjects == [str(index) for index in range(50, -1, -1)]
    assert last_page["nextBeforeId"] is None


async def test_the_log_is_filtered_by_action(client, session, admin_user, admin_headers):
    record_audit_event(session, admin_user, "signed_in")
    record_audit_event(session, admin_user, "credit_overridden", "01-DOCK")
    await session.commit()

    page = await get_page(client, admin_headers, action="credit_overridden")

    assert [event["subject"] for event in page["events"]] == ["01-DOCK"]
