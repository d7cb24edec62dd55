import asyncio

import pytest
from sqlalchemy import func, select

from orderlane.hotlists.models import Hotlist
from orderlane.transactions.models import Submission
from tests.accounts import get_error
from tests.timeouts import TIMEOUT_SECONDS
from tests.transactions.records import build_customer, build_line, build_push, build_transaction
from tests.transactions.submissions import update_submissions


@pytest.fixture(autouse=True)
def disable_waiting(settings):
    settings.push_timeout_seconds = 0


async def test_a_record_without_a_result_is_answered_queued(rep):
    results = await rep.push(build_transaction(), customers=[build_customer()])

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
        ({"customerId": "x" * 101}, "customerId"),
        ({"shipDate": "2027-02-30"}, "shipDate"),
        ({"localId": "not-a-uuid"}, "localId"),
        ({"version": 2**31}, "version"),
    ],
)
async def test_an_invalid_record_fails_alone(rep, fields, field_name):
    invalid, valid = await rep.push(build_transaction(**fields), build_transaction())

    assert (invalid["state"], invalid["errorParams"]) == ("failed", {"field": field_name})
    assert valid["state"] == "queued"


async def test_a_transaction_with_2001_lines_fails(rep):
    [result] = await rep.push(build_transaction(lines=[build_line()] * 2001))

    assert (result["state"], result["errorCode"]) == ("failed", "too_many_lines")


async def test_a_push_of_101_records_is_refused(rep):
    body = build_push(*(build_transaction() for _ in range(101)))

    response = await rep.post("/sync/push", body)

    assert get_error(response) == (413, "too_many_records")


async def test_control_characters_are_removed_from_text(rep, session):
    record = build_transaction(po=" 4\x004\x1b1\ud8007\tA\n", comment="Back\x00 door\r\nRing\x07")

    await rep.push(record)

    payload = (await session.get(Submission, record["localId"])).payload
    assert (payload["po"], payload["comment"]) == ("4417 A", "Back door\nRing")


async def test_the_same_version_returns_the_stored_result(rep, session):
    record = build_transaction()
    await rep.push(record)
    await update_submissions(session, state="hold")

    [result] = await rep.push({**record, "wasSentBefore": True})

    assert (result["state"], result["errorCode"]) == ("hold", None)


@pytest.mark.parametrize("state", ["failed", "hold"])
async def test_a_newer_version_replaces_a_refused_submission(rep, session, state):
    record = build_transaction()
    await rep.push(record)
    await update_submissions(session, state=state)

    [result] = await rep.push({**record, "version": 2, "po": "EDITED"})

    assert (result["version"], result["state"], result["errorCode"]) == (2, "queued", None)


@pytest.mark.parametrize("state", ["queued", "synced", "review"])
@pytest.mark.parametrize("change", [{"po": "EDITED"}, {"isCancelled": True}])
async def test_a_change_to_an_accepted_submission_is_a_conflict(rep, session, state, change):
    record = build_transaction()
    await rep.push(record)
    await update_submissions(session, state=state)

    [result] = await rep.push({**record, "version": 2, **change})

    assert (result["state"], result["errorCode"]) == (state, "version_conflict")


async def test_a_newer_version_with_the_same_content_receives_the_stored_result(rep, session):
    record = build_transaction()
    await rep.push(record)
    await update_submissions(session, state="synced")

    [result] = await rep.push({**record, "version": 2})

    assert (result["version"], result["state"], result["errorCode"]) == (2, "synced", None)


async def test_an_invalid_record_can_be_cancelled(rep):
    record = build_transaction(lines=[])
    await rep.push(record)

    [result] = await rep.push({**record, "version": 2, "isCancelled": True})

    assert result["state"] == "cancelled"


async def test_a_delayed_push_does_not_undo_a_cancellation(rep):
    record = build_transaction()
    await rep.push({**record, "version": 2, "isCancelled": True})

    [result] = await rep.push(record)

    assert result["state"] == "cancelled"


async def test_the_local_id_of_another_user_reveals_nothing(rep, create_device):
    record = build_transaction()
    await rep.push(record)
    other_rep = await create_device(user_name="other")

    [result] = await other_rep.push(record)

    assert (result["state"], result["customerId"]) == ("failed", "")


async def test_hotlist_changes_apply_without_the_invalid_one(rep, session):
    change = {"hotlistId": "list-1", "kind": "item", "name": "Fall\x00", "memberId": "SYR-VAN"}
    changes = [{**change, "operation": operation} for operation in ["create", "shuffle", "add"]]

    await rep.push(hotlist_changes=changes)

    hotlist = await session.get(Hotlist, "list-1")
    assert (hotlist.name, hotlist.member_ids) == ("Fall", ["SYR-VAN"])


async def test_waiting_pushes_hold_no_pooled_connection(
    rep, settings, session, mirror, start_worker
):
    settings.push_timeout_seconds = TIMEOUT_SECONDS
    push_count = 20  # More than the 15 connections of the pool.
    pushes = asyncio.gather(*(rep.push(build_transaction()) for _ in range(push_count)))

    while await session.scalar(select(func.count(Submission.id))) < push_count:
        await session.commit()
    async with start_worker():
        responses = await pushes

    assert [result["state"] for [result] in responses] == ["synced"] * push_count
