from datetime import date

import httpx
import pytest

from dev.sage100.dataset import load_csv_company
from dev.sage100.demo.build import build_small_company
from dev.sage100.journal import open_journal
from dev.sage100.posting import complete_order


def test_the_journal_restores_writes_after_a_restart(tmp_path):
    company, restarted = build_small_company(date.today()), build_small_company(date.today())
    with open_journal(company, tmp_path / "journal"):
        complete_order(company, company.find_rows("SO_SalesOrderHeader")[0]["SalesOrderNo"])

    with open_journal(restarted, tmp_path / "journal"):
        assert len(restarted.find_rows("SO_SalesOrderHeader")) == 2
        assert len(restarted.find_rows("SO_SalesOrderHistoryHeader")) == 1


def test_a_csv_file_loads_with_its_missing_columns_blank(tmp_path):
    (tmp_path / "CI_Item.csv").write_text("ItemCode,ItemCodeDesc\nNW-38,Côte de Blaye\n", "utf-8")

    item = load_csv_company(tmp_path).get_row("CI_Item", "NW-38")

    assert (item["ItemCodeDesc"], item["TaxClass"]) == ("Côte de Blaye", "")


def test_a_directory_without_tables_is_refused(tmp_path):
    with pytest.raises(SystemExit, match="has no CSV file"):
        load_csv_company(tmp_path)


def test_the_control_api_merges_a_row(sage):
    url = f"{sage.url}/control/tables/CI_Item"

    httpx.post(url, json=[{"ItemCode": "SYR-VAN", "StandardUnitPrice": "9.00"}])

    [item] = httpx.get(url, params={"StandardUnitPrice": "9.00"}).json()
    assert item["ItemCodeDesc"] == "Vanilla Syrup, 750 ml"


def test_the_control_api_sets_a_fault(sage):
    httpx.put(f"{sage.url}/control/faults", json={"isDown": True})

    assert httpx.get(sage.build_erp_config().web_services_url).status_code == 503


def test_a_csv_file_loads_without_its_blank_rows_and_padding(tmp_path):
    (tmp_path / "CI_Item.csv").write_text("ItemCode , ItemCodeDesc,\n,,\n NW-1, Chai ,\n  \n")

    items = load_csv_company(tmp_path).find_rows("CI_Item")

    assert items == [{"ItemCode": "NW-1", "ItemCodeDesc": "Chai"}]


def test_a_csv_file_with_an_unknown_column_is_refused_by_name(tmp_path):
    (tmp_path / "CI_Item.csv").write_text("ItemCode;ItemCodeDesc\nNW-1;Chai\n")

    with pytest.raises(SystemExit, match=r"CI_Item\.csv is not .* 'ItemCode;ItemCodeDesc'"):
        load_csv_company(tmp_path)
