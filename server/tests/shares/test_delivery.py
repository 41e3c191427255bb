from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from liasse.messaging.senders import DeliveryError
from liasse.shares.delivery import MESSAGES_PER_USER
from tests.support.assertions import get_error

BY_MAIL = {"channel": "email", "recipient": " Agence@Example.com "}
BY_SMS = {"channel": "sms", "recipient": "06 12 34 56 78"}


@pytest.fixture
def deliver_messages(services, run_jobs):
    def list_delivered_messages():
        run_jobs()
        return services.mail_sender.list_messages()

    return list_delivered_messages


@pytest.mark.parametrize(
    ("fields", "expected"), [(BY_MAIL, "agence@example.com"), (BY_SMS, "+33612345678")]
)
def test_link_reaches_the_normalized_recipient(create_share, deliver_messages, fields, expected):
    share = create_share(**fields)

    [message] = deliver_messages()

    assert message.recipient == share["recipient"] == expected
    assert share["url"] in message.text


@pytest.mark.parametrize("fields", [BY_MAIL, BY_SMS])
def test_message_holds_neither_code_nor_titles(create_share, deliver_messages, fields):
    create_share(code="48217395", **fields)

    [message] = deliver_messages()

    assert "48217395" not in repr(message)
    assert "Pay slip" not in repr(message)


def test_title_stays_text_in_the_mail(user, create_share, deliver_messages):
    create_share(user.add_document(title="<b>Lease</b>"), **BY_MAIL)

    [message] = deliver_messages()

    assert "&lt;b&gt;Lease&lt;/b&gt;" in message.html


def test_delivery_state_follows_the_message(create_share, reload_share, run_jobs):
    share = create_share(**BY_MAIL)

    run_jobs()

    assert (share["deliveryState"], reload_share(share)["deliveryState"]) == ("queued", "sent")


def test_refused_mail_is_reported(services, monkeypatch, create_share, reload_share, run_jobs):
    def refuse_mail(mail):
        raise DeliveryError("550", is_permanent=True)

    monkeypatch.setattr(services.mail_sender, "send_mail", refuse_mail)
    share = create_share(**BY_MAIL)

    run_jobs()

    assert reload_share(share)["deliveryState"] == "failed"


def test_revocation_cancels_the_queued_message(user, create_share, deliver_messages):
    share = create_share(**BY_MAIL)

    user.post(f"/shares/{share['id']}/revoke")

    assert deliver_messages() == []


def test_revocation_keeps_the_state_of_a_sent_message(user, create_share, run_jobs):
    share = create_share(**BY_MAIL)
    run_jobs()

    assert user.post(f"/shares/{share['id']}/revoke").json()["deliveryState"] == "sent"


def test_link_share_sends_nothing(create_share, deliver_messages):
    assert (create_share()["deliveryState"], deliver_messages()) == (None, [])


def test_repeated_request_sends_one_message(create_share, deliver_messages):
    request_id = str(uuid4())

    create_share(requestId=request_id, **BY_MAIL)
    create_share(requestId=request_id, **BY_MAIL)

    assert len(deliver_messages()) == 1


def test_job_message_omits_the_link_id(services, create_share):
    share = create_share(**BY_MAIL)

    assert services.job_queue.pending_jobs
    assert share["id"] not in repr(services.job_queue.pending_jobs)


def test_recent_recipients_are_distinct_and_newest_first(user, create_share):
    for fields in (BY_MAIL, BY_SMS, {}, BY_MAIL):
        create_share(**fields)

    assert user.get("/share-options").json()["recentRecipients"] == [
        {"channel": "email", "recipient": "agence@example.com"},
        {"channel": "sms", "recipient": "+33612345678"},
    ]


class TestAtTheRateLimit:
    @pytest.fixture(autouse=True)
    def exhaust_limit(self, create_share):
        for _ in range(MESSAGES_PER_USER.max_attempt_count):
            create_share(**BY_MAIL)

    def test_message_is_refused(self, post_share):
        assert get_error(post_share(**BY_SMS)) == (429, "rate_limited")

    def test_link_is_accepted(self, post_share):
        assert post_share().status_code == 201

    def test_message_is_accepted_an_hour_later(self, user, post_share):
        user.advance_clock(timedelta(hours=1))

        assert post_share(**BY_MAIL).status_code == 201


class TestWithoutSmsSender:
    @pytest.fixture
    def services(self, services):
        return replace(services, sms_sender=None)

    def test_options_say_so(self, user):
        assert user.get("/share-options").json()["canSendSms"] is False

    def test_share_is_left_for_the_phone_to_send(self, create_share):
        share = create_share(**BY_SMS)

        assert (share["deliveryState"], share["recipient"]) == ("manual", "+33612345678")
