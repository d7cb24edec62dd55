"""Every route, called by each kind of caller, with a request that concerns 01-BAYVIEW."""

import json
import re
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import pytest

from orderlane.main import build_api
from orderlane.users.permissions import ALL_PERMISSIONS
from tests.accounts import PASSWORD
from tests.signatures.uploads import FIELDS, PNG
from tests.transactions.cards import APPROVED_CARD, build_charge
from tests.transactions.device import Device
from tests.transactions.records import build_push, build_transaction

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
SIGNATURE_FORM = {"data": FIELDS, "files": {"image": ("signature.png", PNG, "image/png")}}

OK = "ok"
EXPIRED = "session_expired"
DENIED = "permission_denied"
OUT_OF_SCOPE = "customer_not_allowed"


@dataclass
class Outcomes:
    """`rep` and `other_portal` have every permission; `own_portal` has its role's defaults."""

    anonymous: str
    rep: str
    own_portal: str
    other_portal: str


PUBLIC = Outcomes(OK, OK, OK, OK)
ANY_USER = Outcomes(EXPIRED, OK, OK, OK)
ADMIN_ONLY = Outcomes(EXPIRED, DENIED, DENIED, DENIED)

EXPECTED_OUTCOMES = {
    "get_health": PUBLIC,
    "create_session": PUBLIC,
    "delete_session": ANY_USER,
    "change_password": ANY_USER,
    "pull_changes": ANY_USER,
    "push_changes": Outcomes(EXPIRED, OK, DENIED, OUT_OF_SCOPE),
    "recalculate_transaction": Outcomes(EXPIRED, OK, DENIED, OUT_OF_SCOPE),
    "create_card_token": Outcomes(EXPIRED, OK, DENIED, OK),
    "charge_card": Outcomes(EXPIRED, OK, DENIED, OUT_OF_SCOPE),
    "check_card_payment": Outcomes(EXPIRED, OK, DENIED, "not_found"),
    "upload_signature": Outcomes(EXPIRED, OK, OK, OUT_OF_SCOPE),
    "download_signature": Outcomes(EXPIRED, OK, OK, "not_found"),
    "list_users": ADMIN_ONLY,
    "create_user": ADMIN_ONLY,
    "get_user": ADMIN_ONLY,
    "update_user": ADMIN_ONLY,
    "reset_password": ADMIN_ONLY,
    "search_customers": ADMIN_ONLY,
    "get_admin_lookups": ADMIN_ONLY,
    "list_sessions": ADMIN_ONLY,
    "revoke_session": ADMIN_ONLY,
    "get_company_settings": ADMIN_ONLY,
    "update_company_settings": ADMIN_ONLY,
    "get_erp_connection": ADMIN_ONLY,
    "update_erp_connection": ADMIN_ONLY,
    "check_erp_services": ADMIN_ONLY,
    "request_erp_refresh": ADMIN_ONLY,
    "list_submissions": ADMIN_ONLY,
    "resolve_submission": ADMIN_ONLY,
    "list_unresolved_payments": ADMIN_ONLY,
    "resolve_payment": ADMIN_ONLY,
    "list_signatures": ADMIN_ONLY,
    "get_signature": ADMIN_ONLY,
    "list_audit_events": ADMIN_ONLY,
}


def list_routes(document):
    return {
        operation["operationId"]: (method, path)
        for path, operations in document["paths"].items()
        for method, operation in operations.items()
    }


ROUTES = list_routes(json.loads(OPENAPI_PATH.read_text()))


async def build_request(operation_id, url, token_owner, rep):
    invoice = build_transaction(type="invoice", customerId="01-BAYVIEW")
    match operation_id:
        case "create_session":
            return {"json": {"userName": "rep", "password": PASSWORD}}
        case "change_password":
            return {"json": {"currentPassword": PASSWORD, "newPassword": "new-password-1"}}
        case "push_changes":
            return {"json": build_push(invoice)}
        case "recalculate_transaction":
            return {"json": invoice}
        case "create_card_token":
            return {"json": {"cardNumber": APPROVED_CARD, "expiryMonth": 12, "expiryYear": 2099}}
        case "charge_card":
            return {"json": await build_charge(token_owner, invoice, amount="10.00")}
        case "check_card_payment":
            charge = await build_charge(rep, invoice, amount="10.00")
            await rep.post("/payments/card", {**charge, "idempotencyKey": url.split("/")[-2]})
            return {"json": {"transactionLocalId": invoice["localId"]}}
        case "upload_signature":
            return SIGNATURE_FORM
        case "download_signature":
            await rep.client.put(url, headers=rep.headers, **SIGNATURE_FORM)
    return {}


def get_outcome(operation_id, response):
    if response.is_error:
        return response.json()["code"]
    if operation_id == "push_changes":
        return response.json()["results"][0]["errorCode"] or OK
    return OK


@pytest.fixture
async def callers(client, create_device):
    permissions = list(ALL_PERMISSIONS)
    return {
        "anonymous": Device(client, {}),
        "rep": await create_device("rep", permissions=permissions),
        "own_portal": await create_device("portal", allowed_customer_ids=["01-BAYVIEW"]),
        "other_portal": await create_device(
            "portal", user_name="other", allowed_customer_ids=["01-DOCK"], permissions=permissions
        ),
    }


async def call_route(operation_id, callers):
    method, path = ROUTES[operation_id]
    responses = {}
    for name, device in callers.items():
        url = re.sub(r"{\w+}", str(uuid4()), path)
        # A card token is valid only for its user; a caller who cannot get one sends the rep's.
        token_owner = device if name == "other_portal" else callers["rep"]
        request = await build_request(operation_id, url, token_owner, callers["rep"])
        responses[name] = await device.client.request(
            method, url, headers=device.headers, **request
        )
    return responses


def test_every_route_has_a_row():
    assert EXPECTED_OUTCOMES.keys() == ROUTES.keys() == list_routes(build_api().openapi()).keys()


@pytest.mark.parametrize("operation_id", EXPECTED_OUTCOMES)
async def test_each_caller_gets_the_outcome_of_the_row(operation_id, callers, worker):
    responses = await call_route(operation_id, callers)

    outcomes = {name: get_outcome(operation_id, response) for name, response in responses.items()}
    assert Outcomes(**outcomes) == EXPECTED_OUTCOMES[operation_id]
    assert "Bayview" not in responses["other_portal"].text + responses["anonymous"].text
