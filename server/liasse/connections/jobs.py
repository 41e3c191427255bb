from collections.abc import Callable
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from liasse.accounts.models import User
from liasse.connections.consent import cancel_consent
from liasse.connections.lease import lock_connection
from liasse.connections.models import Connection, ConnectionState
from liasse.connections.quota import find_quota_error
from liasse.connections.scheduling import (
    SYNC_CONNECTION,
    SYNC_INTERVAL,
    queue_sync,
    record_transient_failure,
)
from liasse.connections.states import Event, apply_event, clear_sync
from liasse.connections.sync import sync_connection
from liasse.connections.unseen import send_digests
from liasse.database.transaction import Transaction, begin_transaction
from liasse.jobs.job import Job, JobHandlers
from liasse.services import Services


def process_deadlines(services: Services) -> None:
    _process_due_connections(services, Connection.consent_deadline_at, cancel_consent)
    _process_due_connections(services, Connection.sync_deadline_at, _recover_lost_sync)
    _process_due_connections(services, Connection.next_sync_at, _queue_scheduled_sync)


def _process_due_connections(
    services: Services,
    column: InstrumentedAttribute[datetime | None],
    handler: Callable[[Transaction, User, Connection], None],
) -> None:
    with begin_transaction(services) as transaction:
        query = select(Connection.id).where(column <= transaction.now).order_by(column)
        connection_ids = transaction.session.scalars(query).all()
    for connection_id in connection_ids:
        with begin_transaction(services) as transaction:
            rows = lock_connection(transaction, connection_id)
            if rows and transaction.session.scalar(query.where(Connection.id == connection_id)):
                handler(transaction, *rows)


def _recover_lost_sync(transaction: Transaction, user: User, connection: Connection) -> None:
    if connection.sync_lease_id:
        # Counted as a failure, so that a sync that kills its worker is not retried for ever.
        record_transient_failure(transaction, connection)
    else:
        clear_sync(transaction, connection)
        queue_sync(transaction, user, connection)


def _queue_scheduled_sync(transaction: Transaction, user: User, connection: Connection) -> None:
    if connection.state is ConnectionState.ERROR:
        if find_quota_error(transaction, user, connection.org_id):
            connection.next_sync_at = transaction.now + SYNC_INTERVAL
            return
        apply_event(transaction, connection, Event.RESUMED)
    queue_sync(transaction, user, connection)


HANDLERS: JobHandlers = {
    SYNC_CONNECTION: sync_connection,
    Job("connections.process_deadlines", interval=timedelta(minutes=1)): process_deadlines,
    Job("connections.send_digests", interval=timedelta(minutes=10)): send_digests,
}
