from datetime import UTC, datetime, timedelta
from pathlib import Path

from dev.stand_ins.atomic_files import write_atomically


class AdjustableClock:
    """Real time plus an offset, kept in a file that the API and the workers share."""

    def __init__(self, directory: Path) -> None:
        self._path = directory / "offset_seconds"

    def get_offset(self) -> timedelta:
        return timedelta(seconds=float(self._path.read_text()) if self._path.exists() else 0)

    def set_offset(self, offset: timedelta) -> None:
        write_atomically(self._path, str(offset.total_seconds()).encode())

    def advance_by(self, duration: timedelta) -> None:
        self.set_offset(self.get_offset() + duration)

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self.get_offset()
