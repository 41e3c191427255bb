from datetime import timedelta

import pytest
from sqlalchemy import select

from liasse.accounts.locking import lock_user
from liasse.database.transaction import begin_transaction
from liasse.shares.jobs import expire_shares
from liasse.shares.models import Share
from liasse.shares.queries import is_document_shared
from liasse.shares.revocation import revoke_all_shares
from tests.support.assertions import get_error

PATHS = ["", "/files/{id}", "/files/{id}/download", "/thumbnails/{id}", "/archive.zip"]


def get_status_codes(client, share, document):
    return {client.get(share["url"] + path.format(**document)).status_code for path in PATHS}


@pytest.fixture
def unlocked_share(create_share, submit_code):
    share = create_share(code="4821")
    submit_code(share, "4821")
    return share


def test_unlocked_share_serves_everything(client, document, unlocked_share):
    assert get_status_codes(client, unlocked_share, document) == {200}


def test_expiry_applies_after_an_unlock_without_the_job(client, user, document, unlocked_share):
    user.advance_clock(timedelta(days=1))

    assert get_status_codes(client, unlocked_share, document) == {410}


def test_revocation_applies_after_an_unlock(client, user, document, unlocked_share):
    user.post(f"/shares/{unlocked_share['id']}/revoke")

    assert get_status_codes(client, unlocked_share, document) == {410}


def test_expired_revoked_and_unknown_links_show_one_page(client, user, create_share):
    expired_share, revoked_share = create_share(), create_share()
    user.post(f"/shares/{revoked_share['id']}/revoke")
    user.advance_clock(timedelta(days=1))
    urls = [expired_share["url"], revoked_share["url"], "/s/unknown"]

    [page] = {client.get(url, headers={"Accept-Language": "en"}).text for url in urls}

    assert "This share is no longer available" in page


def test_list_shows_expiry_without_the_job(user, create_share, reload_share):
    share = create_share()

    user.advance_clock(timedelta(days=1))

    assert reload_share(share)["state"] == "expired"


def test_job_expires_only_overdue_shares(engine, services, user, create_share):
    create_share()
    create_share(validity=timedelta(days=7))
    user.advance_clock(timedelta(days=1))

    expire_shares(services)

    with engine.connect() as connection:
        states = connection.scalars(select(Share.state).order_by(Share.expires_at)).all()
    assert states == ["expired", "active"]


def test_owner_revokes_a_share(user, create_share):
    share = user.post(f"/shares/{create_share()['id']}/revoke").json()

    assert (share["state"], share["revocationReason"]) == ("revoked", "owner")


def test_revoking_an_expired_share_changes_nothing(user, create_share):
    share = create_share()
    user.advance_clock(timedelta(days=1))

    assert user.post(f"/shares/{share['id']}/revoke").json()["state"] == "expired"


def test_another_user_cannot_revoke(other_user, create_share):
    response = other_user.post(f"/shares/{create_share()['id']}/revoke")

    assert get_error(response) == (404, "not_found")


def test_deleted_document_leaves_its_shares(user, document, create_share, reload_share):
    kept_document = user.add_document()
    share = create_share(document, kept_document)

    user.delete(f"/documents/{document['id']}")

    share = reload_share(share)
    assert (share["state"], share["docIds"]) == ("active", [kept_document["id"]])


def test_share_left_empty_is_revoked(user, document, create_share, reload_share):
    share = create_share()

    user.delete(f"/documents/{document['id']}")

    assert reload_share(share)["revocationReason"] == "documents_deleted"


def test_revoke_all_shares_closes_every_link(client, services, user, create_share):
    shares = [create_share(), create_share()]

    with begin_transaction(services) as transaction:
        revoke_all_shares(transaction, lock_user(transaction, user.id))

    assert [client.get(share["url"]).status_code for share in shares] == [410, 410]


@pytest.mark.parametrize(("elapsed_days", "expected"), [(0, True), (1, False)])
def test_document_is_shared_until_expiry(
    services, user, document, create_share, elapsed_days, expected
):
    create_share()
    user.advance_clock(timedelta(days=elapsed_days))

    with begin_transaction(services) as transaction:
        assert is_document_shared(transaction, document["id"]) is expected


def test_share_emptied_after_its_expiry_stays_unavailable_on_an_earlier_clock(
    client, user, document, create_share
):
    share = create_share()
    user.advance_clock(timedelta(days=2))
    user.delete(f"/documents/{document['id']}")

    user.advance_clock(timedelta(days=-2))

    assert client.get(share["url"]).status_code == 410
