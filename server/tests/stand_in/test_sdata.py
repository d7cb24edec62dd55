import httpx
import pytest
from lxml import etree

from dev.sage100.protocol import PASSWORD, USER_NAME


def read_resource(sage, resource, **params):
    url = f"{sage.url}/sdata/MasApp/MasContract/HSC/{resource}"
    return httpx.get(url, params=params, auth=(USER_NAME, PASSWORD))


def list_values(response, name):
    return [element.text for element in etree.fromstring(response.content).iter(f"{{*}}{name}")]


@pytest.mark.parametrize(
    ("where", "expected"),
    [
        ("CustomerName eq 'Mercado Peña'", ["PENA"]),
        ("CreditLimit gt 12000", ["BAYVIEW", "EVER"]),
        ("CreditHold eq 'Y' or ARDivisionNo eq '02' and PriceLevel ne ''", ["NSHORE", "EVER"]),
        ("(CreditHold eq 'Y' or ARDivisionNo eq '02') and PriceLevel ne ''", ["EVER"]),
        ("DateUpdated lt @2000-01-01@", []),
    ],
)
def test_where_selects_rows(sage, where, expected):
    assert list_values(read_resource(sage, "AR_Customer", where=where), "CustomerNo") == expected


@pytest.mark.parametrize("where", ["Colour eq 'red'", "City eq Bend", "(City eq 'Bend'", "City"])
def test_an_invalid_where_returns_a_diagnosis(sage, where):
    response = read_resource(sage, "AR_Customer", where=where)

    assert list_values(response, "sdataCode") == ["BadWhereSyntax"]


def test_a_repeated_query_sees_a_write(sage):
    where = "CustomerName eq 'O''Neil'"
    read_resource(sage, "AR_Customer", where=where)

    sage.company.upsert_row(
        "AR_Customer", ARDivisionNo="01", CustomerNo="DOCK", CustomerName="O'Neil"
    )

    assert list_values(read_resource(sage, "AR_Customer", where=where), "CustomerNo") == ["DOCK"]


def test_a_shortened_page_links_to_the_next_row(sage):
    sage.faults.max_page_size = 2

    feed = etree.fromstring(read_resource(sage, "IM_Warehouse", count=100).content)
    next_page = httpx.get(feed.find("{*}link").get("href"), auth=(USER_NAME, PASSWORD))

    assert list_values(next_page, "WarehouseDesc") == ["Salem"]


def test_a_composite_key_reads_one_row(sage):
    response = read_resource(sage, "AR_Customer('01;DOCK')")

    assert list_values(response, "CustomerName") == ["Dockside Bakery"]
