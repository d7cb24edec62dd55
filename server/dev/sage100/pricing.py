"""Unit prices and totals by Sage's rules, independent of the connector's mapping."""

from decimal import ROUND_HALF_UP, Decimal

from dev.sage100.company import Company, Row

TIER_NUMBERS = range(1, 6)


def round_amount(value: Decimal, decimal_places: int = 2) -> Decimal:
    # Adding zero turns a negative zero into zero.
    return value.quantize(Decimal(10) ** -decimal_places, ROUND_HALF_UP) + 0


def list_pricing_accounts(header: Row) -> list[tuple[str, str]]:
    """Return the keys of the sold-to customer and its bill-to, in order of precedence."""
    sold_to = (header["ARDivisionNo"], header["CustomerNo"])
    bill_to = (header["BillToDivisionNo"], header["BillToCustomerNo"])
    return [sold_to, bill_to] if header["BillToCustomerNo"] else [sold_to]


def is_date_in_range(day: str, start_date: str, end_date: str) -> bool:
    return start_date <= day and (not end_date or day <= end_date)


def find_price_level(company: Company, header: Row, item: Row) -> str:
    for account in list_pricing_accounts(header):
        override = company.get_row("AR_PriceLevelByCustPriceCode", *account, item["ProductLine"])
        if override and is_date_in_range(
            header["OrderDate"], override["EffectiveDate"], override["EndDate"]
        ):
            return override["PriceLevel"]
        if level := company.get_row("AR_Customer", *account)["PriceLevel"]:
            return level
    return ""


def list_price_records(company: Company, header: Row, item: Row) -> list[Row]:
    levels = [find_price_level(company, header, item), ""]
    keys = [
        *(("2", "", item["ItemCode"], "", *account) for account in list_pricing_accounts(header)),
        *(("1", "", item["ItemCode"], level, "", "") for level in levels),
        *(("0", item["PriceCode"], "", level, "", "") for level in levels),
    ]
    return [record for key in keys if (record := company.get_row("IM_PriceCode", *key))]


def apply_pricing_method(method: str, value: Decimal, item: Row) -> Decimal:
    price, cost = item.get_decimal("StandardUnitPrice"), item.get_decimal("StandardUnitCost")
    return {
        "O": value,
        "D": price * (1 - value / 100),
        "P": price - value,
        "C": cost + value,
        "M": cost * (1 + value / 100),
    }[method]


def find_regular_price(company: Company, header: Row, item: Row, quantity: Decimal) -> Decimal:
    for record in list_price_records(company, header, item):
        for tier in TIER_NUMBERS:
            if quantity <= record.get_decimal(f"BreakQuantity{tier}"):
                value = record.get_decimal(f"DiscountMarkup{tier}")
                return apply_pricing_method(record["PricingMethod"], value, item)
    return item.get_decimal("StandardUnitPrice")


def find_promotion_price(item: Row, order_date: str) -> Decimal | None:
    if not is_date_in_range(order_date, item["SaleStartingDate"], item["SaleEndingDate"]):
        return None
    if item["SaleMethod"] == "P":
        return item.get_decimal("SalesPromotionPrice")
    if item["SaleMethod"] == "D":
        return apply_pricing_method("D", item.get_decimal("SalesPromotionDiscountPercent"), item)
    return None


def calculate_unit_price(company: Company, header: Row, item: Row, quantity: Decimal) -> Decimal:
    """Return the price of a sales unit. Sage's prices and breaks are per standard unit."""
    conversion_factor = item.get_decimal("SalesUMConvFctr") or Decimal(1)
    price = find_regular_price(company, header, item, abs(quantity) * conversion_factor)
    promotion_price = find_promotion_price(item, header["OrderDate"])
    if promotion_price is not None:
        price = min(price, promotion_price)
    decimal_places = int(company.get_row("CI_Options")["NumberOfDecimalPlacesInPrice"] or 2)
    return round_amount(price * conversion_factor, decimal_places)


def calculate_tax_rate(company: Company, tax_schedule: str, tax_class: str) -> Decimal:
    details = [
        company.get_row("SY_SalesTaxCodeDetail", member["TaxCode"], tax_class)
        for member in company.find_rows("SY_SalesTaxScheduleDetail", TaxSchedule=tax_schedule)
    ]
    rates = [detail.get_decimal("TaxRate") for detail in details if detail["SalesTaxable"] == "Y"]
    return sum(rates, Decimal(0)) / 100


def calculate_totals(company: Company, header: Row, lines: list[Row]) -> dict[str, str]:
    totals = dict.fromkeys(
        ["TaxableAmt", "NonTaxableAmt", "DiscountAmt", "SalesTaxAmt"], Decimal(0)
    )
    for line in lines:
        tax_class = company.get_row("CI_Item", line["ItemCode"])["TaxClass"]
        tax_rate = calculate_tax_rate(company, header["TaxSchedule"], tax_class)
        extension = line.get_decimal("ExtensionAmt")
        discount_rate = header.get_decimal("DiscountRate") / 100 if line["Discount"] == "Y" else 0
        totals["TaxableAmt" if tax_rate else "NonTaxableAmt"] += extension
        totals["DiscountAmt"] += extension * discount_rate
        totals["SalesTaxAmt"] += extension * (1 - discount_rate) * tax_rate
    return {column: str(round_amount(amount)) for column, amount in totals.items()}


def calculate_net_sales(header: Row) -> Decimal:
    sales = header.get_decimal("TaxableAmt") + header.get_decimal("NonTaxableAmt")
    return sales - header.get_decimal("DiscountAmt")


def calculate_document_total(header: Row) -> Decimal:
    charges = header.get_decimal("FreightAmt") + header.get_decimal("SalesTaxAmt")
    return calculate_net_sales(header) + charges
