import json

import pytest
from sqlalchemy import update

from orderlane.transactions.models import Submission
from tests.accounts import create_auth_headers, create_user
from tests.transactions.records import build_customer, build_line, build_push, build_transaction


@pytest.fixture
async def headers(session, settings):
    settings.push_timeout_seconds = 0
    return await create_auth_headers(session, settings, await create_user(session))


@pytest.fixture
def push(client, headers):
    async def push_records(*transactions, **other_records):
        response = await client.post(
            "/sync/push",
            content=json.dumps(build_push(*transactions, **other_records)),
            headers={**headers, "Content-Type": "application/json"},
        )
        return response.json()["results"]

    return push_records


async def set_stored_state(session, state):
    await session.execute(update(Submission).values(state=state))
    await session.commit()


async def test_a_record_without_a_result_is_answered_queued(push):
    results = await push(build_transaction(), customers=[build_customer()])

    assert [(row["kind"], row["state"]) for row in results] == [
        ("customer", "queued"),
        ("transaction", "queued"),
    ]


@pytest.mark.parametrize(
    ("fields", "field_name"),
    [
        ({"lines": [build_line(qty="0")]}, "lines.0.qty"),
        ({"lines": [build_line(qty="100000")]}, "lines.0.qty"),
        ({"lines": [build_line(unit_price="NaN")]}, "lines.0.unitPrice"),
        ({"lines": [build_line(unit_price="1e999999999")]}, "lines.0.unitPrice"),
        ({"freight": "0e-999999999"}, "freight"),
        ({"lines": []}, "lines"),
        ({"po": "x" * 31}, "po"),
        ({"shipDate": "2027-02-30"}, "shipDate"),
        ({"localId": "not-a-uuid"}, "localId"),
        ({"version": 2**31}, "version"),
    ],
)
async def test_an_invalid_record_fails_alone(push, fields, field_name):
    invalid, valid = await push(build_transaction(**fields), build_transaction())

    assert (invalid["state"], invalid["errorParams"]) == ("failed", {"field": field_name})
    assert valid["state"] == "queued"


async def test_a_transaction_with_2001_lines_fails(push):
    [result] = await push(build_transaction(lines=[build_line()] * 2001))

    assert (result["state"], result["errorCode"]) == ("failed", "too_many_lines")


async def test_a_push_of_101_records_is_refused(client, headers):
    body = build_push(*(build_transaction() for _ in range(101)))

    response = await client.post("/sync/push", json=body, headers=headers)

    assert (response.status_code, response.json()["code"]) == (413, "too_many_records")


async def test_control_characters_are_removed_from_text(push, session):
    record = build_transaction(po=" 4\x004\x1b1\ud8007\tA\n", comment="Back\x00 door\r\nRing\x07")

    await push(record)

    payload = (await session.get(Submission, record["localId"])).payload
    assert (payload["po"], payload["comment"]) == ("4417 A", "Back door\nRing")


async def test_the_same_version_returns_the_stored_result(push, session):
    record = build_transaction()
    await push(record)
    await set_stored_state(session, "hold")

    [result] = await push({**record, "wasSentBefore": True})

    assert (result["state"], result["errorCode"]) == ("hold", None)


@pytest.mark.parametrize("state", ["failed", "hold"])
async def test_a_newer_version_replaces_a_refused_submission(push, session, state):
    record = build_transaction()
    await push(record)
    await set_stored_state(session, state)

    [result] = await push({**record, "version": 2, "po": "EDITED"})

    assert (result["version"], result["state"], result["errorCode"]) == (2, "queued", None)


@pytest.mark.parametrize("state", ["queued", "synced", "review"])
@pytest.mark.parametrize("change", [{"po": "EDITED"}, {"isCancelled": True}])
async def test_a_change_to_an_accepted_submission_is_a_conflict(push, session, state, change):
    record = build_transaction()
    await push(record)
    await set_stored_state(session, state)

    [result] = await push({**record, "version": 2, **change})

    assert (result["state"], result["errorCode"]) == (state, "version_conflict")


async def test_a_newer_version_with_the_same_content_receives_the_stored_result(push, session):
    record = build_transaction()
    await push(record)
    await set_stored_state(session, "synced")

    [result] = await push({**record, "version": 2})

    assert (result["version"], result["state"], result["errorCode"]) == (2, "synced", None)


async def test_an_invalid_record_can_be_cancelled(push):
    record = build_transaction(lines=[])
    await push(record)

    [result] = await push({**record, "version": 2, "isCancelled": True})

    assert result["state"] == "cancelled"


async def test_a_delayed_push_does_not_undo_a_cancellation(push):
    record = build_transaction()
    await push({**record, "version": 2, "isCancelled": True})

    [result] = await push(record)

    assert result["state"] == "cancelled"


async def test_the_local_id_of_another_user_reveals_nothing(push, client, session, settings):
    record = build_transaction()
    await push(record)
    other_user = await create_user(session, user_name="other")
    other_headers = await create_auth_headers(session, settings, other_user)

    response = await client.post("/sync/push", json=build_push(record), headers=other_headers)

    [result] = response.json()["results"]
    assert (result["state"], result["customerId"]) == ("failed", "")
