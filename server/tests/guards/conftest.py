import pytest

from tests.guards.records import create_records


@pytest.fixture
def records(user, run_jobs):
    records = create_records(user)
    run_jobs()
    return records
