"""The two passes over the datasets: the frequent refresh and the full scan."""

from dataclasses import replace
from datetime import date
from time import monotonic

from sqlalchemy import case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.customers.models import CustomerBalance
from orderlane.documents.models import Document
from orderlane.documents.schemas import INVOICE_KINDS
from orderlane.erp.connection import ErpConfig
from orderlane.erp.datasets import Dataset, MirrorWarning, ReadRequest
from orderlane.erp.mirror.datasets import refresh_dataset
from orderlane.erp.mirror.targets import INCREMENTAL_DATASETS
from orderlane.erp.reader import ErpReader


async def build_read_request(
    session: AsyncSession, today: date, updated_since: date | None
) -> ReadRequest:
    invoices = await session.execute(
        select(Document.number, func.sum(case((Document.status == "open", Document.balance))))
        .where(
            Document.kind.in_(INVOICE_KINDS),
            Document.status != "paid",
            ~Document.is_deleted,
        )
        .group_by(Document.number)
    )
    customers = await session.execute(
        select(CustomerBalance.id, CustomerBalance.balance).where(
            CustomerBalance.balance != 0, ~CustomerBalance.is_deleted
        )
    )
    return ReadRequest(today, updated_since, dict(invoices.all()), dict(customers.all()))


async def refresh_updated_rows(
    session: AsyncSession,
    reader: ErpReader,
    today: date,
    updated_since: date,
    *,
    reads_whole_catalog: bool = False,
) -> list[MirrorWarning]:
    request = await build_read_request(session, today, updated_since)
    requests = dict.fromkeys(INCREMENTAL_DATASETS, request)
    if reads_whole_catalog:
        requests[Dataset.CATALOG] = replace(request, updated_since=None)
    warnings = []
    for dataset, dataset_request in requests.items():
        warnings += await refresh_dataset(session, reader, dataset, dataset_request)
    return warnings


async def scan_all_rows(
    session: AsyncSession,
    reader: ErpReader,
    config: ErpConfig,
    today: date,
    updated_since: date | None,
) -> list[MirrorWarning]:
    """Read every dataset, and between two of them run a refresh that has become due.

    Each read is written before the next begins, so none overwrites newer data. `updated_since` is
    that of the refreshes, and None in the first scan, which runs none.
    """
    warnings = []
    refreshed_at = monotonic()
    for dataset in Dataset:
        if updated_since and monotonic() - refreshed_at >= config.refresh_interval_seconds:
            warnings += await refresh_updated_rows(session, reader, today, updated_since)
            refreshed_at = monotonic()
        request = await build_read_request(session, today, None)
        warnings += await refresh_dataset(session, reader, dataset, request)
    return warnings
