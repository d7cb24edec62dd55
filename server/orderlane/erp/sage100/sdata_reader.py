"""The TableReader for SData."""

from collections.abc import AsyncGenerator, Sequence
from dataclasses import dataclass
from datetime import date

import httpx

from orderlane.erp.errors import ErpUnavailableError
from orderlane.erp.sage100.record import Record
from orderlane.erp.sage100.sdata_client import NAMESPACES, SDataError, send_sdata_request
from orderlane.erp.sage100.table_reader import (
    Comparison,
    Condition,
    MissingTableError,
    Value,
)
from orderlane.erp.sage100.xml_parsing import Element, parse_record

PAGE_SIZE = 1000


def format_value(value: Value) -> str:
    if isinstance(value, date):
        return f"@{value.isoformat()}@"
    if isinstance(value, int):
        return str(value)
    return "'" + value.replace("'", "''") + "'"


def format_condition(condition: Condition) -> str:
    if isinstance(condition, Comparison):
        return f"{condition.column} {condition.operator} {format_value(condition.value)}"
    return " or ".join(f"{condition.column} eq {format_value(value)}" for value in condition.values)


def format_where(conditions: Sequence[Condition]) -> str:
    terms = [format_condition(condition) for condition in conditions]
    return " and ".join(
        f"({term})" if len(terms) > 1 and not isinstance(condition, Comparison) else term
        for condition, term in zip(conditions, terms, strict=True)
    )


def parse_page(feed: Element, table: str) -> list[Record]:
    payloads = feed.findall("atom:entry/sdata:payload/*", NAMESPACES)
    entry_count = len(feed.findall("atom:entry", NAMESPACES))
    if not str(feed.tag).endswith("}feed") or len(payloads) != entry_count:
        raise ErpUnavailableError(f"The SData response for {table} is not a feed of payloads.")
    return [parse_record(payload) for payload in payloads]


@dataclass
class SDataTableReader:
    client: httpx.AsyncClient

    async def read_pages(
        self, table: str, *conditions: Condition
    ) -> AsyncGenerator[list[Record], None]:
        params = {"startIndex": "1", "count": str(PAGE_SIZE)}
        if conditions:
            params["where"] = format_where(conditions)
        url = self.client.build_request("GET", table, params=params).url
        row_count = 0
        while True:
            feed = await self.fetch_feed(table, url)
            page = parse_page(feed, table)
            row_count += len(page)
            yield page
            link = feed.find("atom:link[@rel='next']", NAMESPACES)
            if link is None or not page:
                break
            # A provider behind a proxy links to its internal name. Only the query is taken, so
            # the credentials go to no other host.
            next_url = url.copy_with(query=httpx.URL(link.get("href", "")).query)
            if next_url == url:
                raise ErpUnavailableError(f"An SData page of {table} links to itself.")
            url = next_url
        total = feed.findtext("opensearch:totalResults", "", NAMESPACES).strip()
        if total.isdecimal() and row_count < int(total):
            raise ErpUnavailableError(f"SData sent {row_count} of the {total} rows of {table}.")

    async def fetch_feed(self, table: str, url: httpx.URL) -> Element:
        try:
            return await send_sdata_request(self.client, self.client.build_request("GET", url))
        except SDataError as error:
            if error.sdata_code == "ResourceKindNotFound":
                raise MissingTableError(table) from error
            raise
