import asyncio

import pytest
from lxml import html
from sqlalchemy import func, select, update

from dev.mail_sink import start_mail_sink
from dev.sage100.posting import complete_order
from orderlane.audit.models import AuditEvent
from orderlane.erp.mirror.job import refresh_mirror
from orderlane.mail.models import ConfirmationMail
from orderlane.mail.outbox import send_due_confirmations
from tests.transactions.records import build_line, build_transaction

pytestmark = pytest.mark.usefixtures("worker")


@pytest.fixture
async def deliver_mail(engine, settings):
    """Run the mail job once, and return every message that the SMTP server has received."""
    messages = []

    async def deliver():
        await send_due_confirmations(engine, settings)
        return messages

    async with await start_mail_sink(messages) as server:
        settings.smtp_host, settings.smtp_port = server.sockets[0].getsockname()
        settings.smtp_security = "none"
        settings.smtp_sender_address = "orders@harborsupply.example"
        yield deliver


def build_order(**fields):
    return build_transaction(**{"confirmationEmail": "hana@alder.example", **fields})


async def end_backoff(session):
    await session.execute(update(ConfirmationMail).values(retry_at=func.now()))
    await session.commit()


async def test_the_confirmation_has_the_erp_number_and_totals(rep, deliver_mail):
    lines = [build_line("CUP-12-M", qty="20", unit_price="58.00")]
    await rep.push_transaction(build_order(customerId="02-CEDAR", lines=lines, discountPct="10"))

    [mail] = await deliver_mail()

    assert mail["subject"] == "Order 0020012 for Cedar Ridge Lodge"
    assert mail["text"].splitlines()[-6:-2] == [
        "Subtotal: $1,160.00",
        "Discount: -$116.00",
        "Tax: $83.52",
        "Total: $1,127.52",
    ]


@pytest.mark.parametrize(
    ("transaction_type", "expected"),
    [
        ("order", "Pedido 0020012"),
        ("quote", "Cotización 0020012"),
        ("invoice", "Factura 0100009"),
        ("creditMemo", "Nota de crédito 0100009"),
    ],
)
async def test_each_type_is_confirmed_in_spanish(rep, deliver_mail, transaction_type, expected):
    await rep.push_transaction(build_order(type=transaction_type, language="es"))

    [mail] = await deliver_mail()

    assert mail["subject"] == f"{expected} para Alder Grove Market"
    assert {"Fecha: 12 de marzo de 2027", "Total: $50.00"} <= set(mail["text"].splitlines())


async def test_field_scenario_20_the_email_keeps_special_characters(
    rep, sage, engine, erp_config, deliver_mail
):
    name, po = "Smith & Sons <West>", 'O\'Neil "7"'
    sage.company.upsert_row("AR_Customer", ARDivisionNo="01", CustomerNo="ALDER", CustomerName=name)
    await refresh_mirror(engine, erp_config)
    await rep.push_transaction(build_order(po=po))

    [mail] = await deliver_mail()

    assert mail["subject"].endswith(name)
    assert {f"Customer: {name}", f"PO number: {po}"} <= set(mail["text"].splitlines())
    assert {name, po} <= set(html.fromstring(mail["html"]).itertext())


async def test_repeated_pushes_and_concurrent_workers_send_one_email(rep, session, deliver_mail):
    order = build_order()
    await rep.push_transaction(order)
    await rep.push_transaction(order)

    await asyncio.gather(deliver_mail(), deliver_mail())
    await end_backoff(session)

    assert [mail["to"] for mail in await deliver_mail()] == ["hana@alder.example"]


async def test_a_failed_delivery_is_retried(rep, session, settings, deliver_mail):
    await rep.push_transaction(build_order())
    settings.smtp_security = "starttls"
    assert await deliver_mail() == []

    settings.smtp_security = "none"
    await end_backoff(session)

    assert len(await deliver_mail()) == 1


async def test_an_order_that_the_office_has_completed_is_still_confirmed(
    rep, sage, engine, erp_config, deliver_mail
):
    complete_order(sage.company, (await rep.push_transaction(build_order()))["erpNumber"])
    await refresh_mirror(engine, erp_config)

    [mail] = await deliver_mail()

    assert "Total: $50.00" in mail["text"]


@pytest.mark.parametrize("address", ["hana", "hana@alder.example\nBcc: other@alder.example"])
async def test_an_invalid_address_fails_only_the_email(rep, session, deliver_mail, address):
    result = await rep.push_transaction(build_order(confirmationEmail=address))

    assert (result["state"], await deliver_mail()) == ("synced", [])
    assert await session.scalar(select(ConfirmationMail.state)) == "failed"


async def test_a_failed_transaction_is_not_confirmed(rep, deliver_mail):
    await rep.push_transaction(build_order(customerId="01-OLDMILL"))

    assert await deliver_mail() == []


async def test_no_email_is_queued_while_email_is_disabled(rep, configure_company, deliver_mail):
    await configure_company(allow_print_email=False)
    result = await rep.push_transaction(build_order())
    await configure_company(allow_print_email=True)

    assert (result["state"], await deliver_mail()) == ("synced", [])


async def test_disabling_email_stops_a_queued_one(rep, configure_company, deliver_mail):
    await rep.push_transaction(build_order())

    await configure_company(allow_print_email=False)

    assert await deliver_mail() == []


async def test_an_undeliverable_email_is_in_the_audit_log(rep, session, deliver_mail):
    await rep.push_transaction(build_order(confirmationEmail="hana"))

    await deliver_mail()

    event = await session.scalar(select(AuditEvent).filter_by(action="confirmation_failed"))
    assert (event.subject, event.details["recipient"]) == ("0020012", "hana")


async def test_an_order_completed_before_its_booking_is_recorded_is_confirmed(
    rep, sage, deliver_mail
):
    order = build_order()
    sage.faults.dropped_replies = ["CreateSalesOrder"]
    await rep.push_transaction(order)
    complete_order(sage.company, "0020012")
    await rep.push_transaction(order)

    [mail] = await deliver_mail()

    assert mail["subject"] == "Order 0020012 for Alder Grove Market"
    assert {"  1 \u00d7 $50.00 = $50.00", "Total: $50.00"} <= set(mail["text"].splitlines())
