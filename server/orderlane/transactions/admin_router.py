"""The routes under /admin/submissions."""

from typing import Annotated

from fastapi import APIRouter, Query

from orderlane.auth.dependencies import CurrentAdmin
from orderlane.database import DatabaseSession
from orderlane.dependencies import AppSettings
from orderlane.transactions.admin_queries import load_submission_page, load_submissions
from orderlane.transactions.admin_schemas import (
    AdminSubmission,
    AdminSubmissionPage,
    OpenSubmissionState,
    SubmissionResolution,
)
from orderlane.transactions.models import Submission
from orderlane.transactions.resolution import apply_resolution

router = APIRouter(prefix="/admin/submissions", tags=["admin"])


@router.get("")
async def list_submissions(
    _: CurrentAdmin,
    session: DatabaseSession,
    states: Annotated[list[OpenSubmissionState], Query(alias="state", default_factory=list)],
    offset: Annotated[int, Query(ge=0, lt=2**31)] = 0,
) -> AdminSubmissionPage:
    return await load_submission_page(session, states, offset)


@router.post("/{submission_id}/resolve")
async def resolve_submission(
    submission_id: str,
    resolution: SubmissionResolution,
    admin: CurrentAdmin,
    session: DatabaseSession,
    settings: AppSettings,
) -> AdminSubmission:
    await apply_resolution(session, settings, admin, submission_id, resolution)
    [submission] = await load_submissions(session, Submission.id == submission_id)
    await session.commit()
    return submission
