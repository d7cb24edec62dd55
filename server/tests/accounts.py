from orderlane.auth.passwords import hash_password
from orderlane.auth.tokens import issue_token
from orderlane.users.service import add_user

PASSWORD = "correct-horse-1"


async def create_user(session, role="rep", user_name=None, **column_values):
    user = await add_user(
        session,
        user_name=user_name or role,
        name="Test User",
        password_hash=await hash_password(PASSWORD, rounds=4),
        role=role,
    )
    for name, value in column_values.items():
        setattr(user, name, value)
    await session.commit()
    return user


async def create_auth_headers(session, settings, user):
    token = await issue_token(session, settings, user, "Test device")
    await session.commit()
    return {"Authorization": f"Bearer {token}"}


async def post_login(client, user_name, password=PASSWORD):
    return await client.post("/auth/login", json={"userName": user_name, "password": password})


async def reset_password(client, admin_headers, user, password):
    url = f"/admin/users/{user.id}/password"
    return await client.put(url, json={"password": password}, headers=admin_headers)


def get_error(response):
    return response.status_code, response.json()["code"]
