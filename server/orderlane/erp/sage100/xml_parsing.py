"""The XML of SData and SOAP responses."""

from lxml import etree

from orderlane.erp.sage100.record import Record

Element = etree._Element


def parse_xml(content: bytes) -> Element:
    """Raise XMLSyntaxError for malformed `content`. Entities are not expanded."""
    return etree.fromstring(content, etree.XMLParser(resolve_entities=False, no_network=True))


def parse_record(element: Element) -> Record:
    """Return the text of each child of `element` by local name."""
    return Record(
        (str(child.tag).rpartition("}")[2], text)
        for child in element.iterchildren("{*}*")
        if child.text and (text := child.text.strip())
    )
