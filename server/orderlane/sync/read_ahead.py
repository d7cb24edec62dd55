"""Builds a long pull's next page while the device still receives and stores the previous one."""

import asyncio
from dataclasses import dataclass, field
from typing import NamedTuple

from orderlane.database import SessionFactory
from orderlane.sync.cursor import decode_cursor
from orderlane.sync.pull import SerializedPage, pull_page
from orderlane.sync.schemas import PullScope

MAX_PAGE_COUNT = 8
RETENTION_SECONDS = 30


class PageRequest(NamedTuple):
    """`user_revision` keeps a page from being sent after a change of the user's access."""

    user_id: str
    user_revision: int
    since: str | None
    scope: PullScope


@dataclass
class ReadAheadCache:
    """A page is valid with its own cursor however late it is sent, as on a slow network."""

    session_factory: SessionFactory
    tasks: dict[PageRequest, asyncio.Task[SerializedPage]] = field(default_factory=dict)

    async def load_page(self, request: PageRequest, page_size: int) -> SerializedPage:
        task = self.tasks.pop(request, None)
        page = await task if task else None
        # A last page is always read now, so that a pull ends with current data.
        if page is None or not page.metadata.has_more:
            page = await self.read_page(request, page_size)
        if page.metadata.remaining_count > page_size:
            self.start_reading(request._replace(since=page.metadata.cursor), page_size)
        return page

    async def read_page(self, request: PageRequest, page_size: int) -> SerializedPage:
        cursor = decode_cursor(request.since)
        async with self.session_factory() as session:
            return await pull_page(session, request.user_id, cursor, request.scope, page_size)

    def start_reading(self, request: PageRequest, page_size: int) -> None:
        if request not in self.tasks and len(self.tasks) < MAX_PAGE_COUNT:
            self.tasks[request] = asyncio.create_task(self.read_page(request, page_size))
            asyncio.get_running_loop().call_later(RETENTION_SECONDS, self.tasks.pop, request, None)

    async def close(self) -> None:
        """Wait for the reads that still hold a connection."""
        await asyncio.gather(*self.tasks.values(), return_exceptions=True)
