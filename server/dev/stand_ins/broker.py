import time
from pathlib import Path
from typing import Any
from uuid import uuid4

from kombu.transport import filesystem
from kombu.utils.json import dumps

from dev.stand_ins.atomic_files import write_atomically
from liasse.jobs.broker import Broker


class AtomicChannel(filesystem.Channel):  # type: ignore[misc]
    """kombu creates a message's file before filling it, so a consumer can read it empty."""

    def _put(self, queue: str, payload: object, **kwargs: Any) -> None:
        path = Path(self.data_folder_out) / f"{time.time_ns()}_{uuid4()}.{queue}.msg"
        write_atomically(path, dumps(payload).encode())


class AtomicTransport(filesystem.Transport):  # type: ignore[misc]
    Channel = AtomicChannel


def create_filesystem_broker(directory: Path) -> Broker:
    message_directory = directory / "messages"
    message_directory.mkdir(parents=True, exist_ok=True)
    return Broker(
        url="filesystem://localhost",
        transport=f"{__name__}:AtomicTransport",
        transport_options={
            "data_folder_in": str(message_directory),
            "data_folder_out": str(message_directory),
            "control_folder": str(directory / "control"),
            "polling_interval": 0.01,
        },
    )
