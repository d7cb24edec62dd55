from datetime import UTC, datetime, timedelta

import pytest
from pydantic import SecretStr

from orderlane.erp.connection import save_erp_config
from orderlane.transactions.models import Submission
from orderlane.transactions.processing import process_submission
from tests.transactions.records import (
    build_transaction,
    get_outcome,
)
from tests.transactions.submissions import update_submissions


async def test_an_order_stays_queued_while_the_erp_is_down(worker, rep, sage):
    sage.faults.is_down = True
    order = build_transaction()

    while_down = await rep.push_transaction(order)
    sage.faults.is_down = False
    after_recovery = await rep.push_transaction(order)

    assert get_outcome(while_down) == ("queued", "erp_unavailable")
    assert get_outcome(after_recovery) == ("synced", None)


async def test_an_invoice_needs_no_review_after_an_sdata_outage(worker, rep, sage):
    sage.faults.has_sdata = False
    invoice = build_transaction(type="invoice")
    await rep.push_transaction(invoice)
    sage.faults.has_sdata = True

    result = await rep.push_transaction(invoice)

    assert result["state"] == "synced"


async def test_a_wrong_erp_password_fails_no_order(worker, rep, session, settings, erp_config):
    erp_config.password = SecretStr("wrong")
    await save_erp_config(session, settings, erp_config)
    await session.commit()

    result = await rep.push_transaction(build_transaction())

    assert get_outcome(result) == ("queued", "erp_unavailable")


async def test_a_changed_secret_key_fails_no_order(worker, rep, session, settings, erp_config):
    old_settings = settings.model_copy(update={"secret_key": SecretStr("o" * 32)})
    await save_erp_config(session, old_settings, erp_config)
    await session.commit()

    result = await rep.push_transaction(build_transaction())

    assert get_outcome(result) == ("queued", "erp_credentials_required")


async def test_the_cause_of_an_outage_is_logged_and_not_sent_to_the_user(worker, rep, sage, caplog):
    sage.faults.is_down = True

    result = await rep.push_transaction(build_transaction())

    assert result["errorText"] == "The ERP gave no usable answer."
    assert "503" in caplog.text


@pytest.mark.parametrize(("retry_in_seconds", "state"), [(60, "queued"), (-1, "synced")])
async def test_a_submission_is_retried_only_after_its_backoff(
    mirror, rep, session, engine, settings, retry_in_seconds, state
):
    settings.push_timeout_seconds = 0
    result = await rep.push_transaction(build_transaction())
    retry_at = datetime.now(UTC) + timedelta(seconds=retry_in_seconds)
    await update_submissions(session, retry_at=retry_at)

    await process_submission(engine, settings, result["id"])

    assert (await session.get(Submission, result["id"])).state == state


async def test_a_retry_with_the_same_outcome_keeps_the_revision(worker, rep, sage):
    sage.faults.is_down = True
    order = build_transaction()
    first_result = await rep.push_transaction(order)

    result = await rep.push_transaction(order)

    assert result["revision"] == first_result["revision"]
