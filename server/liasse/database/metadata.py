from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData

from liasse.database.base import Base


def load_metadata() -> MetaData:
    """Import each domain's models, and return the metadata of all tables."""
    for path in sorted(Path(__file__).parents[1].glob("*/models.py")):
        import_module(f"liasse.{path.parent.name}.models")
    return Base.metadata
