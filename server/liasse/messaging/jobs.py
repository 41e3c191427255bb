from datetime import timedelta

import structlog
from sqlalchemy import select

from liasse.accounts.models import User
from liasse.database.transaction import Transaction, begin_transaction
from liasse.jobs.job import Job, JobHandlers
from liasse.messaging.models import DeliveryState, MessageChannel, OutgoingMessage
from liasse.messaging.senders import DeliveryError, Mail, Sms
from liasse.messaging.service import SEND_MESSAGE, finish_message
from liasse.services import Services

logger = structlog.get_logger()

RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 5, 15, 60, 240)]


def send_message(services: Services, message_id: str) -> None:
    with begin_transaction(services) as transaction:
        # The row lock lasts through the delivery, so that a duplicate job sends nothing.
        message = transaction.session.scalar(
            select(OutgoingMessage)
            .where(OutgoingMessage.id == message_id)
            .where(OutgoingMessage.next_attempt_at <= transaction.now)
            .with_for_update(skip_locked=True)
        )
        if message is None:
            return
        message.attempt_count += 1
        try:
            _deliver_message(transaction, message)
        except DeliveryError as error:
            logger.warning("delivery_failed", message_id=message_id, reason=str(error))
            if error.is_permanent or message.attempt_count > len(RETRY_DELAYS):
                finish_message(transaction, message, DeliveryState.FAILED)
            else:
                message.next_attempt_at = transaction.now + RETRY_DELAYS[message.attempt_count - 1]
        else:
            finish_message(transaction, message, DeliveryState.SENT)


def _deliver_message(transaction: Transaction, message: OutgoingMessage) -> None:
    assert message.encrypted_content is not None
    user = transaction.session.get_one(User, message.user_id)
    content = transaction.get_cipher(user).decrypt_json(message.encrypted_content)
    services = transaction.services
    if message.channel is MessageChannel.EMAIL:
        services.mail_sender.send_mail(Mail(**content))
    elif services.sms_sender:
        services.sms_sender.send_sms(Sms(**content))
    else:
        raise DeliveryError("No SMS sender is configured.", is_permanent=True)


def requeue_due_messages(services: Services) -> None:
    with begin_transaction(services) as transaction:
        is_due = OutgoingMessage.next_attempt_at <= transaction.now
        for message_id in transaction.session.scalars(select(OutgoingMessage.id).where(is_due)):
            transaction.enqueue_job(SEND_MESSAGE, message_id)


HANDLERS: JobHandlers = {
    SEND_MESSAGE: send_message,
    Job("messaging.requeue_due", interval=timedelta(seconds=30)): requeue_due_messages,
}
