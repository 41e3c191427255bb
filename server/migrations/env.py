import os
from typing import Literal

from alembic import context

from liasse.database.base import UtcDateTime
from liasse.database.engine import create_database_engine
from liasse.database.metadata import load_metadata


def render_item(kind: str, item: object, autogenerate_context: object) -> str | Literal[False]:
    """Keep application types out of migrations, which must outlive them."""
    return "mysql.DATETIME(fsp=6)" if isinstance(item, UtcDateTime) else False


engine = context.config.attributes.get("engine") or create_database_engine(
    os.environ["DATABASE_URL"]
)
with engine.connect() as connection:
    context.configure(connection, target_metadata=load_metadata(), render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
