import logging
from decimal import Decimal

import pytest
from pydantic import SecretStr

from dev.sage100 import soap as stand_in_soap
from dev.sage100.contract import render_wsdl
from dev.sage100.validation import SageError
from orderlane.erp.client import open_erp_client
from orderlane.erp.client_types import CardAuthorizationRequest, CardCharge, NewDocument
from orderlane.erp.errors import ErpRejectedError, ErpUnavailableError
from orderlane.erp.sage100.record import Record
from orderlane.erp.sage100.soap_client import parse_soap_response
from orderlane.erp.sage100.soap_contract import parse_contract
from orderlane.erp.sage100.soap_orders import match_unit_prices
from orderlane.transactions.schemas import PushedTransaction
from tests.transactions.cards import APPROVED_CARD, DECLINED_CARD
from tests.transactions.records import build_line, build_transaction


@pytest.fixture(autouse=True)
def clear_contract_cache():
    parse_contract.cache_clear()


@pytest.fixture
async def erp(sage):
    async with open_erp_client(sage.build_erp_config()) as erp:
        yield erp


async def charge_card(erp, card_number):
    token = await erp.tokenize_card("CARD", SecretStr(card_number), 12, 2099)
    request = CardAuthorizationRequest(
        "CARD", token, SecretStr("123"), Decimal("50.00"), "01-ALDER", "A Buyer", "97103", None
    )
    return token, await erp.authorize_card(request)


async def test_the_web_service_check_returns_the_contract_version(erp):
    assert await erp.check_web_services() == "7.20"


@pytest.mark.parametrize(
    ("change", "message"),
    [({"password": SecretStr("wrong")}, "password"), ({"company_code": "XYZ"}, "company")],
)
async def test_the_web_service_check_names_a_wrong_setting(sage, change, message):
    async with open_erp_client(sage.build_erp_config().model_copy(update=change)) as erp:
        with pytest.raises(ErpUnavailableError, match=message):
            await erp.check_web_services()


async def test_the_wsdl_is_loaded_once(erp, sage):
    await erp.allocate_order_number()
    await erp.allocate_order_number()

    # The WSDL request is the only one without a SOAP action.
    assert sage.operation_counts[""] == 1


async def test_calls_go_to_the_configured_address_whatever_the_wsdl_names(erp, sage, monkeypatch):
    monkeypatch.setattr(stand_in_soap, "render_wsdl", lambda _: render_wsdl(f"{sage.url}/other"))

    assert await erp.check_web_services() == "7.20"


@pytest.mark.parametrize(
    "wsdl", ["<html><body>Sign in</body></html>", "Sign in", '<!DOCTYPE a [<!ENTITY b "c">]><a/>']
)
async def test_an_answer_that_is_not_a_plain_wsdl_is_an_outage(erp, monkeypatch, wsdl):
    monkeypatch.setattr(stand_in_soap, "render_wsdl", lambda _: wsdl)

    with pytest.raises(ErpUnavailableError, match="WSDL"):
        await erp.check_web_services()


@pytest.mark.parametrize("content", [b"", b"<html><body>Sign in</body></html>"])
def test_status_200_without_the_response_element_is_no_success(content):
    with pytest.raises(ErpUnavailableError):
        parse_soap_response("CreateSalesOrder", 200, content)


def test_the_component_lines_of_a_kit_are_skipped():
    content = PushedTransaction.model_validate(
        build_transaction(lines=[build_line("KIT"), build_line("CUP")])
    )
    prices = [("KIT", "30"), ("LID", "0"), ("CUP", "5")]
    lines = [Record(ItemCode=item_code, UnitPrice=price) for item_code, price in prices]

    assert match_unit_prices(lines, content) == [30, 5]


@pytest.mark.parametrize(
    ("card_number", "is_approved"), [(APPROVED_CARD, True), (DECLINED_CARD, False)]
)
async def test_the_gateway_decides_a_card(erp, card_number, is_approved):
    _, authorization = await charge_card(erp, card_number)

    assert authorization.is_approved is is_approved


async def test_a_card_charge_is_stored_with_orders_and_invoices(erp, sage):
    token, authorization = await charge_card(erp, APPROVED_CARD)
    charge = CardCharge(
        "CARD", token, authorization.authorization_number, authorization.transaction_id, Decimal(50)
    )
    document = NewDocument(PushedTransaction.model_validate(build_transaction()), "", (charge,))

    await erp.create_order("0900001", document)
    await erp.create_invoice(document)

    for table_name in ["SO_SalesOrderPayment", "SO_InvoicePayment"]:
        [payment] = sage.company.find_rows(table_name, CreditCardGUID=token)
        assert payment["TransactionAmt"] == "50"


async def test_a_fault_that_quotes_the_card_number_is_masked(erp, monkeypatch):
    def reject_card(_, card_data):
        raise SageError("CC_InvalidCard", f"{card_data} is not valid.")

    monkeypatch.setattr(stand_in_soap, "add_card_to_vault", reject_card)

    with pytest.raises(ErpRejectedError) as error:
        await charge_card(erp, APPROVED_CARD)

    assert str(error.value) == "***|*** is not valid."


async def test_the_debug_log_has_no_card_number(erp, caplog):
    with caplog.at_level(logging.DEBUG):
        await charge_card(erp, APPROVED_CARD)

    assert "HTTP Request" in caplog.text
    assert APPROVED_CARD not in caplog.text
