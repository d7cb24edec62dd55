"""Calls to Sage 100's eBusiness Web Services."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

import httpx
from lxml import etree
from zeep import AsyncClient
from zeep.exceptions import Error as ZeepError
from zeep.proxy import AsyncServiceProxy
from zeep.transports import AsyncTransport
from zeep.wsdl.bindings import Soap11Binding

from orderlane.erp.connection import ErpConfig
from orderlane.erp.errors import ErpNumberInUseError, ErpRejectedError, ErpUnavailableError
from orderlane.erp.sage100.assumptions import SERVICE_FAULT_PREFIXES
from orderlane.erp.sage100.soap_contract import TIMEOUT, ZEEP_SETTINGS, load_contract
from orderlane.erp.sage100.tls import get_ssl_context
from orderlane.erp.sage100.xml_parsing import Element, parse_record, parse_xml
from orderlane.errors import ApiError

# At the debug level zeep logs each request body, which holds the password and card data.
logging.getLogger("zeep.transports").setLevel(logging.INFO)


@dataclass
class SoapClient:
    config: ErpConfig
    transport: AsyncTransport

    async def call_operation(self, operation: str, **parameters: object) -> Element:
        """Call `operation` with the logon and the company. Return its response element."""
        logon = {
            "Username": self.config.user_name,
            "Password": self.config.password.get_secret_value(),
        }
        return await self.call_without_logon(
            operation, logon=logon, companyCode=self.config.company_code, **parameters
        )

    async def call_without_logon(self, operation: str, **parameters: object) -> Element:
        service = await self.bind_service()
        try:
            response = await service[operation](**parameters)
        except httpx.HTTPError as error:
            raise ErpUnavailableError(f"{operation} failed: {error!r}.") from error
        except (AttributeError, TypeError, ZeepError) as error:
            raise ErpUnavailableError(f"{operation} does not fit the WSDL: {error}") from None
        return parse_soap_response(operation, response.status_code, response.content)

    async def bind_service(self) -> AsyncServiceProxy:
        """Bind to the configured address: the WSDL's own can name any host."""
        contract = await load_contract(self.config.web_services_url)
        client = AsyncClient(contract, transport=self.transport, settings=ZEEP_SETTINGS)
        for binding in contract.bindings.values():
            if isinstance(binding, Soap11Binding):
                return AsyncServiceProxy(client, binding, address=self.config.web_services_url)
        raise ErpUnavailableError("The web services' WSDL has no SOAP 1.1 binding.")


def parse_soap_response(operation: str, status_code: int, content: bytes) -> Element:
    failure = ErpUnavailableError(f"{operation} answered HTTP {status_code} without its response.")
    try:
        root = parse_xml(content)
    except etree.XMLSyntaxError:
        raise failure from None
    fault = root.find("{*}Body/{*}Fault")
    if fault is not None:
        raise convert_fault(operation, fault)
    response = root.find(f"{{*}}Body/{{*}}{operation}Response")
    if response is None:
        raise failure
    return response


def convert_fault(operation: str, fault: Element) -> ApiError:
    detail = fault.find("{*}detail/{*}MasFault")
    if detail is None:
        return ErpUnavailableError(f"{operation} failed: {fault.findtext('{*}faultstring')}")
    values = parse_record(detail)
    code, message = values.get_text("ErrorCode"), values.get_text("ErrorMessage")
    if code == "WS_AlreadyExists":
        return ErpNumberInUseError(code, message)
    if not code or code.startswith(SERVICE_FAULT_PREFIXES):
        return ErpUnavailableError(f"{operation} failed with {code}: {message}")
    return ErpRejectedError(code, message)


def require_result(response: Element) -> Element:
    result = response.find("*")
    if result is None:
        raise ErpUnavailableError(f"{etree.QName(response).localname} has no result.")
    return result


def require_result_text(response: Element) -> str:
    text = (require_result(response).text or "").strip()
    if not text:
        raise ErpUnavailableError(f"{etree.QName(response).localname} has an empty result.")
    return text


@asynccontextmanager
async def open_soap_client(config: ErpConfig) -> AsyncIterator[SoapClient]:
    async with httpx.AsyncClient(timeout=TIMEOUT, verify=get_ssl_context()) as client:
        # zeep requires a synchronous client too, and builds a TLS context for it unless given one.
        with httpx.Client(verify=get_ssl_context()) as wsdl_client:
            yield SoapClient(config, AsyncTransport(client, wsdl_client))
