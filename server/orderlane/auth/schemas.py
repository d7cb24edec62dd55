"""Sign-in requests and responses."""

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
