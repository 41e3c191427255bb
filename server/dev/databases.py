from sqlalchemy import URL

from liasse.database.engine import create_database_engine, parse_database_url


def create_database(database_url: str | URL) -> None:
    _execute_on_server(database_url, "CREATE DATABASE IF NOT EXISTS {name} CHARACTER SET utf8mb4")


def drop_database(database_url: str | URL) -> None:
    _execute_on_server(database_url, "DROP DATABASE IF EXISTS {name}")


def _execute_on_server(database_url: str | URL, statement: str) -> None:
    url = parse_database_url(database_url)
    engine = create_database_engine(url.set(database=""))
    name = engine.dialect.identifier_preparer.quote_identifier(str(url.database))
    with engine.connect() as connection:
        connection.exec_driver_sql(statement.format(name=name))
    engine.dispose()
