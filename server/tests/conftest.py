from contextlib import closing
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from dev.databases import create_database, drop_database
from dev.services import create_dev_services
from dev.settings import DevSettings
from dev.stand_ins.in_process import DeferredJobQueue, InProcessEventBus
from liasse.app import create_api
from liasse.database.engine import create_database_engine, parse_database_url
from liasse.database.metadata import load_metadata
from liasse.database.migration import migrate_database
from liasse.pdf.parser_pool import ParserPool
from tests.support.api_user import ApiUser


@pytest.fixture(scope="session")
def database_url():
    """A new database on the server that DATABASE_URL names."""
    url = parse_database_url(DevSettings().database_url).set(database=f"liasse_test_{uuid4().hex}")
    create_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def migrated_engine(database_url):
    engine = create_database_engine(database_url)
    migrate_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(migrated_engine):
    yield migrated_engine
    with migrated_engine.begin() as connection:
        connection.exec_driver_sql("SET foreign_key_checks = 0")
        for table in load_metadata().tables.values():
            connection.execute(table.delete())
        connection.exec_driver_sql("SET foreign_key_checks = 1")


@pytest.fixture(scope="session")
def shared_parser_pool():
    with closing(ParserPool(2)) as pool:
        yield pool


@pytest.fixture
def services(engine, shared_parser_pool, tmp_path):
    return create_dev_services(
        public_url="http://testserver",
        data_directory=tmp_path / "data",
        engine=engine,
        job_queue=DeferredJobQueue(),
        event_bus=InProcessEventBus(),
        parser_pool=shared_parser_pool,
    )


@pytest.fixture(scope="session")
def app():
    return create_api()


@pytest.fixture
def client(app, services):
    app.state.services = services
    with TestClient(app) as client:
        yield client


@pytest.fixture
def run_jobs(services):
    """Jobs wait until a test calls this."""
    return lambda: services.job_queue.run_pending_jobs(services)


@pytest.fixture
def user(client, services):
    return ApiUser(client, services, "camille@example.com")


@pytest.fixture
def other_user(client, services):
    return ApiUser(client, services, "louis@example.com")
