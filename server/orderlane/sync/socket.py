"""/ws: tells a device how many changes its next pull would bring."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from orderlane.auth.tokens import SessionExpiredError, authenticate_token
from orderlane.errors import ApiError
from orderlane.sync.cursor import decode_cursor
from orderlane.sync.schemas import PendingMessage, Subscription
from orderlane.sync.snapshot import open_snapshot
from orderlane.sync.tables import SYNCED_TABLES

SUBSCRIPTION_TIMEOUT_SECONDS = 10
# The token is checked, and the count sent again, at least this often.
HEARTBEAT_INTERVAL_SECONDS = 30
COUNT_PAUSE_SECONDS = 0.03
CLOSE_CODE_SESSION_EXPIRED = 4401

router = APIRouter()


async def count_pending_changes(websocket: WebSocket, subscription: Subscription) -> int:
    state = websocket.app.state
    # One revision wakes every socket. They run serially, with a pause, so that together they hold
    # one pooled connection and leave most of the process's time to pulls and pushes.
    async with state.pending_count_lock:
        await asyncio.sleep(COUNT_PAUSE_SECONDS)
        async with state.session_factory() as session:
            user = await authenticate_token(session, state.settings, subscription.token)
            snapshot = await open_snapshot(session, user.id, decode_cursor(subscription.cursor))
            return await snapshot.count_changes(SYNCED_TABLES)


async def send_pending_counts(websocket: WebSocket, subscription: Subscription) -> None:
    state = websocket.app.state
    with state.revision_listener.subscribe() as revision_committed:
        while True:
            revision_committed.clear()
            count = await count_pending_changes(websocket, subscription)
            await websocket.send_text(PendingMessage(count=count).model_dump_json())
            # A mirror refresh commits many revisions; the interval merges them into one count.
            await asyncio.sleep(state.settings.pending_count_interval_seconds)
            with suppress(TimeoutError):
                await asyncio.wait_for(revision_committed.wait(), HEARTBEAT_INTERVAL_SECONDS)


async def receive_subscription(websocket: WebSocket) -> Subscription:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return Subscription.model_validate_json(message.get("text") or "")


async def serve_subscription(websocket: WebSocket) -> None:
    """Send counts until the device disconnects, which it does when its cursor changes."""
    async with asyncio.timeout(SUBSCRIPTION_TIMEOUT_SECONDS):
        subscription = await receive_subscription(websocket)
    async with asyncio.TaskGroup() as tasks:
        sender = tasks.create_task(send_pending_counts(websocket, subscription))
        await websocket.receive()
        sender.cancel()


@router.websocket("/ws")
async def stream_pending_counts(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        await serve_subscription(websocket)
    except* WebSocketDisconnect:
        pass  # A disconnection is the normal end of a socket.
    except* SessionExpiredError:
        await websocket.close(CLOSE_CODE_SESSION_EXPIRED)
    except* (ApiError, ValidationError, TimeoutError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
    except* OperationalError:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
