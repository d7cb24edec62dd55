"""Settings from environment variables. No secret or address has a default."""

import re
from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr, ValidationInfo, field_validator
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    signature_directory: Path
    push_timeout_seconds: float = 20
    pull_page_size: int = Field(default=10_000, gt=0)
    pending_count_interval_seconds: float = 1
    password_hash_rounds: int = 12

    # Without `smtp_host`, no confirmation e-mail is sent.
    smtp_host: str = ""
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_user_name: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender_address: str = ""

    @field_validator("smtp_sender_address")
    @classmethod
    def require_sender_address(cls, address: str, info: ValidationInfo) -> str:
        if info.data.get("smtp_host") and not re.fullmatch(r"[^@\s<>]+@[^@\s<>]+", address):
            raise ValueError("SMTP_HOST needs a sender such as orders@example.com")
        return address
