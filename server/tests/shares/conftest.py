from datetime import timedelta

import pytest


@pytest.fixture
def document(user):
    return user.add_document(title="Pay slip")


@pytest.fixture
def post_share(user, services, document):
    """Return the response. The default is a one-day link to `document`, with no code."""

    def send_creation(validity=timedelta(days=1), **fields):
        expires_at = services.clock.get_now() + validity
        defaults = {
            "docIds": [document["id"]],
            "mode": "contact" if "channel" in fields else "link",
            "channel": "link_only",
            "expiresAt": expires_at.isoformat(),
        }
        return user.post("/shares", json=defaults | fields)

    return send_creation


@pytest.fixture
def create_share(post_share):
    def create_valid_share(*documents, **fields):
        if documents:
            fields["docIds"] = [document["id"] for document in documents]
        response = post_share(**fields)
        assert response.status_code == 201, response.text
        return response.json()

    return create_valid_share


@pytest.fixture
def reload_share(user):
    def fetch_share(share):
        shares = user.get("/shares").json()["items"]
        return next(candidate for candidate in shares if candidate["id"] == share["id"])

    return fetch_share


@pytest.fixture
def submit_code(client):
    return lambda share, code: client.post(f"{share['url']}/unlock", data={"code": code})
