"""An administrator's changes to the ERP connection."""

from pydantic import SecretStr
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.audit.service import describe_changes, record_audit_event
from orderlane.config import Settings
from orderlane.erp.admin.schemas import ErpConnectionUpdate
from orderlane.erp.connection import (
    ErpConfig,
    ErpConnectionFields,
    decrypt_credential,
    save_erp_config,
)
from orderlane.erp.errors import ErpCredentialsRequiredError
from orderlane.erp.mirror.status import request_full_scan
from orderlane.erp.models import SINGLE_ROW_ID, ErpConnection
from orderlane.users.models import User


def resolve_password(
    settings: Settings, stored: ErpConnection | None, update: ErpConnectionUpdate
) -> SecretStr:
    """The stored password is never sent to an address other than the one it was entered for."""
    if update.password:
        return update.password
    if (
        stored is None
        or update.user_name != stored.user_name
        or update.web_services_url != stored.web_services_url
        or update.sdata_url not in ("", stored.sdata_url)
    ):
        raise ErpCredentialsRequiredError("password")
    return decrypt_credential(settings, stored.encrypted_password, "password")


def resolve_sql_url(
    settings: Settings, stored: ErpConnection | None, update: ErpConnectionUpdate
) -> SecretStr:
    if update.table_reader != "sql":
        return SecretStr("")
    if update.sql_url:
        return SecretStr(update.sql_url.get_secret_value().strip())
    if stored is None or stored.table_reader != "sql":
        raise ErpCredentialsRequiredError("sqlUrl")
    return decrypt_credential(settings, stored.encrypted_sql_url, "sqlUrl")


async def resolve_config(
    session: AsyncSession, settings: Settings, update: ErpConnectionUpdate
) -> ErpConfig:
    stored = await session.get(ErpConnection, SINGLE_ROW_ID)
    return ErpConfig(
        **update.model_dump(exclude={"password", "sql_url"}),
        password=resolve_password(settings, stored, update),
        sql_url=resolve_sql_url(settings, stored, update),
    )


async def change_connection(
    session: AsyncSession, settings: Settings, admin: User, update: ErpConnectionUpdate
) -> None:
    stored = await session.get(ErpConnection, SINGLE_ROW_ID, with_for_update=True)
    config = await resolve_config(session, settings, update)
    # `describe_changes` reads only the fields of its first argument, which has no secret.
    changes = describe_changes(ErpConnectionFields.model_validate(stored), config) if stored else {}
    await save_erp_config(session, settings, config)
    await request_full_scan(session)
    record_audit_event(session, admin, "erp_connection_updated", config.company_code, changes)
