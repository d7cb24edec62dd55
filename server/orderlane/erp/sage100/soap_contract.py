"""The site's WSDL, from which zeep takes the namespace, the actions and the element order."""

import asyncio
import time
from functools import lru_cache

import httpx
from zeep import Client, Settings
from zeep.exceptions import Error as ZeepError
from zeep.transports import Transport
from zeep.wsdl import Document

from orderlane.erp.errors import ErpUnavailableError
from orderlane.erp.sage100.tls import get_ssl_context

CACHE_SECONDS = 3600
# Below the app's 45 s limit for a recalculation, so that the app receives an error code.
TIMEOUT = httpx.Timeout(40, connect=10)
ZEEP_SETTINGS = Settings(forbid_dtd=True, forbid_entities=True, raw_response=True)


class ContractTransport(Transport):
    """Loads every document from the configured host, whatever host the WSDL names."""

    def __init__(self, service_url: str) -> None:
        super().__init__()  # type: ignore[no-untyped-call]  # zeep has no annotations here
        self.service_url = httpx.URL(service_url)

    def load(self, url: str) -> bytes:
        configured_url = self.service_url.copy_with(raw_path=httpx.URL(url).raw_path)
        response = httpx.get(configured_url, timeout=TIMEOUT, verify=get_ssl_context())
        return response.raise_for_status().content


@lru_cache(maxsize=8)
def parse_contract(service_url: str, _cache_period: int) -> Document:
    wsdl_url = httpx.URL(service_url).copy_with(query=b"wsdl")
    transport = ContractTransport(service_url)
    contract = Client(str(wsdl_url), transport=transport, settings=ZEEP_SETTINGS).wsdl
    if not contract.bindings:
        raise ErpUnavailableError("The web services' address does not answer with a WSDL.")
    return contract


async def load_contract(service_url: str) -> Document:
    try:
        return await asyncio.to_thread(
            parse_contract, service_url, int(time.monotonic() // CACHE_SECONDS)
        )
    except (httpx.HTTPError, httpx.InvalidURL, ZeepError, ValueError) as error:
        raise ErpUnavailableError(f"The web services' WSDL did not load: {error}") from error
