"""Customer maintenance."""

import re

from dev.sage100.company import Company, Row
from dev.sage100.validation import SageError, validate_input

UNKNOWN_POSTAL_CODE = "00000"
EMAIL_PATTERN = re.compile(r"[^@\s]+@[^@\s]+\.[^@\s]+")


def create_customer(company: Company, customer: Row) -> None:
    for column in ["ARDivisionNo", "CustomerNo", "SalespersonNo"]:
        if not customer[column]:
            raise SageError("CI_Required", f"The {column} is required.")
    if company.get_row("AR_Customer", customer["ARDivisionNo"], customer["CustomerNo"]):
        raise SageError("WS_AlreadyExists", f"Customer {customer['CustomerNo']} already exists.")
    validate_input(company, customer, company.tables["AR_Customer"].columns)
    if customer["ZipCode"] == UNKNOWN_POSTAL_CODE:
        raise SageError("CI_NOF", f"The postal code {UNKNOWN_POSTAL_CODE} is not on file.")
    if customer["EmailAddress"] and not EMAIL_PATTERN.fullmatch(customer["EmailAddress"]):
        raise SageError("CI_InvalidEmail", "The e-mail address is not valid.")
    defaults = {"CustomerStatus": "A", "CreditHold": "N", "CreditLimit": "0.00"}
    company.upsert_row("AR_Customer", **(defaults | customer))
