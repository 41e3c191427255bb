"""When a connection syncs. Callers hold the lock on its user."""

from datetime import datetime, timedelta
from uuid import UUID

from liasse.accounts.models import User
from liasse.connections.models import Connection, ConnectionErrorCode
from liasse.connections.states import Event, apply_event, clear_sync
from liasse.database.transaction import Transaction
from liasse.events.bus import Topic
from liasse.jobs.job import Job, QueueName

SYNC_CONNECTION = Job("connections.sync", QueueName.COLLECTION)

SYNC_INTERVAL = timedelta(hours=24)
LEASE_DURATION = timedelta(minutes=10)
# After the first and the second consecutive failure. The third sets the state to `error`.
RETRY_DELAYS = (timedelta(minutes=15), timedelta(hours=2))


def compute_next_sync_time(connection_id: str, now: datetime) -> datetime:
    """Each connection has a fixed time of day, taken from its random id, to spread the load."""
    interval_seconds = int(SYNC_INTERVAL.total_seconds())
    elapsed_seconds = (int(now.timestamp()) - UUID(connection_id).int) % interval_seconds
    return now.replace(microsecond=0) + SYNC_INTERVAL - timedelta(seconds=elapsed_seconds)


def queue_sync(
    transaction: Transaction, user: User, connection: Connection, client_address: str | None = None
) -> None:
    """Does nothing while a sync is queued or running. `client_address` marks an attended sync."""
    if connection.sync_deadline_at:
        return
    cipher = transaction.get_cipher(user)
    connection.encrypted_client_address = cipher.encrypt_optional_text(client_address)
    connection.sync_deadline_at = transaction.now + LEASE_DURATION
    connection.next_sync_at = None
    transaction.enqueue_job(SYNC_CONNECTION, connection.id)
    transaction.publish_event(user.id, Topic.CONNECTIONS)


def postpone_sync(transaction: Transaction, connection: Connection, sync_time: datetime) -> None:
    clear_sync(transaction, connection)
    connection.next_sync_at = sync_time


def record_success(transaction: Transaction, connection: Connection) -> None:
    apply_event(transaction, connection, Event.SYNC_SUCCEEDED)
    connection.failure_count = 0
    connection.last_sync_at = transaction.now
    connection.next_sync_at = compute_next_sync_time(connection.id, transaction.now)


def record_transient_failure(
    transaction: Transaction, connection: Connection, retry_after: timedelta | None = None
) -> None:
    connection.failure_count += 1
    connection.last_error = ConnectionErrorCode.PROVIDER_UNAVAILABLE
    connection.retry_after_at = transaction.now + retry_after if retry_after else None
    if connection.failure_count > len(RETRY_DELAYS):
        apply_event(transaction, connection, Event.FAILURE_LIMIT_REACHED, connection.last_error)
        # Still tried daily, so that a provider's outage does not make every user reconnect.
        delay = SYNC_INTERVAL
    else:
        delay = RETRY_DELAYS[connection.failure_count - 1]
    postpone_sync(transaction, connection, transaction.now + max(delay, retry_after or delay))
