"""Code tables, options and purchase controls."""

from collections import defaultdict
from collections.abc import Iterator
from decimal import Decimal

from orderlane.decimals import MAX_DECIMAL_PLACES
from orderlane.erp.datasets import ReadResult
from orderlane.erp.errors import ErpUnavailableError
from orderlane.erp.sage100 import assumptions
from orderlane.erp.sage100.mapping.common import (
    get_customer_id,
    get_salesperson_code,
    map_table,
    normalize_quantity,
)
from orderlane.erp.sage100.record import Record
from orderlane.erp.sage100.snapshot import Snapshot
from orderlane.items.schemas import PurchaseControlRow
from orderlane.reference.schemas import (
    ErpOptionsRow,
    PaymentTermsRow,
    PurchaseControlBasis,
    PurchaseControlMode,
    SalespersonRow,
    TaxScheduleRow,
    WarehouseRow,
)

ERP_OPTIONS_ID = "erp"
MAX_DAYS_BEFORE_DUE = 9999
CONTROL_TABLES: dict[PurchaseControlBasis, tuple[str, ...]] = {
    "customer": ("SO_PurchaseCtrlByCustByItem", "SO_PurchaseCtrlByCustByProdLn"),
    "state": ("SO_PurchaseCtrlByStateByItem", "SO_PurchaseCtrlByStateByProdLn"),
}


def get_price_decimals(snapshot: Snapshot) -> int:
    text = snapshot.find("CI_Options").get("NumberOfDecimalPlacesInPrice", "2").partition(".")[0]
    if not text.isdecimal() or int(text) > MAX_DECIMAL_PLACES:
        # Every price depends on this value, so the read fails instead of skipping one row.
        raise ErpUnavailableError(f"NumberOfDecimalPlacesInPrice {text!r} is not 0 to 6.")
    return int(text)


def build_options(snapshot: Snapshot) -> ErpOptionsRow:
    options = snapshot.find("SO_Options")
    is_by_state = options.get("ControlPurchasesBasedOn") == assumptions.CONTROL_BY_STATE_CODE
    basis: PurchaseControlBasis = "state" if is_by_state else "customer"
    is_allow_list = options.get("SelectItemsBasedOn") == assumptions.ALLOW_LIST_CODE
    mode: PurchaseControlMode = "allow" if is_allow_list else "deny"
    has_tables = snapshot.missing_tables.isdisjoint(CONTROL_TABLES[basis])
    return ErpOptionsRow(
        id=ERP_OPTIONS_ID,
        price_decimals=get_price_decimals(snapshot),
        purchase_control_mode=(
            mode if options.get_flag("EnablePurchaseControl") and has_tables else "off"
        ),
        purchase_control_basis=basis,
        can_create_invoices=bool(snapshot.config.sdata_url),
    )


def get_control_id(control: Record) -> str:
    owner_id = control.get("State") or get_customer_id(control)
    if "ItemCode" in control:
        return f"{owner_id}:item:{control['ItemCode']}"
    return f"{owner_id}:productLine:{control.require_text('ProductLine')}"


def build_control(_: Snapshot, control: Record, row_id: str) -> Iterator[PurchaseControlRow]:
    yield PurchaseControlRow(
        id=row_id,
        customer_id=None if "State" in control else get_customer_id(control),
        state=control.get("State"),
        item_code=control.get("ItemCode"),
        product_line=None if "ItemCode" in control else control["ProductLine"],
    )


def build_salesperson(_: Snapshot, salesperson: Record, row_id: str) -> Iterator[SalespersonRow]:
    salesperson.require_text("SalespersonNo")
    yield SalespersonRow(id=row_id, name=salesperson.get_text("SalespersonName"))


def build_warehouse(_: Snapshot, warehouse: Record, row_id: str) -> Iterator[WarehouseRow]:
    yield WarehouseRow(id=row_id, name=warehouse.get_text("WarehouseDesc"))


def build_terms(_: Snapshot, terms: Record, row_id: str) -> Iterator[PaymentTermsRow]:
    days = int(terms.get_decimal("DaysBeforeDue"))
    if not 0 <= days <= MAX_DAYS_BEFORE_DUE:
        raise ValueError("DaysBeforeDue is out of range.")
    yield PaymentTermsRow(id=row_id, name=terms.get_text("TermsCodeDesc"), days_before_due=days)


def build_tax_schedule(
    snapshot: Snapshot, schedule: Record, row_id: str
) -> Iterator[TaxScheduleRow]:
    rates: dict[str, Decimal] = defaultdict(Decimal)
    for detail in snapshot.iterate("SY_SalesTaxScheduleDetail", row_id):
        for rate in snapshot.iterate("SY_SalesTaxCodeDetail", detail.get_text("TaxCode")):
            if rate.get_flag("SalesTaxable"):
                rates[rate.get_text("TaxClass")] += rate.get_decimal("TaxRate")
    yield TaxScheduleRow(
        id=row_id,
        name=schedule.get_text("TaxScheduleDesc"),
        rates={tax_class: normalize_quantity(rate) for tax_class, rate in rates.items()},
    )


def map_reference(snapshot: Snapshot) -> Iterator[ReadResult]:
    options = build_options(snapshot)
    yield options
    for table in CONTROL_TABLES[options.purchase_control_basis]:
        yield from map_table(snapshot, table, PurchaseControlRow, get_control_id, build_control)
    yield from map_table(
        snapshot, "AR_Salesperson", SalespersonRow, get_salesperson_code, build_salesperson
    )
    yield from map_table(
        snapshot,
        "IM_Warehouse",
        WarehouseRow,
        lambda warehouse: warehouse.require_text("WarehouseCode"),
        build_warehouse,
    )
    yield from map_table(
        snapshot,
        "AR_TermsCode",
        PaymentTermsRow,
        lambda terms: terms.require_text("TermsCode"),
        build_terms,
    )
    yield from map_table(
        snapshot,
        "SY_SalesTaxSchedule",
        TaxScheduleRow,
        lambda schedule: schedule.require_text("TaxSchedule"),
        build_tax_schedule,
    )
