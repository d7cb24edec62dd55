"""What the stand-in's HTTP handlers share."""

from collections.abc import Iterable
from dataclasses import dataclass
from email.message import Message
from http import HTTPStatus

from lxml import etree
from pydantic import BaseModel
from pydantic.alias_generators import to_camel

from dev.sage100.company import Row

COMPANY_CODE = "HSC"
USER_NAME = "orderlane"
PASSWORD = "sage-demo-1"


class Faults(BaseModel, extra="forbid", alias_generator=to_camel, populate_by_name=True):
    """The switches that simulate a failing ERP.

    An operation is a SOAP operation's name or an SData resource's name. Each entry of
    `dropped_requests` and `dropped_replies` closes the connection of one call to that operation,
    before and after its commit respectively.
    """

    delay_seconds: float = 0
    is_down: bool = False
    has_sdata: bool = True
    max_page_size: int = 500
    missing_tables: list[str] = []
    failing_tables: list[str] = []
    dropped_requests: list[str] = []
    dropped_replies: list[str] = []


@dataclass
class Request:
    method: str
    path: str
    query: dict[str, str]
    headers: Message
    body: bytes

    @property
    def url(self) -> str:
        return f"http://{self.headers['Host']}{self.path}"


@dataclass
class Response:
    body: str
    content_type: str
    status: HTTPStatus = HTTPStatus.OK


def build_error_page(status: HTTPStatus) -> Response:
    """Return the web server's own page, which has no Sage diagnosis."""
    return Response(f"<html><body><h1>{status.phrase}</h1></body></html>", "text/html", status)


def parse_xml(body: bytes) -> etree._Element:
    return etree.fromstring(body, etree.XMLParser(resolve_entities=False, remove_comments=True))


def read_columns(elements: Iterable[etree._Element]) -> Row:
    """Return the text of the leaf `elements` by local name, without blank ones."""
    return Row(
        (etree.QName(element).localname, element.text)
        for element in elements
        if element.text and len(element) == 0
    )
