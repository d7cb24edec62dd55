from uuid import uuid4

import pytest

from orderlane.customers.models import Customer
from orderlane.transactions.models import Submission
from tests.accounts import create_auth_headers, create_user, get_error
from tests.signatures.uploads import FIELDS, PNG
from tests.sync.rows import save_row
from tests.transactions.records import build_customer, build_push

URL = "/signatures/7b0e1c1e-5d0c-4a53-9c0b-3f1f6a1f0a01"


@pytest.fixture(autouse=True)
async def bayview(session):
    await save_row(session, Customer, "01-BAYVIEW")


async def put_signature(client, headers, image=PNG, **fields):
    files = {"image": ("signature.png", image, "image/png")}
    return await client.put(URL, headers=headers, data=FIELDS | fields, files=files)


async def sign_in_portal_user(session, settings, customer_id):
    user = await create_user(session, role="portal", allowed_customer_ids=[customer_id])
    return await create_auth_headers(session, settings, user)


async def test_an_uploaded_signature_is_served_unchanged(client, admin_headers):
    await put_signature(client, admin_headers)

    response = await client.get(URL, headers=admin_headers)

    assert (response.headers["content-type"], response.content) == ("image/png", PNG)


async def test_a_repeated_upload_returns_the_stored_signature(client, admin_headers):
    await put_signature(client, admin_headers)

    response = await put_signature(client, admin_headers)

    assert (response.status_code, response.json()["signedTotal"]) == (200, "548.00")


async def test_a_stored_signature_is_immutable(client, admin_headers):
    await put_signature(client, admin_headers)

    response = await put_signature(client, admin_headers, signedTotal="1.00")

    assert get_error(response) == (409, "signature_conflict")


@pytest.mark.parametrize(
    "image",
    [b"", b"<svg/>", PNG[:8], PNG[:-12], PNG + b"<html>", PNG.replace(b"IHDR", b"IHDX")],
    ids=["empty", "other format", "header only", "truncated", "trailing data", "wrong CRC"],
)
async def test_an_image_that_is_not_a_png_file_is_refused(client, admin_headers, image):
    response = await put_signature(client, admin_headers, image)

    assert get_error(response) == (422, "signature_not_png")


async def test_an_image_above_512_kb_is_refused(client, admin_headers):
    response = await put_signature(client, admin_headers, PNG.ljust(512 * 1024 + 1))

    assert get_error(response) == (413, "signature_too_large")


async def test_a_signature_has_one_subject(client, admin_headers):
    response = await put_signature(client, admin_headers, transactionLocalId=str(uuid4()))

    assert get_error(response) == (422, "invalid_request")


async def test_an_upload_outside_the_access_scope_is_refused(client, session, settings):
    headers = await sign_in_portal_user(session, settings, "01-DOCK")

    assert get_error(await put_signature(client, headers)) == (403, "customer_not_allowed")


@pytest.mark.parametrize(("customer_id", "expected"), [("01-BAYVIEW", 200), ("01-DOCK", 404)])
async def test_a_signature_is_served_only_within_the_access_scope(
    client, admin_headers, session, settings, customer_id, expected
):
    await put_signature(client, admin_headers)
    headers = await sign_in_portal_user(session, settings, customer_id)

    assert (await client.get(URL, headers=headers)).status_code == expected


async def test_a_pending_customers_signature_follows_its_erp_number(
    client, admin_headers, session, settings
):
    settings.push_timeout_seconds = 0
    customer = build_customer()
    await put_signature(client, admin_headers, customerId=customer["localId"])
    await client.post("/sync/push", headers=admin_headers, json=build_push(customers=[customer]))
    submission = await session.get(Submission, customer["localId"])
    submission.state, submission.customer_id = "synced", "01-0001001"
    headers = await sign_in_portal_user(session, settings, "01-0001001")

    assert (await client.get(URL, headers=headers)).status_code == 200
