import pytest

from liasse.connections.models import ConnectionState as State
from liasse.connections.states import Event, get_next_state
from liasse.errors import ApiError

EXPECTED_TRANSITIONS = {
    ("connecting", "sync_succeeded"): "active",
    ("active", "sync_succeeded"): "active",
    ("connecting", "action_required"): "needs_action",
    ("active", "action_required"): "needs_action",
    ("connecting", "failure_limit_reached"): "error",
    ("active", "failure_limit_reached"): "error",
    ("needs_action", "resumed"): "connecting",
    ("error", "resumed"): "connecting",
    **{(state, "connected"): "connecting" for state in State},
    **{(state, "connector_missing"): "manual" for state in State},
    **{(state, "disconnected"): "disconnected" for state in State if state != "manual"},
}
FORBIDDEN_TRANSITIONS = [
    (state, event)
    for state in State
    for event in Event
    if (state, event) not in EXPECTED_TRANSITIONS
]


@pytest.mark.parametrize(("state", "event"), EXPECTED_TRANSITIONS)
def test_allowed_transition_reaches_its_state(state, event):
    assert get_next_state(State(state), Event(event)) == EXPECTED_TRANSITIONS[state, event]


@pytest.mark.parametrize(("state", "event"), FORBIDDEN_TRANSITIONS)
def test_other_transitions_are_refused(state, event):
    with pytest.raises(ApiError, match="not allowed"):
        get_next_state(state, event)
