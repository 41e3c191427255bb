import subprocess
import sys
from collections.abc import Mapping, Sequence
from pathlib import Path

from dev.settings import REPOSITORY_DIRECTORY

_COMMAND = (sys.executable, "-m", "liasse")
_SERVER_DIRECTORY = REPOSITORY_DIRECTORY / "server"
_STOP_TIMEOUT_SECONDS = 60


def run_command(
    arguments: Sequence[str], environment: Mapping[str, str]
) -> subprocess.CompletedProcess[str]:
    return subprocess.run(
        [*_COMMAND, *arguments],
        cwd=_SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=120,
    )


class ServerProcess:
    """One `python -m liasse` process. Its output accumulates in `log_path` across restarts."""

    def __init__(
        self, arguments: Sequence[str], environment: Mapping[str, str], log_path: Path
    ) -> None:
        self.log_path = log_path
        self._arguments = arguments
        self._environment = environment
        self.start()

    @property
    def pid(self) -> int:
        return self._process.pid

    @property
    def is_running(self) -> bool:
        return self._process.poll() is None

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                [*_COMMAND, *self._arguments],
                cwd=_SERVER_DIRECTORY,
                env=self._environment,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
            )

    def kill(self) -> None:
        self._process.kill()
        self._process.wait()

    def request_stop(self) -> None:
        self._process.terminate()

    def wait_for_exit(self) -> int:
        try:
            return self._process.wait(_STOP_TIMEOUT_SECONDS)
        finally:
            self.kill()
