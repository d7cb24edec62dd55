"""User accounts."""

from sqlalchemy.orm import Mapped, mapped_column

from orderlane.sync.models import SyncedModel


class User(SyncedModel):
    __tablename__ = "users"

    user_name: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    password_hash: Mapped[str]
    role: Mapped[str]
    permissions: Mapped[list[str]]
    customer_scope: Mapped[str]
    allowed_customer_ids: Mapped[list[str] | None]
    salesperson_code: Mapped[str]
    is_disabled: Mapped[bool] = mapped_column(default=False)
