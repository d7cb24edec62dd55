"""Persistence of the writes to a company, as one JSON array a line."""

import json
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path

from dev.sage100.company import Company


def replay_journal(company: Company, path: Path) -> None:
    with path.open() as file:
        for operation, table_name, row in map(json.loads, file):
            table = company.tables[table_name]
            if operation == "upsert":
                table.upsert(row)
            else:
                table.delete(table.build_key(row))


@contextmanager
def open_journal(company: Company, path: Path) -> Iterator[None]:
    """Apply the writes in `path` to `company`, and append each later write to it."""
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("a") as file:
        replay_journal(company, path)

        def append_write(operation: str, table_name: str, row: Mapping[str, str]) -> None:
            print(json.dumps([operation, table_name, row]), file=file, flush=True)

        company.write_listener = append_write
        yield
