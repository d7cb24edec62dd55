from datetime import date

import pytest
from sqlalchemy import select

from dev.sage100.company import Company
from dev.sage100.server import run_sage_server
from orderlane.erp.datasets import ReadRequest
from orderlane.erp.mirror.job import refresh_mirror
from orderlane.erp.mirror.status import load_mirror_status, request_full_scan
from orderlane.erp.reader import open_erp_reader
from orderlane.sync.models import SyncState

TODAY = date(2027, 3, 15)


@pytest.fixture
def company():
    return Company()


@pytest.fixture
def sage(company):
    with run_sage_server(company) as server:
        yield server


@pytest.fixture
def config(sage):
    return sage.build_erp_config()


@pytest.fixture
def read_rows(config):
    """Read a dataset on 2027-03-15, and return the JSON `fields` of its `row_type` rows."""

    async def read(dataset, row_type, *fields):
        async with open_erp_reader(config) as reader:
            batches = reader.read_dataset(dataset, ReadRequest(TODAY, None, {}, {}))
            results = [result async for batch in batches for result in batch]
        rows = [row.model_dump(mode="json") for row in results if isinstance(row, row_type)]
        return [tuple(row[field] for field in fields) for row in rows] if fields else rows

    return read


class Mirror:
    def __init__(self, engine, session_factory, config):
        self.engine = engine
        self.session_factory = session_factory
        self.config = config

    async def refresh(self):
        await refresh_mirror(self.engine, self.config)
        async with self.session_factory() as session:
            return await load_mirror_status(session)

    async def scan(self):
        async with self.session_factory.begin() as session:
            await request_full_scan(session)
        return await self.refresh()

    async def list_values(self, column):
        """Return `column` of the live rows, in id order."""
        model = column.class_
        async with self.session_factory() as session:
            statement = select(column).where(~model.is_deleted).order_by(model.id)
            return list(await session.scalars(statement))

    async def get_row(self, model, row_id):
        async with self.session_factory() as session:
            return await session.get(model, row_id)

    async def get_revision(self):
        async with self.session_factory() as session:
            return await session.scalar(select(SyncState.revision))


@pytest.fixture
def mirror(engine, session_factory, config):
    return Mirror(engine, session_factory, config)
