"""The interface through which records are priced and created in the ERP."""

from contextlib import AbstractAsyncContextManager
from typing import Protocol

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
from orderlane.erp.sage100.writer import open_sage_writer
from orderlane.transactions.schemas import PushedCustomer, Recalculation, TransactionContent


class ErpClient(Protocol):
    """Each method raises `ErpRejectedError` or `ErpUnavailableError`, and never retries."""

    async def check_web_services(self) -> str:
        """Verify the address, the credentials and the company. Return the contract version."""

    async def check_invoice_service(self) -> None:
        """Verify that the service behind `create_invoice` answers."""

    async def preview_transaction(self, content: TransactionContent) -> Recalculation:
        """Price `content` without storing it. Only an overridden line keeps its own price."""

    async def read_order(self, number: str) -> OrderSummary:
        """Read an open order or quote."""

    async def allocate_order_number(self) -> str:
        """Consume the next number for an order or a quote."""

    async def allocate_customer_id(self, salesperson_code: str) -> str:
        """Consume the next customer number, in the salesperson's division."""

    async def create_order(self, number: str, document: NewDocument) -> None:
        """Create an order or a quote with each line's own price."""

    async def create_invoice(self, document: NewDocument) -> str:
        """Create an invoice or a credit memo and return its number. A repeat creates another."""

    async def convert_quote(self, number: str, document: NewDocument) -> None:
        """Turn a quote into an order, which keeps the quote's lines and prices."""

    async def create_customer(self, customer_id: str, customer: PushedCustomer) -> None: ...

    async def find_record(self, kind: RecordKind, number: str) -> ErpRecord | None:
        """Read by number, also from history. Orders and quotes share their numbers."""

    async def search_record(self, kind: RecordKind, local_id: str) -> ErpRecord | None:
        """Search by idempotency key, also in history. Any document kind finds every other."""

    async def tokenize_card(
        self, payment_type: str, card_number: SecretStr, expiry_month: int, expiry_year: int
    ) -> str:
        """Store the card in the ERP's vault and return its token."""

    async def authorize_card(self, request: CardAuthorizationRequest) -> CardAuthorization: ...


def open_erp_client(config: ErpConfig) -> AbstractAsyncContextManager[ErpClient]:
    return open_sage_writer(config)
