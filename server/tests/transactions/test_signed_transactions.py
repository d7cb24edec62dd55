from base64 import b64decode
from uuid import uuid4

import pytest

from tests.signatures.uploads import FIELDS, PNG
from tests.transactions.cards import charge_card
from tests.transactions.records import build_transaction, get_outcome

pytestmark = pytest.mark.usefixtures("worker")


@pytest.fixture
def order():
    return build_transaction(customerId="01-ALDER", signatureId=str(uuid4()))


@pytest.fixture
async def signature_requirement(configure_company):
    await configure_company(require_signature=True)


async def upload_signature(device, transaction, **fields):
    subject = {"customerId": "01-ALDER", "transactionLocalId": transaction["localId"]}
    data = {name: value for name, value in FIELDS.items() if name != "orderNumber"}
    await device.client.put(
        f"/signatures/{transaction['signatureId']}",
        headers=device.headers,
        data=data | subject | fields,
        files={"image": ("signature.png", PNG, "image/png")},
    )


async def list_signatures(admin, **params):
    response = await admin.client.get("/admin/signatures", params=params, headers=admin.headers)
    return response.json()["signatures"]


async def test_a_required_signature_must_be_stored(signature_requirement, rep, order):
    assert get_outcome(await rep.push_transaction(order)) == ("failed", "signature_missing")


async def test_the_signature_of_another_transaction_does_not_count(
    signature_requirement, rep, order
):
    await upload_signature(rep, order, transactionLocalId=str(uuid4()))

    assert get_outcome(await rep.push_transaction(order)) == ("failed", "signature_missing")


async def test_a_retry_after_the_upload_is_booked(signature_requirement, rep, order):
    await rep.push_transaction(order)
    await upload_signature(rep, order)

    assert get_outcome(await rep.push_transaction(order, version=2)) == ("synced", None)


async def test_an_optional_signature_that_is_not_stored_blocks_nothing(rep, order):
    assert get_outcome(await rep.push_transaction(order)) == ("synced", None)


async def test_a_card_is_charged_before_the_upload(signature_requirement, rep, order):
    response = await charge_card(rep, order, amount="10.00")

    assert response.json()["status"] == "approved"


async def test_a_submission_names_its_stored_signature(rep, admin, order):
    await upload_signature(rep, order)
    await rep.push_transaction(order, salespersonCode="")

    [submission] = (await admin.list_submissions())["submissions"]

    assert submission["signatureId"] == order["signatureId"]


async def test_the_administrator_reads_a_signature_with_its_image(rep, admin, order):
    await upload_signature(rep, order)

    url = f"/admin/signatures/{order['signatureId']}"
    signature = (await admin.client.get(url, headers=admin.headers)).json()

    assert (signature["signer"], signature["customerName"]) == ("Luis Ortega", "Alder Grove Market")
    assert b64decode(signature["pngBase64"]) == PNG


async def test_a_signature_is_found_by_its_erp_number(rep, admin, order):
    await upload_signature(rep, order)
    await upload_signature(rep, build_transaction(signatureId=str(uuid4())))
    result = await rep.push_transaction(order)

    signatures = await list_signatures(admin, search=result["erpNumber"])

    assert [signature["id"] for signature in signatures] == [order["signatureId"]]


async def test_a_replaced_signature_has_no_erp_number(rep, admin, order):
    await upload_signature(rep, order)
    await rep.push_transaction(order, signatureId=None)

    [signature] = await list_signatures(admin)

    assert signature["erpNumber"] is None
