"""The audit log. Rows are only ever inserted."""

from datetime import datetime

from sqlalchemy import BigInteger, func
from sqlalchemy.orm import Mapped, mapped_column

from orderlane.database import Base, JsonObject


class AuditEvent(Base):
    __tablename__ = "audit_events"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    actor_user_name: Mapped[str | None]
    action: Mapped[str]
    subject: Mapped[str]
    details: Mapped[JsonObject]
