"""HTTP requests to Sage 100's SData provider."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from urllib.parse import quote

import httpx
from lxml import etree

from orderlane.erp.connection import ErpConfig
from orderlane.erp.errors import ErpUnavailableError
from orderlane.erp.sage100.record import Record
from orderlane.erp.sage100.tls import get_ssl_context
from orderlane.erp.sage100.xml_parsing import Element, parse_record, parse_xml

NAMESPACES = {
    "atom": "http://www.w3.org/2005/Atom",
    "sdata": "http://schemas.sage.com/sdata/2008/1",
    "opensearch": "http://a9.com/-/spec/opensearch/1.1/",
}
ERROR_SEVERITIES = {"error", "fatal", "transient"}
TIMEOUT = httpx.Timeout(120, connect=10)


class SDataError(ErpUnavailableError):
    """The provider answered with an error diagnosis."""

    def __init__(self, status_code: int, diagnosis: Record) -> None:
        self.status_code = status_code
        self.sdata_code = diagnosis.get_text("sdataCode")
        self.application_code = diagnosis.get_text("applicationCode")
        self.diagnosis_message = diagnosis.get_text("message")
        super().__init__(f"SData reported {self.sdata_code}: {self.diagnosis_message}")


def parse_response(response: httpx.Response) -> Element:
    failure = ErpUnavailableError(f"SData answered HTTP {response.status_code} without Atom data.")
    try:
        root = parse_xml(response.content)
    except etree.XMLSyntaxError as error:
        raise failure from error
    for element in root.iter(f"{{{NAMESPACES['sdata']}}}diagnosis"):
        diagnosis = parse_record(element)
        if diagnosis.get("severity", "error").lower() in ERROR_SEVERITIES:
            raise SDataError(response.status_code, diagnosis)
    if not response.is_success or etree.QName(root).namespace != NAMESPACES["atom"]:
        raise failure
    return root


async def send_sdata_request(client: httpx.AsyncClient, request: httpx.Request) -> Element:
    """Return the Atom feed or entry of the response. Raises SDataError for a diagnosis."""
    try:
        response = await client.send(request)
    except httpx.HTTPError as error:
        raise ErpUnavailableError(f"The SData request failed: {error!r}.") from error
    if response.status_code == httpx.codes.UNAUTHORIZED:
        raise ErpUnavailableError("SData refused the user name or password (HTTP 401).")
    return parse_response(response)


@asynccontextmanager
async def open_sdata_client(config: ErpConfig) -> AsyncIterator[httpx.AsyncClient]:
    """Open a client whose relative URLs are the company's tables."""
    provider_url = config.sdata_url.rstrip("/").removesuffix("/sdata")
    company = quote(config.company_code, safe="")
    async with httpx.AsyncClient(
        base_url=f"{provider_url}/sdata/MasApp/MasContract/{company}/",
        auth=(config.user_name, config.password.get_secret_value()),
        timeout=TIMEOUT,
        verify=get_ssl_context(),
    ) as client:
        yield client
