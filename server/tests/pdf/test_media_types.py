import pytest

from dev.specimens.heic import create_box, create_heic
from liasse.pdf.errors import FileRejectedError, RejectionReason
from liasse.pdf.media_types import MediaType, detect_media_type
from tests.pdf.fixtures.images import create_photo, create_quadrant_image, encode_image
from tests.pdf.fixtures.pdfs import create_text_pdf


@pytest.mark.parametrize(
    ("create_content", "expected"),
    [
        (lambda: create_text_pdf("Facture"), MediaType.PDF),
        (create_photo, MediaType.JPEG),
        (lambda: create_photo(image_format="PNG"), MediaType.PNG),
        (lambda: create_heic(create_quadrant_image()), MediaType.HEIC),
    ],
)
def test_type_comes_from_content(create_content, expected):
    assert detect_media_type(create_content()) is expected


def test_heic_is_recognized_by_a_compatible_brand():
    assert detect_media_type(create_box(b"ftyp", b"mif1", bytes(4), b"heic")) is MediaType.HEIC


def test_empty_file_has_its_own_reason():
    with pytest.raises(FileRejectedError, match=RejectionReason.FILE_EMPTY):
        detect_media_type(b"")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"<!doctype html><title>Connexion</title>", id="html"),
        pytest.param(create_box(b"ftyp", b"avif", bytes(4), b"mif1avif"), id="avif"),
        pytest.param(encode_image(create_quadrant_image(), "GIF"), id="gif"),
        pytest.param(b"PK\x03\x04" + bytes(40) + b"%PDF-1.7", id="zip"),
    ],
)
def test_other_formats_are_unsupported(content):
    with pytest.raises(FileRejectedError, match=RejectionReason.FILE_TYPE_UNSUPPORTED):
        detect_media_type(content)
