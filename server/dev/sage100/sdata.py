"""The SData provider: Atom feeds for reads, and an Atom entry to create an invoice."""

import re
from base64 import b64encode
from html import escape
from http import HTTPStatus
from urllib.parse import urlencode

from dev.sage100.company import Company, Row, Table
from dev.sage100.documents import Document, create_invoice
from dev.sage100.protocol import (
    COMPANY_CODE,
    PASSWORD,
    USER_NAME,
    Faults,
    Request,
    Response,
    build_error_page,
    parse_xml,
    read_columns,
)
from dev.sage100.query import select_rows
from dev.sage100.schema import SAGE_TABLES
from dev.sage100.validation import SageError

PATH_PATTERN = re.compile(r"/sdata/MasApp/MasContract/(\w+)/(\w+)(?:\('(.*)'\))?")
INVOICE_RESOURCE = "SO_InvoiceHeaderSPECIAL"
AUTHORIZATION = "Basic " + b64encode(f"{USER_NAME}:{PASSWORD}".encode()).decode()
DEFAULT_PAGE_SIZE = 100
NAMESPACES = (
    'xmlns="http://www.w3.org/2005/Atom" xmlns:sdata="http://schemas.sage.com/sdata/2008/1" '
    'xmlns:opensearch="http://a9.com/-/spec/opensearch/1.1/" '
    'xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"'
)


def render_payload(resource: str, table: Table, row: Row) -> str:
    columns = "".join(
        f"<{column}>{escape(value, quote=False)}</{column}>"
        if (value := row.get(column))
        else f'<{column} xsi:nil="true"/>'
        for column in table.columns
    )
    return f'<sdata:payload><{resource} xmlns="">{columns}</{resource}></sdata:payload>'


def render_diagnosis(sdata_code: str, message: str, application_code: str = "") -> str:
    return (
        f"<sdata:diagnosis><sdata:severity>error</sdata:severity>"
        f"<sdata:sdataCode>{sdata_code}</sdata:sdataCode>"
        f"<sdata:applicationCode>{application_code}</sdata:applicationCode>"
        f"<sdata:message>{escape(message)}</sdata:message>"
        f"<sdata:stackTrace/><sdata:payloadPath/></sdata:diagnosis>"
    )


def build_xml_response(root: str, content: str, status: HTTPStatus = HTTPStatus.OK) -> Response:
    content_type = "application/xml" if status >= 400 else f"application/atom+xml;type={root}"
    return Response(f"<{root} {NAMESPACES}>{content}</{root}>", content_type, status)


def build_diagnosis_response(status: HTTPStatus, diagnosis: str) -> Response:
    return build_xml_response("sdata:diagnoses", diagnosis, status)


def read_feed(table_name: str, table: Table, request: Request, max_page_size: int) -> Response:
    rows = select_rows(table, request.query.get("where", ""))
    start_index = int(request.query.get("startIndex", 1))
    page_size = min(int(request.query.get("count", DEFAULT_PAGE_SIZE)), max_page_size)
    next_index = start_index + page_size
    parts = [
        f"<opensearch:totalResults>{len(rows)}</opensearch:totalResults>"
        f"<opensearch:startIndex>{start_index}</opensearch:startIndex>"
        f"<opensearch:itemsPerPage>{page_size}</opensearch:itemsPerPage>"
    ]
    if page_size and next_index <= len(rows):
        next_query = urlencode({**request.query, "startIndex": next_index, "count": page_size})
        parts.append(f'<link rel="next" href="{escape(f"{request.url}?{next_query}")}"/>')
    page = rows[start_index - 1 : next_index - 1]
    parts += (f"<entry>{render_payload(table_name, table, row)}</entry>" for row in page)
    return build_xml_response("feed", "".join(parts))


def read_entry(table_name: str, table: Table, key_literal: str) -> Response:
    key = key_literal.replace("''", "'").split(";", len(table.key_columns) - 1)
    row = table.rows.get(tuple(key))
    if row is None:
        diagnosis = render_diagnosis("ApplicationDiagnosis", "Record not found.", "CI_NoKey")
        return build_diagnosis_response(HTTPStatus.NOT_FOUND, diagnosis)
    return build_xml_response("entry", render_payload(table_name, table, row))


def post_invoice_entry(company: Company, request: Request) -> Response:
    payload = parse_xml(request.body).find(f"{{*}}payload/{INVOICE_RESOURCE}")
    if payload is None:
        raise SageError("CI_Required", f'The entry has no {INVOICE_RESOURCE} with xmlns="".')
    line_resource = f"{INVOICE_RESOURCE}SECOND"
    # The provider ignores lines unless the request includes their resource.
    has_lines = line_resource in request.query.get("include", "").split(",")
    document = Document(
        read_columns(payload),
        [read_columns(line) for line in payload.iterfind(line_resource) if has_lines],
        [read_columns(payment) for payment in payload.iterfind("SO_InvoicePayment")],
    )
    header = create_invoice(company, document).header
    content = render_payload(INVOICE_RESOURCE, company.tables["SO_InvoiceHeader"], header)
    return build_xml_response("entry", content, HTTPStatus.CREATED)


def route_request(company: Company, faults: Faults, request: Request) -> Response:
    match = PATH_PATTERN.fullmatch(request.path)
    if match is None or not faults.has_sdata:
        return build_error_page(HTTPStatus.NOT_FOUND)
    if request.headers["Authorization"] != AUTHORIZATION:
        return build_error_page(HTTPStatus.UNAUTHORIZED)
    company_code, resource, key_literal = match.groups()
    if company_code != COMPANY_CODE:
        diagnosis = render_diagnosis("DatasetNotFound", f"Unknown company {company_code}.")
        return build_diagnosis_response(HTTPStatus.NOT_FOUND, diagnosis)
    if request.method == "POST" and resource == INVOICE_RESOURCE:
        return post_invoice_entry(company, request)
    if resource not in SAGE_TABLES or resource in faults.missing_tables:
        diagnosis = render_diagnosis("ResourceKindNotFound", f"Unknown resource {resource}.")
        return build_diagnosis_response(HTTPStatus.NOT_FOUND, diagnosis)
    if request.method != "GET":
        return build_error_page(HTTPStatus.METHOD_NOT_ALLOWED)
    if resource in faults.failing_tables:
        diagnosis = render_diagnosis("ApplicationDiagnosis", f"{resource} is locked.")
        return build_xml_response("feed", diagnosis)
    if key_literal is not None:
        return read_entry(resource, company.tables[resource], key_literal)
    return read_feed(resource, company.tables[resource], request, faults.max_page_size)


def handle_sdata_request(company: Company, faults: Faults, request: Request) -> Response:
    try:
        return route_request(company, faults, request)
    except SageError as error:
        sdata_code = error.code if error.code == "BadWhereSyntax" else "ApplicationDiagnosis"
        diagnosis = render_diagnosis(sdata_code, str(error), error.code)
        return build_diagnosis_response(HTTPStatus.BAD_REQUEST, diagnosis)
