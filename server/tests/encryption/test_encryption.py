import pytest
from cryptography.exceptions import InvalidTag

from liasse.encryption.cipher import Cipher

KEY = b"k" * 32


def test_stored_objects_hold_no_plaintext(user, services):
    user.add_document()

    contents = [path.read_bytes() for path in services.object_store.directory.glob("*/*")]

    assert len(contents) == 2
    assert not any(b"%PDF" in content or b"JFIF" in content for content in contents)


def test_ciphertext_does_not_open_under_another_object_key():
    ciphertext = Cipher(KEY).encrypt_bytes(b"content", "user/a")

    with pytest.raises(InvalidTag):
        Cipher(KEY).decrypt_bytes(ciphertext, "user/b")
