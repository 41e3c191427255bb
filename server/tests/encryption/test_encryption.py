import pytest
from cryptography.exceptions import InvalidTag

from liasse.encryption.cipher import Cipher
from liasse.encryption.keyring import Keyring

OLD_KEY, NEW_KEY = b"o" * 32, b"n" * 32


def test_stored_objects_hold_no_plaintext(user, services):
    user.add_document()

    contents = [path.read_bytes() for path in services.object_store.directory.glob("*/*")]

    assert len(contents) == 2
    assert not any(b"%PDF" in content or b"JFIF" in content for content in contents)


def test_ciphertext_does_not_open_under_another_object_key():
    ciphertext = Cipher(OLD_KEY).encrypt_bytes(b"content", "user/a")

    with pytest.raises(InvalidTag):
        Cipher(OLD_KEY).decrypt_bytes(ciphertext, "user/b")


def test_rewrapped_key_opens_data_without_the_old_master_key():
    old_keyring = Keyring({"old": OLD_KEY}, "old")
    wrapped_key = old_keyring.create_wrapped_key("user")
    ciphertext = old_keyring.unwrap_data_key("user", "old", wrapped_key).encrypt_text("title")

    rotating_keyring = Keyring({"old": OLD_KEY, "new": NEW_KEY}, "new")
    wrapped_key = rotating_keyring.rewrap_data_key("user", "old", wrapped_key)

    cipher = Keyring({"new": NEW_KEY}, "new").unwrap_data_key("user", "new", wrapped_key)
    assert cipher.decrypt_text(ciphertext) == "title"
