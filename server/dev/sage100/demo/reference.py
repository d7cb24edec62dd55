"""Harbor Supply's warehouses, salespeople, terms, taxes and options."""

from datetime import date

from dev.sage100.company import Company

WAREHOUSES = {"000": "Portland", "001": "Bend", "002": "Salem"}
SALESPEOPLE = {"01-0100": "Dana Reyes", "01-0200": "Marcus Webb", "02-0300": "Priya Nair"}
TERMS = [("00", "Due on receipt", 0), ("15", "Net 15", 15), ("30", "Net 30", 30)]
TAX_RATES = {"OR": "0", "WA": "6.5", "WA LOCAL": "1.5", "WA SEA": "3.85"}
TAX_SCHEDULES = [
    ("OR", "Oregon, no sales tax", ["OR"]),
    ("WA", "Washington", ["WA", "WA LOCAL"]),
    ("WA SEA", "Seattle", ["WA", "WA SEA"]),
]
LAST_NUMBERS = {"SO_SalesOrderHeader": 20_000, "SO_InvoiceHeader": 100_000, "AR_Customer": 1000}


def build_customer_key(customer_id: str) -> dict[str, str]:
    return dict(zip(["ARDivisionNo", "CustomerNo"], customer_id.split("-"), strict=True))


def build_salesperson_key(code: str) -> dict[str, str]:
    return dict(zip(["SalespersonDivisionNo", "SalespersonNo"], code.split("-"), strict=True))


def add_taxes(company: Company) -> None:
    for tax_code, rate in TAX_RATES.items():
        for tax_class, is_taxable in [("TX", "Y"), ("NT", "N")]:
            company.upsert_row(
                "SY_SalesTaxCodeDetail",
                TaxCode=tax_code,
                TaxClass=tax_class,
                SalesTaxable=is_taxable,
                TaxRate=rate,
            )
    for schedule, description, tax_codes in TAX_SCHEDULES:
        company.upsert_row("SY_SalesTaxSchedule", TaxSchedule=schedule, TaxScheduleDesc=description)
        for tax_code in tax_codes:
            company.upsert_row("SY_SalesTaxScheduleDetail", TaxSchedule=schedule, TaxCode=tax_code)


def add_reference_tables(company: Company, today: date) -> None:
    for code, name in WAREHOUSES.items():
        company.upsert_row("IM_Warehouse", WarehouseCode=code, WarehouseDesc=name)
    for code, name in SALESPEOPLE.items():
        company.upsert_row("AR_Salesperson", **build_salesperson_key(code), SalespersonName=name)
    for code, name, days in TERMS:
        company.upsert_row("AR_TermsCode", TermsCode=code, TermsCodeDesc=name, DaysBeforeDue=days)
    for table_name, number in LAST_NUMBERS.items():
        company.upsert_row("NumberSequence", TableName=table_name, LastNumber=number)
    add_taxes(company)
    company.upsert_row("CI_Options", NumberOfDecimalPlacesInPrice=2)
    company.upsert_row(
        "AR_Options", AgeInvoicesBy="D", CurrentFiscalYr=today.year, CurrentPeriod=f"{today:%m}"
    )
    company.upsert_row(
        "SO_Options", EnablePurchaseControl="Y", SelectItemsBasedOn="N", ControlPurchasesBasedOn="C"
    )
