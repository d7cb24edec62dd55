import json

import pytest

from tests.accounts import get_error

JSON_HEADERS = {"Content-Type": "application/json"}
MEBIBYTE = 1024 * 1024


async def post_login_body(client, content, headers=JSON_HEADERS):
    return await client.post("/auth/login", content=content, headers=headers)


async def test_a_body_of_exactly_five_mebibytes_is_read(client):
    content = json.dumps({"userName": "nobody", "password": "wrong"}).ljust(5 * MEBIBYTE)

    assert get_error(await post_login_body(client, content)) == (401, "wrong_credentials")


async def test_a_larger_body_is_refused(client):
    response = await post_login_body(client, " " * (5 * MEBIBYTE + 1))

    assert get_error(response) == (413, "request_too_large")


async def test_a_chunked_body_is_refused_as_soon_as_it_passes_the_limit(client):
    sent_chunk_indexes = []

    async def generate_chunks():
        for index in range(20):
            sent_chunk_indexes.append(index)
            yield b" " * MEBIBYTE

    response = await post_login_body(client, generate_chunks())

    assert get_error(response) == (413, "request_too_large")
    assert len(sent_chunk_indexes) == 6


@pytest.mark.parametrize("field", ["userName", "password", "deviceName"])
@pytest.mark.parametrize("text", ["a\x00b", "a\ud83d"], ids=["nul", "surrogate"])
async def test_invalid_text_in_a_body_is_refused(client, field, text):
    content = json.dumps({"userName": "dana", "password": "secret", field: text})

    assert get_error(await post_login_body(client, content)) == (422, "invalid_text")


async def test_a_surrogate_pair_is_valid_text(client):
    content = json.dumps({"userName": "dana ☕😀", "password": "secret"})

    assert get_error(await post_login_body(client, content)) == (401, "wrong_credentials")


@pytest.mark.parametrize("url", ["/admin/users/a%00b", "/admin/customers?search=a%00b"])
async def test_nul_in_a_url_is_refused(client, admin_headers, url):
    assert get_error(await client.get(url, headers=admin_headers)) == (422, "invalid_text")


@pytest.mark.parametrize("content", [b"", b"{", b"[]", b"\xff\xfe{", b"[" * 100_000], ids=len)
async def test_a_malformed_body_is_an_invalid_request(client, content):
    response = await post_login_body(client, content)

    assert response.json()["code"] == "invalid_request"


async def test_a_validation_error_does_not_repeat_the_password(client):
    response = await client.post("/auth/login", json={"password": "hunter2-secret"})

    assert get_error(response) == (422, "invalid_request")
    assert "hunter2" not in response.text
