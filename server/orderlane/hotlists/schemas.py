"""The pulled rows of users' favourite lists."""

from typing import Literal

from orderlane.field_types import RecordId, SingleLineText
from orderlane.schemas import ApiModel

HotlistKind = Literal["customer", "item", "contact"]


class HotlistRow(ApiModel):
    id: str
    owner_id: str
    kind: HotlistKind
    name: str
    member_ids: list[str]


class HotlistChange(ApiModel):
    """`create` reads `kind` and `name`; `rename`, `name`; `add` and `remove`, `member_id`."""

    hotlist_id: RecordId
    operation: Literal["create", "rename", "delete", "add", "remove"]
    kind: HotlistKind | None
    name: SingleLineText | None
    member_id: SingleLineText | None
