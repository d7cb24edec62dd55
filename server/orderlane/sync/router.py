"""The pull route."""

from fastapi import APIRouter, Response

from orderlane.auth.dependencies import CurrentUser
from orderlane.database import DatabaseSession
from orderlane.dependencies import AppSettings
from orderlane.sync.cursor import decode_cursor
from orderlane.sync.pull import pull_page
from orderlane.sync.schemas import PullResponse, PullScope

router = APIRouter(tags=["sync"])


@router.get("/sync/pull", response_model=PullResponse)
async def pull_changes(
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    since: str | None = None,
    scope: PullScope = "all",
) -> Response:
    body = await pull_page(session, user, decode_cursor(since), scope, settings.pull_page_size)
    return Response(body, media_type="application/json", headers={"Cache-Control": "no-store"})
