"""eBusiness Web Services: SOAP 1.1, document/literal."""

from html import escape
from http import HTTPStatus

from lxml import etree

from dev.sage100.cards import add_card_to_vault, authorize_card
from dev.sage100.company import Company, Row
from dev.sage100.contract import ACTION_PREFIX, NAMESPACE, OPERATIONS, render_wsdl
from dev.sage100.customers import create_customer
from dev.sage100.documents import create_order, load_document, price_document, update_order
from dev.sage100.protocol import (
    COMPANY_CODE,
    PASSWORD,
    USER_NAME,
    Request,
    Response,
    parse_xml,
    read_columns,
)
from dev.sage100.soap_encoding import (
    decode_order,
    decode_row,
    encode_order,
    encode_row,
    require_element,
)
from dev.sage100.validation import SageError, require_row

SERVICE_PATH = "/eBusinessWebServices/MasService.svc"
CONTENT_TYPE = "text/xml"


def get_soap_operation(request: Request) -> str:
    return request.headers.get("SOAPAction", "").strip('"').removeprefix(ACTION_PREFIX)


def verify_logon(call: etree._Element) -> None:
    logon = decode_row(require_element(call, "logon"), "Logon")
    if logon != {"Username": USER_NAME, "Password": PASSWORD}:
        raise SageError("WS_InvalidLogon", "The user name or password is incorrect.")
    if read_columns(call)["companyCode"] != COMPANY_CODE:
        raise SageError("WS_InvalidCompany", "The company is not enabled for web services.")


def execute_operation(company: Company, operation: str, call: etree._Element) -> str:
    """Return the content of the operation's result element."""
    if operation == "GetContractInformation":
        return encode_row(Row(ContractVersion="7.20"), "ContractInformation")
    verify_logon(call)
    parameters = read_columns(call)
    match operation:
        case "GetNextSalesOrderNo":
            return company.consume_number("SO_SalesOrderHeader", "SalesOrderNo")
        case "GetNextCustomerNo":
            return company.consume_number("AR_Customer", "CustomerNo")
        case "PreviewSalesOrder":
            order = decode_order(require_element(call, "salesOrder"))
            return encode_order(price_document(company, "SO_SalesOrder", order))
        case "CreateSalesOrder":
            create_order(company, decode_order(require_element(call, "salesOrder")))
        case "UpdateSalesOrder":
            update_order(company, decode_order(require_element(call, "salesOrder")))
        case "GetSalesOrder":
            return encode_order(load_document(company, "SO_SalesOrder", parameters["salesOrderNo"]))
        case "CreateCustomer":
            create_customer(company, decode_row(require_element(call, "customer"), "Customer"))
        case "GetCustomer":
            key = (parameters["arDivisionNo"], parameters["customerNo"])
            return encode_row(
                require_row(company, "AR_Customer", *key, code="CI_NoKey"), "Customer"
            )
        case "AddCreditCardToVault":
            return add_card_to_vault(company, parameters["creditCardData"])
        case "PreAuthorizeCreditCard":
            data = decode_row(require_element(call, "preAuthorizationData"), "PreAuthorizationData")
            return encode_row(authorize_card(company, data), "PreAuthorizationResult")
    return ""


def build_envelope(content: str, status: HTTPStatus = HTTPStatus.OK) -> Response:
    envelope = (
        '<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/" '
        f'xmlns:i="http://www.w3.org/2001/XMLSchema-instance"><s:Body>{content}</s:Body>'
        "</s:Envelope>"
    )
    return Response(envelope, CONTENT_TYPE, status)


def build_fault(message: str, detail: str = "") -> Response:
    fault = f"<faultcode>s:Client</faultcode><faultstring>{escape(message)}</faultstring>{detail}"
    return build_envelope(f"<s:Fault>{fault}</s:Fault>", HTTPStatus.INTERNAL_SERVER_ERROR)


def handle_soap_request(company: Company, request: Request) -> Response:
    if request.method == "GET":
        return Response(render_wsdl(request.url), CONTENT_TYPE)
    operation = get_soap_operation(request)
    call = parse_xml(request.body).find("{*}Body/*")
    if operation not in OPERATIONS or call is None or call.tag != f"{{{NAMESPACE}}}{operation}":
        return build_fault(f"The action {operation!r} cannot be processed.")
    try:
        result = execute_operation(company, operation, call)
    except SageError as error:
        fault = encode_row(Row(ErrorCode=error.code, ErrorMessage=str(error)), "MasFault")
        detail = f'<detail><MasFault xmlns="{NAMESPACE}">{fault}</MasFault></detail>'
        return build_fault(str(error), detail)
    content = f"<{operation}Result>{result}</{operation}Result>" if result else ""
    return build_envelope(
        f'<{operation}Response xmlns="{NAMESPACE}">{content}</{operation}Response>'
    )
