"""The rest of the catalogue, with each kind of Sage price rule."""

import tomllib
from datetime import date, timedelta
from decimal import Decimal
from pathlib import Path
from random import Random

from dev.sage100.company import Company
from dev.sage100.demo.reference import WAREHOUSES, build_customer_key
from dev.sage100.demo.rows import add_item, add_memo, add_price_record, add_stock, build_slug

FAMILIES_PATH = Path(__file__).parent / "product_families.toml"
UPC_COMPANY_PREFIX = "614141"
PRICE_INCREMENT = Decimal("0.05")
LEVEL_DISCOUNTS = {"2": "5", "3": "8"}


def build_upc(product_number: int) -> str:
    digits = f"{UPC_COMPANY_PREFIX}{product_number:05}"
    checksum = 3 * sum(map(int, digits[::2])) + sum(map(int, digits[1::2]))
    return f"{digits}{-checksum % 10}"


def add_stock_and_barcode(company: Company, item_code: str, random: Random) -> None:
    upc = build_upc(1000 + len(company.tables["IM_AliasItem"].rows))
    company.upsert_row("IM_AliasItem", ItemCode=item_code, AliasItemNo=upc, Type="G")
    for warehouse in WAREHOUSES:
        on_hand = random.randint(40, 320) if warehouse == "000" else random.randint(0, 70)
        add_stock(company, item_code, warehouse, on_hand, due=random.choice([0, 0, 0, 48, 120]))


def add_families(company: Company, random: Random) -> list[str]:
    item_codes = []
    for family in tomllib.loads(FAMILIES_PATH.read_text(encoding="utf-8"))["families"]:
        for variety in map(str.strip, family["varieties"].split(",")):
            prefix = f"{family['product_line']}-{build_slug(variety)[:4].upper()}"
            price_factor = Decimal(random.randint(85, 120)) / 100
            for suffix, label, unit, typical_price in family["sizes"]:
                code = f"{prefix}-{suffix}"
                price = round(Decimal(typical_price) * price_factor / PRICE_INCREMENT)
                name = f"{variety}, {label}"
                price_text = str(price * PRICE_INCREMENT)
                add_item(company, code, name, price_text, unit, PriceCode=family["price_code"])
                add_stock_and_barcode(company, code, random)
                item_codes.append(code)
    return item_codes


def add_special_items(company: Company, random: Random) -> None:
    add_item(
        company,
        "BEV-COLD-CAN",
        "Cold Brew Can, case of 12",
        "2.35",
        "EACH",
        SalesUnitOfMeasure="CASE",
        SalesUMConvFctr=12,
    )
    add_stock_and_barcode(company, "BEV-COLD-CAN", random)
    add_price_record(company, "O", {0: "2.35", 49: "2.20", 121: "2.05"}, ItemCode="BEV-COLD-CAN")
    add_item(
        company,
        "EQP-GRIND-64",
        "Flat Burr Grinder, 64 mm",
        "1150.00",
        "EACH",
        DropShip="Y",
        AllowTradeDiscount="N",
        ExtendedDescriptionKey="0000000001",
        UDF_SPEC_SHEET="https://harborsupply.example/specs/eqp-grind-64",
    )
    company.upsert_row(
        "CI_ExtendedDescription",
        ExtendedDescriptionKey="0000000001",
        ExtendedDescriptionText="Flat Burr Grinder, 64 mm, with timed dosing and a 3 lb hopper",
    )
    text = "Ships from the manufacturer in about ten days."
    add_memo(company, "IM_ItemMemo", "Lead time", text, ItemCode="EQP-GRIND-64")
    company.upsert_row("IM_AliasItem", ItemCode="EQP-GRIND-64", AliasItemNo="MZ-6400", Type="V")


def add_price_rules(company: Company) -> None:
    for level, discount in LEVEL_DISCOUNTS.items():
        for price_code in ["STD", "BEAN", "SYRP"]:
            add_price_record(
                company, "D", {0: discount}, PriceCode=price_code, CustomerPriceLevel=level
            )
    add_price_record(company, "D", {0: "0", 10: "4", 25: "7.5"}, PriceCode="BULK")
    add_price_record(company, "P", {0: "0", 5: "1.50"}, PriceCode="PAPR")
    add_price_record(company, "M", {0: "35"}, PriceCode="PAPR", CustomerPriceLevel="3")
    add_price_record(
        company, "C", {0: "12", 20: "10"}, ItemCode="COF-HARB-5", CustomerPriceLevel="3"
    )
    add_price_record(company, "D", {0: "0", 6: "3", 12: "6"}, ItemCode="COF-FREN-5")
    cedar = build_customer_key("02-CEDAR")
    add_price_record(company, "P", {0: "4.00"}, ItemCode="COF-BREA-5", **cedar)
    company.upsert_row(
        "IM_AliasItem", ItemCode="COF-BREA-5", AliasItemNo="LODGE1", Type="C", **cedar
    )


def add_dated_rules(company: Company, today: date) -> None:
    company.upsert_row(
        "AR_PriceLevelByCustPriceCode",
        **build_customer_key("02-CEDAR"),
        ProductLine="TEA",
        PriceLevel="3",
        EffectiveDate=today - timedelta(90),
        EndDate=today + timedelta(275),
    )
    for item_code, method, start_offset, end_offset in [
        ("SYR-CARA-750", "P", -10, 20),
        ("COF-WINT-5", "D", -5, 25),
        ("SYR-PUMP-64", "D", -90, -30),
    ]:
        company.upsert_row(
            "CI_Item",
            ItemCode=item_code,
            SaleMethod=method,
            SaleStartingDate=today + timedelta(start_offset),
            SaleEndingDate=today + timedelta(end_offset),
            SalesPromotionPrice="6.25" if method == "P" else 0,
            SalesPromotionDiscountPercent=15 if method == "D" else 0,
        )


def add_catalog(company: Company, today: date, random: Random) -> list[str]:
    """Return the codes of the added items that customers buy regularly."""
    item_codes = add_families(company, random)
    add_special_items(company, random)
    add_price_rules(company)
    add_dated_rules(company, today)
    return [code for code in item_codes if not code.startswith("EQP")]
