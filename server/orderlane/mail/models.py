"""The outbox of confirmation e-mails."""

from datetime import datetime

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from orderlane.database import Base


class ConfirmationMail(Base):
    """`state` is queued, sent, failed or refused. A transaction has at most one row."""

    __tablename__ = "confirmation_mails"

    submission_id: Mapped[str] = mapped_column(ForeignKey("submissions.id"), primary_key=True)
    document_id: Mapped[str]
    recipient: Mapped[str]
    language: Mapped[str]
    state: Mapped[str] = mapped_column(default="queued", index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    retry_at: Mapped[datetime] = mapped_column(server_default=func.now())
    error_text: Mapped[str | None]
