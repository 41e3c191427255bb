"""The plan's limits on connections. Results hold only while the user is locked."""

from collections.abc import Sequence

from sqlalchemy import select

from liasse.accounts.limits import get_plan_limits
from liasse.accounts.models import User
from liasse.connections.connectors.interface import ConnectorRegistry
from liasse.connections.models import Connection, ConnectionErrorCode
from liasse.connections.scheduling import queue_sync
from liasse.connections.schemas import ConnectionUsage
from liasse.connections.states import COLLECTING_STATES, Event, apply_event
from liasse.database.transaction import Transaction
from liasse.errors import ApiError, ErrorCode


def load_connections(transaction: Transaction, user: User) -> Sequence[Connection]:
    """Oldest first."""
    return transaction.session.scalars(
        select(Connection)
        .where(Connection.user_id == user.id)
        .order_by(Connection.created_at, Connection.id)
    ).all()


def select_collecting_org_ids(connections: Sequence[Connection]) -> set[str]:
    return {
        connection.org_id for connection in connections if connection.state in COLLECTING_STATES
    }


def count_usage(registry: ConnectorRegistry, org_ids: set[str]) -> ConnectionUsage:
    return ConnectionUsage(
        connection_count=sum(map(registry.counts_toward_quota, org_ids)),
        bank_count=sum(map(registry.is_bank, org_ids)),
    )


def find_quota_error(transaction: Transaction, user: User, org_id: str) -> ApiError | None:
    """Return the refusal that collecting from `org_id` would meet."""
    org_ids = select_collecting_org_ids(load_connections(transaction, user))
    return _find_exceeded_limit(transaction.services.connectors, user, org_ids - {org_id}, org_id)


def check_quota(transaction: Transaction, user: User, org_id: str) -> None:
    if error := find_quota_error(transaction, user, org_id):
        raise error


def apply_plan_limits(transaction: Transaction, user: User) -> None:
    """Pause the newest connections beyond the limits, and resume the oldest paused ones that fit.

    Call it with `user` locked, after a change of plan or the removal of a connection.
    """
    connections = load_connections(transaction, user)
    resumable_codes = {ConnectionErrorCode.PLAN_LIMIT}
    if get_plan_limits(user).storage_bytes is None:
        resumable_codes.add(ConnectionErrorCode.STORAGE_FULL)
    collecting = [connection for connection in connections if connection.state in COLLECTING_STATES]
    paused = [connection for connection in connections if connection.last_error in resumable_codes]
    admitted_org_ids: set[str] = set()

    def admit_connection(connection: Connection) -> bool:
        registry = transaction.services.connectors
        if _find_exceeded_limit(registry, user, admitted_org_ids, connection.org_id):
            return False
        admitted_org_ids.add(connection.org_id)
        return True

    for connection in collecting:
        if not admit_connection(connection):
            error_code = ConnectionErrorCode.PLAN_LIMIT
            apply_event(transaction, connection, Event.ACTION_REQUIRED, error_code)
    for connection in paused:
        if admit_connection(connection):
            apply_event(transaction, connection, Event.RESUMED)
            queue_sync(transaction, user, connection)


def _find_exceeded_limit(
    registry: ConnectorRegistry, user: User, other_org_ids: set[str], org_id: str
) -> ApiError | None:
    limits, usage = get_plan_limits(user), count_usage(registry, other_org_ids)
    if registry.is_bank(org_id) and _is_reached(limits.bank_count, usage.bank_count):
        message = f"The plan's limit of monitored banks is {limits.bank_count}."
        return ApiError(ErrorCode.QUOTA_BANKS, message, {"limit": limits.bank_count})
    limit = limits.connection_count
    if registry.counts_toward_quota(org_id) and _is_reached(limit, usage.connection_count):
        message = f"The plan's limit of non-partner connections is {limit}."
        return ApiError(ErrorCode.QUOTA_CONNECTIONS, message, {"limit": limit})
    return None


def _is_reached(limit: int | None, used_count: int) -> bool:
    return limit is not None and used_count >= limit
