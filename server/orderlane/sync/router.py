"""The pull route."""

from fastapi import APIRouter, Request, Response

from orderlane.auth.dependencies import CurrentUser
from orderlane.database import DatabaseSession
from orderlane.dependencies import AppSettings
from orderlane.sync.pull import expand_rows
from orderlane.sync.read_ahead import PageRequest, ReadAheadCache
from orderlane.sync.schemas import PullResponse, PullScope

router = APIRouter(tags=["sync"])


@router.get("/sync/pull", response_model=PullResponse)
async def pull_changes(
    request: Request,
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    since: str | None = None,
    scope: PullScope = "all",
    compact: bool = False,
) -> Response:
    # The connection that checked the token returns to the pool before the page takes one.
    await session.commit()
    cache: ReadAheadCache = request.app.state.read_ahead_cache
    page_request = PageRequest(user.id, user.revision, since, scope)
    page = await cache.load_page(page_request, settings.pull_page_size)
    body = page.body if compact else expand_rows(page.body)
    return Response(body, media_type="application/json", headers={"Cache-Control": "no-store"})
