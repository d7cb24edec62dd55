"""The FastAPI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Depends, FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from orderlane.audit.router import router as audit_router
from orderlane.auth.admin_router import router as sessions_router
from orderlane.auth.router import router as auth_router
from orderlane.company.router import router as company_router
from orderlane.config import Settings
from orderlane.database import create_database_engine, create_session_factory
from orderlane.erp.admin.router import router as erp_connection_router
from orderlane.errors import ErrorBody, install_error_handlers
from orderlane.health import router as health_router
from orderlane.payments.router import router as payments_router
from orderlane.reference.router import router as lookups_router
from orderlane.request_limit import RequestLimitMiddleware
from orderlane.request_text import reject_invalid_text
from orderlane.signatures.admin_router import router as admin_signatures_router
from orderlane.signatures.router import router as signatures_router
from orderlane.sync.listener import run_revision_listener
from orderlane.sync.read_ahead import ReadAheadCache
from orderlane.sync.router import router as sync_router
from orderlane.sync.socket import router as socket_router
from orderlane.transactions.admin_router import router as submissions_router
from orderlane.transactions.router import router as transactions_router
from orderlane.users.router import router as users_router

ROUTERS = [
    auth_router,
    audit_router,
    sessions_router,
    company_router,
    erp_connection_router,
    health_router,
    lookups_router,
    users_router,
    transactions_router,
    payments_router,
    signatures_router,
    admin_signatures_router,
    submissions_router,
    sync_router,
    socket_router,
]


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    engine = create_database_engine(app.state.settings.database_url)
    app.state.session_factory = create_session_factory(engine)
    app.state.pending_count_lock = asyncio.Lock()
    app.state.read_ahead_cache = ReadAheadCache(app.state.session_factory)
    async with run_revision_listener(app.state.settings.database_url) as revision_listener:
        app.state.revision_listener = revision_listener
        yield
    await app.state.read_ahead_cache.close()
    await engine.dispose()


def build_api() -> FastAPI:
    """Build the routes without settings, which is enough to describe them."""
    app = FastAPI(
        title="Orderlane",
        lifespan=manage_resources,
        dependencies=[Depends(reject_invalid_text)],
        responses={"default": {"model": ErrorBody}},
        generate_unique_id_function=lambda route: route.name,
        openapi_url=None,
    )
    app.add_middleware(RequestLimitMiddleware)
    install_error_handlers(app)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings) -> FastAPI:
    app = build_api()
    app.state.settings = settings
    return app
