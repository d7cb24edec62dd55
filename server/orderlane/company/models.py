"""Company settings."""

from sqlalchemy.orm import Mapped

from orderlane.sync.models import SyncedModel


class CompanySettings(SyncedModel):
    __tablename__ = "company_settings"

    name: Mapped[str]
    currency: Mapped[str]
    check_credit: Mapped[bool]
    warn_duplicate_items: Mapped[bool]
    allow_print_email: Mapped[bool]
    require_warehouse: Mapped[bool]
    require_signature: Mapped[bool]
    ship_days: Mapped[int]
    default_tax_schedule: Mapped[str]
    default_terms_code: Mapped[str]
    default_price_level: Mapped[str]
    cash_payment_type: Mapped[str]
    check_payment_type: Mapped[str]
    card_payment_type: Mapped[str]
