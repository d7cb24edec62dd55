"""The `orderlane` command."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.config import Settings
from orderlane.database import create_database_engine, create_session_factory
from orderlane.errors import ApiError
from orderlane.main import create_app
from orderlane.migrate import migrate_database
from orderlane.request_limit import MAX_REQUEST_BYTES
from orderlane.startup import (
    StartupError,
    load_settings,
    read_schema_revision,
    require_current_schema,
)
from orderlane.sync.reset import reset_sync
from orderlane.users.administration import register_admin
from orderlane.worker import run_worker

# Typer's own tracebacks can print local variables, which hold secrets.
app = typer.Typer(
    help="The Orderlane server. Settings come from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@contextmanager
def exit_on_error() -> Iterator[None]:
    try:
        yield
    except (StartupError, ApiError) as error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(1) from None


@exit_on_error()
def load_verified_settings() -> Settings:
    settings = load_settings()
    require_current_schema(settings.database_url)
    return settings


def configure_logging() -> None:
    # Libraries stay at WARNING: below it, zeep logs SOAP bodies with passwords and card numbers.
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("orderlane").setLevel(logging.INFO)


def create_process_app() -> FastAPI:
    configure_logging()
    return create_app(load_settings())


async def run_in_transaction(
    settings: Settings, operation: Callable[[AsyncSession], Awaitable[None]]
) -> None:
    engine = create_database_engine(settings.database_url)
    try:
        async with create_session_factory(engine).begin() as session:
            await operation(session)
    finally:
        await engine.dispose()


@app.command("migrate")
def migrate_schema() -> None:
    """Create or upgrade the database schema."""
    with exit_on_error():
        settings = load_settings()
        previous_revision = read_schema_revision(settings.database_url)
    migrate_database(settings.database_url)
    revision = read_schema_revision(settings.database_url)
    typer.echo(f"The schema is at revision {revision} (was {previous_revision or 'empty'}).")


@app.command("create-admin")
def create_admin(
    user_name: Annotated[str, typer.Option(prompt=True)],
    name: Annotated[str, typer.Option(prompt="Full name")],
) -> None:
    """Create an administrator. The password is prompted for, so it stays out of shell history."""
    settings = load_verified_settings()
    if not user_name.strip() or not name.strip():
        raise typer.BadParameter("--user-name and --name must not be blank.")
    password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    with exit_on_error():
        asyncio.run(
            run_in_transaction(
                settings,
                lambda session: register_admin(session, settings, user_name, name, password),
            )
        )
    typer.echo(f"Created the administrator {user_name.strip()}.")


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(envvar="HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT", min=1, max=65535)] = 8000,
    processes: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Serve the HTTP API and /ws."""
    load_verified_settings()
    uvicorn.run(
        f"{__name__}:{create_process_app.__name__}",
        factory=True,
        host=host,
        port=port,
        workers=processes,
        ws_max_size=MAX_REQUEST_BYTES,
        server_header=False,
    )


@app.command("run-worker")
def start_worker() -> None:
    """Mirror the ERP, create pushed records in it and send mail."""
    settings = load_verified_settings()
    configure_logging()
    asyncio.run(run_worker(settings))


@app.command("reset-sync")
def reset_devices() -> None:
    """After a database restore: make every device sign in and download its data again."""
    asyncio.run(run_in_transaction(load_verified_settings(), reset_sync))
    typer.echo("Every session is revoked, and every device will download its data again.")
