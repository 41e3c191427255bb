from collections.abc import Iterator
from datetime import UTC, datetime
from io import BufferedReader
from pathlib import Path

from dev.stand_ins.atomic_files import write_atomically
from liasse.storage.object_store import CHUNK_SIZE_BYTES, ObjectEntry, ObjectNotFoundError


class DirectoryObjectStore:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def put_object(self, key: str, content: bytes) -> None:
        write_atomically(self.directory / key, content)

    def open_object(self, key: str) -> Iterator[bytes]:
        try:
            return _read_chunks((self.directory / key).open("rb"))
        except FileNotFoundError as error:
            raise ObjectNotFoundError(key) from error

    def delete_object(self, key: str) -> None:
        (self.directory / key).unlink(missing_ok=True)

    def list_objects(self, prefix: str = "") -> Iterator[ObjectEntry]:
        for path in sorted(self.directory.glob("*/*")):
            key = path.relative_to(self.directory).as_posix()
            if key.startswith(prefix):
                yield ObjectEntry(key, datetime.fromtimestamp(path.stat().st_mtime, UTC))


def _read_chunks(file: BufferedReader) -> Iterator[bytes]:
    with file:
        while chunk := file.read(CHUNK_SIZE_BYTES):
            yield chunk
