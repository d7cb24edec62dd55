"""The user record that a device holds, and the one that an administrator edits."""

from typing import Annotated

from pydantic import SecretStr, StringConstraints

from orderlane.schemas import ApiModel
from orderlane.users.permissions import CustomerScope, Permission, Role

RequiredName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100)
]


class UserRow(ApiModel):
    id: str
    user_name: str
    name: str
    role: Role
    permissions: list[Permission]
    allowed_customer_ids: list[str] | None
    salesperson_code: str


class UserAccess(ApiModel):
    """What an administrator can change. A user name is permanent: the audit log refers to it."""

    name: RequiredName
    role: Role
    permissions: list[Permission]
    customer_scope: CustomerScope
    allowed_customer_ids: list[str] | None
    salesperson_code: str
    is_disabled: bool


class NewUser(UserAccess):
    user_name: RequiredName
    password: SecretStr


class ManagedUser(UserAccess):
    id: str
    user_name: str


class CustomerOption(ApiModel):
    id: str
    name: str


class ManagedUserDetail(ManagedUser):
    allowed_customers: list[CustomerOption]


class PasswordReset(ApiModel):
    password: SecretStr
