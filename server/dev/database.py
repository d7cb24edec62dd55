"""The development database and its seed rows."""

from pathlib import Path
from uuid import UUID

import psycopg
from psycopg import sql
from pydantic import TypeAdapter
from sqlalchemy import make_url, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.sage100.company import Company, Row
from orderlane.auth.passwords import hash_password
from orderlane.company.schemas import CompanySettingsFields
from orderlane.company.service import save_company_settings
from orderlane.config import Settings
from orderlane.database import CONNECT_TIMEOUT_SECONDS
from orderlane.migrate import migrate_database
from orderlane.schemas import ApiModel
from orderlane.users.models import User
from orderlane.users.permissions import Role
from orderlane.users.service import add_user

LOGINS_PATH = Path(__file__).parents[2] / "dev" / "logins.json"
NAMES = {"rep": "Dana Reyes", "portal": "Luis Ortega", "admin": "Morgan Lee"}


class Login(ApiModel):
    role: Role
    user_name: str
    password: str


def load_logins() -> list[Login]:
    return TypeAdapter(list[Login]).validate_json(LOGINS_PATH.read_bytes())


def prepare_database(database_url: str) -> UUID:
    """Create the database if it is missing, migrate it, and return its `database_id`."""
    url = make_url(database_url)
    server_url = url.set(database="postgres").render_as_string(hide_password=False)
    try:
        with psycopg.connect(
            server_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        ) as connection:
            query = "SELECT FROM pg_database WHERE datname = %s"
            if connection.execute(query, [url.database]).rowcount == 0:
                name = sql.Identifier(url.database or "")
                connection.execute(sql.SQL("CREATE DATABASE {}").format(name))
    except psycopg.Error as error:
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise SystemExit(
            f"Cannot use PostgreSQL at {url} ({cause}). Start PostgreSQL, or set DATABASE_URL to "
            "a server where you may create a database."
        ) from None
    migrate_database(database_url)
    with psycopg.connect(database_url) as connection:
        [(database_id,)] = connection.execute("SELECT database_id FROM sync_state")
    return UUID(str(database_id))


def find_preferred_row(company: Company, table_name: str, *preferred_key: str) -> Row:
    """Return the demo company's row, or the first row when a dataset lacks it."""
    rows = company.tables[table_name].rows
    return rows.get(preferred_key) or next(iter(rows.values()), Row())


async def seed_database(session: AsyncSession, settings: Settings, company: Company) -> None:
    """Add the logins and company settings, unless the database already has users."""
    if await session.scalar(select(User.id).limit(1)):
        return
    customer = find_preferred_row(company, "AR_Customer", "01", "BAYVIEW")
    customer_id = f"{customer['ARDivisionNo']}-{customer['CustomerNo']}"
    salesperson = find_preferred_row(company, "AR_Salesperson", "01", "0100")
    salesperson_code = f"{salesperson['SalespersonDivisionNo']}-{salesperson['SalespersonNo']}"
    for login in load_logins():
        await add_user(
            session,
            user_name=login.user_name,
            name=NAMES[login.role],
            password_hash=await hash_password(login.password, settings.password_hash_rounds),
            role=login.role,
            salesperson_code=salesperson_code if login.role == "rep" else "",
            allowed_customer_ids=[customer_id] if login.role == "portal" else None,
        )
    fields = CompanySettingsFields(
        name="Harbor Supply Co.",
        ship_days=3,
        default_tax_schedule=customer["TaxSchedule"],
        default_terms_code=customer["TermsCode"],
        default_price_level="1",
    )
    await save_company_settings(session, fields)
