"""Checks the output with tools other than the libraries that wrote it."""

import subprocess

import pytest
from PIL import Image, ImageChops, ImageStat

from dev.specimens.heic import create_heic, create_mirror_property, create_rotation_property
from liasse.pdf.images.decoding import decode_image
from liasse.pdf.media_types import MediaType
from tests.pdf.fixtures.images import (
    create_photo,
    create_quadrant_image,
    create_text_image,
    encode_image,
)
from tests.pdf.fixtures.pdfs import create_filled_form, create_signed_pdf, encrypt_pdf
from tests.pdf.fixtures.reading import derive_and_copy_pages
from tests.pdf.test_pdf_renditions import DAMAGED_PDFS, PDF

pytestmark = pytest.mark.integration

INPUTS = {
    **DAMAGED_PDFS,
    "form": create_filled_form("Łukasz", has_appearance=False),
    "signed": create_signed_pdf("Camille"),
    "owner-password": encrypt_pdf(PDF),
    "photo": create_photo(),
    "1-bit-scan": encode_image(create_text_image(), "PNG"),
}


@pytest.mark.parametrize("kind", INPUTS)
def test_copied_pages_pass_qpdf_check(kind, tmp_path):
    path = tmp_path / "pages.pdf"
    path.write_bytes(derive_and_copy_pages(INPUTS[kind]))

    result = subprocess.run(["qpdf", "--check", path], capture_output=True, text=True)

    assert (result.returncode, result.stderr) == (0, "")


@pytest.mark.parametrize("value", ["Camille", "Éloïse, sœur, 950 €", "Łukasz Nguyễn Şahin"])
def test_poppler_reads_a_value_that_had_no_appearance_stream(value):
    pages = derive_and_copy_pages(create_filled_form(value, has_appearance=False))

    text = subprocess.check_output(["pdftotext", "-", "-"], input=pages)

    assert text.decode().strip() == value


def test_heic_decodes_as_in_libheif(tmp_path):
    properties = [create_rotation_property(90), create_mirror_property(is_left_right=True)]
    content = create_heic(create_quadrant_image(), properties=properties)
    (tmp_path / "photo.heic").write_bytes(content)
    subprocess.check_output(["heif-convert", "photo.heic", "expected.png"], cwd=tmp_path)

    image = decode_image(content, MediaType.HEIC)

    with Image.open(tmp_path / "expected.png") as expected:
        assert max(ImageStat.Stat(ImageChops.difference(image, expected)).mean) < 4
