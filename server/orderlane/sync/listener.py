"""One LISTEN connection per process, shared by all of its sockets."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager

import psycopg
from sqlalchemy import make_url

from orderlane.database import CONNECT_TIMEOUT_SECONDS
from orderlane.sync.revisions import REVISION_CHANNEL

RECONNECT_DELAY_SECONDS = 5

logger = logging.getLogger(__name__)


class RevisionListener:
    def __init__(self, database_url: str) -> None:
        url = make_url(database_url).set(drivername="postgresql")
        self._connection_string = url.render_as_string(hide_password=False)
        self._events: dict[asyncio.Event, set[str] | None] = {}

    @contextmanager
    def subscribe(self, submission_ids: set[str] | None = None) -> Iterator[asyncio.Event]:
        """Yield an event that any process's revision sets, or only one of `submission_ids`."""
        event = asyncio.Event()
        self._events[event] = submission_ids
        try:
            yield event
        finally:
            del self._events[event]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._forward_notifications()
            except psycopg.OperationalError as error:
                logger.warning("The LISTEN connection failed: %s", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_string, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        ) as connection:
            await connection.execute(f"LISTEN {REVISION_CHANNEL}")
            # Revisions that committed while no connection was listening sent no notification.
            for event in self._events:
                event.set()
            async for notification in connection.notifies():
                self._notify_subscribers(notification.payload)

    def _notify_subscribers(self, submission_id: str) -> None:
        for event, submission_ids in self._events.items():
            if submission_ids is None or submission_id in submission_ids:
                event.set()


@asynccontextmanager
async def run_revision_listener(database_url: str) -> AsyncIterator[RevisionListener]:
    listener = RevisionListener(database_url)
    task = asyncio.create_task(listener.listen_forever())
    try:
        yield listener
    finally:
        task.cancel()
        await asyncio.wait([task])
