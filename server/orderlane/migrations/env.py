"""Alembic's entry point."""

import os
from importlib import import_module
from pkgutil import walk_packages

from alembic import context
from sqlalchemy import NullPool, create_engine

import orderlane
from orderlane.database import Base, build_driver_url

# Importing a models module registers its tables in the metadata.
for module in walk_packages(orderlane.__path__, "orderlane."):
    if module.name.endswith(".models"):
        import_module(module.name)

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(build_driver_url(database_url), poolclass=NullPool).begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
