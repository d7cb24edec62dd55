"""Constructors for the demo company's master rows."""

import re
import unicodedata
from decimal import Decimal
from zlib import crc32

from dev.sage100.company import Company, Row
from dev.sage100.demo.reference import build_customer_key, build_salesperson_key
from dev.sage100.pricing import TIER_NUMBERS, round_amount

UNBOUNDED_QUANTITY = 99_999_999
TAXABLE_PRODUCT_LINES = {"CUP", "SUP", "EQP"}


def build_slug(text: str) -> str:
    return re.sub("[^a-z0-9]", "", unicodedata.normalize("NFKD", text).lower())


def build_phone_number(state: str, name: str) -> str:
    """Return a number in the range that is reserved for fiction."""
    return f"({503 if state == 'OR' else 360}) 555-01{crc32(name.encode()) % 100:02}"


def add_item(
    company: Company, code: str, name: str, price: str, unit: str, **values: object
) -> Row:
    product_line = code.partition("-")[0]
    defaults: dict[str, object] = {
        "ItemCode": code,
        "ItemType": "1",
        "ItemCodeDesc": name,
        "ProductLine": product_line,
        "ProductType": "F",
        "TaxClass": "TX" if product_line in TAXABLE_PRODUCT_LINES else "NT",
        "StandardUnitPrice": price,
        "StandardUnitCost": round_amount(Decimal(price) * Decimal("0.62")),
        "SuggestedRetailPrice": round(Decimal(price) * Decimal("1.4")) + Decimal("0.99"),
        "StandardUnitOfMeasure": unit,
        "SalesUnitOfMeasure": unit,
        "SalesUMConvFctr": 1,
        "DefaultWarehouseCode": "000",
        "InactiveItem": "N",
        "DropShip": "N",
        "AllowTradeDiscount": "Y",
        "SaleMethod": "N",
    }
    return company.upsert_row("CI_Item", **(defaults | values))


def add_stock(company: Company, item_code: str, warehouse: str, on_hand: int, due: int = 0) -> None:
    company.upsert_row(
        "IM_ItemWarehouse",
        ItemCode=item_code,
        WarehouseCode=warehouse,
        QuantityOnHand=on_hand,
        QuantityOnSalesOrder=0,
        QuantityOnPurchaseOrder=due,
        QuantityOnBackOrder=0,
    )


def add_price_record(
    company: Company, method: str, values_by_minimum: dict[int, str], **key: str
) -> None:
    """Add an IM_PriceCode row. Sage stores each tier's upper bound instead of its minimum."""
    upper_bounds = [*(minimum - 1 for minimum in list(values_by_minimum)[1:]), UNBOUNDED_QUANTITY]
    tiers = dict(enumerate(zip(upper_bounds, values_by_minimum.values(), strict=True), start=1))
    columns: dict[str, object] = {}
    for tier in TIER_NUMBERS:
        columns[f"BreakQuantity{tier}"], columns[f"DiscountMarkup{tier}"] = tiers.get(tier, (0, 0))
    record_type = "2" if "CustomerNo" in key else "1" if "ItemCode" in key else "0"
    company.upsert_row(
        "IM_PriceCode", PriceCodeRecord=record_type, PricingMethod=method, **key, **columns
    )


def parse_address(address: str) -> tuple[str, str, str, str]:
    """Split "street, city, state postal_code"."""
    street, city, region = address.split(", ")
    state, postal_code = region.split()
    return street, city, state, postal_code


def add_customer(company: Company, customer_id: str, name: str, address: str, **values: str) -> Row:
    street, city, state, postal_code = parse_address(address)
    defaults = {
        **build_customer_key(customer_id),
        **build_salesperson_key("01-0100"),
        "CustomerName": name,
        "AddressLine1": street,
        "City": city,
        "State": state,
        "ZipCode": postal_code,
        "CountryCode": "USA",
        "TelephoneNo": build_phone_number(state, name),
        "EmailAddress": f"orders@{build_slug(name)}.example",
        "TaxSchedule": "WA SEA" if city == "Seattle" else state,
        "TermsCode": "30",
        "CustomerStatus": "A",
        "CreditHold": "N",
        "CreditLimit": "0.00",
        "CustomerDiscountRate": "0",
    }
    return company.upsert_row("AR_Customer", **(defaults | values))


def add_contact(company: Company, customer: Row, name: str, title: str, notes: str = "") -> None:
    first_name = build_slug(name.split()[0])
    company.upsert_row(
        "AR_CustomerContact",
        **customer.pick_columns("ARDivisionNo", "CustomerNo"),
        ContactCode=first_name.upper(),
        ContactName=name,
        ContactTitle=title,
        TelephoneNo1=build_phone_number(customer["State"], name),
        EmailAddress=customer["EmailAddress"].replace("orders", first_name, 1),
        ContactNotes=notes,
    )


def add_ship_to(company: Company, customer: Row, code: str, name: str, address: str) -> None:
    street, city, state, postal_code = parse_address(address)
    company.upsert_row(
        "SO_ShipToAddress",
        **customer.pick_columns("ARDivisionNo", "CustomerNo", "TaxSchedule"),
        ShipToCode=code,
        ShipToName=name,
        ShipToAddress1=street,
        ShipToCity=city,
        ShipToState=state,
        ShipToZipCode=postal_code,
        ShipToCountryCode="USA",
        TelephoneNo=build_phone_number(state, name),
        WarehouseCode="000",
    )


def add_memo(company: Company, table_name: str, title: str, text: str, **values: object) -> None:
    defaults: dict[str, object] = {
        "MemoCode": build_slug(title)[:10].upper(),
        "SeqNo": "000001",
        "AutoDisplaySetting": "N",
    }
    company.upsert_row(table_name, MemoDesc=title, MemoText=text, **(defaults | values))
