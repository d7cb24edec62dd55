"""Harbor Supply Co., a café and grocery distributor. Its dates are relative to `today`."""

from datetime import date
from random import Random

from dev.sage100.company import Company
from dev.sage100.demo.accounts import add_account_orders, add_accounts, plan_irregular_invoices
from dev.sage100.demo.catalog import add_catalog
from dev.sage100.demo.featured_customers import add_featured_customers
from dev.sage100.demo.featured_items import add_featured_items
from dev.sage100.demo.featured_sales import FEATURED_PATTERNS, add_featured_orders
from dev.sage100.demo.reference import add_reference_tables
from dev.sage100.demo.sales import add_invoices, plan_invoices

SMALL_HISTORY_DAYS = 75
DEMO_HISTORY_DAYS = 730


def build_featured_rows(today: date) -> Company:
    company = Company()
    add_reference_tables(company, today)
    add_featured_items(company)
    add_featured_customers(company, today)
    return company


def build_small_company(today: date) -> Company:
    """Build the featured customers and items only, with a short history."""
    company = build_featured_rows(today)
    plans = [
        plan for pattern in FEATURED_PATTERNS for plan in plan_invoices(pattern, SMALL_HISTORY_DAYS)
    ]
    add_invoices(company, plans, today)
    add_featured_orders(company, today)
    return company


def build_demo_company(today: date) -> Company:
    random = Random(100)
    company = build_featured_rows(today)
    patterns = add_accounts(company, add_catalog(company, today, random), random)
    plans = [
        plan
        for pattern in FEATURED_PATTERNS + patterns
        for plan in plan_invoices(pattern, DEMO_HISTORY_DAYS)
    ]
    add_invoices(company, plans + plan_irregular_invoices(patterns), today)
    add_featured_orders(company, today)
    add_account_orders(company, patterns, today, random)
    return company
