"""Sign-in sessions and failed attempts."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from orderlane.database import Base


class AuthSession(Base):
    """A token is valid only while its row exists."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    device_name: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class FailedAttempt(Base):
    """A wrong password. The user name is a keyed hash, because people type passwords there."""

    __tablename__ = "failed_attempts"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    user_name_hash: Mapped[str] = mapped_column(index=True)
    client_address: Mapped[str] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
