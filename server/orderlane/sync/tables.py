"""The one list of synced tables. It drives paging, counting and the pull's response schema."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from pydantic.alias_generators import to_camel

from orderlane.company.models import CompanySettings
from orderlane.company.schemas import CompanySettingsRow
from orderlane.customers.models import (
    Contact,
    Customer,
    CustomerBalance,
    CustomerSales,
    PurchaseHistory,
    ShipTo,
)
from orderlane.customers.schemas import (
    ContactRow,
    CustomerBalanceRow,
    CustomerRow,
    CustomerSalesRow,
    PurchaseHistoryRow,
    ShipToRow,
)
from orderlane.documents.models import Document
from orderlane.documents.schemas import DocumentRow
from orderlane.hotlists.models import Hotlist
from orderlane.hotlists.schemas import HotlistRow
from orderlane.items.models import (
    Item,
    ItemAlias,
    PriceLevelOverride,
    PriceRule,
    PurchaseControl,
    WarehouseQuantity,
)
from orderlane.items.schemas import (
    ItemAliasRow,
    ItemRow,
    PriceLevelOverrideRow,
    PriceRuleRow,
    PurchaseControlRow,
    WarehouseQuantityRow,
)
from orderlane.memos.models import ExtraField, Memo
from orderlane.memos.schemas import ExtraFieldRow, MemoRow
from orderlane.payments.models import CardPayment
from orderlane.payments.schemas import CardPaymentRow
from orderlane.reference.models import ErpOptions, PaymentTerms, Salesperson, TaxSchedule, Warehouse
from orderlane.reference.schemas import (
    ErpOptionsRow,
    PaymentTermsRow,
    SalespersonRow,
    TaxScheduleRow,
    WarehouseRow,
)
from orderlane.schemas import ApiModel
from orderlane.sync.filters import (
    RowFilter,
    allow_null,
    filter_by_customer,
    filter_by_document_kind,
    filter_by_item,
    filter_by_owner,
    filter_by_permission,
    filter_by_price_level,
    filter_by_pricing_customer,
)
from orderlane.sync.models import SyncedModel
from orderlane.transactions.models import Submission
from orderlane.transactions.schemas import SubmissionRow
from orderlane.users.models import User
from orderlane.users.schemas import UserRow

NARROW_ROWS_PER_PAGE = 10_000
ROWS_PER_PAGE = 5000
WIDE_ROWS_PER_PAGE = 1000


@dataclass(frozen=True)
class SyncedTable:
    """A user receives the `schema` columns of the rows that pass all `filters`.

    `max_page_row_count` bounds the bytes of a page, and so a device's memory.
    """

    model: type[SyncedModel]
    schema: type[ApiModel]
    filters: Sequence[RowFilter] = ()
    max_page_row_count: int = ROWS_PER_PAGE

    @cached_property
    def name(self) -> str:
        return to_camel(self.model.__tablename__)

    @cached_property
    def field_names(self) -> list[str]:
        return [to_camel(name) for name in self.schema.model_fields]


def list_memo_filters(model: type[Memo | ExtraField]) -> list[RowFilter]:
    return [
        filter_by_permission("view_memos"),
        allow_null(filter_by_customer, model.customer_id),
        allow_null(filter_by_item, model.item_code),
    ]


DOCUMENTS = SyncedTable(
    Document,
    DocumentRow,
    [filter_by_document_kind(), filter_by_customer(Document.customer_id)],
    WIDE_ROWS_PER_PAGE,
)

# The tables of Quick transaction sync: those that a push changes. Submissions follow the balances
# and documents that they refer to.
TRANSACTION_TABLES = [
    SyncedTable(Hotlist, HotlistRow, [filter_by_owner(Hotlist.owner_id)]),
    SyncedTable(
        CustomerBalance,
        CustomerBalanceRow,
        [filter_by_permission("view_balances"), filter_by_customer(CustomerBalance.id)],
    ),
    DOCUMENTS,
    SyncedTable(Submission, SubmissionRow, [filter_by_owner(Submission.user_id)]),
    SyncedTable(CardPayment, CardPaymentRow, [filter_by_owner(CardPayment.user_id)]),
]

SYNCED_TABLES = [
    SyncedTable(User, UserRow, [filter_by_owner(User.id)]),
    SyncedTable(CompanySettings, CompanySettingsRow),
    SyncedTable(ErpOptions, ErpOptionsRow),
    SyncedTable(Salesperson, SalespersonRow),
    SyncedTable(Warehouse, WarehouseRow),
    SyncedTable(PaymentTerms, PaymentTermsRow),
    SyncedTable(TaxSchedule, TaxScheduleRow),
    SyncedTable(Customer, CustomerRow, [filter_by_customer(Customer.id)]),
    SyncedTable(ShipTo, ShipToRow, [filter_by_customer(ShipTo.customer_id)]),
    SyncedTable(
        Contact,
        ContactRow,
        [filter_by_permission("view_contacts"), filter_by_customer(Contact.customer_id)],
    ),
    SyncedTable(
        CustomerSales,
        CustomerSalesRow,
        [filter_by_permission("view_balances"), filter_by_customer(CustomerSales.id)],
        WIDE_ROWS_PER_PAGE,
    ),
    SyncedTable(Item, ItemRow, [filter_by_item(Item.id)]),
    SyncedTable(
        ItemAlias,
        ItemAliasRow,
        [
            filter_by_item(ItemAlias.item_code),
            allow_null(filter_by_customer, ItemAlias.customer_id),
        ],
        NARROW_ROWS_PER_PAGE,
    ),
    SyncedTable(
        WarehouseQuantity,
        WarehouseQuantityRow,
        [filter_by_permission("view_stock"), filter_by_item(WarehouseQuantity.item_code)],
        NARROW_ROWS_PER_PAGE,
    ),
    SyncedTable(
        PriceRule,
        PriceRuleRow,
        [
            allow_null(filter_by_pricing_customer, PriceRule.customer_id),
            allow_null(filter_by_price_level, PriceRule.price_level),
            allow_null(filter_by_item, PriceRule.item_code),
        ],
    ),
    SyncedTable(
        PriceLevelOverride,
        PriceLevelOverrideRow,
        [filter_by_pricing_customer(PriceLevelOverride.customer_id)],
    ),
    SyncedTable(
        PurchaseControl,
        PurchaseControlRow,
        [
            allow_null(filter_by_customer, PurchaseControl.customer_id),
            allow_null(filter_by_item, PurchaseControl.item_code),
        ],
    ),
    SyncedTable(Memo, MemoRow, list_memo_filters(Memo)),
    SyncedTable(ExtraField, ExtraFieldRow, list_memo_filters(ExtraField)),
    SyncedTable(
        PurchaseHistory,
        PurchaseHistoryRow,
        [filter_by_permission("view_orders"), filter_by_customer(PurchaseHistory.customer_id)],
    ),
    *TRANSACTION_TABLES,
]
