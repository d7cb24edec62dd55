"""The upload and download of signatures."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response

from orderlane.auth.dependencies import CurrentUser
from orderlane.database import DatabaseSession
from orderlane.dependencies import AppSettings
from orderlane.signatures.schemas import SignatureRow, SignatureUpload
from orderlane.signatures.service import load_signature_image, store_signature

router = APIRouter(prefix="/signatures", tags=["signatures"])

IMAGE_HEADERS = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}


@router.put("/{signature_id}")
async def upload_signature(
    signature_id: UUID,
    upload: Annotated[SignatureUpload, Form(media_type="multipart/form-data")],
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
) -> SignatureRow:
    row = await store_signature(session, settings.signature_directory, user, signature_id, upload)
    await session.commit()
    return row


@router.get(
    "/{signature_id}", response_class=Response, responses={200: {"content": {"image/png": {}}}}
)
async def download_signature(
    signature_id: UUID, session: DatabaseSession, user: CurrentUser, settings: AppSettings
) -> Response:
    content = await load_signature_image(session, settings.signature_directory, user, signature_id)
    return Response(content, headers=IMAGE_HEADERS, media_type="image/png")
