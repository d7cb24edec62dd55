from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from orderlane.database import Base


async def test_migrations_build_the_schema_of_the_models(engine):
    async with engine.connect() as connection:
        differences = await connection.run_sync(
            lambda bind: compare_metadata(MigrationContext.configure(bind), Base.metadata)
        )

    assert differences == []
