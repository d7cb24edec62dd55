"""Company settings."""

from pydantic import Field

from orderlane.schemas import ApiModel

COMPANY_ID = "company"


class CompanySettingsFields(ApiModel):
    name: str = Field(default="", max_length=100)
    currency: str = Field(default="USD", pattern="^[A-Z]{3}$")
    check_credit: bool = True
    warn_duplicate_items: bool = True
    allow_print_email: bool = True
    require_warehouse: bool = False
    require_signature: bool = False
    ship_days: int = Field(default=1, ge=0, le=365)
    default_tax_schedule: str = ""
    default_terms_code: str = ""
    default_price_level: str = ""
    cash_payment_type: str = "CASH"
    check_payment_type: str = "CHECK"
    card_payment_type: str = "CARD"


class CompanySettingsRow(CompanySettingsFields):
    id: str = COMPANY_ID
