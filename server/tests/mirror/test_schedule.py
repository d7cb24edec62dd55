import asyncio
from contextlib import aclosing
from datetime import UTC, datetime, timedelta

import psycopg
import pytest
from pydantic import SecretStr

from orderlane.erp.mirror.job import refresh_mirror_when_due
from orderlane.erp.mirror.status import (
    is_full_scan_due,
    is_refresh_due,
    load_mirror_status,
    record_success,
    request_full_scan,
)
from orderlane.erp.models import MirrorStatus
from orderlane.items.models import Item
from orderlane.sync.revisions import REVISION_CHANNEL
from orderlane.worker import run_worker
from tests.mirror.sage_rows import add_item
from tests.timeouts import TIMEOUT_SECONDS

NOW = datetime(2027, 3, 15, 12, tzinfo=UTC)


def build_status(error_code=None, **ages_in_seconds):
    times = {name: NOW - timedelta(seconds=age) for name, age in ages_in_seconds.items()}
    return MirrorStatus(error_code=error_code, **times)


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        (build_status(), True),
        (build_status(last_attempt_at=59), False),
        (build_status(last_attempt_at=60), True),
        (build_status(last_attempt_at=5, full_scan_requested_at=9), True),
        (build_status("erp_unavailable", last_attempt_at=5, full_scan_requested_at=9), False),
        (build_status("erp_unavailable", last_attempt_at=5, full_scan_requested_at=1), True),
    ],
    ids=["first", "early", "interval", "request", "failed request", "request after failure"],
)
def test_decides_whether_a_refresh_is_due(config, status, expected):
    assert is_refresh_due(status, config, NOW) is expected


@pytest.mark.parametrize(("age", "expected"), [(3599, False), (3600, True)])
def test_a_full_scan_is_due_after_its_interval(config, age, expected):
    assert is_full_scan_due(build_status(last_full_scan_at=age), config, NOW) is expected


def test_a_full_scan_is_due_on_a_new_day(config):
    config.full_scan_interval_minutes = 7 * 24 * 60
    status = build_status(last_full_scan_at=86400, last_refresh_at=86400)

    assert is_full_scan_due(status, config, NOW)


async def test_a_request_made_during_a_scan_outlasts_it(session, session_factory):
    await request_full_scan(session)
    await session.commit()
    status_at_start = await load_mirror_status(session)
    async with session_factory.begin() as other_session:
        await request_full_scan(other_session)

    await record_success(session, status_at_start, NOW, [], is_full_scan=True)

    assert (await load_mirror_status(session)).full_scan_requested_at is not None


async def test_the_job_waits_for_a_connection(engine, session, settings):
    await refresh_mirror_when_due(engine, settings)

    assert (await load_mirror_status(session)).last_attempt_at is None


async def test_reports_credentials_that_the_secret_key_cannot_decrypt(
    engine, session, settings, erp_config
):
    settings.secret_key = SecretStr("another-secret-key-32-characters")

    await refresh_mirror_when_due(engine, settings)

    assert (await load_mirror_status(session)).error_code == "erp_credentials_required"


async def test_the_worker_fills_the_mirror(company, erp_config, settings, mirror, database_url):
    add_item(company)
    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as connection:
        await connection.execute(f"LISTEN {REVISION_CHANNEL}")
        worker = asyncio.create_task(run_worker(settings))
        async with aclosing(connection.notifies(timeout=TIMEOUT_SECONDS)) as notifications:
            async for _ in notifications:
                if await mirror.list_values(Item.id):
                    break
    worker.cancel()
    await asyncio.wait([worker])

    assert await mirror.list_values(Item.id) == ["TEA"]
