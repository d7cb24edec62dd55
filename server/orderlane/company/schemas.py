"""Company settings."""

from pydantic import ConfigDict, Field

from orderlane.schemas import ApiModel

COMPANY_ID = "company"


class CompanySettingsFields(ApiModel):
    model_config = ConfigDict(str_strip_whitespace=True)

    name: str = Field(default="", max_length=100)
    currency: str = Field(default="USD", pattern="^[A-Z]{3}$")
    check_credit: bool = True
    warn_duplicate_items: bool = True
    allow_print_email: bool = True
    require_warehouse: bool = False
    require_signature: bool = False
    ship_days: int = Field(default=1, ge=0, le=365)
    default_tax_schedule: str = Field(default="", max_length=9)
    default_terms_code: str = Field(default="", max_length=2)
    default_price_level: str = Field(default="", max_length=1)
    cash_payment_type: str = Field(default="CASH", min_length=1, max_length=5)
    check_payment_type: str = Field(default="CHECK", min_length=1, max_length=5)
    card_payment_type: str = Field(default="CARD", min_length=1, max_length=5)


class CompanySettingsRow(CompanySettingsFields):
    id: str = COMPANY_ID
