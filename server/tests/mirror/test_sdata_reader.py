"""Responses that the stand-in never gives, served by a mock transport."""

from datetime import date

import httpx
import pytest
from pydantic import SecretStr

from dev.sage100.sdata import NAMESPACES, render_diagnosis
from orderlane.erp.errors import ErpUnavailableError
from orderlane.erp.reader import check_erp_connection
from orderlane.erp.sage100.sdata_reader import SDataTableReader
from orderlane.erp.sage100.table_reader import find_records


def render_entry(columns="<ItemCode>TEA</ItemCode>"):
    return (
        f'<entry><sdata:payload><CI_Item xmlns="urn:x">{columns}</CI_Item></sdata:payload></entry>'
    )


def render_feed(*parts):
    return f"<feed {NAMESPACES}>{''.join(parts)}</feed>"


async def read_items(*bodies):
    """Return the records and the requested URLs."""
    urls = []

    def respond(request):
        urls.append(str(request.url))
        return httpx.Response(200, text=bodies[len(urls) - 1])

    transport = httpx.MockTransport(respond)
    async with httpx.AsyncClient(transport=transport, base_url="http://sage.test/HSC/") as client:
        return await find_records(SDataTableReader(client), "CI_Item"), urls


async def test_follows_a_next_link_on_the_configured_host_only():
    link = '<link rel="next" href="http://internal.test/other/CI_Item?startIndex=2"/>'

    _, urls = await read_items(render_feed(link, render_entry()), render_feed(render_entry()))

    assert urls[1] == "http://sage.test/HSC/CI_Item?startIndex=2"


async def test_does_not_expand_entities():
    feed = render_feed(render_entry("<ItemCode>&code;</ItemCode>"))

    records, _ = await read_items(f'<!DOCTYPE feed [<!ENTITY code "TEA">]>{feed}')

    assert records == [{}]


async def test_keeps_the_calendar_date_of_a_timestamp():
    entry = render_entry("<DateUpdated>2027-03-12T23:30:00-08:00</DateUpdated>")

    [record], _ = await read_items(render_feed(entry))

    assert record.get_date("DateUpdated") == date(2027, 3, 12)


@pytest.mark.parametrize(
    ("body", "message"),
    [
        ("<html><body>Sign in to the network</body></html>", "without Atom data"),
        (render_feed(render_entry())[:-20], "without Atom data"),
        (render_feed(render_entry(), render_diagnosis("ApplicationDiagnosis", "Locked")), "Locked"),
        (render_feed("<entry/>"), "not a feed of payloads"),
        (
            render_feed("<opensearch:totalResults>2</opensearch:totalResults>", render_entry()),
            "1 of the 2 rows",
        ),
    ],
    ids=["html page", "truncated xml", "diagnosis", "entry without payload", "missing page"],
)
async def test_an_incomplete_response_fails_the_read(body, message):
    with pytest.raises(ErpUnavailableError, match=message):
        await read_items(body)


async def test_a_page_that_links_to_itself_fails_the_read():
    feed = render_feed('<link rel="next" href="?startIndex=2"/>', render_entry())

    with pytest.raises(ErpUnavailableError, match="links to itself"):
        await read_items(feed, feed)


async def test_names_a_wrong_password(config):
    config.password = SecretStr("wrong")

    with pytest.raises(ErpUnavailableError, match="user name or password"):
        await check_erp_connection(config)


async def test_names_an_unknown_company(config):
    config.company_code = "XYZ"

    with pytest.raises(ErpUnavailableError, match="Unknown company XYZ"):
        await check_erp_connection(config)


@pytest.mark.parametrize("suffix", ["/", "/sdata", "/sdata/"])
async def test_accepts_an_address_with_the_provider_path(config, suffix):
    config.sdata_url += suffix

    assert await check_erp_connection(config) == []
