from io import BytesIO
from zipfile import ZipFile

import pytest
from PIL import Image
from pypdf import PdfReader

from dev.specimens.heic import create_heic
from liasse.pdf.errors import ParserFailedError
from tests.pdf.fixtures.images import create_exif, create_photo, create_quadrant_image
from tests.pdf.fixtures.pdfs import create_signed_pdf
from tests.support.files import create_text_pdf


@pytest.fixture
def download_document(client, create_share):
    return lambda document: client.get(
        f"{create_share(document)['url']}/files/{document['id']}/download"
    )


@pytest.fixture
def download_archive(client, create_share):
    def fetch_archive(*documents):
        response = client.get(f"{create_share(*documents)['url']}/archive.zip")
        return ZipFile(BytesIO(response.content))

    return fetch_archive


@pytest.fixture
def unreadable_photo(services, user, document, monkeypatch):
    def fail_parser(*_):
        raise ParserFailedError("parser exited with returncode=-11")

    photo = user.add_document(create_photo(), "photo.jpg", title="Photo")
    monkeypatch.setattr(services.parser_pool, "run_function", fail_parser)
    return photo


def test_signed_pdf_is_served_byte_for_byte(user, download_document):
    content = create_signed_pdf("Signed")

    assert download_document(user.add_document(content)).content == content


def test_password_protected_pdf_is_served_unlocked(user, download_document):
    document = user.add_document(create_text_pdf(password="secret"), password="secret")

    assert not PdfReader(BytesIO(download_document(document).content)).is_encrypted


def test_photo_loses_its_metadata(user, download_document):
    response = download_document(user.add_document(create_photo(), "photo.jpg"))

    assert not Image.open(BytesIO(response.content)).getexif()


def test_heic_photo_is_served_as_a_jpeg(user, download_document):
    content = create_heic(create_quadrant_image((128, 128)), exif=create_exif())

    response = download_document(user.add_document(content, "photo.heic", title="Photo"))

    assert Image.open(BytesIO(response.content)).format == "JPEG"
    assert 'filename="Photo.jpg"' in response.headers["content-disposition"]


def test_view_link_is_inline(client, document, create_share):
    response = client.get(f"{create_share()['url']}/files/{document['id']}")

    assert response.headers["content-disposition"].startswith("inline;")


def test_title_stays_text_in_the_header(user, download_document):
    response = download_document(user.add_document(title='Été "2026"/a'))

    assert response.headers["content-disposition"] == (
        "attachment; filename=\"Ete -2026--a.pdf\"; filename*=UTF-8''%C3%89t%C3%A9%20-2026--a.pdf"
    )


@pytest.mark.parametrize("directory", ["files", "thumbnails"])
def test_document_outside_the_share_is_not_found(client, user, create_share, directory):
    url = f"{create_share()['url']}/{directory}/{user.add_document()['id']}"

    assert client.get(url).status_code == 404


def test_files_with_one_name_all_reach_the_archive(user, download_archive):
    contents = [create_text_pdf() for _ in range(3)]
    titles = ["Relevé", "relevé", "Relevé (2)"]
    documents = [user.add_document(contents[index], title=titles[index]) for index in range(3)]

    archive = download_archive(*documents)

    assert archive.namelist() == ["Relevé.pdf", "relevé (2).pdf", "Relevé (2) (2).pdf"]
    assert [archive.read(name) for name in archive.namelist()] == contents


def test_photo_in_the_archive_loses_its_metadata(user, download_archive):
    archive = download_archive(user.add_document(create_photo(), "photo.jpg", title="Photo"))

    assert not Image.open(archive.open("Photo.jpg")).getexif()


def test_unreadable_photo_is_never_served_with_its_metadata(unreadable_photo, download_document):
    assert download_document(unreadable_photo).status_code == 404


def test_unreadable_photo_does_not_break_the_archive(document, unreadable_photo, download_archive):
    archive = download_archive(unreadable_photo, document)

    assert archive.namelist() == ["Photo.jpg.txt", "Pay slip.pdf"]
