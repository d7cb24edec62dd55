"""The development entry: the real API and worker, with stand-ins for Sage 100 and mail."""

import asyncio
import logging
import signal
import socket
from pathlib import Path

import uvicorn
from pydantic import SecretStr
from pydantic_settings import BaseSettings
from sqlalchemy import delete, select
from starlette.middleware.cors import CORSMiddleware

from dev.database import load_logins, prepare_database, seed_database
from dev.mail_sink import start_mail_sink
from dev.sage100.dataset import load_company
from dev.sage100.journal import open_journal
from dev.sage100.server import LOOPBACK_HOST, run_sage_server
from dev.sage100.stand_in import SageStandIn
from orderlane.config import Settings
from orderlane.database import SessionFactory, create_database_engine, create_session_factory
from orderlane.erp.connection import find_erp_config, save_erp_config
from orderlane.erp.models import MirrorStatus
from orderlane.main import create_app
from orderlane.worker import run_worker

STATE_DIRECTORY = Path(__file__).parent / ".state"
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"
POLL_INTERVAL_SECONDS = 0.2


class Environment(BaseSettings, env_ignore_empty=True):
    database_url: str = "postgresql://localhost/orderlane_dev"
    host: str = LOOPBACK_HOST
    port: int = 8000
    erp_dataset_directory: Path | None = None


def require_free_ports(first_port: int) -> None:
    for port in range(first_port, first_port + 3):
        try:
            socket.create_server((LOOPBACK_HOST, port)).close()
        except OSError:
            message = f"Port {port} is in use. Set PORT to the first of three free ports."
            raise SystemExit(message) from None


async def connect_stand_in(sessions: SessionFactory, settings: Settings, sage: SageStandIn) -> None:
    async with sessions.begin() as session:
        await seed_database(session, settings, sage.company)
        config = sage.build_erp_config()
        stored_config = await find_erp_config(session, settings)
        if stored_config is None or stored_config.web_services_url != config.web_services_url:
            await save_erp_config(session, settings, config)
        # The demo company's dates move with today, so each start needs a full scan.
        await session.execute(delete(MirrorStatus))


async def wait_for_refresh(sessions: SessionFactory) -> None:
    while True:
        async with sessions() as session:
            if await session.scalar(select(MirrorStatus.last_refresh_at)):
                return
        await asyncio.sleep(POLL_INTERVAL_SECONDS)


def describe_phone_setup(environment: Environment) -> str:
    if environment.host == LOOPBACK_HOST:
        return "A phone cannot reach this address. For a phone, run `npm run dev:lan` instead."
    return (
        "For a phone on this network: scan the QR code with Expo Go for SDK 57, and sign in with\n"
        f"the server address IP:{environment.port}, where IP is the address in Expo's exp:// line."
    )


async def announce_start(
    sessions: SessionFactory, sage: SageStandIn, environment: Environment
) -> None:
    await wait_for_refresh(sessions)
    sage.is_ready = True
    lines = [
        "Orderlane is ready.",
        f"  Server address     http://localhost:{environment.port}",
        f"  Sage 100 stand-in  {sage.url}",
        f"  Received mail      {sage.url}/control/mail",
        *(
            f"  {login.role + ' login':19}{login.user_name} / {login.password}"
            for login in load_logins()
        ),
        describe_phone_setup(environment),
    ]
    print("\n".join(lines), flush=True)


async def serve(environment: Environment, settings: Settings, sage: SageStandIn) -> None:
    engine = create_database_engine(settings.database_url)
    sessions = create_session_factory(engine)
    await connect_stand_in(sessions, settings, sage)
    app = CORSMiddleware(
        create_app(settings),
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    config = uvicorn.Config(
        app, environment.host, environment.port, log_level="warning", timeout_graceful_shutdown=2
    )
    mail_sink = await start_mail_sink(sage.received_mail, settings.smtp_port)
    async with mail_sink, asyncio.TaskGroup() as group:
        tasks = [
            group.create_task(run_worker(settings)),
            group.create_task(announce_start(sessions, sage, environment)),
        ]
        # Uvicorn raises the signal again after its shutdown, which would skip the cleanup below.
        for signal_number in [signal.SIGINT, signal.SIGTERM]:
            signal.signal(signal_number, signal.SIG_IGN)
        await uvicorn.Server(config).serve()
        for task in tasks:
            task.cancel()
    await engine.dispose()


def main() -> None:
    logging.basicConfig(level=logging.WARNING)
    environment = Environment()
    require_free_ports(environment.port)
    state_directory = STATE_DIRECTORY / str(prepare_database(environment.database_url))
    settings = Settings(
        database_url=environment.database_url,
        secret_key=SecretStr("development-secret-key-for-test-logins"),
        signature_directory=state_directory / "signatures",
        smtp_host=LOOPBACK_HOST,
        smtp_port=environment.port + 2,
        smtp_security="none",
        smtp_user_name="",
        smtp_sender_address="orders@harborsupply.example",
    )
    company = load_company(environment.erp_dataset_directory)
    with (
        open_journal(company, state_directory / "sage100.jsonl"),
        run_sage_server(company, environment.port + 1) as sage,
    ):
        asyncio.run(serve(environment, settings, sage))


main()
