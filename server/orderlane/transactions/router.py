"""The routes by which a device writes."""

from fastapi import APIRouter

from orderlane.auth.dependencies import CurrentUser
from orderlane.database import DatabaseSession
from orderlane.dependencies import AppSettings
from orderlane.transactions.push import store_push, wait_for_results
from orderlane.transactions.schemas import PushRequest, PushResponse

router = APIRouter(tags=["transactions"])


@router.post("/sync/push")
async def push_changes(
    request: PushRequest, session: DatabaseSession, user: CurrentUser, settings: AppSettings
) -> PushResponse:
    results = await store_push(session, user, request)
    await session.commit()
    return PushResponse(
        results=await wait_for_results(session, results, settings.push_timeout_seconds)
    )
