from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine

_PYPROJECT_PATH = Path(__file__).parents[2] / "pyproject.toml"


def migrate_database(engine: Engine) -> None:
    config = Config(toml_file=_PYPROJECT_PATH, attributes={"engine": engine})
    command.upgrade(config, "head")
