"""Failures that users of other merge tools report, from the upload's bytes to the bundle."""

import pytest
from PIL import ExifTags, Image
from pypdf.generic import ByteStringObject, NameObject
from reportlab.lib.pagesizes import A4

from liasse.pdf.bundle.pages import create_dictionary
from tests.pdf.bundle.sources import (
    bundle_files,
    create_form_pdf,
    create_text_pdf,
    edit_pdf,
    encode_image,
    extract_texts,
    read_pdf,
    render_pixels,
)

RED, BLUE, WHITE = (255, 0, 0), (0, 0, 255), (255, 255, 255)


def get_widget(writer):
    return writer.pages[0]["/Annots"][0].get_object()


def create_photo(orientation):
    """Stored in landscape: red on the left, blue on the right."""
    image = Image.new("RGB", (297, 210), BLUE)
    image.paste(RED, (0, 0, 148, 210))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "PRIVATE"}
    return encode_image(image, exif=exif)


def test_two_copies_of_one_form_keep_their_own_values():
    bundle = bundle_files(create_form_pdf("Alice"), create_form_pdf("Bruno"))

    assert extract_texts(bundle) == ["Nom Alice", "Nom Bruno"]


def test_a_form_value_with_no_appearance_stream_stays_visible():
    form = edit_pdf(create_form_pdf("Alice"), lambda writer: get_widget(writer).pop("/AP"))

    assert extract_texts(bundle_files(form)) == ["Nom Alice"]


def test_a_signature_keeps_its_appearance_but_not_its_dictionary():
    def sign(writer):
        widget = get_widget(writer)
        widget[NameObject("/FT")] = NameObject("/Sig")
        widget[NameObject("/V")] = create_dictionary(
            {"/Type": NameObject("/Sig"), "/Contents": ByteStringObject(b"digest")}
        )

    bundle = bundle_files(edit_pdf(create_form_pdf("Alice"), sign))

    assert (extract_texts(bundle), b"/Sig" in bundle) == (["Nom Alice"], False)


def test_a_pdf_with_only_an_owner_password_is_bundled_unencrypted():
    restricted = edit_pdf(
        create_text_pdf("paie"), lambda writer: writer.encrypt("", "owner", algorithm="AES-256")
    )

    bundle = bundle_files(restricted)

    assert (extract_texts(bundle), read_pdf(bundle).is_encrypted) == (["paie"], False)


def test_a_sideways_photo_is_turned_upright():
    pixels = render_pixels(bundle_files(create_photo(orientation=6)))

    assert pixels.getpixel((500, 100)) == pytest.approx(RED, abs=8)
    assert pixels.getpixel((100, 750)) == pytest.approx(BLUE, abs=8)


def test_exif_orientation_0_leaves_a_photo_as_stored():
    pixels = render_pixels(bundle_files(create_photo(orientation=0)))

    assert pixels.getpixel((100, 500)) == pytest.approx(RED, abs=8)
    assert pixels.getpixel((750, 100)) == pytest.approx(BLUE, abs=8)


def test_a_photo_loses_its_gps_data():
    assert b"PRIVATE" not in bundle_files(create_photo(orientation=1))


def test_a_transparent_png_is_put_on_white():
    png = encode_image(Image.new("RGBA", (100, 100), (0, 0, 0, 0)), "PNG")

    assert render_pixels(bundle_files(png)).getpixel((300, 420)) == WHITE


def test_the_embedded_preview_of_a_jpeg_is_not_a_page():
    preview = Image.new("RGB", (50, 50), BLUE)
    photo = encode_image(
        Image.new("RGB", (400, 400), RED), "MPO", save_all=True, append_images=[preview]
    )

    assert len(read_pdf(bundle_files(photo)).pages) == 1


def test_a_large_photo_becomes_an_a4_page():
    page = read_pdf(bundle_files(encode_image(Image.new("RGB", (3024, 4032))))).pages[0]

    assert (page.mediabox.width, page.mediabox.height) == pytest.approx(A4, abs=0.1)
