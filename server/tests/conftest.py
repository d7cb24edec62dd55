import os
import socket
import time
from datetime import UTC, datetime
from uuid import uuid4

import httpx
import psycopg
import pytest
from sqlalchemy import make_url, text

from orderlane.config import Settings
from orderlane.database import Base, create_database_engine, create_session_factory
from orderlane.main import create_app
from orderlane.migrate import migrate_database
from tests.accounts import create_auth_headers, create_user
from tests.timeouts import TIMEOUT_SECONDS

pytest_plugins = ["tests.sage_fixtures"]

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://localhost/orderlane_dev"))


def build_database_url(database_name):
    return SERVER_URL.set(database=database_name).render_as_string(hide_password=False)


@pytest.fixture(scope="session", autouse=True)
def set_local_time_to_noon():
    """A new day makes a refresh a full scan, so no test may run across local midnight."""
    os.environ["TZ"] = f"UTC{datetime.now(UTC).hour - 12:+}"
    time.tzset()


@pytest.fixture
def closed_address():
    """A loopback `host:port` that refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield f"127.0.0.1:{bound_socket.getsockname()[1]}"


@pytest.fixture(scope="session")
def database_url():
    database_name = f"orderlane_test_{uuid4().hex}"
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name}")
        connection.execute(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
        try:
            migrate_database(build_database_url(database_name))
            yield build_database_url(database_name)
        finally:
            connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture
async def session_factory(engine):
    """A factory for sessions on an empty database."""
    async with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            if table.name != "sync_state":
                await connection.execute(table.delete())
        await connection.execute(text("UPDATE sync_state SET revision = 0, reset_at = NULL"))
    return create_session_factory(engine)


@pytest.fixture
async def session(session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        secret_key="test-secret-key-of-32-characters",
        signature_directory=tmp_path / "signatures",
        password_hash_rounds=4,
        push_timeout_seconds=TIMEOUT_SECONDS,
    )


@pytest.fixture
async def app(settings, session_factory):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        yield client


@pytest.fixture
async def admin_user(session):
    return await create_user(session, role="admin")


@pytest.fixture
async def admin_headers(session, settings, admin_user):
    return await create_auth_headers(session, settings, admin_user)
