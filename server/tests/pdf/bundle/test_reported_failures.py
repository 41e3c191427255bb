"""Failures that users of other merge tools report, from the upload's bytes to the bundle."""

import pytest
from PIL import Image

from tests.pdf.bundle.sources import bundle_files, extract_texts, read_pdf
from tests.pdf.fixtures.images import (
    CAMERA_MODEL,
    UPRIGHT_QUADRANTS,
    WHITE,
    create_photo,
    create_two_frame_jpeg,
    encode_image,
)
from tests.pdf.fixtures.pdfs import (
    create_filled_form,
    create_signed_pdf,
    create_text_pdf,
    encrypt_pdf,
)
from tests.pdf.fixtures.reading import get_center_color, list_page_sizes, read_quadrants, render_pdf


def test_two_copies_of_one_form_keep_their_own_values():
    bundle = bundle_files(create_filled_form("Alice"), create_filled_form("Bruno"))

    assert extract_texts(bundle) == ["Alice", "Bruno"]


def test_a_form_value_with_no_appearance_stream_stays_visible():
    bundle = bundle_files(create_filled_form("Alice", has_appearance=False))

    assert extract_texts(bundle) == ["Alice"]


def test_a_signature_keeps_its_appearance_but_not_its_dictionary():
    bundle = bundle_files(create_signed_pdf("Alice"))

    assert (extract_texts(bundle), b"/ByteRange" in bundle) == (["Alice"], False)


def test_a_pdf_with_only_an_owner_password_is_bundled_unencrypted():
    bundle = bundle_files(encrypt_pdf(create_text_pdf("paie")))

    assert (extract_texts(bundle), read_pdf(bundle).is_encrypted) == (["paie"], False)


@pytest.mark.parametrize("orientation", [6, 0], ids=["sideways", "invalid"])
def test_a_photo_is_upright_whatever_its_exif_orientation(orientation):
    bundle = bundle_files(create_photo(orientation=orientation))

    assert read_quadrants(render_pdf(bundle)) == UPRIGHT_QUADRANTS


def test_a_photo_loses_its_exif_data():
    assert CAMERA_MODEL.encode() not in bundle_files(create_photo())


def test_a_transparent_png_is_put_on_white():
    png = encode_image(Image.new("RGBA", (100, 100), (0, 0, 0, 0)), "PNG")

    assert get_center_color(render_pdf(bundle_files(png))) == WHITE


def test_the_embedded_preview_of_a_jpeg_is_not_a_page():
    assert len(read_pdf(bundle_files(create_two_frame_jpeg())).pages) == 1


def test_a_large_photo_becomes_an_a4_page():
    assert list_page_sizes(bundle_files(create_photo(size=(3024, 4032)))) == [(595, 842)]
