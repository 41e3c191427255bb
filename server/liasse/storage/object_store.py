from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

CHUNK_SIZE_BYTES = 1 << 20


class ObjectNotFoundError(Exception):
    pass


class ObjectStoreUnavailableError(Exception):
    pass


@dataclass(frozen=True)
class ObjectEntry:
    key: str
    modified_at: datetime


class ObjectStore(Protocol):
    """Holds ciphertext only. Every key starts with its owner's id and a slash."""

    def put_object(self, key: str, content: bytes) -> None: ...

    def open_object(self, key: str) -> Iterator[bytes]:
        """Return the object's chunks. `ObjectNotFoundError` is raised by the call itself."""

    def delete_object(self, key: str) -> None:
        """Deleting a missing object is not an error."""

    def list_objects(self, prefix: str = "") -> Iterator[ObjectEntry]: ...
