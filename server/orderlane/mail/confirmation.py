"""The content of a confirmation e-mail, from the document as the ERP booked it."""

import tomllib
from dataclasses import dataclass
from decimal import Decimal
from email.message import EmailMessage
from importlib.resources import files

from babel.dates import format_date
from babel.numbers import format_currency, format_decimal
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from orderlane.company.schemas import CompanySettingsRow
from orderlane.documents.schemas import DocumentRow

TEXTS = tomllib.loads(files("orderlane.mail").joinpath("texts.toml").read_text("utf-8"))
TEMPLATES = Environment(
    loader=PackageLoader("orderlane.mail"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
)


@dataclass(frozen=True)
class Confirmation:
    language: str
    company: CompanySettingsRow
    document: DocumentRow
    customer_name: str
    ship_to_address: str

    @property
    def texts(self) -> dict[str, str]:
        return dict(TEXTS[self.language])

    @property
    def locale(self) -> str:
        # Sage 100 is sold in North America, where both languages write 1,234.50.
        return f"{self.language}_US"

    def format_amount(self, amount: Decimal) -> str:
        """Keep the extra decimal places of a unit price."""
        return format_currency(
            amount, self.company.currency, locale=self.locale, decimal_quantization=False
        )

    def list_details(self) -> list[tuple[str, str]]:
        document = self.document
        due_date = format_date(document.due_date, "long", self.locale) if document.due_date else ""
        values = {
            "customer": self.customer_name,
            "date": format_date(document.date, "long", self.locale),
            f"{document.kind}_due_date": "" if document.kind == "creditMemo" else due_date,
            "po": document.po,
            "ship_to": self.ship_to_address,
        }
        return [(self.texts[key], value) for key, value in values.items() if value]

    def list_lines(self) -> list[dict[str, str]]:
        return [
            {
                "item_code": line.item_code,
                "description": line.description,
                "qty": format_decimal(line.qty, locale=self.locale, decimal_quantization=False),
                "unit_price": self.format_amount(line.unit_price),
                "extension": self.format_amount(line.extension),
            }
            for line in self.document.lines
        ]

    def list_amounts(self) -> list[tuple[str, str]]:
        """A credit memo's amounts are shown positive, like its lines."""
        amounts = {
            "subtotal": abs(self.document.subtotal),
            "discount": -abs(self.document.discount),
            "tax": abs(self.document.tax),
            "freight": abs(self.document.freight),
        }
        return [
            (self.texts[key], self.format_amount(amount))
            for key, amount in amounts.items()
            if amount or key == "subtotal"
        ]


def collapse_whitespace(text: str) -> str:
    """A header holds no line break."""
    return " ".join(text.split())


def render_confirmation(confirmation: Confirmation) -> EmailMessage:
    """Return the subject and both bodies, without addresses."""
    texts, document = confirmation.texts, confirmation.document
    title = texts[document.kind].format(number=document.number)
    context = {
        "language": confirmation.language,
        "texts": texts,
        "company_name": confirmation.company.name,
        "title": title,
        "summary": texts[f"{document.kind}_summary"],
        "details": confirmation.list_details(),
        "lines": confirmation.list_lines(),
        "amounts": confirmation.list_amounts(),
        "total": confirmation.format_amount(abs(document.total)),
        "footer": texts["footer"].format(number=document.number),
    }
    message = EmailMessage()
    subject = texts["subject"].format(title=title, customer=confirmation.customer_name)
    message["Subject"] = collapse_whitespace(subject)
    message.set_content(TEMPLATES.get_template("confirmation.txt").render(context).strip())
    message.add_alternative(TEMPLATES.get_template("confirmation.html").render(context), "html")
    return message
