"""Settings from environment variables. No secret or address has a default."""

from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    signature_directory: Path
    push_timeout_seconds: float = 20
    pull_page_size: int = Field(default=5000, gt=0)
    pending_count_interval_seconds: float = 1
    password_hash_rounds: int = 12
