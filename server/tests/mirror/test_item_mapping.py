from orderlane.erp.datasets import Dataset, MirrorWarning
from orderlane.items.schemas import ItemAliasRow, ItemRow, PurchaseControlRow, WarehouseQuantityRow
from orderlane.memos.schemas import ExtraFieldRow, MemoRow
from orderlane.reference.schemas import ErpOptionsRow, TaxScheduleRow
from orderlane.schemas import ApiModel
from tests.mirror.sage_rows import CUSTOMER, UNBOUNDED, add_item, add_rule


async def test_maps_item_types_and_skips_comments(company, read_rows):
    for code, item_type in [("A", 1), ("B", 3), ("C", 4), ("D", 5)]:
        add_item(company, code, ItemType=item_type)
    add_item(company, "E", ProductType="K")

    assert await read_rows(Dataset.CATALOG, ItemRow, "id", "type") == [
        ("A", "regular"),
        ("B", "charge"),
        ("D", "misc"),
        ("E", "kit"),
    ]


async def test_converts_base_and_retail_prices_to_the_sales_unit(company, read_rows):
    add_item(company, SalesUMConvFctr=12, SalesUnitOfMeasure="CASE", SuggestedRetailPrice="2.125")

    rows = await read_rows(Dataset.CATALOG, ItemRow, "unit", "price_base", "srp")

    assert rows == [("CASE", "240.00", "25.50")]


async def test_converts_stock_to_the_sales_unit(company, read_rows):
    add_item(company, SalesUMConvFctr=12)
    company.upsert_row(
        "IM_ItemWarehouse",
        ItemCode="TEA",
        WarehouseCode="000",
        QuantityOnHand=30,
        QuantityOnPurchaseOrder=1200,
        QuantityOnSalesOrder=24,
        QuantityOnBackOrder=12,
    )
    fields = ["on_hand", "on_order", "committed", "back_ordered"]

    assert await read_rows(Dataset.STOCK, WarehouseQuantityRow, *fields) == [
        ("2.5", "100", "2", "1")
    ]


async def test_joins_the_extended_description(company, read_rows):
    add_item(company, ExtendedDescriptionKey="7")
    company.upsert_row(
        "CI_ExtendedDescription", ExtendedDescriptionKey="7", ExtendedDescriptionText="Loose leaf"
    )

    assert await read_rows(Dataset.CATALOG, ItemRow, "extended_description") == [("Loose leaf",)]


async def test_keeps_general_and_customer_aliases_but_no_vendor_alias(company, read_rows):
    company.upsert_row("IM_AliasItem", ItemCode="TEA", AliasItemNo="1", Type="G")
    company.upsert_row("IM_AliasItem", ItemCode="TEA", AliasItemNo="2", Type="C", **CUSTOMER)
    company.upsert_row("IM_AliasItem", ItemCode="TEA", AliasItemNo="3", Type="V")

    rows = await read_rows(Dataset.CATALOG, ItemAliasRow, "alias", "customer_id")

    assert rows == [("1", None), ("2", "01-A")]


async def test_maps_an_item_memo(company, read_rows):
    company.upsert_row(
        "IM_ItemMemo", ItemCode="TEA", MemoCode="M", MemoText="Keep dry", AutoDisplaySetting="Y"
    )

    rows = await read_rows(Dataset.CATALOG, MemoRow, "item_code", "text", "auto_display")

    assert rows == [("TEA", "Keep dry", "always")]


async def test_labels_extra_fields_in_words(company, read_rows):
    add_item(company, UDF_SPEC_SHEET_URL="https://example.com/tea", UDF_ORIGIN="")

    rows = await read_rows(Dataset.CATALOG, ExtraFieldRow, "label", "value")

    assert rows == [("Spec sheet URL", "https://example.com/tea")]


async def test_no_row_or_warning_holds_the_cost(company, read_rows):
    add_item(company, "COF", StandardUnitCost="12.34", UDF_LANDED_COST="12.34")
    add_item(company, "TEA", StandardUnitCost="12.34 USD")
    for code in ("COF", "TEA"):
        add_rule(company, 1, "M", (UNBOUNDED, 50), ItemCode=code)

    rows = await read_rows(Dataset.CATALOG, ApiModel)

    assert "18.51" in str(rows)
    assert "12.34" not in str(rows)


async def test_sums_the_taxable_rates_of_a_schedule(company, read_rows):
    company.upsert_row("SY_SalesTaxSchedule", TaxSchedule="WA")
    for code, rate in [("STATE", "6.5"), ("CITY", "1.5")]:
        company.upsert_row("SY_SalesTaxScheduleDetail", TaxSchedule="WA", TaxCode=code)
        for tax_class, flag in [("TX", "Y"), ("NT", "N")]:
            company.upsert_row(
                "SY_SalesTaxCodeDetail",
                TaxCode=code,
                TaxClass=tax_class,
                SalesTaxable=flag,
                TaxRate=rate,
            )

    assert await read_rows(Dataset.REFERENCE, TaxScheduleRow, "rates") == [({"TX": "8"},)]


async def test_maps_the_controls_of_the_chosen_basis(company, read_rows):
    company.upsert_row("SO_Options", EnablePurchaseControl="Y", ControlPurchasesBasedOn="S")
    company.upsert_row("SO_PurchaseCtrlByCustByItem", **CUSTOMER, ItemCode="TEA")
    company.upsert_row("SO_PurchaseCtrlByStateByProdLn", State="WA", ProductLine="SYR")

    rows = await read_rows(Dataset.REFERENCE, PurchaseControlRow, "state", "product_line")

    assert rows == [("WA", "SYR")]


async def test_maps_an_allow_list(company, read_rows):
    company.upsert_row("SO_Options", EnablePurchaseControl="Y", SelectItemsBasedOn="A")

    rows = await read_rows(Dataset.REFERENCE, ErpOptionsRow, "purchase_control_mode")

    assert rows == [("allow",)]


async def test_a_missing_control_table_switches_purchase_control_off(sage, company, read_rows):
    company.upsert_row("SO_Options", EnablePurchaseControl="Y", SelectItemsBasedOn="A")
    sage.faults.missing_tables = ["SO_PurchaseCtrlByCustByItem"]

    assert await read_rows(Dataset.REFERENCE, ErpOptionsRow, "purchase_control_mode") == [("off",)]
    assert await read_rows(Dataset.REFERENCE, MirrorWarning, "code", "table") == [
        ("missing_table", "SO_PurchaseCtrlByCustByItem")
    ]
