"""The contract that the SData and the SQL reader both meet."""

import re
from datetime import date
from uuid import uuid4

import pytest
import sqlalchemy as sa
from pydantic import SecretStr

from dev.sage100.demo.build import build_small_company
from dev.sage100.schema import SAGE_TABLES
from orderlane.database import build_driver_url
from orderlane.erp.errors import ErpUnavailableError
from orderlane.erp.reader import check_erp_connection
from orderlane.erp.sage100 import sql_reader
from orderlane.erp.sage100.table_reader import Comparison, MissingTableError, OneOf, find_records
from orderlane.erp.sage100.table_readers import open_table_reader
from tests.mirror.sage_rows import add_customer, add_item, add_receivable

DATE_COLUMN = re.compile(r"Date$|^DateUpdated$")
NUMBER_COLUMN = re.compile(
    r"(Amt|Rate|Fctr|Percent|Limit|Cost)$|^(Quantity|BreakQuantity|DiscountMarkup|Balance)"
    r"|^(Standard|Suggested|SalesPromotion|Unit).*Price$|^(DollarsSold|DaysBeforeDue)$"
)
SCHEMAS = ("MAS_HSC.dbo", "MAS_SYSTEM.dbo")


def get_sql_type(column):
    """Return the column's type in Sage 100 Premium, and its blank value."""
    if DATE_COLUMN.search(column):
        return sa.DateTime, "1753-01-01"
    return (sa.Numeric(16, 6), "0") if NUMBER_COLUMN.search(column) else (sa.Text, "")


def copy_company(connection, company, missing_tables):
    for name in SAGE_TABLES.keys() - missing_tables:
        source = company.tables[name]
        table = sa.Table(
            name,
            sa.MetaData(),
            *(sa.Column(column, get_sql_type(column)[0]) for column in source.columns),
            schema=SCHEMAS[name.startswith("SY_")],
        )
        table.create(connection)
        rows = [
            {column: row[column] or get_sql_type(column)[1] for column in source.columns}
            for row in source.rows.values()
        ]
        if rows:
            connection.execute(table.insert(), rows)


@pytest.fixture
def build_sql_config(sage, database_url):
    """Copy the stand-in's company to Sage-shaped tables, and return a config that reads them."""
    engine = sa.create_engine(build_driver_url(database_url))

    def build():
        with engine.begin() as connection:
            for schema in SCHEMAS:
                connection.execute(sa.schema.CreateSchema(schema))
            copy_company(connection, sage.company, sage.faults.missing_tables)
        values = {"table_reader": "sql", "sql_url": SecretStr(database_url)}
        return sage.build_erp_config().model_copy(update=values)

    yield build
    with engine.begin() as connection:
        for schema in SCHEMAS:
            connection.execute(sa.schema.DropSchema(schema, cascade=True, if_exists=True))
    engine.dispose()


@pytest.fixture(params=["sdata", "sql"])
def build_config(request, sage, build_sql_config):
    return build_sql_config if request.param == "sql" else sage.build_erp_config


async def read_column(config, table, column, *conditions):
    async with open_table_reader(config) as reader:
        pages = reader.read_pages(table, *conditions)
        return sorted([record.get_text(column) async for page in pages for record in page])


async def test_reads_every_page(sage, company, build_config, monkeypatch):
    sage.faults.max_page_size = 2
    monkeypatch.setattr(sql_reader, "PAGE_SIZE", 2)
    for code in "ABCDE":
        add_item(company, code)

    assert await read_column(build_config(), "CI_Item", "ItemCode") == ["A", "B", "C", "D", "E"]


@pytest.mark.parametrize("name", ["O'Neil & Sons <Peña>", "x' or CustomerNo ne '", "50% +1 #2"])
async def test_treats_a_value_as_data(company, build_config, name):
    add_customer(company, "A", CustomerName=name)
    add_customer(company, "B", CustomerName="Other")

    async with open_table_reader(build_config()) as reader:
        records = await find_records(reader, "AR_Customer", CustomerName=name)

    assert [record["CustomerName"] for record in records] == [name]


async def test_combines_date_number_and_list_conditions(company, build_config):
    add_receivable(company, "1", InvoiceDate="2027-03-01")
    add_receivable(company, "2", InvoiceDate="2027-02-28")
    add_receivable(company, "3", Balance=0)
    add_receivable(company, "4")
    conditions = [
        OneOf("InvoiceNo", ("2", "3", "1")),
        Comparison("InvoiceDate", "ge", date(2027, 3, 1)),
        Comparison("Balance", "ne", 0),
    ]

    assert await read_column(build_config(), "AR_OpenInvoice", "InvoiceNo", *conditions) == ["1"]


async def test_reads_a_blank_date_as_none(company, build_config):
    add_receivable(company)

    async with open_table_reader(build_config()) as reader:
        [record] = await find_records(reader, "AR_OpenInvoice")

    assert record.get_date("InvoiceDueDate") is None
    assert record.get_date("InvoiceDate") == date(2027, 3, 1)


async def test_reads_a_system_table(company, build_config):
    company.upsert_row("SY_SalesTaxSchedule", TaxSchedule="WA")

    assert await read_column(build_config(), "SY_SalesTaxSchedule", "TaxSchedule") == ["WA"]


async def test_connection_check_warns_of_a_missing_optional_table(sage, build_config):
    sage.faults.missing_tables = ["IM_ItemMemo"]

    warnings = await check_erp_connection(build_config())

    assert [(row.code, row.table) for row in warnings] == [("missing_table", "IM_ItemMemo")]


@pytest.mark.parametrize("table", ["CI_Item", "SO_SalesOrderHistoryHeader"])
async def test_connection_check_fails_without_a_required_table(sage, build_config, table):
    sage.faults.missing_tables = [table]

    with pytest.raises(MissingTableError, match=table):
        await check_erp_connection(build_config())


def test_refuses_a_column_name_with_syntax():
    with pytest.raises(ErpUnavailableError, match="not a valid column name"):
        Comparison("Comment eq '' or Comment", "eq", "x")


async def test_both_readers_produce_the_same_mirror(sage, mirror, build_sql_config):
    sage.company = build_small_company(date.today())
    await mirror.scan()
    revision = await mirror.get_revision()

    mirror.config = build_sql_config()
    statuses = [await mirror.scan(), await mirror.refresh()]

    assert [(status.error_text, status.warnings) for status in statuses] == [(None, [])] * 2
    assert await mirror.get_revision() == revision > 0


@pytest.mark.parametrize(
    ("sql_url", "message"),
    [
        ("user:secret@server", "sqlUrl is not a valid SQLAlchemy URL."),
        ("sqlite://", "sqlUrl must start with mssql+pymssql://."),
    ],
)
async def test_names_the_fault_of_a_sql_url(config, sql_url, message):
    config.table_reader, config.sql_url = "sql", SecretStr(sql_url)

    with pytest.raises(ErpUnavailableError) as error:
        await check_erp_connection(config)

    assert str(error.value) == message


async def test_reports_a_refused_sql_connection(config, database_url):
    url = sa.make_url(database_url).set(database=f"absent_{uuid4().hex}")
    config.table_reader, config.sql_url = "sql", SecretStr(url.render_as_string(False))

    with pytest.raises(ErpUnavailableError, match="The SQL read of AR_Customer failed"):
        await check_erp_connection(config)
