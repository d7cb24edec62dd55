"""An SMTP server that keeps each message in memory and delivers none."""

import asyncio
from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session


@dataclass
class MailSink:
    messages: list[dict[str, str]]

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802 - aiosmtpd's hook name
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        bodies = {
            part.get_content_type(): part.get_content()
            for part in message.walk()
            if part.get_content_maintype() == "text"
        }
        self.messages.append(
            {
                "from": str(message["From"]),
                "to": ", ".join(envelope.rcpt_tos),
                "subject": str(message["Subject"]),
                "text": bodies.get("text/plain", ""),
                "html": bodies.get("text/html", ""),
            }
        )
        return "250 OK"


async def start_mail_sink(messages: list[dict[str, str]], port: int = 0) -> asyncio.Server:
    """Append received mail to `messages`. Port 0 selects a free port."""
    return await asyncio.get_running_loop().create_server(
        lambda: SMTP(MailSink(messages), hostname="localhost"), "127.0.0.1", port
    )
