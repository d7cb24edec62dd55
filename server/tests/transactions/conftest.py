import asyncio
from contextlib import asynccontextmanager

import pytest

from orderlane.company.schemas import CompanySettingsFields
from orderlane.company.service import save_company_settings
from orderlane.erp.mirror.job import refresh_mirror
from orderlane.transactions import processing
from orderlane.transactions.worker import run_submission_worker
from orderlane.users.permissions import DEFAULT_PERMISSIONS
from tests.accounts import create_auth_headers, create_user
from tests.transactions.device import Device


@pytest.fixture(autouse=True)
def lengthen_backoff(monkeypatch):
    """A push ends a backoff, so the test decides when a retry runs, however slow the machine."""
    monkeypatch.setattr(processing, "MIN_BACKOFF_SECONDS", processing.MAX_BACKOFF_SECONDS)


@pytest.fixture
async def mirror(engine, erp_config):
    """The mirror after its first full scan of the stand-in."""
    await refresh_mirror(engine, erp_config)


@pytest.fixture
def start_worker(engine, settings):
    @asynccontextmanager
    async def run_worker():
        task = asyncio.create_task(run_submission_worker(engine, settings))
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    return run_worker


@pytest.fixture
async def worker(mirror, start_worker):
    async with start_worker():
        yield


@pytest.fixture
def create_device(client, session, settings):
    async def create(role="rep", **column_values):
        user = await create_user(session, role, **column_values)
        return Device(client, await create_auth_headers(session, settings, user))

    return create


@pytest.fixture
async def rep(create_device):
    return await create_device()


@pytest.fixture
async def admin(create_device):
    return await create_device("admin", user_name="office")


@pytest.fixture
async def portal(create_device):
    return await create_device("portal", allowed_customer_ids=["01-BAYVIEW"])


@pytest.fixture
def configure_company(session):
    async def save_settings(**fields):
        await save_company_settings(session, CompanySettingsFields(**fields))
        await session.commit()

    return save_settings


@pytest.fixture
def create_rep_without(create_device):
    async def create(permission):
        permissions = [name for name in DEFAULT_PERMISSIONS["rep"] if name != permission]
        return await create_device(permissions=permissions)

    return create
