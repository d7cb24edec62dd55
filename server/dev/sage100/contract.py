"""The eBusiness Web Services contract and its WSDL."""

from pathlib import Path

from jinja2 import Template

from dev.sage100.company import Table
from dev.sage100.schema import SAGE_TABLES

NAMESPACE = "http://mas90.sage.com/ws"
ACTION_PREFIX = f"{NAMESPACE}/IMasService/"
DECIMAL_SUFFIXES = ("Amt", "Amount", "Price", "Rate", "Limit", "Ordered", "Shipped", "Backordered")
WSDL_TEMPLATE = Template(
    (Path(__file__).parent / "service.wsdl.jinja").read_text(), autoescape=True
)


def build_members(names: list[str], **array_members: str) -> dict[str, str]:
    """Return the XSD type of each member, in WCF's case-sensitive order."""
    members = {
        name: "xs:decimal" if name.endswith(DECIMAL_SUFFIXES) else "xs:string" for name in names
    }
    members |= {name: f"tns:ArrayOf{item_type}" for name, item_type in array_members.items()}
    return dict(sorted(members.items()))


def list_columns(table_name: str) -> list[str]:
    columns = Table(SAGE_TABLES[table_name]).columns
    return [column for column in columns if not column.startswith(("UDF_", "DateUpdated"))]


TYPES = {
    "Logon": build_members(["Username", "Password"]),
    "Field": build_members(["MasFieldName", "Value"]),
    "MasFault": build_members(["ErrorCode", "ErrorMessage"]),
    "ContractInformation": build_members(["ContractVersion"]),
    "Customer": build_members(list_columns("AR_Customer"), OtherFields="Field"),
    "SalesOrder": build_members(
        list_columns("SO_SalesOrderHeader"),
        Lines="SalesOrderLine",
        OtherFields="Field",
        Payments="SalesOrderPayment",
    ),
    "SalesOrderLine": build_members(list_columns("SO_SalesOrderDetail")),
    "SalesOrderPayment": build_members(list_columns("SO_SalesOrderPayment")),
    "PreAuthorizationData": build_members(
        [
            "Amount",
            "CreditCardCVV",
            "CreditCardGUID",
            "CustomerNo",
            "Name",
            "SalesOrderNo",
            "ZipCode",
        ]
    ),
    "PreAuthorizationResult": build_members(
        [
            "ApprovalIndicator",
            "AuthorizationDateTime",
            "CreditCardAuthorizationNo",
            "CreditCardTransactionID",
            "Message",
        ]
    ),
}
ARRAY_ITEM_TYPES = ["Field", "SalesOrderLine", "SalesOrderPayment"]

LOGON = {"logon": "tns:Logon", "companyCode": "xs:string"}
ORDER_PARAMETERS = LOGON | {"salesOrder": "tns:SalesOrder"}
CARD_PARAMETERS = LOGON | {"paymentType": "xs:string"}

# Each operation's parameters and result type.
OPERATIONS: dict[str, tuple[dict[str, str], str | None]] = {
    "GetContractInformation": ({}, "tns:ContractInformation"),
    "GetNextSalesOrderNo": (LOGON, "xs:string"),
    "GetNextCustomerNo": (LOGON, "xs:string"),
    "PreviewSalesOrder": (ORDER_PARAMETERS, "tns:SalesOrder"),
    "CreateSalesOrder": (ORDER_PARAMETERS, None),
    "UpdateSalesOrder": (ORDER_PARAMETERS, None),
    "GetSalesOrder": (LOGON | {"salesOrderNo": "xs:string"}, "tns:SalesOrder"),
    "CreateCustomer": (LOGON | {"customer": "tns:Customer"}, None),
    "GetCustomer": (
        LOGON | {"arDivisionNo": "xs:string", "customerNo": "xs:string"},
        "tns:Customer",
    ),
    "AddCreditCardToVault": (CARD_PARAMETERS | {"creditCardData": "xs:string"}, "xs:string"),
    "PreAuthorizeCreditCard": (
        CARD_PARAMETERS | {"preAuthorizationData": "tns:PreAuthorizationData"},
        "tns:PreAuthorizationResult",
    ),
}


def render_wsdl(service_url: str) -> str:
    wsdl: str = WSDL_TEMPLATE.render(
        namespace=NAMESPACE,
        action_prefix=ACTION_PREFIX,
        service_url=service_url,
        types=TYPES,
        array_item_types=ARRAY_ITEM_TYPES,
        operations=OPERATIONS,
    )
    return wsdl
