import asyncio
import json
import socket
from contextlib import AsyncExitStack, asynccontextmanager

import pytest
import uvicorn
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from orderlane.customers.models import Customer
from orderlane.main import create_app
from orderlane.sync.reset import reset_sync
from tests.sync.rows import save_row, save_rows
from tests.timeouts import TIMEOUT_SECONDS


@pytest.fixture
def socket_app(settings):
    """A second application, which shares only PostgreSQL with the one that serves pulls."""
    return create_app(settings.model_copy(update={"pending_count_interval_seconds": 0}))


@pytest.fixture
async def socket_url(socket_app):
    server = uvicorn.Server(uvicorn.Config(socket_app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        task = asyncio.create_task(server.serve([listening_socket]))
        yield f"ws://127.0.0.1:{listening_socket.getsockname()[1]}/ws"
        server.should_exit = True
        await task


def build_subscription(device):
    token = device.headers["Authorization"].removeprefix("Bearer ")
    return json.dumps({"token": token, "cursor": device.cursor})


@asynccontextmanager
async def subscribe(socket_url, message):
    async with asyncio.timeout(TIMEOUT_SECONDS), connect(socket_url, proxy=None) as websocket:
        await websocket.send(message)
        yield websocket


async def receive_other_count(websocket, previous_count):
    while (count := json.loads(await websocket.recv())["count"]) == previous_count:
        pass
    return count


async def receive_close_code(websocket):
    try:
        while True:
            await websocket.recv()
    except ConnectionClosed:
        return websocket.close_code


async def test_the_first_message_counts_the_changes_after_the_cursor(
    session, create_device, socket_url
):
    device = await create_device()
    await device.pull_all_pages()
    await save_rows(session, Customer, ["C100", "C200"])

    async with subscribe(socket_url, build_subscription(device)) as websocket:
        assert json.loads(await websocket.recv()) == {"type": "pending", "count": 2}


async def test_a_commit_sends_the_count_within_the_access_scope(session, create_device, socket_url):
    device = await create_device("portal", allowed_customer_ids=["C100"])
    await save_row(session, Customer, "C100")
    await device.pull_all_pages()

    async with subscribe(socket_url, build_subscription(device)) as websocket:
        await websocket.recv()
        await save_rows(session, Customer, ["C100", "C200", "C300"], name="Renamed")

        assert await receive_other_count(websocket, 0) == 1


async def test_revoking_the_session_closes_the_socket(session, create_device, socket_url):
    device = await create_device()

    async with subscribe(socket_url, build_subscription(device)) as websocket:
        await websocket.recv()
        await reset_sync(session)
        await session.commit()

        assert await receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    ("message", "expected_code"), [('{"token": "unknown"}', 4401), ("hello", 1008), (b"\x01", 1008)]
)
async def test_an_invalid_subscription_closes_the_socket(socket_url, message, expected_code):
    async with subscribe(socket_url, message) as websocket:
        assert await receive_close_code(websocket) == expected_code


async def test_idle_sockets_hold_no_pooled_connection(create_device, socket_url):
    message = build_subscription(await create_device())
    socket_count = 20  # The pool has 15 connections.

    async with AsyncExitStack() as stack:
        websockets = [
            await stack.enter_async_context(subscribe(socket_url, message))
            for _ in range(socket_count)
        ]

        assert {json.loads(await websocket.recv())["count"] for websocket in websockets} == {1}
