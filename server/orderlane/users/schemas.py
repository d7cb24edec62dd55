"""The user record that a device holds."""

from orderlane.schemas import ApiModel
from orderlane.users.permissions import Permission, Role


class UserRow(ApiModel):
    id: str
    user_name: str
    name: str
    role: Role
    permissions: list[Permission]
    allowed_customer_ids: list[str] | None
    salesperson_code: str
