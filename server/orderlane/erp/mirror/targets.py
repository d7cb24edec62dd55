"""The mirrored tables of each dataset, and the stored rows that a read of it covers."""

from dataclasses import dataclass, field

from sqlalchemy import ColumnElement, false, select, true

from orderlane.customers import models as customer_models
from orderlane.customers import schemas as customer_rows
from orderlane.documents.models import Document
from orderlane.documents.schemas import INVOICE_KINDS, DocumentRow
from orderlane.erp.datasets import Dataset
from orderlane.erp.mirror.staging import get_staged_table
from orderlane.items import models as item_models
from orderlane.items import schemas as item_rows
from orderlane.memos.models import ExtraField, Memo
from orderlane.memos.schemas import ExtraFieldRow, MemoRow
from orderlane.reference import models as reference_models
from orderlane.reference import schemas as reference_rows
from orderlane.schemas import ApiModel
from orderlane.sync.models import SyncedModel


@dataclass(frozen=True)
class Target:
    """A stored row is deleted when it is in the scope of the read and the read lacks it."""

    model: type[SyncedModel]
    row_type: type[ApiModel]
    full_scope: ColumnElement[bool] = field(default_factory=true)
    incremental_scope: ColumnElement[bool] = field(default_factory=false)


STAGED_ITEM_CODES = select(get_staged_table(item_models.Item).c.id)
STAGED_CUSTOMER_IDS = select(get_staged_table(customer_models.Customer).c.id)
IS_POSTED_INVOICE = Document.kind.in_(INVOICE_KINDS) & (Document.status != "unposted")

TARGETS: dict[Dataset, list[Target]] = {
    Dataset.REFERENCE: [
        Target(item_models.PurchaseControl, item_rows.PurchaseControlRow),
        Target(reference_models.ErpOptions, reference_rows.ErpOptionsRow),
        Target(reference_models.Salesperson, reference_rows.SalespersonRow),
        Target(reference_models.Warehouse, reference_rows.WarehouseRow),
        Target(reference_models.PaymentTerms, reference_rows.PaymentTermsRow),
        Target(reference_models.TaxSchedule, reference_rows.TaxScheduleRow),
    ],
    Dataset.ACCOUNTS: [
        Target(customer_models.Customer, customer_rows.CustomerRow),
        Target(customer_models.CustomerBalance, customer_rows.CustomerBalanceRow),
        Target(
            item_models.PriceLevelOverride,
            item_rows.PriceLevelOverrideRow,
            incremental_scope=item_models.PriceLevelOverride.customer_id.in_(STAGED_CUSTOMER_IDS),
        ),
        Target(
            ExtraField,
            ExtraFieldRow,
            ExtraField.customer_id.is_not(None),
            ExtraField.customer_id.in_(STAGED_CUSTOMER_IDS),
        ),
        Target(Document, DocumentRow, Document.status != "paid", ~IS_POSTED_INVOICE),
    ],
    Dataset.CUSTOMER_DETAILS: [
        Target(customer_models.Contact, customer_rows.ContactRow),
        Target(customer_models.ShipTo, customer_rows.ShipToRow),
        Target(Memo, MemoRow, Memo.customer_id.is_not(None)),
    ],
    Dataset.CATALOG: [
        # Rules come first, so that a device never holds a new item without them.
        Target(
            item_models.PriceRule,
            item_rows.PriceRuleRow,
            incremental_scope=item_models.PriceRule.item_code.in_(STAGED_ITEM_CODES)
            & item_models.PriceRule.price_code.is_(None),
        ),
        Target(item_models.Item, item_rows.ItemRow),
        Target(
            item_models.ItemAlias,
            item_rows.ItemAliasRow,
            incremental_scope=item_models.ItemAlias.item_code.in_(STAGED_ITEM_CODES),
        ),
        Target(Memo, MemoRow, Memo.item_code.is_not(None), Memo.item_code.in_(STAGED_ITEM_CODES)),
        Target(
            ExtraField,
            ExtraFieldRow,
            ExtraField.item_code.is_not(None),
            ExtraField.item_code.in_(STAGED_ITEM_CODES),
        ),
    ],
    Dataset.STOCK: [Target(item_models.WarehouseQuantity, item_rows.WarehouseQuantityRow)],
    Dataset.HISTORY: [
        Target(customer_models.CustomerSales, customer_rows.CustomerSalesRow),
        Target(customer_models.PurchaseHistory, customer_rows.PurchaseHistoryRow),
        Target(Document, DocumentRow, Document.status == "paid"),
    ],
}

INCREMENTAL_DATASETS = (Dataset.ACCOUNTS, Dataset.CUSTOMER_DETAILS, Dataset.CATALOG, Dataset.STOCK)
