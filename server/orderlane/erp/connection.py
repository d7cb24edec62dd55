"""The stored ERP connection, with its credentials decrypted."""

from http import HTTPStatus
from typing import Literal

from cryptography.fernet import InvalidToken
from pydantic import Field, SecretStr
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.config import Settings
from orderlane.encryption import decrypt_text, encrypt_text
from orderlane.erp.errors import ErpCredentialsRequiredError
from orderlane.erp.models import SINGLE_ROW_ID, ErpConnection
from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError
from orderlane.schemas import ApiModel


class ErpConnectionFields(ApiModel):
    """`sdata_url` is the provider's base address, or empty on a site without SData."""

    company_code: str
    web_services_url: str
    sdata_url: str
    table_reader: Literal["sdata", "sql"] = "sdata"
    user_name: str
    idempotency_key_field: str = "Comment"
    refresh_interval_seconds: int = Field(default=60, ge=1)
    full_scan_interval_minutes: int = Field(default=60, ge=1)
    history_months: int = Field(default=13, ge=1)


class ErpConfig(ErpConnectionFields):
    password: SecretStr
    sql_url: SecretStr = SecretStr("")


def decrypt_credential(settings: Settings, ciphertext: str, field: str) -> SecretStr:
    try:
        return SecretStr(decrypt_text(settings, ciphertext))
    except InvalidToken:
        raise ErpCredentialsRequiredError(field) from None


async def find_erp_config(session: AsyncSession, settings: Settings) -> ErpConfig | None:
    stored = await session.get(ErpConnection, SINGLE_ROW_ID, populate_existing=True)
    if stored is None:
        return None
    return ErpConfig(
        **ErpConnectionFields.model_validate(stored).model_dump(),
        password=decrypt_credential(settings, stored.encrypted_password, "password"),
        sql_url=decrypt_credential(settings, stored.encrypted_sql_url, "sqlUrl"),
    )


async def require_erp_config(session: AsyncSession, settings: Settings) -> ErpConfig:
    config = await find_erp_config(session, settings)
    if config is None:
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            ErrorCode.ERP_NOT_CONFIGURED,
            "No ERP connection is stored.",
        )
    return config


async def save_erp_config(session: AsyncSession, settings: Settings, config: ErpConfig) -> None:
    await session.merge(
        ErpConnection(
            id=SINGLE_ROW_ID,
            **config.model_dump(exclude={"password", "sql_url"}),
            encrypted_password=encrypt_text(settings, config.password.get_secret_value()),
            encrypted_sql_url=encrypt_text(settings, config.sql_url.get_secret_value()),
        )
    )
