from liasse.accounts.models import Plan
from tests.support.assertions import get_error
from tests.support.concurrency import run_concurrently
from tests.support.files import create_text_pdf

LIMIT_BYTES = 5_000_000_000
FILE_SIZE_BYTES = 10_000


def upload_fixed_size_file(user):
    return user.upload_file(create_text_pdf().ljust(FILE_SIZE_BYTES, b"\n"))


def test_upload_adds_its_size(user):
    upload_fixed_size_file(user)

    assert user.get("/account").json()["storageUsedBytes"] == FILE_SIZE_BYTES


def test_deletion_frees_its_size(user):
    user.delete(f"/documents/{user.add_document()['id']}")

    assert user.get("/account").json()["storageUsedBytes"] == 0


def test_upload_one_byte_over_the_quota_is_refused(user):
    user.set_columns(storage_used_bytes=LIMIT_BYTES - FILE_SIZE_BYTES + 1)

    assert get_error(upload_fixed_size_file(user)) == (413, "quota_storage")


def test_concurrent_uploads_stop_exactly_at_the_quota(user, services):
    user.set_columns(storage_used_bytes=LIMIT_BYTES - 3 * FILE_SIZE_BYTES)

    responses = run_concurrently(upload_fixed_size_file, [user] * 10)

    assert sorted(response.status_code for response in responses) == [201] * 3 + [413] * 7
    assert len(list(services.object_store.list_objects())) == 3


def test_premium_has_no_quota(user):
    user.set_columns(storage_used_bytes=LIMIT_BYTES, plan=Plan.PREMIUM)

    assert upload_fixed_size_file(user).status_code == 201
