"""Which tables each dataset loads, and in which order."""

from collections.abc import Awaitable, Callable, Iterator
from datetime import date
from itertools import chain

from orderlane.documents.schemas import DocumentRow
from orderlane.erp.datasets import Dataset, ReadRequest, ReadResult
from orderlane.erp.sage100.assumptions import SALES_UNIT_FACTOR_COLUMN
from orderlane.erp.sage100.changes import find_changed_customers, find_changed_invoices, limit_keys
from orderlane.erp.sage100.mapping.balances import map_balances
from orderlane.erp.sage100.mapping.customers import map_customer_details, map_customers
from orderlane.erp.sage100.mapping.invoices import map_posted_invoices
from orderlane.erp.sage100.mapping.items import map_items, map_stock
from orderlane.erp.sage100.mapping.orders import map_orders, map_unposted_invoices
from orderlane.erp.sage100.mapping.price_codes import map_price_code_rules
from orderlane.erp.sage100.mapping.price_levels import map_price_level_overrides
from orderlane.erp.sage100.mapping.prices import PRICE_CODE_RECORD, map_item_rules
from orderlane.erp.sage100.mapping.purchases import map_purchase_history
from orderlane.erp.sage100.mapping.reference import CONTROL_TABLES, map_reference
from orderlane.erp.sage100.mapping.sales import map_sales
from orderlane.erp.sage100.snapshot import Snapshot
from orderlane.erp.sage100.table_reader import Comparison

REFERENCE_TABLES = (
    *("CI_Options", "SO_Options", "AR_Salesperson", "AR_TermsCode", "IM_Warehouse"),
    *("SY_SalesTaxSchedule", "SY_SalesTaxScheduleDetail", "SY_SalesTaxCodeDetail"),
    *CONTROL_TABLES["customer"],
    *CONTROL_TABLES["state"],
)
CUSTOMER_DETAIL_TABLES = ("AR_CustomerContact", "SO_ShipToAddress", "AR_CustomerMemo")
POSTED_INVOICE_TABLES = ("AR_InvoiceHistoryHeader", "AR_InvoiceHistoryDetail", "AR_OpenInvoice")
UNPOSTED_INVOICE_TABLES = ("SO_InvoiceHeader", "SO_InvoiceDetail")
ORDER_TABLES = ("SO_SalesOrderHeader", "SO_SalesOrderDetail")
ITEM_TABLES = ("CI_Item", "IM_AliasItem", "IM_ItemMemo", "IM_PriceCode")


async def load_updated(snapshot: Snapshot, table: str, request: ReadRequest) -> None:
    since = request.updated_since
    await snapshot.load(table, *([Comparison("DateUpdated", "ge", since)] if since else []))


async def read_reference(snapshot: Snapshot, _: ReadRequest) -> Iterator[ReadResult]:
    for table in REFERENCE_TABLES:
        await snapshot.load(table)
    return map_reference(snapshot)


async def read_accounts(snapshot: Snapshot, request: ReadRequest) -> Iterator[ReadResult]:
    """Receivables are read before orders, so an order invoiced meanwhile is not counted twice."""
    await snapshot.load("AR_OpenInvoice", Comparison("Balance", "ne", 0))
    if request.updated_since:
        is_recent = Comparison("InvoiceDate", "ge", request.updated_since)
        await snapshot.load("AR_InvoiceHistoryHeader", is_recent)
    numbers = find_changed_invoices(snapshot, request)
    for table in POSTED_INVOICE_TABLES:
        await snapshot.load_matching(table, "InvoiceNo", numbers)
    for table in (*UNPOSTED_INVOICE_TABLES, *ORDER_TABLES, "AR_Options", "AR_BillToSoldTo"):
        await snapshot.load(table)
    customer_numbers = None
    if request.updated_since:
        await load_updated(snapshot, "AR_Customer", request)
        customer_numbers = find_changed_customers(snapshot, request.customer_balances, numbers)
    for table in ("AR_Customer", "AR_PriceLevelByCustPriceCode"):
        await snapshot.load_matching(table, "CustomerNo", customer_numbers)
    return chain(
        map_customers(snapshot),
        map_price_level_overrides(snapshot),
        map_balances(snapshot),
        map_posted_invoices(snapshot, numbers),
        map_unposted_invoices(snapshot),
        map_orders(snapshot),
    )


