"""Sage's refusals."""

from collections.abc import Collection

from dev.sage100.company import Company, Row
from dev.sage100.schema import MAX_LENGTHS

READ_ONLY_COLUMNS = {"TaxableAmt", "NonTaxableAmt", "SalesTaxAmt", "DiscountAmt", "ExtensionAmt"}
REFERENCED_TABLES = {
    "WarehouseCode": "IM_Warehouse",
    "TermsCode": "AR_TermsCode",
    "TaxSchedule": "SY_SalesTaxSchedule",
    "SalespersonNo": "AR_Salesperson",
}


class SageError(Exception):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code


def require_row(company: Company, table_name: str, *key: str, code: str = "CI_NOF") -> Row:
    row = company.get_row(table_name, *key)
    if not row:
        raise SageError(code, f"The {'-'.join(key)} record is not on file in {table_name}.")
    return row


def validate_input(company: Company, values: Row, columns: Collection[str]) -> None:
    """Raise `SageError` unless a client may write `values` to a table with `columns`."""
    for column, value in values.items():
        if column not in columns:
            raise SageError("CI_InvalidColumn", f"The {column} column does not exist.")
        if column in READ_ONLY_COLUMNS:
            raise SageError("CI_ReadOnly", f"The {column} column is read-only.")
        if column in MAX_LENGTHS and len(value) > MAX_LENGTHS[column]:
            message = f"The {column} is limited to {MAX_LENGTHS[column]} characters."
            raise SageError("CI_CharLength", message)
    for column, table_name in REFERENCED_TABLES.items():
        if values[column]:
            require_row(company, table_name, *company.tables[table_name].build_key(values))
