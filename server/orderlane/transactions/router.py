"""The routes by which a device writes."""

import asyncio

from fastapi import APIRouter, Request

from orderlane.auth.dependencies import CurrentUser
from orderlane.database import DatabaseSession
from orderlane.dependencies import AppSettings
from orderlane.transactions.push import store_push, wait_for_results
from orderlane.transactions.recalculation import preview_draft
from orderlane.transactions.schemas import (
    PushRequest,
    PushResponse,
    Recalculation,
    TransactionContent,
)

router = APIRouter(tags=["transactions"])


@router.post("/sync/push")
async def push_changes(
    push: PushRequest,
    request: Request,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
) -> PushResponse:
    # The time spent on the revision lock counts, so that the answer precedes the app's timeout.
    deadline = asyncio.get_running_loop().time() + settings.push_timeout_seconds
    results = await store_push(session, user, push)
    await session.commit()
    listener = request.app.state.revision_listener
    results = await wait_for_results(session, listener, results, deadline)
    return PushResponse(results=results)


@router.post("/transactions/recalc")
async def recalculate_transaction(
    draft: TransactionContent, session: DatabaseSession, user: CurrentUser, settings: AppSettings
) -> Recalculation:
    return await preview_draft(session, settings, user, draft)
