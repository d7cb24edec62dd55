"""The Sage 100 stand-in. dev/README.md describes its company and fault switches."""

from datetime import date

import pytest

from dev.sage100.demo.build import build_small_company
from dev.sage100.server import run_sage_server
from orderlane.erp.connection import save_erp_config


@pytest.fixture
def sage():
    """Has `company` (find_rows, get_row, upsert_row, delete_rows), `faults`, `operation_counts`."""
    with run_sage_server(build_small_company(date.today())) as server:
        yield server


@pytest.fixture
async def erp_config(sage, session, settings):
    config = sage.build_erp_config()
    await save_erp_config(session, settings, config)
    await session.commit()
    return config
