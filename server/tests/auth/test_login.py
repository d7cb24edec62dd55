from tests.accounts import PASSWORD, create_user


async def test_login_ignores_case_and_spaces_in_the_user_name(client, session):
    await create_user(session, user_name="dana")

    response = await client.post("/auth/login", json={"userName": " Dana ", "password": PASSWORD})

    assert response.json()["user"]["userName"] == "dana"


async def test_login_refuses_a_wrong_password(client, session):
    await create_user(session, user_name="dana")

    response = await client.post("/auth/login", json={"userName": "dana", "password": "wrong"})

    assert (response.status_code, response.json()["code"]) == (401, "wrong_credentials")
