from dataclasses import replace
from datetime import timedelta

import pytest

from liasse.accounts.models import User
from liasse.database.transaction import begin_transaction
from liasse.languages import Language
from liasse.messaging.jobs import RETRY_DELAYS, requeue_due_messages, send_message
from liasse.messaging.mail_layout import MailContent, render_mail
from liasse.messaging.models import DeliveryState, OutgoingMessage
from liasse.messaging.senders import DeliveryError, Mail
from liasse.messaging.service import queue_message


class RefusingSender:
    def __init__(self, is_permanent):
        self.is_permanent = is_permanent

    def send_mail(self, mail):
        raise DeliveryError("refused", is_permanent=self.is_permanent)


@pytest.fixture
def message_id(services, user):
    with begin_transaction(services) as transaction:
        mail = Mail("agence@example.com", "Subject", "Text", "<p>Text</p>")
        return queue_message(transaction, transaction.session.get_one(User, user.id), mail).id


def fail_delivery(services, message_id, is_permanent=False):
    send_message(replace(services, mail_sender=RefusingSender(is_permanent)), message_id)


def get_message(services, message_id):
    with begin_transaction(services) as transaction:
        return transaction.session.get_one(OutgoingMessage, message_id)


def test_duplicate_job_sends_once(services, message_id):
    send_message(services, message_id)
    send_message(services, message_id)

    assert len(services.mail_sender.list_messages()) == 1


def test_content_is_erased_once_sent(services, message_id):
    send_message(services, message_id)

    assert get_message(services, message_id).encrypted_content is None


def test_transient_failure_is_retried(services, message_id, run_jobs):
    fail_delivery(services, message_id)
    services.clock.advance_by(RETRY_DELAYS[0])

    requeue_due_messages(services)
    run_jobs()

    assert get_message(services, message_id).state is DeliveryState.SENT


def test_permanent_failure_is_not_retried(services, message_id):
    fail_delivery(services, message_id, is_permanent=True)

    assert get_message(services, message_id).state is DeliveryState.FAILED


def test_message_fails_after_its_last_retry(services, message_id):
    for _ in range(len(RETRY_DELAYS) + 1):
        fail_delivery(services, message_id)
        services.clock.advance_by(timedelta(days=1))

    assert get_message(services, message_id).state is DeliveryState.FAILED


def test_markup_in_a_mail_stays_text():
    content = MailContent(
        subject="<b>", paragraphs=["<b>"], action_label="Open", action_url="/", footnote=""
    )

    assert "<b>" not in render_mail("a@example.com", Language.EN, content).html
