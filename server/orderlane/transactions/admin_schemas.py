"""Submissions that need the office, and the actions that resolve them."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from orderlane.erp.client_types import RecordKind
from orderlane.field_types import SingleLineText
from orderlane.schemas import ApiModel, DecimalString
from orderlane.transactions.schemas import SubmissionRow

OpenSubmissionState = Literal["queued", "hold", "failed", "review"]
SubmissionAction = Literal["release", "retry", "link", "createNew", "cancel"]


class AdminSubmission(SubmissionRow):
    """`type` and `total` are null for an invalid record, and `total` also for a customer.

    `reserved_number` is the ERP number under which the record is, or was to be, created.
    `actions` lists what the submission's state allows. `signature_id` names a stored signature.
    """

    user_name: str
    customer_name: str
    type: RecordKind | None
    total: DecimalString | None
    reserved_number: str | None
    signature_id: UUID | None
    created_at: datetime
    actions: list[SubmissionAction]


class SubmissionCounts(ApiModel):
    queued: int = 0
    hold: int = 0
    failed: int = 0
    review: int = 0


class AdminSubmissionPage(ApiModel):
    """`counts` covers all pages and states. `next_offset` is null on the last page."""

    submissions: list[AdminSubmission]
    counts: SubmissionCounts
    next_offset: int | None


class SubmissionResolution(ApiModel):
    """`version` is the one that the administrator saw.

    `link` reads `erp_number`: a document's number, or a customer's id.
    """

    action: SubmissionAction
    version: int
    erp_number: SingleLineText | None = Field(default=None, max_length=30)
