from collections.abc import Iterator
from dataclasses import dataclass

from liasse.encryption.cipher import Cipher
from liasse.storage.object_store import ObjectStore


@dataclass(frozen=True)
class EncryptedStore:
    """One user's view of the object store. The object key is the encryption context."""

    object_store: ObjectStore
    cipher: Cipher

    def write_file(self, key: str, content: bytes) -> None:
        self.object_store.put_object(key, self.cipher.encrypt_bytes(content, key))

    def stream_file(self, key: str) -> Iterator[bytes]:
        return self.cipher.decrypt_chunks(self.object_store.open_object(key), key)

    def read_file(self, key: str) -> bytes:
        return b"".join(self.stream_file(key))
