"""What an administrator sends and receives about the ERP connection. No response has a secret."""

from datetime import datetime
from typing import Annotated, Literal, Self

from pydantic import (
    AfterValidator,
    Field,
    HttpUrl,
    SecretStr,
    StringConstraints,
    model_validator,
)

from orderlane.erp.connection import ErpConnectionFields
from orderlane.erp.datasets import MirrorWarning
from orderlane.error_codes import ErrorCode
from orderlane.schemas import ApiModel

MirrorState = Literal["not_configured", "loading", "ok", "failing", "stale"]
ErpService = Literal["webServices", "tables", "invoices"]


def normalize_service_url(text: str) -> str:
    """Default to https, and drop the `?wsdl` that an address copied from a browser has."""
    if not text:
        return ""
    url = HttpUrl(text if "://" in text else f"https://{text}")
    if url.username or url.password:
        raise ValueError("the address must not contain a user name or password")
    return str(url).partition("#")[0].partition("?")[0].rstrip("/")


TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=500)]
Identifier = Annotated[TrimmedText, StringConstraints(min_length=1)]


class ErpConnectionUpdate(ErpConnectionFields):
    """An empty `password` or `sql_url` keeps the stored one."""

    company_code: Annotated[Identifier, StringConstraints(to_upper=True, max_length=3)]
    web_services_url: Annotated[Identifier, AfterValidator(normalize_service_url)]
    sdata_url: Annotated[TrimmedText, AfterValidator(normalize_service_url)]
    user_name: Identifier
    idempotency_key_field: Annotated[
        TrimmedText, StringConstraints(pattern=r"^(Comment|UDF_[A-Z0-9_]+)$")
    ]
    refresh_interval_seconds: int = Field(ge=1, le=3600)
    full_scan_interval_minutes: int = Field(ge=1, le=1440)
    history_months: int = Field(ge=1, le=120)
    password: SecretStr
    sql_url: SecretStr

    @model_validator(mode="after")
    def require_sdata_url(self) -> Self:
        if self.table_reader == "sdata" and not self.sdata_url:
            raise ValueError("tableReader 'sdata' needs an sdataUrl")
        return self


class MirrorReport(ApiModel):
    state: MirrorState
    is_scan_pending: bool
    last_refresh_at: datetime | None
    last_full_scan_at: datetime | None
    error_code: ErrorCode | None
    error_text: str | None
    warnings: list[MirrorWarning]


class ErpConnectionReport(ApiModel):
    connection: ErpConnectionFields | None
    mirror: MirrorReport


class ErpServiceCheck(ApiModel):
    """`error_text` is null when the service works."""

    service: ErpService
    error_text: str | None
    warnings: list[MirrorWarning]
