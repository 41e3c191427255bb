import json
from collections.abc import Iterable, Iterator
from typing import Any

from cryptography.cobblestone import Cobblestone256Decryptor, Cobblestone256Encryptor

_COLUMN_CONTEXT = "column"


class Cipher:
    """Authenticated encryption under one key. A ciphertext opens only in its own `context`."""

    def __init__(self, key: bytes) -> None:
        self._key = key

    def encrypt_bytes(self, plaintext: bytes, context: str) -> bytes:
        encryptor = Cobblestone256Encryptor(self._key, context.encode())
        return encryptor.update(plaintext) + encryptor.finalize()

    def decrypt_bytes(self, ciphertext: bytes, context: str) -> bytes:
        decryptor = Cobblestone256Decryptor(self._key, context.encode())
        return decryptor.update(ciphertext) + decryptor.finalize()

    def decrypt_chunks(self, chunks: Iterable[bytes], context: str) -> Iterator[bytes]:
        decryptor = Cobblestone256Decryptor(self._key, context.encode())
        for chunk in chunks:
            yield decryptor.update(chunk)
        yield decryptor.finalize()

    def encrypt_text(self, text: str) -> bytes:
        return self.encrypt_bytes(text.encode(), _COLUMN_CONTEXT)

    def decrypt_text(self, ciphertext: bytes) -> str:
        return self.decrypt_bytes(ciphertext, _COLUMN_CONTEXT).decode()

    def encrypt_optional_text(self, text: str | None) -> bytes | None:
        """An empty `text` is stored as NULL."""
        return self.encrypt_text(text) if text else None

    def decrypt_optional_text(self, ciphertext: bytes | None) -> str | None:
        return None if ciphertext is None else self.decrypt_text(ciphertext)

    def encrypt_json(self, value: object) -> bytes:
        return self.encrypt_text(json.dumps(value))

    def decrypt_json(self, ciphertext: bytes) -> Any:
        return json.loads(self.decrypt_text(ciphertext))
