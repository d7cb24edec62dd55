"""SData's `where` language: comparisons joined by `and`, `or` and parentheses."""

import operator
import re
from collections import deque
from dataclasses import dataclass
from decimal import Decimal

from dev.sage100.company import Key, Row, Table
from dev.sage100.validation import SageError

LITERAL_PATTERN = re.compile(r"'(?:[^']|'')*'|@\d{4}-\d\d-\d\d[^@]*@|-?\d+(?:\.\d+)?")
TOKEN_PATTERN = re.compile(rf"{LITERAL_PATTERN.pattern}|\w+|\S")
OPERATOR_NAMES = {"eq", "ne", "lt", "le", "gt", "ge"}
ISO_DATE_LENGTH = 10


@dataclass
class WhereParser:
    """A recursive descent parser that evaluates each expression to the keys that match it."""

    table: Table
    tokens: deque[str]

    def accept_token(self, expected: str) -> bool:
        if not self.tokens or self.tokens[0] != expected:
            return False
        self.tokens.popleft()
        return True

    def parse_disjunction(self) -> set[Key]:
        operands = [self.parse_conjunction()]
        while self.accept_token("or"):
            operands.append(self.parse_conjunction())
        return set.union(*operands) if len(operands) > 1 else operands[0]

    def parse_conjunction(self) -> set[Key]:
        keys = self.parse_operand()
        while self.accept_token("and"):
            keys = keys & self.parse_operand()
        return keys

    def parse_operand(self) -> set[Key]:
        if self.accept_token("("):
            keys = self.parse_disjunction()
            if not self.accept_token(")"):
                raise SageError("BadWhereSyntax", "A closing parenthesis is missing.")
            return keys
        if len(self.tokens) < 3:
            raise SageError("BadWhereSyntax", "A comparison is incomplete.")
        return self.evaluate_comparison(*(self.tokens.popleft() for _ in range(3)))

    def evaluate_comparison(self, column: str, operator_name: str, literal: str) -> set[Key]:
        if (
            column not in self.table.columns
            or operator_name not in OPERATOR_NAMES
            or not LITERAL_PATTERN.fullmatch(literal)
        ):
            raise SageError("BadWhereSyntax", f"Invalid: {column} {operator_name} {literal}")
        compare = getattr(operator, operator_name)
        rows = self.table.rows.items()
        if literal.startswith("@"):
            day = literal[1:][:ISO_DATE_LENGTH]
            return {key for key, row in rows if compare(row[column][:ISO_DATE_LENGTH], day)}
        if not literal.startswith("'"):
            return {key for key, row in rows if compare(row.get_decimal(column), Decimal(literal))}
        text = literal[1:-1].replace("''", "'")
        if operator_name == "eq":
            return self.table.find_keys(column, text)
        return {key for key, row in rows if compare(row[column], text)}


def select_rows(table: Table, where: str) -> list[Row]:
    """Return the matching rows in key order. Later pages reuse the result until a write."""
    if where not in table.query_cache:
        parser = WhereParser(table, deque(TOKEN_PATTERN.findall(where)))
        keys = parser.parse_disjunction() if where else table.rows
        if parser.tokens:
            raise SageError("BadWhereSyntax", f"Unexpected token {parser.tokens[0]}.")
        table.query_cache[where] = [table.rows[key] for key in sorted(keys)]
    return table.query_cache[where]
