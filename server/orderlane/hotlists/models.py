"""The tables of users' favourite lists."""

from sqlalchemy.orm import Mapped, mapped_column

from orderlane.sync.models import SyncedModel


class Hotlist(SyncedModel):
    __tablename__ = "hotlists"

    owner_id: Mapped[str] = mapped_column(index=True)
    kind: Mapped[str]
    name: Mapped[str]
    member_ids: Mapped[list[str]]
