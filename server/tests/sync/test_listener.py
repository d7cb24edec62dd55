import asyncio

from orderlane.sync.listener import run_revision_listener
from orderlane.sync.revisions import allocate_revision
from tests.timeouts import TIMEOUT_SECONDS


async def test_a_revision_wakes_only_the_push_that_waits_for_its_submission(session, settings):
    async with (
        asyncio.timeout(TIMEOUT_SECONDS),
        run_revision_listener(settings.database_url) as listener,
    ):
        with listener.subscribe() as connection_event:
            await connection_event.wait()
        with listener.subscribe({"A"}) as event_a, listener.subscribe({"B"}) as event_b:
            await allocate_revision(session, "A")
            await session.commit()
            await event_a.wait()

            assert not event_b.is_set()
