"""The pull's response and the socket's messages."""

from datetime import datetime
from types import GenericAlias
from typing import Annotated, Any, Literal

from pydantic import Field, WithJsonSchema, create_model

from orderlane.schemas import ApiModel
from orderlane.sync.tables import SYNCED_TABLES

PullScope = Literal["all", "transactions"]
TableName = Annotated[
    str, WithJsonSchema({"type": "string", "enum": [table.name for table in SYNCED_TABLES]})
]


class TableDeletions(ApiModel):
    table: TableName
    ids: list[str]


class Subscription(ApiModel):
    token: str
    cursor: str | None = None


class PendingMessage(ApiModel):
    type: Literal["pending"] = "pending"
    count: int


class PullMetadata(ApiModel):
    cursor: str
    has_more: bool
    remaining_count: int = Field(description="An estimate of the rows on the following pages.")
    pending_count: int = Field(description="On the last page, the changes outside `scope`.")
    field_names: dict[str, list[str]] = Field(
        description="By table name, the fields of the rows on this page."
    )
    deletions: list[TableDeletions]
    started_resets: list[TableName] = Field(
        description="Tables that are sent again: mark their rows stale before applying this page."
    )
    finished_resets: list[TableName] = Field(
        description="Tables whose rows that are still stale after this page must be deleted."
    )
    documents_revision: int | None = Field(
        description="The revision through which documents are complete; null while they are paged."
    )
    erp_refreshed_at: datetime | None


# The field types are known only at run time, so mypy cannot check them.
CHANGE_FIELDS: dict[str, Any] = {
    table.name: (GenericAlias(list, table.schema), Field(default_factory=list))
    for table in SYNCED_TABLES
}
PulledChanges = create_model("PulledChanges", **CHANGE_FIELDS)
PullResponse = create_model(
    "PullResponse",
    __base__=PullMetadata,
    changes=(PulledChanges, Field(description="Empty with `compact=true`.")),
    compact_changes=(
        dict[str, list[list[Any]]],
        Field(description="With `compact=true`, each row as an array in `fieldNames` order."),
    ),
)
