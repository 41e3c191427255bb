from dataclasses import asdict

from sqlalchemy import select

from liasse.accounts.models import User
from liasse.database.base import create_id
from liasse.database.transaction import Transaction
from liasse.events.bus import Topic
from liasse.jobs.job import Job
from liasse.messaging.models import DeliveryState, MessageChannel, OutgoingMessage
from liasse.messaging.senders import Mail, Sms

SEND_MESSAGE = Job("messaging.send_message")


def queue_message(transaction: Transaction, user: User, content: Mail | Sms) -> OutgoingMessage:
    """Store a message, encrypted with `user`'s key, for the worker to send."""
    message = OutgoingMessage(
        id=create_id(),
        user_id=user.id,
        channel=MessageChannel.EMAIL if isinstance(content, Mail) else MessageChannel.SMS,
        encrypted_content=transaction.get_cipher(user).encrypt_json(asdict(content)),
        next_attempt_at=transaction.now,
        created_at=transaction.now,
    )
    transaction.session.add(message)
    transaction.session.flush()
    transaction.enqueue_job(SEND_MESSAGE, message.id)
    return message


def cancel_message(transaction: Transaction, message_id: str) -> None:
    """A message that is finished, or locked by its delivery, is left as it is."""
    message = transaction.session.scalar(
        select(OutgoingMessage)
        .where(OutgoingMessage.id == message_id, OutgoingMessage.state == DeliveryState.QUEUED)
        .with_for_update(skip_locked=True)
    )
    if message:
        finish_message(transaction, message, DeliveryState.FAILED)


def finish_message(
    transaction: Transaction, message: OutgoingMessage, state: DeliveryState
) -> None:
    message.state = state
    message.encrypted_content = None
    message.next_attempt_at = None
    # A share shows the delivery state of its message.
    transaction.publish_event(message.user_id, Topic.SHARES)
