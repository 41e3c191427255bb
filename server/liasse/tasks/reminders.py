from datetime import UTC, datetime, timedelta

from liasse.clock import PARIS

_DEFAULT_LEAD_TIME = timedelta(days=3)


def get_default_remind_at(due_at: datetime) -> datetime:
    """The same time of day in Paris, 3 days earlier, also across a daylight-saving change."""
    return (due_at.astimezone(PARIS) - _DEFAULT_LEAD_TIME).astimezone(UTC)
