from collections import Counter
from datetime import timedelta

import pytest

from dev.seed.connections import seed_connections
from dev.seed.documents import seed_documents
from liasse.accounts.locking import lock_user
from liasse.database.transaction import begin_transaction


@pytest.fixture
def demo_page(driver, user, services):
    for seed_step in (seed_documents, seed_connections):
        with begin_transaction(services) as transaction:
            seed_step(transaction, lock_user(transaction, user.id))
        driver.run_jobs()
    return user.get("/connections").json()


def test_demo_account_fills_eight_universes_and_the_free_plan(demo_page):
    universes = Counter(item["universe"] for item in demo_page["items"])

    assert (len(universes), universes["housing"]) == (8, 2)
    assert demo_page["usage"] == {"connectionCount": 5, "bankCount": 1}


def test_demo_energy_bills_arrive_only_on_demand(driver, demo_page):
    edf = next(item for item in demo_page["items"] if item["orgId"] == "edf")

    driver.run_scheduler_after(timedelta(days=2))

    assert driver.get_connection(edf)["documentCount"] == 2
    assert driver.sync_connection(edf)["documentCount"] == 4
