"""The pulled rows of the ERP's code tables and options."""

from typing import Literal

from orderlane.schemas import ApiModel, DecimalString

PurchaseControlMode = Literal["off", "allow", "deny"]
PurchaseControlBasis = Literal["customer", "state"]


class SalespersonRow(ApiModel):
    """The id is `{division}-{number}`."""

    id: str
    name: str


class WarehouseRow(ApiModel):
    id: str
    name: str


class PaymentTermsRow(ApiModel):
    id: str
    name: str
    days_before_due: int


class TaxScheduleRow(ApiModel):
    """`rates` maps a tax class to its percent."""

    id: str
    name: str
    rates: dict[str, DecimalString]


class ErpOptionsRow(ApiModel):
    """The single row has the id `erp`."""

    id: str
    price_decimals: int
    purchase_control_mode: PurchaseControlMode
    purchase_control_basis: PurchaseControlBasis
    can_create_invoices: bool
