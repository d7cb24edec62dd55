"""The checks that a command makes before it starts. Each failure is one line for the operator."""

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from pydantic import ValidationError
from sqlalchemy import NullPool, create_engine
from sqlalchemy.exc import ArgumentError, OperationalError

from orderlane.config import Settings
from orderlane.database import CONNECT_TIMEOUT_SECONDS, build_driver_url
from orderlane.migrate import build_alembic_config


class StartupError(Exception):
    pass


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [
            f"{str(problem['loc'][0]).upper()} "
            + ("is not set" if problem["type"] == "missing" else f"is invalid ({problem['msg']})")
            for problem in error.errors()
        ]
        raise StartupError(f"{'; '.join(problems)}.") from None


def read_schema_revision(database_url: str) -> str | None:
    try:
        url = build_driver_url(database_url)
    except (ArgumentError, ValueError):
        raise StartupError("DATABASE_URL is not of the form postgresql://host/database.") from None
    engine = create_engine(
        url, poolclass=NullPool, connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS}
    )
    try:
        with engine.connect() as connection:
            return MigrationContext.configure(connection).get_current_revision()
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        raise StartupError(f"PostgreSQL at DATABASE_URL is unavailable: {cause}") from None


def require_current_schema(database_url: str) -> None:
    revision = read_schema_revision(database_url)
    head = ScriptDirectory.from_config(build_alembic_config(database_url)).get_current_head()
    if revision != head:
        raise StartupError(
            f"The database schema is at revision {revision or 'none'}, not {head}. "
            "Run `orderlane migrate`."
        )
