"""Marks a submission synced, in the commit that adds its record to the mirror."""

from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.customers.models import Customer
from orderlane.documents.models import Document
from orderlane.documents.schemas import DocumentRow
from orderlane.erp.client_types import ErpRecord
from orderlane.erp.connection import ErpConfig
from orderlane.erp.errors import ErpUnavailableError
from orderlane.erp.reader import open_erp_reader
from orderlane.mail.outbox import queue_confirmation
from orderlane.sync.revisions import delete_rows, upsert_rows
from orderlane.transactions.models import Submission
from orderlane.transactions.transitions import set_submission_state


async def complete_submission(
    session: AsyncSession, config: ErpConfig, submission: Submission, record: ErpRecord
) -> None:
    """Read `record` from the ERP and only then take the revision lock. The caller commits."""
    async with open_erp_reader(config) as reader:
        if record.kind == "customer":
            customer = await reader.read_customer(record.number)
            if customer is None:
                raise ErpUnavailableError(f"The new customer {record.number!r} is not readable.")
            await mark_synced(session, submission, record)
            await upsert_rows(session, Customer, [customer], submission.revision)
        else:
            document = await reader.read_document(record.kind, record.number)
            await mark_synced(session, submission, record)
            # An order that the office has already completed is no longer a document.
            submission.booked_total = abs(document.total) if document else submission.approved_total
            if document:
                await mirror_document(session, document, submission.revision)
                await queue_confirmation(session, submission, document.id)


async def mark_synced(session: AsyncSession, submission: Submission, record: ErpRecord) -> None:
    await set_submission_state(session, submission, "synced")
    submission.erp_number = record.number
    submission.customer_id = record.customer_id


async def mirror_document(session: AsyncSession, document: DocumentRow, revision: int) -> None:
    await upsert_rows(session, Document, [document], revision)
    if document.kind == "order":
        quote_id = f"{document.customer_id}:quote:{document.number}"
        await delete_rows(session, Document, [quote_id], revision)
