"""Test connection: each ERP service is checked by itself, so the result names the failed one."""

import asyncio
from collections.abc import Awaitable

from orderlane.erp.admin.schemas import ErpService, ErpServiceCheck
from orderlane.erp.client import open_erp_client
from orderlane.erp.connection import ErpConfig
from orderlane.erp.datasets import MirrorWarning
from orderlane.erp.errors import ErpUnavailableError
from orderlane.erp.reader import check_erp_connection

CHECK_TIMEOUT_SECONDS = 40


async def check_web_services(config: ErpConfig) -> None:
    async with open_erp_client(config) as client:
        await client.check_web_services()


async def check_invoice_service(config: ErpConfig) -> None:
    async with open_erp_client(config) as client:
        await client.check_invoice_service()


async def run_check(
    service: ErpService, check: Awaitable[list[MirrorWarning] | None]
) -> ErpServiceCheck:
    try:
        warnings = await asyncio.wait_for(check, CHECK_TIMEOUT_SECONDS)
    except TimeoutError:
        error_text = f"No answer within {CHECK_TIMEOUT_SECONDS} seconds."
    except ErpUnavailableError as error:
        error_text = str(error)
    else:
        return ErpServiceCheck(service=service, error_text=None, warnings=warnings or [])
    return ErpServiceCheck(service=service, error_text=error_text, warnings=[])


async def check_services(config: ErpConfig) -> list[ErpServiceCheck]:
    checks = [
        run_check("webServices", check_web_services(config)),
        run_check("tables", check_erp_connection(config)),
    ]
    if config.sdata_url:
        checks.append(run_check("invoices", check_invoice_service(config)))
    return await asyncio.gather(*checks)
