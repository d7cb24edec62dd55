"""Delivery to the SMTP server."""

from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import localtime

import aiosmtplib
from email_validator import EmailNotValidError, validate_email

from orderlane.config import Settings

TIMEOUT_SECONDS = 30


class TemporaryMailError(Exception):
    """A later attempt can succeed."""


class PermanentMailError(Exception):
    """No attempt can succeed."""


def parse_recipient(recipient: str) -> str:
    try:
        address = validate_email(recipient, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise PermanentMailError(f"confirmationEmail is not an address: {error}") from error
    return f"{address.local_part}@{address.ascii_domain}"


async def send_message(
    settings: Settings, message: EmailMessage, sender_name: str, recipient: str, message_key: str
) -> None:
    """`message_key` makes the Message-ID, by which a mailbox discards a repeated delivery."""
    if not settings.smtp_host:
        raise TemporaryMailError("SMTP_HOST is not set.")
    sender = Address(sender_name, addr_spec=settings.smtp_sender_address)
    message["From"] = sender
    message["To"] = parse_recipient(recipient)
    message["Date"] = localtime()
    message["Message-ID"] = f"<{message_key}@{sender.domain}>"
    try:
        await aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_user_name or None,
            password=settings.smtp_password.get_secret_value() or None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=TIMEOUT_SECONDS,
        )
    except aiosmtplib.SMTPRecipientsRefused as error:
        is_permanent = error.recipients[0].code >= 500
        raise (PermanentMailError if is_permanent else TemporaryMailError)(str(error)) from error
    except (aiosmtplib.SMTPException, OSError) as error:
        raise TemporaryMailError(str(error)) from error
