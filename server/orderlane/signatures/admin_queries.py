"""The administrator's view of every stored signature."""

from base64 import b64encode
from pathlib import Path
from uuid import UUID

from sqlalchemy import Text, and_, cast, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from orderlane.customers.models import Customer
from orderlane.errors import NotFoundError
from orderlane.signatures.images import build_image_path, read_image
from orderlane.signatures.models import Signature
from orderlane.signatures.schemas import AdminSignature, AdminSignatureDetail, AdminSignaturePage
from orderlane.transactions.models import Submission
from orderlane.users.models import User
from orderlane.users.queries import fold_text

PAGE_SIZE = 100

NEW_CUSTOMER = aliased(Submission)
CUSTOMER_NAME = func.coalesce(
    Customer.name, NEW_CUSTOMER.payload["name"].as_string(), Signature.customer_id
)
ERP_NUMBER = func.coalesce(Signature.order_number, Submission.erp_number)
# A signature that a later version of its transaction replaced belongs to no submission.
IS_SIGNED_SUBMISSION = and_(
    Submission.id == cast(Signature.transaction_local_id, Text),
    Submission.payload["signatureId"].as_string() == cast(Signature.id, Text),
)
SIGNATURE_QUERY = (
    select(
        Signature.__table__,
        User.name.label("user_name"),
        CUSTOMER_NAME.label("customer_name"),
        ERP_NUMBER.label("erp_number"),
        Submission.payload["type"].as_string().label("transaction_type"),
    )
    .join(User, User.id == Signature.user_id)
    .outerjoin(Customer, Customer.id == Signature.customer_id)
    .outerjoin(NEW_CUSTOMER, NEW_CUSTOMER.id == Signature.customer_id)
    .outerjoin(Submission, IS_SIGNED_SUBMISSION)
)


async def load_signature_page(
    session: AsyncSession, search: str, offset: int
) -> AdminSignaturePage:
    """Return the newest signatures whose customer, signer and number have each word of `search`."""
    searched_text = fold_text(func.concat_ws(" ", CUSTOMER_NAME, Signature.signer, ERP_NUMBER))
    rows = await session.execute(
        SIGNATURE_QUERY.where(
            *(func.strpos(searched_text, fold_text(literal(word))) > 0 for word in search.split())
        )
        .order_by(Signature.signed_at.desc(), Signature.id)
        .offset(offset)
        .limit(PAGE_SIZE + 1)
    )
    signatures = [AdminSignature.model_validate(row) for row in rows]
    return AdminSignaturePage(
        signatures=signatures[:PAGE_SIZE],
        next_offset=offset + PAGE_SIZE if len(signatures) > PAGE_SIZE else None,
    )


async def load_signature_detail(
    session: AsyncSession, directory: Path, signature_id: UUID
) -> AdminSignatureDetail:
    row = (await session.execute(SIGNATURE_QUERY.where(Signature.id == signature_id))).first()
    if row is None:
        raise NotFoundError(f"Signature {signature_id} does not exist.")
    image = await read_image(build_image_path(directory, signature_id))
    return AdminSignatureDetail(
        **AdminSignature.model_validate(row).model_dump(), png_base64=b64encode(image).decode()
    )
