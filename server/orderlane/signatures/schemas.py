"""Signature uploads."""

from typing import Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import AwareDatetime, Field, model_validator

from orderlane.field_types import BoundedDecimal, SingleLineText
from orderlane.schemas import ApiModel
from orderlane.transactions.schemas import TransactionType


class SignatureFields(ApiModel):
    """`customer_id` is an ERP customer's id or a pending customer's `local_id`."""

    signer: SingleLineText = Field(min_length=1, max_length=200)
    signed_at: AwareDatetime
    signed_total: BoundedDecimal
    customer_id: str = Field(max_length=100)
    transaction_local_id: UUID | None = None
    order_number: str | None = Field(default=None, max_length=100)


class SignatureUpload(SignatureFields):
    """Has either `transaction_local_id` or the `order_number` of an open order."""

    image: UploadFile

    @model_validator(mode="after")
    def require_one_subject(self) -> Self:
        if (self.transaction_local_id is None) == (self.order_number is None):
            raise ValueError("exactly one of transactionLocalId and orderNumber is required")
        return self


class SignatureRow(SignatureFields):
    id: UUID


class AdminSignature(SignatureRow):
    """`erp_number` is that of the signed open order, or of the transaction once it is booked.

    `transaction_type` is null for an open order, and when no submission names the signature.
    """

    user_name: str
    customer_name: str
    erp_number: str | None
    transaction_type: TransactionType | None


class AdminSignatureDetail(AdminSignature):
    png_base64: str


class AdminSignaturePage(ApiModel):
    """`next_offset` is null on the last page."""

    signatures: list[AdminSignature]
    next_offset: int | None
