import re
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from liasse.audit_log.models import AuditEntry
from liasse.database.metadata import load_metadata
from liasse.documents.models import Document
from tests.support.assertions import get_error
from tests.support.queries import record_statements


def get_invalid_field(response):
    assert get_error(response) == (422, "validation_failed")
    return response.json()["details"]["fields"][0]["name"]


def test_link_carries_a_128_bit_id(create_share):
    share = create_share()

    assert re.fullmatch("[0-9a-f]{32}", share["id"])
    assert share["url"] == f"http://testserver/s/{share['id']}"


def test_documents_keep_their_order_without_repeats(user, document, create_share):
    other_document = user.add_document()

    share = create_share(other_document, document, other_document)

    assert share["docIds"] == [other_document["id"], document["id"]]


def test_repeated_request_returns_the_first_share(user, create_share):
    request_id = str(uuid4())

    shares = [create_share(requestId=request_id) for _ in range(2)]

    assert user.get("/shares").json()["items"] == [shares[0]] == [shares[1]]


@pytest.mark.parametrize("code", ["", "123", "123456789", "12a4", "١٢٣٤", 4821])
def test_malformed_code_is_refused(post_share, code):
    assert get_invalid_field(post_share(code=code)) == "code"


@pytest.mark.parametrize("validity", [timedelta(seconds=-1), timedelta(days=90, hours=1)])
def test_expiry_outside_the_next_90_days_is_refused(post_share, validity):
    assert get_invalid_field(post_share(validity)) == "expiresAt"


def test_90_days_are_accepted(post_share):
    assert post_share(timedelta(days=90)).status_code == 201


@pytest.mark.parametrize(
    ("channel", "recipient"),
    [("email", None), ("email", "agence"), ("sms", None), ("sms", "agence@example.com")],
)
def test_recipient_must_suit_the_channel(post_share, channel, recipient):
    assert get_invalid_field(post_share(channel=channel, recipient=recipient)) == "recipient"


def test_contact_mode_requires_a_channel(post_share):
    assert get_invalid_field(post_share(mode="contact")) == "channel"


def test_share_without_documents_is_refused(post_share):
    assert get_invalid_field(post_share(docIds=[])) == "docIds"


def test_document_of_another_user_is_not_found(other_user, post_share):
    response = post_share(docIds=[other_user.add_document()["id"]])

    assert get_error(response) == (404, "not_found")


def test_document_that_still_needs_its_password_is_refused(engine, post_share):
    with engine.begin() as connection:
        connection.execute(update(Document).values(is_password_required=True))

    assert get_error(post_share()) == (422, "password_required")


def test_database_holds_no_link_id_code_or_recipient(engine, create_share, submit_code):
    share = create_share(code="48217395", channel="email", recipient="agence@example.com")
    submit_code(share, "48217395")

    with engine.connect() as connection:
        tables = load_metadata().tables.values()
        dump = repr([tuple(row) for table in tables for row in connection.execute(table.select())])

    assert not re.search(f"{share['id']}|48217395|agence", dump)


def test_each_access_is_in_the_audit_log(engine, client, user, create_share, submit_code):
    share = create_share(code="4821")
    submit_code(share, "0000")
    submit_code(share, "4821")
    client.get(f"{share['url']}/archive.zip")
    user.post(f"/shares/{share['id']}/revoke")

    with engine.connect() as connection:
        actions = connection.scalars(select(AuditEntry.action).order_by(AuditEntry.id)).all()

    assert [action for action in actions if action.startswith("share_")] == [
        "share_created",
        "share_code_rejected",
        "share_viewed",
        "share_downloaded",
        "share_revoked",
    ]


def test_list_excludes_shares_of_other_users(other_user, create_share):
    create_share()

    assert other_user.get("/shares").json()["items"] == []


def test_statement_count_of_the_list_is_constant(engine, user, create_share):
    create_share()
    with record_statements(engine) as statements_for_one:
        user.get("/shares")
    create_share()
    create_share()

    with record_statements(engine) as statements_for_three:
        user.get("/shares")

    assert len(statements_for_three) == len(statements_for_one)
