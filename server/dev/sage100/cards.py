"""The card vault and its gateway."""

import re
from datetime import date, datetime
from uuid import uuid4

from dev.sage100.company import Company, Row
from dev.sage100.validation import SageError, require_row

DECLINED_CARD_NUMBER = "4000000000000002"
CARD_DATA_PATTERN = re.compile(r"(\d{12,19})\|(0[1-9]|1[0-2])(\d\d)")


def add_card_to_vault(company: Company, card_data: str) -> str:
    """Return the GUID for `card_data`, which is `number|MMYY`."""
    match = CARD_DATA_PATTERN.fullmatch(card_data)
    if match is None:
        raise SageError("CC_InvalidCard", "The credit card data is not valid.")
    number, month, year = match.groups()
    if year + month < date.today().strftime("%y%m"):
        raise SageError("CC_Expired", "The credit card has expired.")
    indicator = "E" if number == DECLINED_CARD_NUMBER else "A"
    card = company.upsert_row("CardVault", CreditCardGUID=uuid4().hex, ApprovalIndicator=indicator)
    return card["CreditCardGUID"]


def authorize_card(company: Company, request: Row) -> Row:
    card = require_row(company, "CardVault", request["CreditCardGUID"])
    is_approved = card["ApprovalIndicator"] == "A"
    transaction_id = company.consume_number("CardAuthorization", "CreditCardTransactionID")
    authorization = company.upsert_row(
        "CardAuthorization",
        **card,
        **request.pick_columns("Amount", "CustomerNo", "SalesOrderNo"),
        CreditCardTransactionID=transaction_id,
        CreditCardAuthorizationNo=transaction_id[1:] if is_approved else "",
    )
    return Row(
        authorization,
        AuthorizationDateTime=datetime.now().isoformat(timespec="seconds"),
        Message="APPROVED" if is_approved else "DECLINED",
    )


def require_authorization(company: Company, payment: Row) -> None:
    authorization = company.get_row("CardAuthorization", payment["CreditCardTransactionID"])
    if authorization["ApprovalIndicator"] != "A":
        raise SageError("CC_NotAuthorized", "The CreditCardTransactionID is not an approval.")
