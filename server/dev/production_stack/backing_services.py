import subprocess
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from typing import Literal

from pydantic_settings import BaseSettings

from dev.settings import REPOSITORY_DIRECTORY

ServiceName = Literal["mysql", "minio", "mailpit", "rabbitmq"]


class BackingServices(BaseSettings):
    """Reads the variables that `eval "$(.ci/services env)"` exports."""

    # Required, so that `stop_temporarily` never falls back on the script's default instance.
    services_port: int
    test_mysql_url: str
    test_s3_endpoint_url: str
    test_s3_access_key_id: str
    test_s3_secret_access_key: str
    test_smtp_port: int
    test_mailpit_url: str
    test_broker_url: str
    stack_port: int = 8280
    """The port of the first API process. The others follow it."""

    def stop_temporarily(self, name: ServiceName) -> AbstractContextManager[None]:
        return _run_actions_around(name, "stop", "start")

    def pause_temporarily(self, name: ServiceName) -> AbstractContextManager[None]:
        """The service accepts connections, and answers none of them."""
        return _run_actions_around(name, "pause", "resume")


@contextmanager
def _run_actions_around(name: ServiceName, entry_action: str, exit_action: str) -> Iterator[None]:
    script_path = REPOSITORY_DIRECTORY / ".ci" / "services"
    subprocess.run([script_path, entry_action, name], check=True)
    try:
        yield
    finally:
        subprocess.run([script_path, exit_action, name], check=True)
