import pytest

from liasse.billing.jobs import enqueue_due_lookups
from liasse.billing.verifier import Store
from tests.billing.store_server import StoreServer


@pytest.fixture
def fake_store(services):
    return services.receipt_verifiers[Store.APP_STORE]


@pytest.fixture
def run_lookups(services, run_jobs):
    def run_due_lookups():
        enqueue_due_lookups(services)
        run_jobs()

    return run_due_lookups


@pytest.fixture
def store_server():
    with StoreServer() as server:
        yield server
