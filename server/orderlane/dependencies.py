"""Application state that routes receive by dependency injection."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from orderlane.config import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
