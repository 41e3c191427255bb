from datetime import UTC, date, datetime
from typing import Protocol
from zoneinfo import ZoneInfo

PARIS = ZoneInfo("Europe/Paris")


class Clock(Protocol):
    def get_now(self) -> datetime:
        """Return the current instant, in UTC."""


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)


def get_paris_date(instant: datetime) -> date:
    return instant.astimezone(PARIS).date()
