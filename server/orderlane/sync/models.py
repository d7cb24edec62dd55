"""The revision counter and the columns that every synced table has."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Index, Text, false
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from orderlane.database import Base


class SyncState(Base):
    """The single row whose lock orders all writes to synced tables."""

    __tablename__ = "sync_state"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    database_id: Mapped[UUID]
    revision: Mapped[int] = mapped_column(BigInteger)
    reset_at: Mapped[datetime | None]


class SyncedModel(Base):
    """A table that devices pull.

    A deleted row stays as a tombstone with `is_deleted` set, so that the access filter of live
    rows also applies to deletions. The id of a customer's row starts with the customer's id: a
    row that moves to another customer is a deletion and an insertion.
    """

    __abstract__ = True

    # The "C" collation orders ids by code point, as SQLite does.
    id: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True, sort_order=-1)
    revision: Mapped[int] = mapped_column(BigInteger)
    is_deleted: Mapped[bool] = mapped_column(server_default=false())

    @declared_attr.directive
    def __table_args__(cls) -> tuple[Any, ...]:  # noqa: N805 - SQLAlchemy passes the class
        return (Index(None, "revision", "id"),)
