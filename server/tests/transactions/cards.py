from uuid import uuid4

from tests.transactions.records import build_line, build_transaction

APPROVED_CARD = "4111111111111111"
DECLINED_CARD = "4000000000000002"


def build_order_of_150(**fields):
    return build_transaction(lines=[build_line(qty="3")], total="150.00", **fields)


async def tokenize_card(device, card_number=APPROVED_CARD, expiry_year=2099):
    body = {"cardNumber": card_number, "expiryMonth": 12, "expiryYear": expiry_year}
    return await device.post("/payments/card-tokens", body)


async def build_charge(device, transaction, amount="75.00", card_number=APPROVED_CARD):
    return {
        "idempotencyKey": str(uuid4()),
        "amount": amount,
        "cardToken": (await tokenize_card(device, card_number)).json()["token"],
        "securityCode": "737",
        "transaction": transaction,
    }


async def charge_card(device, transaction, **fields):
    return await device.post("/payments/card", await build_charge(device, transaction, **fields))


async def create_pending_payment(device, sage, transaction):
    sage.faults.dropped_replies = ["PreAuthorizeCreditCard"]
    return (await charge_card(device, transaction)).json()


def list_charged_amounts(sage):
    approvals = sage.company.find_rows("CardAuthorization", ApprovalIndicator="A")
    return [approval.get_decimal("Amount") for approval in approvals]


def list_booked_amounts(sage, table_name="SO_SalesOrderPayment"):
    return [row.get_decimal("TransactionAmt") for row in sage.company.find_rows(table_name)]


async def resolve_payment(admin, payment, outcome, **fields):
    body = {"outcome": outcome, **fields}
    return await admin.post(f"/admin/payments/{payment['id']}/resolution", body)


async def list_unresolved_payments(admin):
    return (await admin.client.get("/admin/payments", headers=admin.headers)).json()
