"""The right of one worker to sync one connection."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from liasse.accounts.models import User
from liasse.connections.models import Connection
from liasse.connections.scheduling import LEASE_DURATION
from liasse.database.transaction import Transaction, begin_transaction
from liasse.services import Services


class LeaseLostError(Exception):
    """The connection was reconnected, paused, disconnected or removed, or the lease expired."""


def lock_connection(transaction: Transaction, connection_id: str) -> tuple[User, Connection] | None:
    """Lock the connection's user, and return both current rows; None if either was deleted."""
    session = transaction.session
    if (connection := session.get(Connection, connection_id)) is None:
        return None
    user = session.get(User, connection.user_id, with_for_update=True, populate_existing=True)
    connection = session.get(Connection, connection_id, populate_existing=True)
    return (user, connection) if user and connection else None


@dataclass(frozen=True)
class Lease:
    services: Services
    id: str
    connection_id: str
    user_id: str

    def extend_deadline(self, transaction: Transaction) -> tuple[User, Connection]:
        """Lock the user, or raise if this worker must stop."""
        rows = lock_connection(transaction, self.connection_id)
        if rows is None or rows[1].sync_lease_id != self.id:
            raise LeaseLostError
        user, connection = rows
        connection.sync_deadline_at = transaction.now + LEASE_DURATION
        return user, connection

    @contextmanager
    def begin_write(self) -> Iterator[tuple[Transaction, User, Connection]]:
        with begin_transaction(self.services) as transaction:
            yield transaction, *self.extend_deadline(transaction)
