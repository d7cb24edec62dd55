"""Field types that make pushed text and numbers safe for PostgreSQL and XML."""

import re
from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field

from orderlane.decimals import MAX_DECIMAL_PLACES
from orderlane.schemas import DecimalString

MAX_MAGNITUDE = Decimal(10) ** 12

LINE_BREAK = re.compile("\r\n|[\r\v\f\x85\u2028\u2029]")
# Control characters other than tab and line feed, lone surrogates and noncharacters.
UNPRINTABLE_CHARACTER = re.compile("[\x00-\x08\x0b-\x1f\x7f-\x9f\ud800-\udfff\ufffe\uffff]")


def normalize_multiline_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    return UNPRINTABLE_CHARACTER.sub("", LINE_BREAK.sub("\n", value)).strip()


def normalize_single_line_text(value: object) -> object:
    text = normalize_multiline_text(value)
    return re.sub("[\t\n]+", " ", text) if isinstance(text, str) else text


def validate_decimal_range(value: Decimal) -> Decimal:
    if int(value.as_tuple().exponent) < -MAX_DECIMAL_PLACES:
        raise ValueError(f"the number has more than {MAX_DECIMAL_PLACES} decimal places")
    if value.copy_abs() >= MAX_MAGNITUDE:
        raise ValueError(f"the number is not below {MAX_MAGNITUDE}")
    return value


MultilineText = Annotated[str, BeforeValidator(normalize_multiline_text)]
SingleLineText = Annotated[str, BeforeValidator(normalize_single_line_text)]
# An id that PostgreSQL cannot index would fail a whole push.
RecordId = Annotated[str, Field(max_length=100), BeforeValidator(normalize_single_line_text)]
BoundedDecimal = Annotated[DecimalString, AfterValidator(validate_decimal_range)]
