"""The ErpClient for Sage 100."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass

from pydantic import SecretStr

from orderlane.erp.client_types import (
    CardAuthorization,
    CardAuthorizationRequest,
    ErpRecord,
    NewDocument,
    OrderSummary,
    RecordKind,
)
from orderlane.erp.connection import ErpConfig
from orderlane.erp.errors import ErpRejectedError
from orderlane.erp.ids import split_id
from orderlane.erp.sage100 import soap_cards, soap_orders
from orderlane.erp.sage100.sdata_client import open_sdata_client
from orderlane.erp.sage100.sdata_reader import SDataTableReader
from orderlane.erp.sage100.soap_client import (
    SoapClient,
    open_soap_client,
    require_result,
    require_result_text,
)
from orderlane.erp.sage100.table_reader import find_records
from orderlane.erp.sage100.table_readers import open_table_reader
from orderlane.erp.sage100.writer_columns import build_customer_columns
from orderlane.erp.sage100.writer_invoices import post_invoice
from orderlane.erp.sage100.writer_lookup import RecordLookup
from orderlane.erp.sage100.xml_parsing import parse_record
from orderlane.transactions.schemas import PushedCustomer, Recalculation, TransactionContent

PROBE_NUMBER = "0000000"


@dataclass
class SageWriter:
    config: ErpConfig
    soap: SoapClient

    async def check_web_services(self) -> str:
        response = await self.soap.call_without_logon("GetContractInformation")
        # The first operation takes no logon. A refusal of the second one proves a valid logon.
        with suppress(ErpRejectedError):
            await self.soap.call_operation("GetSalesOrder", salesOrderNo=PROBE_NUMBER)
        return parse_record(require_result(response)).get_text("ContractVersion")

    async def check_invoice_service(self) -> None:
        async with open_sdata_client(self.config) as client:
            await find_records(SDataTableReader(client), "SO_InvoiceHeader", InvoiceNo=PROBE_NUMBER)

    async def preview_transaction(self, content: TransactionContent) -> Recalculation:
        order = soap_orders.build_preview_order(content)
        response = await self.soap.call_operation("PreviewSalesOrder", salesOrder=order)
        return soap_orders.parse_preview(require_result(response), content)

    async def read_order(self, number: str) -> OrderSummary:
        response = await self.soap.call_operation("GetSalesOrder", salesOrderNo=number)
        return soap_orders.parse_order_summary(require_result(response))

    async def allocate_order_number(self) -> str:
        return require_result_text(await self.soap.call_operation("GetNextSalesOrderNo"))

    async def allocate_customer_id(self, salesperson_code: str) -> str:
        division, _ = split_id(salesperson_code)
        number = require_result_text(await self.soap.call_operation("GetNextCustomerNo"))
        return f"{division}-{number}"

    async def create_order(self, number: str, document: NewDocument) -> None:
        order = soap_orders.build_new_order(number, document, self.config.idempotency_key_field)
        await self.soap.call_operation("CreateSalesOrder", salesOrder=order)

    async def create_invoice(self, document: NewDocument) -> str:
        async with open_sdata_client(self.config) as client:
            return await post_invoice(client, document, self.config.idempotency_key_field)

    async def convert_quote(self, number: str, document: NewDocument) -> None:
        order = soap_orders.build_quote_conversion(number, document)
        await self.soap.call_operation("UpdateSalesOrder", salesOrder=order)

    async def create_customer(self, customer_id: str, customer: PushedCustomer) -> None:
        members = {
            **build_customer_columns(customer_id, customer),
            **soap_orders.build_key_members(self.config.idempotency_key_field, customer.local_id),
        }
        await self.soap.call_operation("CreateCustomer", customer=members)

    async def find_record(self, kind: RecordKind, number: str) -> ErpRecord | None:
        async with open_table_reader(self.config) as reader:
            lookup = RecordLookup(reader, self.config.idempotency_key_field)
            return await lookup.find_by_number(kind, number)

    async def search_record(self, kind: RecordKind, local_id: str) -> ErpRecord | None:
        async with open_table_reader(self.config) as reader:
            lookup = RecordLookup(reader, self.config.idempotency_key_field)
            return await lookup.find_by_key(kind, local_id)

    async def tokenize_card(
        self, payment_type: str, card_number: SecretStr, expiry_month: int, expiry_year: int
    ) -> str:
        return await soap_cards.add_card_to_vault(
            self.soap, payment_type, card_number, expiry_month, expiry_year
        )

    async def authorize_card(self, request: CardAuthorizationRequest) -> CardAuthorization:
        return await soap_cards.preauthorize_card(self.soap, request)


@asynccontextmanager
async def open_sage_writer(config: ErpConfig) -> AsyncIterator[SageWriter]:
    async with open_soap_client(config) as soap:
        yield SageWriter(config, soap)
