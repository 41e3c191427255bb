from dataclasses import asdict

from liasse.accounts.models import User
from liasse.database.base import create_id
from liasse.database.transaction import Transaction
from liasse.jobs.job import Job
from liasse.messaging.models import MessageChannel, OutgoingMessage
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
