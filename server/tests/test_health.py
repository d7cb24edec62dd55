from datetime import UTC, datetime, timedelta

import httpx
import pytest

from orderlane.erp.mirror.status import save_mirror_status
from orderlane.main import create_app
from tests.accounts import get_error


async def test_a_new_server_is_healthy_without_an_erp(client):
    response = await client.get("/health")

    assert response.json() == {"database": "ok", "erp": "not_configured"}


@pytest.mark.parametrize(("age_minutes", "expected_state"), [(1, "ok"), (32, "stale")])
async def test_the_erp_state_follows_the_age_of_the_last_refresh(
    client, session, erp_config, age_minutes, expected_state
):
    refreshed_at = datetime.now(UTC) - timedelta(minutes=age_minutes)
    await save_mirror_status(session, last_refresh_at=refreshed_at)
    await session.commit()

    response = await client.get("/health")

    assert response.json()["erp"] == expected_state


async def test_an_unreachable_database_answers_503(settings, closed_address):
    settings.database_url = f"postgresql://{closed_address}/orderlane"
    app = create_app(settings)

    async with app.router.lifespan_context(app):
        client = httpx.AsyncClient(transport=httpx.ASGITransport(app))
        response = await client.get("http://localhost/health")

    assert get_error(response) == (503, "database_unavailable")
