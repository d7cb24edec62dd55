import pytest

from orderlane.customers.models import Customer
from orderlane.reference.models import Salesperson
from tests.accounts import create_user
from tests.sync.rows import delete_row, save_row


@pytest.mark.parametrize("search", ["pena", "PEÑA mercado", " 01-pena ", "01pena"])
async def test_the_customer_search_ignores_case_accents_and_word_order(
    client, session, admin_headers, search
):
    await save_row(session, Customer, "01-PENA", name="Mercado Peña")
    await save_row(session, Customer, "01-DOCK", name="Dockside Bakery")

    response = await client.get(
        "/admin/customers", params={"search": search}, headers=admin_headers
    )

    assert response.json() == [{"id": "01-PENA", "name": "Mercado Peña"}]


async def test_a_user_detail_names_the_allowed_customers(client, session, admin_headers):
    await save_row(session, Customer, "01-DOCK", name="Dockside Bakery")
    user = await create_user(session, role="portal", allowed_customer_ids=["01-DOCK", "01-GONE"])

    response = await client.get(f"/admin/users/{user.id}", headers=admin_headers)

    assert response.json()["allowedCustomers"] == [
        {"id": "01-DOCK", "name": "Dockside Bakery"},
        {"id": "01-GONE", "name": "01-GONE"},
    ]


async def test_lookups_omit_deleted_rows(client, session, admin_headers):
    await save_row(session, Salesperson, "01-0100", name="Dana Reyes")
    await save_row(session, Salesperson, "01-0200", name="Former Rep")
    await delete_row(session, Salesperson, "01-0200")

    response = await client.get("/admin/lookups", headers=admin_headers)

    assert response.json()["salespeople"] == [{"id": "01-0100", "name": "Dana Reyes"}]
