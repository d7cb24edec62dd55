"""The engine, the declarative base and the request's session."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated, Any

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import URL, DateTime, MetaData, Text, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

SessionFactory = async_sessionmaker[AsyncSession]
JsonObject = dict[str, Any]

CONNECT_TIMEOUT_SECONDS = 5


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012 - SQLAlchemy declares this class attribute
        str: Text,
        datetime: DateTime(timezone=True),
        JsonObject: JSONB,
        list[JsonObject]: JSONB,
        list[str]: JSONB,
    }


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with connection.app.state.session_factory() as session:
        yield session


DatabaseSession = Annotated[AsyncSession, Depends(open_session)]
