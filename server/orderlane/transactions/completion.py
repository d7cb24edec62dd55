"""Marks a submission synced, in the commit that adds its record to the mirror."""

from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.customers.models import Customer
from orderlane.documents.models import Document
from orderlane.documents.schemas import ORDER_KINDS, DocumentRow, build_document_id
from orderlane.erp.client_types import ErpRecord
from orderlane.erp.connection import ErpConfig
from orderlane.erp.errors import ErpUnavailableError
from orderlane.erp.reader import ErpReader, open_erp_reader
from orderlane.mail.outbox import queue_confirmation
from orderlane.sync.revisions import delete_rows, upsert_rows
from orderlane.transactions.models import Submission
from orderlane.transactions.schemas import PushedTransaction
from orderlane.transactions.transitions import set_submission_state


async def complete_submission(
    session: AsyncSession, config: ErpConfig, submission: Submission, record: ErpRecord
) -> None:
    """Read `record` from the ERP and only then take the revision lock. The caller commits."""
    async with open_erp_reader(config) as reader:
        if record.kind == "customer":
            await complete_customer(session, reader, submission, record)
            return
        document = await reader.read_document(record.kind, record.number)
        is_completed_order = document is None and record.kind in ORDER_KINDS
        if is_completed_order:
            document = await rebuild_completed_order(reader, submission, record.number)
    await mark_synced(session, submission, record)
    submission.booked_total = abs(document.total) if document else submission.approved_total
    if document:
        store_document = store_completed_order if is_completed_order else mirror_document
        await store_document(session, document, submission.revision)
        await queue_confirmation(session, submission, document.id)


async def complete_customer(
    session: AsyncSession, reader: ErpReader, submission: Submission, record: ErpRecord
) -> None:
    customer = await reader.read_customer(record.number)
    if customer is None:
        raise ErpUnavailableError(f"The new customer {record.number!r} is not readable.")
    await mark_synced(session, submission, record)
    await upsert_rows(session, Customer, [customer], submission.revision)


async def rebuild_completed_order(
    reader: ErpReader, submission: Submission, number: str
) -> DocumentRow | None:
    """The ERP keeps a completed order's lines only in its invoices, and a deleted one has none."""
    invoices = await reader.read_order_invoices(number)
    if not invoices:
        return None
    transaction = PushedTransaction.model_validate(submission.payload)
    amounts = {
        name: sum(getattr(invoice, name) for invoice in invoices)
        for name in ("subtotal", "discount", "tax", "freight", "total")
    }
    return invoices[0].model_copy(
        update={
            **amounts,
            "id": build_document_id(invoices[0].customer_id, "order", number),
            "kind": "order",
            "number": number,
            "order_number": None,
            "date": transaction.order_date,
            "due_date": transaction.ship_date,
            "po": transaction.po,
            "ship_to_code": transaction.ship_to_code,
            "lines": [line for invoice in invoices for line in invoice.lines],
        }
    )


async def mark_synced(session: AsyncSession, submission: Submission, record: ErpRecord) -> None:
    await set_submission_state(session, submission, "synced")
    submission.erp_number = record.number
    submission.customer_id = record.customer_id


async def mirror_document(session: AsyncSession, document: DocumentRow, revision: int) -> None:
    await upsert_rows(session, Document, [document], revision)
    if document.kind == "order":
        quote_id = build_document_id(document.customer_id, "quote", document.number)
        await delete_rows(session, Document, [quote_id], revision)


async def store_completed_order(session: AsyncSession, order: DocumentRow, revision: int) -> None:
    """Store a tombstone, from which the confirmation is written.

    An order that the mirror holds counts as exposure until a refresh moves it to the balance.
    """
    if await session.get(Document, order.id) is None:
        await upsert_rows(session, Document, [order], revision)
        await delete_rows(session, Document, [order.id], revision)
