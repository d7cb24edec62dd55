"""Ends a review by naming the ERP record that a submission created."""

import re

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.config import Settings
from orderlane.erp.client import open_erp_client
from orderlane.erp.client_types import ErpRecord
from orderlane.erp.connection import require_erp_config
from orderlane.erp.ids import split_id
from orderlane.error_codes import ErrorCode
from orderlane.transactions.attempts import get_record_kind
from orderlane.transactions.completion import complete_submission
from orderlane.transactions.errors import SubmissionError
from orderlane.transactions.models import Submission

NUMBER_LENGTH = 7


async def link_submission(
    session: AsyncSession, settings: Settings, submission: Submission, typed_number: str
) -> None:
    number = normalize_erp_number(submission, typed_number)
    config = await require_erp_config(session, settings)
    async with open_erp_client(config) as erp:
        record = await erp.find_record(get_record_kind(submission), number) if number else None
    if record is None or not is_possible_match(submission, record):
        raise SubmissionError(
            ErrorCode.ERP_RECORD_NOT_FOUND,
            f"The ERP has no {get_record_kind(submission)} {number!r} for this customer.",
            {"erpNumber": number},
        )
    if await belongs_to_other_submission(session, submission, record):
        raise SubmissionError(
            ErrorCode.ERP_RECORD_ALREADY_LINKED,
            f"The ERP record {number!r} belongs to another submission.",
            {"erpNumber": number},
        )
    await complete_submission(session, config, submission, record)


def normalize_erp_number(submission: Submission, typed_number: str) -> str:
    """A customer's number without a division takes that of its salesperson, as in a create."""
    number = typed_number.lstrip("# ").upper()
    if submission.kind != "customer":
        return pad_number(number)
    has_division = re.match(r"\d\d-", number)
    division, _ = split_id(number if has_division else submission.payload["salespersonCode"])
    return f"{division}-{pad_number(number.removeprefix(f'{division}-'))}"


def pad_number(number: str) -> str:
    """The ERP pads a numeric number with zeros."""
    return number.zfill(NUMBER_LENGTH) if number.isdecimal() else number


def is_possible_match(submission: Submission, record: ErpRecord) -> bool:
    """The office can have turned a quote into an order."""
    kind = get_record_kind(submission)
    if kind == "customer":
        return True
    is_same_kind = record.kind == kind or (kind, record.kind) == ("quote", "order")
    return is_same_kind and record.customer_id == submission.approved_payload["customerId"]


async def belongs_to_other_submission(
    session: AsyncSession, submission: Submission, record: ErpRecord
) -> bool:
    """A converted quote rightly has the key and the number of the quote's own submission."""
    if record.number == submission.payload.get("quoteNumber"):
        return False
    if record.local_id is not None:
        return record.local_id != submission.id
    linked_submissions = await session.scalars(
        select(Submission).where(
            Submission.customer_id == record.customer_id, Submission.erp_number == record.number
        )
    )
    return any(
        get_record_kind(other) == get_record_kind(submission) for other in linked_submissions
    )
