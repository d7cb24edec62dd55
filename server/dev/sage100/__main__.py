"""Run the Sage 100 stand-in by itself: `python -m dev.sage100 --port 8001`."""

import signal
from pathlib import Path
from threading import Event
from typing import Annotated

import typer

from dev.sage100.dataset import load_company
from dev.sage100.protocol import COMPANY_CODE, PASSWORD, USER_NAME
from dev.sage100.server import run_sage_server
from dev.sage100.soap import SERVICE_PATH


def serve_stand_in(
    port: int = 8001,
    dataset_directory: Annotated[Path | None, typer.Option(envvar="ERP_DATASET_DIRECTORY")] = None,
) -> None:
    stop_event = Event()
    for signal_number in [signal.SIGINT, signal.SIGTERM]:
        signal.signal(signal_number, lambda *_: stop_event.set())
    with run_sage_server(load_company(dataset_directory), port) as sage:
        sage.is_ready = True
        typer.echo(f"SData: {sage.url}\nWeb services: {sage.url}{SERVICE_PATH}")
        typer.echo(f"Company: {COMPANY_CODE}, user: {USER_NAME}, password: {PASSWORD}")
        stop_event.wait()


typer.run(serve_stand_in)
