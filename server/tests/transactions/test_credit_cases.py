import json
from datetime import date
from decimal import Decimal
from pathlib import Path
from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from orderlane.customers.models import Customer, CustomerBalance
from orderlane.documents.models import Document
from orderlane.transactions.credit import check_credit
from orderlane.transactions.models import Submission
from tests.accounts import create_user

CASES = json.loads((Path(__file__).parents[3] / "testdata" / "credit.json").read_text())
CUSTOMER_ID = "01-C100"
BLANK_VALUES = {str: "", Decimal: Decimal(0), bool: False, int: 0, date: date.min}


def build_model_instance(model, **values):
    """Fill each required column that the case does not name with a blank value."""
    blank_values = {
        column.name: BLANK_VALUES.get(column.type.python_type, {})
        for column in model.__table__.columns
        if not column.nullable and column.server_default is None
    }
    return model(**{**blank_values, "id": str(uuid4()), **values})


def build_document(case_document):
    return build_model_instance(
        Document,
        kind=case_document["kind"],
        status=case_document["status"],
        bill_to_customer_id=CUSTOMER_ID,
        balance=Decimal(case_document["total"]),
    )


def build_submission(user, transaction):
    # A device that has not pulled a synced record corresponds to a server that has not mirrored
    # it, which is only so until the commit that ends the state `queued`.
    is_unmirrored = transaction["state"] == "synced" and not transaction["isPulled"]
    return build_model_instance(
        Submission,
        user_id=user.id,
        state="queued" if is_unmirrored else transaction["state"],
        approved_payload={"customerId": CUSTOMER_ID, "type": transaction["type"]},
        approved_total=Decimal(transaction["total"]),
    )


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
async def test_credit_case(session, case):
    user = await create_user(session)
    customer = build_model_instance(Customer, id=CUSTOMER_ID)
    amounts = {"credit_limit": Decimal(case["creditLimit"]), "balance": Decimal(case["balance"])}
    session.add_all([customer, build_model_instance(CustomerBalance, id=CUSTOMER_ID, **amounts)])
    session.add_all(build_document(document) for document in case["documents"])
    session.add_all(build_submission(user, transaction) for transaction in case["transactions"])

    check = await check_credit(session, customer, case["type"], Decimal(case["total"]), "new")

    assert {"exposure": str(check.exposure), "isApproved": check.is_approved} == case["expected"]


async def test_a_check_blocks_one_for_another_member_of_the_account(session, session_factory):
    first_member = build_model_instance(Customer, national_account_id=CUSTOMER_ID)
    second_member = build_model_instance(Customer, national_account_id=CUSTOMER_ID)
    await check_credit(session, first_member, "order", Decimal(1), "first")

    async with session_factory() as other_session:
        await other_session.execute(text("SET LOCAL lock_timeout = '1ms'"))
        with pytest.raises(OperationalError, match="lock timeout"):
            await check_credit(other_session, second_member, "order", Decimal(1), "second")
