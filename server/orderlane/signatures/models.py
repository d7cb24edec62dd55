"""Captured signatures. The images are files in `SIGNATURE_DIRECTORY`."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from orderlane.database import Base


class Signature(Base):
    __tablename__ = "signatures"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    customer_id: Mapped[str]
    transaction_local_id: Mapped[UUID | None]
    order_number: Mapped[str | None]
    signer: Mapped[str]
    signed_at: Mapped[datetime] = mapped_column(index=True)
    signed_total: Mapped[Decimal]
    image_sha256: Mapped[str]
