import hashlib
from unicodedata import normalize
from uuid import uuid4

import pytest

from tests.support.assertions import get_error
from tests.support.concurrency import run_concurrently
from tests.support.files import create_image, create_text_pdf

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=x"}


def test_original_downloads_byte_for_byte(user):
    content = create_text_pdf()
    document = user.add_document(content)

    assert user.get(f"/documents/{document['id']}/content").content == content


def test_response_carries_the_sha256(user):
    content = create_text_pdf()

    assert user.upload_file(content).json()["sha256"] == hashlib.sha256(content).hexdigest()


def test_media_type_comes_from_the_content(user):
    assert user.upload_file(create_image("PNG"), "photo.pdf").json()["mime"] == "image/png"


def test_title_defaults_to_the_file_name(user):
    assert user.upload_file(file_name="Quittance août.PDF").json()["title"] == "Quittance août"


@pytest.mark.parametrize(
    ("file_name", "expected_title"),
    [("Bail%20sign%C3%A9.pdf", "Bail signé"), ("Remise 20%de plus.pdf", "Remise 20%de plus")],
)
def test_file_name_is_decoded_only_if_it_is_percent_encoded(user, file_name, expected_title):
    assert user.upload_file(file_name=file_name).json()["title"] == expected_title


@pytest.mark.parametrize(
    "parameters",
    [
        'filename="Reçu d’été.pdf"'.encode(),
        'filename="Reçu d’été.pdf"'.encode("cp1252"),
        normalize("NFD", 'filename="Reçu d’été.pdf"').encode(),
        b"filename*=UTF-8''Re%C3%A7u%20d%E2%80%99%C3%A9t%C3%A9.pdf",
        b"filename*=utf-8'fr'Rec%CC%A7u%20d%E2%80%99e%CC%81te%CC%81.pdf",
        b"filename*=ISO-8859-1''Re%E7u%20d%92%E9t%E9.pdf",
        b"filename=\"Recu.pdf\"; filename*=UTF-8''Re%C3%A7u%20d%E2%80%99%C3%A9t%C3%A9.pdf",
    ],
    ids=["utf-8", "latin-1", "nfd", "extended", "extended-nfd", "extended-latin-1", "both"],
)
def test_every_encoding_of_a_file_name_gives_the_same_title(user, parameters):
    head = b'--x\r\nContent-Disposition: form-data; name="file"; ' + parameters + b"\r\n\r\n"
    body = head + create_text_pdf() + b"\r\n--x--\r\n"

    response = user.post("/documents", headers=MULTIPART_HEADERS, content=body)

    assert response.json()["title"] == "Reçu d’été"


def test_latin_1_field_is_decoded(user):
    assert user.upload_file(title="Reçu".encode("latin-1")).json()["title"] == "Reçu"


def test_document_names_its_owner(user):
    assert user.upload_file().json()["userId"] == user.id


def test_storage_path_returns_the_original(user):
    content = create_text_pdf()

    assert user.get(user.upload_file(content).json()["storagePath"]).content == content


def test_empty_fields_count_as_omitted(user):
    assert user.upload_file(issuedAt="", docType="", title="").status_code == 201


def test_whitespace_around_a_field_is_ignored(user):
    assert user.upload_file(issuedAt=" 2026-01-04\n", title=" ").json()["issuedAt"] == "2026-01-04"


def test_spaces_in_a_file_password_are_kept(user):
    content = create_text_pdf(password=" secret ")

    assert user.upload_file(content, password=" secret ").status_code == 201


def test_file_name_does_not_repeat_the_extension_of_a_title(user):
    assert user.upload_file(title="Bail.PDF").json()["fileName"] == "Bail.pdf"


def test_subtype_implies_its_type(user):
    assert user.upload_file(subtype="passport").json()["docType"] == "id_document"


def test_duplicate_returns_the_existing_document(user):
    content = create_text_pdf()
    first, second = user.upload_file(content), user.upload_file(content)

    assert (second.status_code, second.json()["id"]) == (200, first.json()["id"])


def test_deduplication_is_per_user(user, other_user):
    content = create_text_pdf()
    user.upload_file(content)

    assert other_user.upload_file(content).status_code == 201


def test_concurrent_retries_store_one_readable_document(user, services):
    content, document_id = create_text_pdf(), str(uuid4())

    run_concurrently(lambda _: user.upload_file(content, id=document_id), range(5))

    assert len(list(services.object_store.list_objects())) == 1
    assert user.get(f"/documents/{document_id}/content").content == content


def test_id_of_another_document_is_a_conflict(user, other_user):
    document_id = other_user.upload_file().json()["id"]

    assert get_error(user.upload_file(id=document_id)) == (409, "conflict")


@pytest.mark.parametrize(
    ("create_content", "expected_error"),
    [
        (lambda: b"", (422, "file_empty")),
        (lambda: create_text_pdf()[:700], (422, "file_unreadable")),
        (lambda: b"<html>Error</html>", (415, "file_type_unsupported")),
        (lambda: create_text_pdf().ljust(50_000_001), (413, "file_too_large")),
        (lambda: create_text_pdf(password="secret"), (422, "password_required")),
    ],
    ids=["empty", "truncated", "unsupported", "oversized", "locked"],
)
def test_refused_file_gets_its_code_and_stores_nothing(
    user, services, create_content, expected_error
):
    assert get_error(user.upload_file(create_content())) == expected_error
    assert list(services.object_store.list_objects()) == []


def test_file_of_exactly_50_mb_is_accepted(user):
    assert user.upload_file(create_text_pdf().ljust(50_000_000, b"\n")).status_code == 201


def test_wrong_file_password_is_refused(user):
    response = user.upload_file(create_text_pdf(password="secret"), password="other")

    assert get_error(response) == (422, "password_incorrect")


def test_checksum_mismatch_is_refused(user):
    assert get_error(user.upload_file(sha256="0" * 64)) == (422, "checksum_mismatch")


def test_body_without_its_closing_boundary_is_refused(user):
    head = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'

    response = user.post("/documents", headers=MULTIPART_HEADERS, content=head + create_text_pdf())

    assert get_error(response) == (422, "validation_failed")


def test_token_is_checked_before_the_body(client):
    response = client.post("/documents", headers={"Authorization": "Bearer x"}, content=b"junk")

    assert get_error(response) == (401, "unauthorized")


def test_scan_pages_become_one_pdf(user):
    pages = [("file", ("page.jpg", create_image(color=color))) for color in ("red", "tan", "blue")]

    scan = user.post("/documents", files=pages, data={"source": "scan"}).json()

    assert (scan["mime"], scan["pageCount"], scan["source"]) == ("application/pdf", 3, "scan")


def test_several_files_are_refused_unless_they_are_a_scan(user):
    files = [("file", ("a.pdf", create_text_pdf())), ("file", ("b.pdf", create_text_pdf()))]

    assert get_error(user.post("/documents", files=files)) == (422, "validation_failed")
