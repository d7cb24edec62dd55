import pytest
from sqlalchemy import delete

from orderlane.sync.reset import reset_sync
from orderlane.transactions.models import NumberReservation, Submission
from orderlane.transactions.processing import process_submission
from tests.transactions.records import (
    build_transaction,
    find_erp_rows,
)
from tests.transactions.submissions import update_submissions


async def restore_backup_without_submissions(session):
    await session.execute(delete(Submission))
    await session.execute(delete(NumberReservation))
    await session.commit()


@pytest.mark.parametrize("transaction_type", ["order", "invoice"])
async def test_a_record_that_a_restored_database_lacks_is_found_by_key(
    worker, rep, session, transaction_type
):
    transaction = build_transaction(type=transaction_type)
    first_result = await rep.push_transaction(transaction)
    await restore_backup_without_submissions(session)

    result = await rep.push_transaction(transaction, wasSentBefore=True)

    assert (result["state"], result["erpNumber"]) == ("synced", first_result["erpNumber"])


async def test_a_submission_that_a_backup_shows_as_queued_is_not_booked_again(
    mirror, start_worker, rep, sage, session, engine, settings
):
    order = build_transaction()
    async with start_worker():
        await rep.push_transaction(order)
    await session.execute(delete(NumberReservation))
    await update_submissions(session, state="queued", attempted_at=None, erp_number=None)

    await reset_sync(session)
    await session.commit()
    await process_submission(engine, settings, order["localId"])

    assert (await session.get(Submission, order["localId"])).state == "synced"
    assert len(find_erp_rows(sage, order)) == 1
