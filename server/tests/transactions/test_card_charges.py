import asyncio
import logging

import pytest
from sqlalchemy import text

from orderlane.database import Base
from tests.accounts import get_error
from tests.transactions.cards import (
    APPROVED_CARD,
    DECLINED_CARD,
    build_charge,
    build_order_of_150,
    charge_card,
    create_pending_payment,
    list_charged_amounts,
    tokenize_card,
)

pytestmark = pytest.mark.usefixtures("worker")


@pytest.mark.parametrize(
    ("card_number", "expected"),
    [
        (APPROVED_CARD, ("approved", "1111")),
        (" 4111 1111-1111\u00a01111", ("approved", "1111")),
        (DECLINED_CARD, ("declined", "0002")),
    ],
)
async def test_a_charge_returns_the_gateways_outcome(rep, card_number, expected):
    payment = (await charge_card(rep, build_order_of_150(), card_number=card_number)).json()

    assert (payment["status"], payment["lastFourDigits"]) == expected


@pytest.mark.parametrize("card_number", ["4111111111111112", "4111", "", "4111x11111111111"])
async def test_a_mistyped_card_number_is_refused(rep, card_number):
    assert get_error(await tokenize_card(rep, card_number)) == (422, "card_number_invalid")


async def test_field_scenario_5_a_repeat_returns_the_approval_without_charging(rep, sage):
    charge = await build_charge(rep, build_order_of_150())
    await rep.post("/payments/card", charge)

    response = await rep.post("/payments/card", charge)

    assert (response.json()["status"], list_charged_amounts(sage)) == ("approved", [75])


async def test_field_scenario_5_a_lost_gateway_reply_stays_pending_for_a_new_attempt(rep, sage):
    order = build_order_of_150()
    first_attempt = await create_pending_payment(rep, sage, order)

    second_attempt = (await charge_card(rep, order)).json()

    assert (second_attempt["id"], second_attempt["status"]) == (first_attempt["id"], "pending")
    assert list_charged_amounts(sage) == [75]


async def test_concurrent_repeats_charge_once(rep, sage):
    charge = await build_charge(rep, build_order_of_150())

    responses = await asyncio.gather(*(rep.post("/payments/card", charge) for _ in range(4)))

    assert [response.status_code for response in responses] == [200] * 4
    assert list_charged_amounts(sage) == [75]


async def test_another_card_can_follow_a_decline(rep):
    order = build_order_of_150()
    await charge_card(rep, order, amount="150.00", card_number=DECLINED_CARD)

    assert (await charge_card(rep, order, amount="150.00")).json()["status"] == "approved"


async def test_charges_cannot_exceed_the_total(rep):
    order = build_order_of_150()
    await charge_card(rep, order, amount="100.00")

    response = await charge_card(rep, order, amount="50.01")

    assert get_error(response) == (422, "payment_exceeds_total")


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"customerId": "01-DOCK"}, "credit_limit_exceeded"),
        ({"customerId": "01-OLDMILL"}, "customer_inactive"),
        ({"salespersonCode": ""}, "salesperson_required"),
        ({"type": "quote"}, "payment_not_allowed"),
        ({"type": "creditMemo"}, "payment_not_allowed"),
    ],
)
async def test_a_transaction_that_fails_a_check_is_not_charged(rep, sage, fields, expected_code):
    response = await charge_card(rep, build_order_of_150(**fields))

    assert (response.json()["code"], list_charged_amounts(sage)) == (expected_code, [])


async def test_a_booked_transaction_is_not_charged(rep):
    order = build_order_of_150()
    await rep.push_transaction(order)

    assert get_error(await charge_card(rep, order)) == (422, "transaction_already_sent")


async def test_an_erp_outage_before_the_charge_leaves_no_pending_attempt(rep, sage):
    charge = await build_charge(rep, build_order_of_150())
    sage.faults.is_down = True
    await rep.post("/payments/card", charge)
    sage.faults.is_down = False

    assert (await rep.post("/payments/card", charge)).json()["status"] == "approved"


async def test_another_users_token_is_refused(rep, admin):
    response = await rep.post("/payments/card", await build_charge(admin, build_order_of_150()))

    assert response.json()["params"] == {"field": "cardToken"}


async def test_a_card_number_appears_in_no_table_log_or_error_body(rep, sage, session, caplog):
    for logger_name in [None, "sqlalchemy.engine"]:
        caplog.set_level(logging.DEBUG, logger_name)
    order = build_order_of_150()
    responses = [
        await charge_card(rep, order),
        await tokenize_card(rep, expiry_year=2001),
        await tokenize_card(rep, expiry_year="never"),
        await tokenize_card(rep, card_number=int(APPROVED_CARD)),
        await tokenize_card(rep, card_number=f"{APPROVED_CARD}x"),
    ]
    sage.faults.dropped_replies = ["AddCreditCardToVault"]
    responses.append(await tokenize_card(rep))
    await rep.push_transaction(order)

    rows = [
        row
        for table_name in Base.metadata.tables
        for row in await session.scalars(text(f"SELECT stored::text FROM {table_name} stored"))
    ]

    assert [response.status_code for response in responses] == [200, 422, 422, 422, 422, 502]
    texts = [*rows, caplog.text, *(response.text for response in responses)]
    assert [text for text in texts if APPROVED_CARD in text] == []


@pytest.mark.parametrize(
    ("security_code", "expected_status"), [(" 737 ", 200), ("73", 422), ("7\x013", 422)]
)
async def test_a_security_code_is_three_or_four_digits(rep, security_code, expected_status):
    charge = await build_charge(rep, build_order_of_150())

    response = await rep.post("/payments/card", {**charge, "securityCode": security_code})

    assert response.status_code == expected_status
