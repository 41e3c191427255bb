import pytest

from dev.specimens.heic import create_heic
from liasse.pdf.errors import FileRejectedError, RejectionReason
from liasse.pdf.inspection import Inspection, inspect_file
from liasse.pdf.limits import MAX_PAGE_COUNT
from tests.pdf.fixtures.images import (
    create_photo,
    create_png_chunk,
    create_png_declaring_size,
    create_quadrant_image,
)
from tests.pdf.fixtures.pdfs import (
    create_dynamic_xfa_pdf,
    create_field_pdf,
    create_raw_pdf,
    create_stream,
    create_text_field,
    create_text_pdf,
    encrypt_pdf,
)
from tests.pdf.fixtures.reading import derive_and_copy_pages, extract_text

PDF = create_text_pdf("Bulletin")
FILE_FACTORIES = {
    "pdf": lambda: PDF,
    "jpeg": lambda: create_photo((600, 800)),
    "png": lambda: create_photo(image_format="PNG"),
    "heic": lambda: create_heic(create_quadrant_image()),
}


def test_pages_are_counted():
    assert inspect_file(create_text_pdf("1", "2", "3")) == Inspection(3, True, None)


@pytest.mark.parametrize("kind", FILE_FACTORIES)
@pytest.mark.parametrize("retained_fraction", [0.1, 0.5, 0.9])
def test_truncated_file_is_unreadable(kind, retained_fraction):
    content = FILE_FACTORIES[kind]()

    with pytest.raises(FileRejectedError, match=RejectionReason.FILE_UNREADABLE):
        inspect_file(content[: int(len(content) * retained_fraction)])


def test_pdf_truncated_in_an_incremental_update_is_unreadable():
    with pytest.raises(FileRejectedError, match=RejectionReason.FILE_UNREADABLE):
        inspect_file(PDF + b"9 0 obj\n<< /V (Camille")


@pytest.mark.parametrize("kind", FILE_FACTORIES)
def test_trailing_data_is_accepted(kind):
    content = FILE_FACTORIES[kind]() + b"MotionPhoto_Data" + bytes(range(256)) * 20

    assert inspect_file(content).page_count == 1


def test_lossless_jpeg_is_unsupported():
    content = create_photo().replace(b"\xff\xc0", b"\xff\xc3", 1)

    with pytest.raises(FileRejectedError, match=RejectionReason.FILE_TYPE_UNSUPPORTED):
        inspect_file(content)


def test_png_with_a_damaged_text_chunk_is_accepted():
    png = FILE_FACTORIES["png"]()
    damaged_chunk = create_png_chunk(b"tEXt", b"Title\0Scan")[:-4] + bytes(4)

    assert inspect_file(png[:33] + damaged_chunk + png[33:]).page_count == 1


@pytest.mark.parametrize("algorithm", ["RC4-128", "AES-128", "AES-256"])
def test_owner_password_is_not_asked_for(algorithm):
    assert inspect_file(encrypt_pdf(PDF, algorithm=algorithm)) == Inspection(1, True, None)


def test_password_is_ignored_when_the_file_needs_none():
    assert inspect_file(encrypt_pdf(PDF), "unneeded").unlocked_content is None


def test_user_password_is_asked_for():
    with pytest.raises(FileRejectedError, match=RejectionReason.PASSWORD_REQUIRED):
        inspect_file(encrypt_pdf(PDF, user_password="secret"))


def test_pdf_without_pages_is_unreadable_even_after_a_password_failure():
    with pytest.raises(FileRejectedError):
        inspect_file(encrypt_pdf(PDF, user_password="secret"))

    with pytest.raises(FileRejectedError, match=RejectionReason.FILE_UNREADABLE):
        inspect_file(create_raw_pdf().replace(b"[3 0 R] /Count 1", b"[     ] /Count 0"))


def test_wrong_password_is_refused():
    with pytest.raises(FileRejectedError, match=RejectionReason.PASSWORD_INCORRECT):
        inspect_file(encrypt_pdf(PDF, user_password="secret"), "guess")


@pytest.mark.parametrize("algorithm", ["RC4-128", "AES-128", "AES-256"])
@pytest.mark.parametrize("typed_password", ["été", "été ", "e\u0301te\u0301"])
def test_unlocked_copy_is_readable_without_the_password(algorithm, typed_password):
    content = encrypt_pdf(PDF, user_password="été", algorithm=algorithm)

    unlocked_content = inspect_file(content, typed_password).unlocked_content

    assert extract_text(derive_and_copy_pages(unlocked_content)) == "Bulletin"


@pytest.mark.parametrize("needs_rendering", [True, False])
def test_dynamic_xfa_form_is_not_bundleable(needs_rendering):
    assert not inspect_file(create_dynamic_xfa_pdf(needs_rendering=needs_rendering)).is_bundleable


def test_static_xfa_form_is_bundleable():
    content = create_field_pdf(create_text_field("A"), create_stream("<xdp/>"), form="/XFA 7 0 R")

    assert inspect_file(content).is_bundleable


@pytest.mark.parametrize(("collection", "expected"), [("/Collection << >>", False), ("", True)])
def test_attachments_prevent_bundling_only_in_a_portfolio(collection, expected):
    attachments = "/Names << /EmbeddedFiles << /Names [(a.pdf) << /EF << /F 6 0 R >> >>] >> >>"
    content = create_raw_pdf(catalog=f"{collection} {attachments}", objects=[create_stream("a")])

    assert inspect_file(content).is_bundleable is expected


def test_pdf_at_the_page_limit_is_accepted():
    assert inspect_file(create_text_pdf(*[""] * MAX_PAGE_COUNT)).page_count == MAX_PAGE_COUNT


def test_pdf_over_the_page_limit_is_refused():
    with pytest.raises(FileRejectedError, match=RejectionReason.PAGE_LIMIT_EXCEEDED):
        inspect_file(create_text_pdf(*[""] * (MAX_PAGE_COUNT + 1)))


def test_image_at_the_pixel_limit_is_accepted():
    assert inspect_file(create_png_declaring_size(20_000, 12_500)).page_count == 1


def test_image_over_the_pixel_limit_is_refused():
    with pytest.raises(FileRejectedError, match=RejectionReason.PIXEL_LIMIT_EXCEEDED):
        inspect_file(create_png_declaring_size(20_000, 12_501))
