"""Sign-in requests and responses."""

from datetime import datetime
from uuid import UUID

from pydantic import Field, SecretStr

from orderlane.schemas import ApiModel
from orderlane.users.schemas import UserRow


class LoginRequest(ApiModel):
    user_name: str = Field(max_length=100)
    password: SecretStr
    device_name: str = Field(default="", max_length=100)


class LoginResponse(ApiModel):
    token: str
    user: UserRow


class PasswordChange(ApiModel):
    current_password: SecretStr
    new_password: SecretStr


class DeviceSession(ApiModel):
    id: UUID
    user_id: str
    user_display_name: str
    device_name: str
    created_at: datetime
    is_current: bool
