"""The company that the stand-in serves."""

import csv
from datetime import date
from pathlib import Path

from dev.sage100.company import Company
from dev.sage100.demo.build import build_demo_company
from dev.sage100.schema import SAGE_TABLES


def load_csv_company(directory: Path) -> Company:
    """Load one CSV file for each table. A missing file or column is empty."""
    paths = [path for name in SAGE_TABLES if (path := directory / f"{name}.csv").is_file()]
    if not paths:
        raise SystemExit(f"{directory} has no CSV file that is named after a Sage 100 table.")
    company = Company()
    for path in paths:
        with path.open(encoding="utf-8-sig", newline="") as file:
            for row in csv.DictReader(file, restval=""):
                company.tables[path.stem].upsert(row)
    return company


def load_company(dataset_directory: Path | None) -> Company:
    if dataset_directory is None:
        return build_demo_company(date.today())
    return load_csv_company(dataset_directory)
