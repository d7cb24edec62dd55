"""The ERP connection and the state of its mirror."""

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from orderlane.database import Base, JsonObject

SINGLE_ROW_ID = 1


class ErpConnection(Base):
    __tablename__ = "erp_connection"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    company_code: Mapped[str]
    web_services_url: Mapped[str]
    sdata_url: Mapped[str]
    table_reader: Mapped[str]
    user_name: Mapped[str]
    encrypted_password: Mapped[str]
    encrypted_sql_url: Mapped[str]
    idempotency_key_field: Mapped[str]
    refresh_interval_seconds: Mapped[int]
    full_scan_interval_minutes: Mapped[int]
    history_months: Mapped[int]


class MirrorStatus(Base):
    __tablename__ = "mirror_status"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    last_attempt_at: Mapped[datetime | None]
    last_refresh_at: Mapped[datetime | None]
    last_full_scan_at: Mapped[datetime | None]
    full_scan_requested_at: Mapped[datetime | None]
    price_scan_requested_at: Mapped[datetime | None]
    error_code: Mapped[str | None]
    error_text: Mapped[str | None]
    warnings: Mapped[list[JsonObject]] = mapped_column(default=list)
