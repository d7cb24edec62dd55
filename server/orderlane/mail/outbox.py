"""Confirmation e-mails are queued with a booking, and sent by the worker."""

import logging
from datetime import UTC, datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from orderlane.advisory_locks import open_locked_session
from orderlane.audit.service import record_audit_event
from orderlane.company.schemas import CompanySettingsRow
from orderlane.company.service import load_company_settings
from orderlane.config import Settings
from orderlane.customers.models import Customer, ShipTo
from orderlane.documents.models import Document
from orderlane.documents.schemas import DocumentRow
from orderlane.mail.confirmation import Confirmation, collapse_whitespace, render_confirmation
from orderlane.mail.models import ConfirmationMail
from orderlane.mail.smtp import PermanentMailError, TemporaryMailError, send_message
from orderlane.transactions.models import Submission

logger = logging.getLogger(__name__)

# The delay doubles from one minute, so the attempts span about three days.
MAX_ATTEMPT_COUNT = 13


async def queue_confirmation(
    session: AsyncSession, submission: Submission, document_id: str
) -> None:
    """Add the e-mail that `submission` asks for, to commit together with its booking."""
    if recipient := submission.payload["confirmationEmail"]:
        is_allowed = (await load_company_settings(session)).allow_print_email
        session.add(
            ConfirmationMail(
                submission_id=submission.id,
                document_id=document_id,
                recipient=recipient,
                language=submission.payload["language"],
                state="queued" if is_allowed else "refused",
            )
        )


async def load_confirmation(
    session: AsyncSession, mail: ConfirmationMail, company: CompanySettingsRow
) -> Confirmation:
    # Tombstones count, because the office can complete an order before its e-mail is sent.
    document = await session.get_one(Document, mail.document_id)
    customer = await session.get_one(Customer, document.customer_id)
    ship_to = await session.scalar(
        select(ShipTo).filter_by(customer_id=customer.id, code=document.ship_to_code)
    )
    address_parts = [ship_to.name, ship_to.address1, ship_to.city] if ship_to else []
    return Confirmation(
        language=mail.language,
        company=company,
        document=DocumentRow.model_validate(document),
        customer_name=customer.name,
        ship_to_address=", ".join(filter(None, address_parts)),
    )


async def attempt_delivery(
    session: AsyncSession, settings: Settings, mail: ConfirmationMail
) -> None:
    company = await load_company_settings(session)
    if not company.allow_print_email:
        mail.state = "refused"
        return
    # The backoff commits first, so that a message that raises does not block the ones behind it.
    mail.retry_at = datetime.now(UTC) + timedelta(minutes=2**mail.attempt_count)
    mail.attempt_count += 1
    await session.commit()
    confirmation = await load_confirmation(session, mail, company)
    message = render_confirmation(confirmation)
    sender_name = collapse_whitespace(company.name)
    try:
        await send_message(settings, message, sender_name, mail.recipient, mail.submission_id)
    except (PermanentMailError, TemporaryMailError) as error:
        logger.warning("The confirmation of %s was not sent: %s", mail.document_id, error)
        mail.error_text = str(error)
        if isinstance(error, PermanentMailError) or mail.attempt_count >= MAX_ATTEMPT_COUNT:
            mail.state = "failed"
            details = {"recipient": mail.recipient, "reason": mail.error_text}
            record_audit_event(
                session, None, "confirmation_failed", confirmation.document.number, details
            )
    else:
        mail.state, mail.error_text = "sent", None


async def find_due_mail(session: AsyncSession) -> ConfirmationMail | None:
    return await session.scalar(
        select(ConfirmationMail)
        .where(ConfirmationMail.state == "queued", ConfirmationMail.retry_at <= func.now())
        .order_by(ConfirmationMail.retry_at)
        .limit(1)
    )


async def send_due_confirmations(engine: AsyncEngine, settings: Settings) -> None:
    """An advisory lock admits one worker at a time, so that no two send the same e-mail."""
    try:
        async with open_locked_session(engine, "confirmation_mail") as session:
            while session and (mail := await find_due_mail(session)):
                await attempt_delivery(session, settings, mail)
                await session.commit()
    except OperationalError as error:
        logger.warning("Confirmation e-mails stay queued: %s", error.orig)
