from datetime import timedelta

import pytest

from liasse.documents.integrity import IntegrityReport, check_integrity


@pytest.fixture
def original_key(user, services):
    user.add_document()
    return next(services.object_store.list_objects()).key


def test_intact_safe_has_no_finding(services, original_key):
    assert check_integrity(services) == IntegrityReport(document_count=1)


def test_missing_object_is_reported(services, original_key):
    services.object_store.delete_object(original_key)

    assert check_integrity(services).missing_keys == [original_key]


def test_truncated_object_is_reported(services, original_key):
    ciphertext = b"".join(services.object_store.open_object(original_key))
    services.object_store.put_object(original_key, ciphertext[:-1])

    assert check_integrity(services).corrupt_keys == [original_key]


def test_wrong_checksum_is_reported(services, original_key):
    with services.engine.begin() as connection:
        connection.exec_driver_sql("UPDATE documents SET sha256 = REPEAT('0', 64)")

    assert check_integrity(services).corrupt_keys == [original_key]


def test_wrong_storage_total_is_reported(services, user):
    user.set_columns(storage_used_bytes=1)

    assert check_integrity(services).wrong_total_user_ids == [user.id]


def test_orphan_is_reported(services):
    services.object_store.put_object("user/orphan", b"x")
    services.clock.advance_by(timedelta(days=2))

    assert check_integrity(services).orphaned_keys == ["user/orphan"]
