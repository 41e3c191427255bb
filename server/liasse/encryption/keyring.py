from collections.abc import Mapping

from cryptography.cobblestone import Cobblestone256Encryptor

from liasse.encryption.cipher import Cipher


class Keyring:
    """Wraps each user's data key with a master key. Older master keys only unwrap."""

    def __init__(self, master_keys: Mapping[str, bytes], current_key_id: str) -> None:
        self._master_ciphers = {key_id: Cipher(key) for key_id, key in master_keys.items()}
        self.current_key_id = current_key_id

    def create_wrapped_key(self, user_id: str) -> bytes:
        return self._wrap_data_key(user_id, Cobblestone256Encryptor.generate_key())

    def unwrap_data_key(self, user_id: str, master_key_id: str, wrapped_key: bytes) -> Cipher:
        return Cipher(self._master_ciphers[master_key_id].decrypt_bytes(wrapped_key, user_id))

    def rewrap_data_key(self, user_id: str, master_key_id: str, wrapped_key: bytes) -> bytes:
        """Return the same data key, wrapped with the current master key."""
        data_key = self._master_ciphers[master_key_id].decrypt_bytes(wrapped_key, user_id)
        return self._wrap_data_key(user_id, data_key)

    def _wrap_data_key(self, user_id: str, data_key: bytes) -> bytes:
        return self._master_ciphers[self.current_key_id].encrypt_bytes(data_key, user_id)
