"""Rows to and from the contract's XML types."""

from html import escape

from lxml import etree

from dev.sage100.company import Row
from dev.sage100.contract import NAMESPACE, TYPES
from dev.sage100.documents import Document
from dev.sage100.protocol import read_columns
from dev.sage100.validation import SageError

DEFAULT_NAMESPACE = {None: NAMESPACE}


def require_element(parent: etree._Element, name: str) -> etree._Element:
    element = parent.find(name, DEFAULT_NAMESPACE)
    if element is None:
        raise SageError("CI_Required", f"The {name} parameter is required.")
    return element


def decode_row(element: etree._Element, type_name: str) -> Row:
    """Like WCF, silently drop a member that is unknown or out of order."""
    accepted = []
    previous_name = ""
    for child in element.iterfind("*"):
        name = etree.QName(child).localname
        if name in TYPES[type_name] and name > previous_name:
            accepted.append(child)
            previous_name = name
    fields = map(read_columns, element.iterfind("OtherFields/Field", DEFAULT_NAMESPACE))
    return Row(
        read_columns(accepted), **{field["MasFieldName"]: field["Value"] for field in fields}
    )


def decode_array(element: etree._Element, member: str, item_type: str) -> list[Row]:
    items = element.iterfind(f"{member}/{item_type}", DEFAULT_NAMESPACE)
    return [decode_row(item, item_type) for item in items]


def decode_order(element: etree._Element) -> Document:
    return Document(
        decode_row(element, "SalesOrder"),
        decode_array(element, "Lines", "SalesOrderLine"),
        decode_array(element, "Payments", "SalesOrderPayment"),
    )


def encode_row(row: Row, type_name: str, **arrays: list[Row]) -> str:
    arrays["OtherFields"] = [
        Row(MasFieldName=column, Value=value)
        for column, value in row.items()
        if column.startswith("UDF_")
    ]
    members = []
    for name, member_type in TYPES[type_name].items():
        item_type = member_type.removeprefix("tns:ArrayOf")
        content = escape(row[name]) + "".join(
            f"<{item_type}>{encode_row(item, item_type)}</{item_type}>"
            for item in arrays.get(name, [])
        )
        members.append(f"<{name}>{content}</{name}>" if content else f'<{name} i:nil="true"/>')
    return "".join(members)


def encode_order(order: Document) -> str:
    return encode_row(order.header, "SalesOrder", Lines=order.lines, Payments=order.payments)
