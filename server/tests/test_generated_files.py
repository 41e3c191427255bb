from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dev.export_openapi import OPENAPI_PATH, render_openapi
from liasse.database.metadata import load_metadata


def test_openapi_file_matches_the_routes():
    is_current = OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()

    assert is_current, "Run `npm run generate:api`."


def test_migrations_match_the_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), load_metadata()) == []
