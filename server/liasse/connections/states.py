"""The state machine. Nothing else assigns `Connection.state`."""

from enum import StrEnum, auto

from liasse.connections.models import Connection, ConnectionErrorCode
from liasse.connections.models import ConnectionState as State
from liasse.database.transaction import Transaction
from liasse.errors import ApiError, ErrorCode
from liasse.events.bus import Topic


class Event(StrEnum):
    CONNECTED = auto()
    RESUMED = auto()
    SYNC_SUCCEEDED = auto()
    ACTION_REQUIRED = auto()
    FAILURE_LIMIT_REACHED = auto()
    DISCONNECTED = auto()
    CONNECTOR_MISSING = auto()


# Only these states sync, and only they count toward the plan's limits.
COLLECTING_STATES = frozenset({State.CONNECTING, State.ACTIVE})

# Each event's source states and target state.
TRANSITIONS: dict[Event, tuple[frozenset[State], State]] = {
    Event.CONNECTED: (frozenset(State), State.CONNECTING),
    Event.RESUMED: (frozenset({State.NEEDS_ACTION, State.ERROR}), State.CONNECTING),
    Event.SYNC_SUCCEEDED: (COLLECTING_STATES, State.ACTIVE),
    Event.ACTION_REQUIRED: (COLLECTING_STATES, State.NEEDS_ACTION),
    Event.FAILURE_LIMIT_REACHED: (COLLECTING_STATES, State.ERROR),
    Event.DISCONNECTED: (frozenset(State) - {State.MANUAL}, State.DISCONNECTED),
    Event.CONNECTOR_MISSING: (frozenset(State), State.MANUAL),
}


def get_next_state(state: State, event: Event) -> State:
    source_states, target_state = TRANSITIONS[event]
    if state not in source_states:
        raise ApiError(ErrorCode.CONFLICT, f"Event {event} is not allowed in state {state}.")
    return target_state


def apply_event(
    transaction: Transaction,
    connection: Connection,
    event: Event,
    error_code: ConnectionErrorCode | None = None,
) -> None:
    """Every transition ends the sync, the consent step and the schedule of the previous state."""
    connection.state = get_next_state(connection.state, event)
    connection.last_error = error_code
    connection.next_sync_at = None
    clear_consent_request(connection)
    clear_sync(transaction, connection)


def clear_sync(transaction: Transaction, connection: Connection) -> None:
    """Revokes the lease, so that a worker that is still running writes nothing more."""
    connection.sync_deadline_at = None
    connection.sync_lease_id = None
    connection.encrypted_client_address = None
    transaction.publish_event(connection.user_id, Topic.CONNECTIONS)


def clear_consent_request(connection: Connection) -> None:
    connection.encrypted_consent_request = None
    connection.consent_deadline_at = None


def erase_credentials(connection: Connection) -> None:
    connection.encrypted_credentials = None
    connection.consent_expires_at = None