async def read_customer_details(snapshot: Snapshot, request: ReadRequest) -> Iterator[ReadResult]:
    for table in CUSTOMER_DETAIL_TABLES:
        await load_updated(snapshot, table, request)
    return map_customer_details(snapshot)


async def read_catalog(snapshot: Snapshot, request: ReadRequest) -> Iterator[ReadResult]:
    """A refresh reads every row of an item that has one updated row."""
    item_codes = None
    if request.updated_since:
        for table in ITEM_TABLES:
            await load_updated(snapshot, table, request)
        item_codes = limit_keys(
            code for table in ITEM_TABLES for code in snapshot.iterate_column(table, "ItemCode")
        )
    await snapshot.load("CI_Options")
    for table in ITEM_TABLES:
        await snapshot.load_matching(table, "ItemCode", item_codes)
    description_keys = None
    if item_codes is not None:
        await snapshot.load("IM_PriceCode", Comparison("PriceCodeRecord", "eq", PRICE_CODE_RECORD))
        description_keys = list(snapshot.iterate_column("CI_Item", "ExtendedDescriptionKey"))
    await snapshot.load_matching(
        "CI_ExtendedDescription", "ExtendedDescriptionKey", description_keys
    )
    return chain(
        map_items(snapshot),
        map_item_rules(snapshot),
        map_price_code_rules(snapshot, has_all_items=request.updated_since is None),
    )


async def read_stock(snapshot: Snapshot, request: ReadRequest) -> Iterator[ReadResult]:
    await load_updated(snapshot, "IM_ItemWarehouse", request)
    item_codes = limit_keys(snapshot.iterate_column("IM_ItemWarehouse", "ItemCode"))
    if request.updated_since and item_codes is not None:
        await snapshot.load_matching("CI_Item", "ItemCode", item_codes)
    else:
        has_conversion = [Comparison(SALES_UNIT_FACTOR_COLUMN, "ne", factor) for factor in (0, 1)]
        await snapshot.load("CI_Item", *has_conversion)
    return map_stock(snapshot)


def get_history_start(today: date, month_count: int) -> date:
    """Return the first day of a month, so that old invoices expire monthly and not daily."""
    year, month_index = divmod(today.year * 12 + today.month - 1 - month_count, 12)
    return date(max(year, 1900), month_index + 1, 1)


async def read_history(snapshot: Snapshot, request: ReadRequest) -> Iterator[ReadResult]:
    start_date = get_history_start(request.today, snapshot.config.history_months)
    is_in_period = Comparison("InvoiceDate", "ge", start_date)
    await snapshot.load("AR_InvoiceHistoryHeader", is_in_period)
    # Lines have no date, so the lowest invoice number bounds them.
    first_number = next(snapshot.iterate_invoice_numbers(), None)
    if first_number is not None:
        await snapshot.load("AR_InvoiceHistoryDetail", Comparison("InvoiceNo", "ge", first_number))
    await snapshot.load("AR_OpenInvoice", is_in_period)
    await snapshot.load("AR_OpenInvoice", Comparison("Balance", "ne", 0))
    # A fiscal year can be named for the calendar year in which it starts.
    is_recent_year = Comparison("FiscalYear", "ge", str(request.today.year - 3))
    for table in ("AR_CustomerSalespersonHistory", "GL_FiscalYearDetail"):
        await snapshot.load(table, is_recent_year)
    await snapshot.load("AR_Options")
    await snapshot.load("AR_Customer")
    invoices = map_posted_invoices(snapshot, snapshot.iterate_invoice_numbers())
    return chain(
        (row for row in invoices if not isinstance(row, DocumentRow) or row.status == "paid"),
        map_sales(snapshot),
        map_purchase_history(snapshot),
    )


DATASET_READERS: dict[
    Dataset, Callable[[Snapshot, ReadRequest], Awaitable[Iterator[ReadResult]]]
] = {
    Dataset.REFERENCE: read_reference,
    Dataset.ACCOUNTS: read_accounts,
    Dataset.CUSTOMER_DETAILS: read_customer_details,
    Dataset.CATALOG: read_catalog,
    Dataset.STOCK: read_stock,
    Dataset.HISTORY: read_history,
}
