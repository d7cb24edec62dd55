"""Signatures are immutable, and visible within their customer's access scope."""

import re
from hashlib import sha256
from http import HTTPStatus
from pathlib import Path
from uuid import UUID

from sqlalchemy import and_, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError, NotFoundError
from orderlane.signatures.images import (
    build_image_path,
    read_image,
    require_valid_image,
    write_image,
)
from orderlane.signatures.models import Signature
from orderlane.signatures.schemas import SignatureRow, SignatureUpload
from orderlane.transactions.models import Submission
from orderlane.users.access import build_customer_filter, require_customer, require_permission
from orderlane.users.models import User

LOCAL_ID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")


async def require_upload_access(session: AsyncSession, user: User, upload: SignatureUpload) -> None:
    if upload.order_number is not None:
        require_permission(user, "view_orders")
    if LOCAL_ID_PATTERN.fullmatch(upload.customer_id):
        # A signature can arrive before the pending customer that it belongs to.
        submission = await session.get(Submission, upload.customer_id)
        if submission is None or submission.user_id == user.id:
            require_permission(user, "create_customer")
            return
    await require_customer(session, user, upload.customer_id)


async def store_signature(
    session: AsyncSession, directory: Path, user: User, signature_id: UUID, upload: SignatureUpload
) -> SignatureRow:
    """Store a signature, or confirm a repeated upload of the same one."""
    await require_upload_access(session, user, upload)
    content = await upload.image.read()
    require_valid_image(content)
    # The device replaces a pending customer's id between two uploads, so it is not compared.
    immutable_values = {
        **upload.model_dump(exclude={"image", "customer_id"}),
        "user_id": user.id,
        "image_sha256": sha256(content).hexdigest(),
    }
    await session.execute(
        insert(Signature)
        .values(id=signature_id, customer_id=upload.customer_id, **immutable_values)
        .on_conflict_do_nothing()
    )
    stored = await session.scalar(select(Signature).filter_by(id=signature_id, **immutable_values))
    if stored is None:
        raise ApiError(
            HTTPStatus.CONFLICT,
            ErrorCode.SIGNATURE_CONFLICT,
            f"Signature {signature_id} is already stored with different content.",
        )
    await write_image(build_image_path(directory, signature_id), content)
    return SignatureRow.model_validate(stored)


async def load_signature_image(
    session: AsyncSession, directory: Path, user: User, signature_id: UUID
) -> bytes:
    """Return the PNG file. An unknown id and one outside the access scope fail alike."""
    require_permission(user, "view_orders")
    customer_id = func.coalesce(Submission.customer_id, Signature.customer_id)
    is_own_pending_customer = and_(Submission.user_id == user.id, Submission.state != "synced")
    visible_id = await session.scalar(
        select(Signature.id)
        .outerjoin(
            Submission, and_(Submission.id == Signature.customer_id, Submission.kind == "customer")
        )
        .where(
            Signature.id == signature_id,
            or_(build_customer_filter(user, customer_id), is_own_pending_customer),
        )
    )
    if visible_id is None:
        raise NotFoundError(f"Signature {signature_id} does not exist.")
    return await read_image(build_image_path(directory, signature_id))
