"""The routes under /admin/signatures."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from orderlane.auth.dependencies import CurrentAdmin
from orderlane.database import DatabaseSession
from orderlane.dependencies import AppSettings
from orderlane.field_types import SingleLineText
from orderlane.signatures.admin_queries import load_signature_detail, load_signature_page
from orderlane.signatures.schemas import AdminSignatureDetail, AdminSignaturePage

router = APIRouter(prefix="/admin/signatures", tags=["admin"])


@router.get("")
async def list_signatures(
    _: CurrentAdmin,
    session: DatabaseSession,
    search: Annotated[SingleLineText, Query(max_length=100)] = "",
    offset: Annotated[int, Query(ge=0, lt=2**31)] = 0,
) -> AdminSignaturePage:
    return await load_signature_page(session, search, offset)


@router.get("/{signature_id}")
async def get_signature(
    signature_id: UUID, _: CurrentAdmin, session: DatabaseSession, settings: AppSettings
) -> AdminSignatureDetail:
    return await load_signature_detail(session, settings.signature_directory, signature_id)
