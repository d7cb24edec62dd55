"""The company that the stand-in serves."""

import csv
from datetime import date
from itertools import zip_longest
from pathlib import Path

from dev.sage100.company import Company, Table
from dev.sage100.demo.build import build_demo_company
from dev.sage100.schema import SAGE_TABLES


def load_csv_table(table: Table, path: Path) -> None:
    with path.open(encoding="utf-8-sig", newline="") as file:
        rows = ([cell.strip() for cell in row] for row in csv.reader(file, skipinitialspace=True))
        filled_rows = filter(any, rows)
        columns = next(filled_rows, [])
        for row in filled_rows:
            table.upsert(
                {column: cell for column, cell in zip_longest(columns, row, fillvalue="") if cell}
            )


def load_csv_company(directory: Path) -> Company:
    """Load one CSV file for each table. A missing file or column is empty."""
    paths = [path for name in SAGE_TABLES if (path := directory / f"{name}.csv").is_file()]
    if not paths:
        raise SystemExit(f"{directory} has no CSV file that is named after a Sage 100 table.")
    company = Company()
    for path in paths:
        try:
            load_csv_table(company.tables[path.stem], path)
        except ValueError as error:
            raise SystemExit(f"{path} is not a comma-separated Sage table: {error}") from None
    return company


def load_company(dataset_directory: Path | None) -> Company:
    if dataset_directory is None:
        return build_demo_company(date.today())
    return load_csv_company(dataset_directory)
