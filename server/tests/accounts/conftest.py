from datetime import timedelta
from uuid import uuid4

import pytest

from liasse.connections.unseen import send_digests
from tests.connections.helpers import Driver
from tests.procedures.scenarios import ProcedureClient, add_bill, add_id_card
from tests.support.purchases import submit_purchase

SHARE_CODE = "48217395"


@pytest.fixture
def share(user, services):
    body = {
        "docIds": [user.add_document()["id"]],
        "mode": "contact",
        "channel": "email",
        "recipient": "agence@example.com",
        "code": SHARE_CODE,
        "expiresAt": (services.clock.get_now() + timedelta(days=7)).isoformat(),
    }
    return user.post("/shares", json=body).json()


@pytest.fixture
def populated_user(user, share, client, services, run_jobs):
    """A user with a row in every table."""
    driver = Driver(user, services)
    submit_purchase(user)
    connection = driver.connect_organization("edf")
    driver.connect_organization("credit-agricole", "normal")
    driver.post_connection("bnp-paribas")
    entry = {"connectionId": connection["id"], "label": "Contract", "value": "42"}
    user.put(f"/info-entries/{uuid4()}", json=entry)
    user.post("/tasks", json={"title": "Call EDF", "connectionId": connection["id"]})
    user.delete(f"/documents/{user.add_document()['id']}")
    add_id_card(user)
    add_bill(user)
    ProcedureClient(user, "rental_file").request_bundle()
    client.post("/auth/forgot-password", json={"email": user.email})
    user.advance_clock(timedelta(hours=2))
    send_digests(services)
    run_jobs()
    return user
