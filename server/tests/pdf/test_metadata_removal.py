from io import BytesIO

import pytest
from PIL import Image

from dev.specimens.heic import create_heic
from liasse.pdf.images.color_profiles import DISPLAY_P3_PRIMARIES, build_profile_for_primaries
from liasse.pdf.media_types import MediaType
from liasse.pdf.metadata_removal import remove_image_metadata
from tests.pdf.fixtures.images import (
    CAMERA_MODEL,
    UPRIGHT_QUADRANTS,
    create_exif,
    create_photo,
    create_quadrant_image,
    create_two_frame_jpeg,
    encode_image,
)
from tests.pdf.fixtures.reading import read_quadrants


def open_cleaned_image(content):
    return Image.open(BytesIO(remove_image_metadata(content)[0]))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@pytest.mark.parametrize("orientation", [1, 6])
def test_exif_and_gps_are_removed(orientation, image_format):
    content = create_photo(orientation=orientation, image_format=image_format)

    assert dict(open_cleaned_image(content).getexif()) == {}


@pytest.mark.parametrize("orientation", [1, 6])
def test_xmp_comment_and_trailer_are_removed(orientation):
    options = {"exif": create_exif(orientation), "xmp": b"<private/>", "comment": "private"}
    content = encode_image(create_quadrant_image(), "JPEG", **options) + b"private video"

    assert b"private" not in remove_image_metadata(content)[0]


def test_second_frame_is_removed():
    cleaned, _ = remove_image_metadata(create_two_frame_jpeg())

    assert cleaned.count(b"\xff\xd8\xff") == 1


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_sideways_photo_becomes_upright_at_full_resolution(image_format):
    image = open_cleaned_image(create_photo((1800, 2400), 6, image_format))

    assert (image.size, read_quadrants(image)) == ((1800, 2400), UPRIGHT_QUADRANTS)


@pytest.mark.parametrize("options", [{}, {"progressive": True}, {"restart_marker_rows": 1}])
def test_upright_jpeg_is_not_recompressed(options):
    image = create_quadrant_image()

    cleaned, _ = remove_image_metadata(encode_image(image, "JPEG", exif=create_exif(), **options))

    assert cleaned == encode_image(image, "JPEG", **options)


@pytest.mark.parametrize("orientation", [1, 6])
def test_color_profile_is_kept(orientation):
    profile = build_profile_for_primaries(DISPLAY_P3_PRIMARIES)
    exif = create_exif(orientation)
    content = encode_image(create_quadrant_image(), "JPEG", exif=exif, icc_profile=profile)

    assert open_cleaned_image(content).info["icc_profile"] == profile


def test_heic_becomes_a_jpeg_without_exif():
    content = create_heic(create_quadrant_image(), exif=create_exif())

    cleaned, media_type = remove_image_metadata(content)

    assert (media_type, Image.open(BytesIO(cleaned)).format) == (MediaType.JPEG, "JPEG")
    assert CAMERA_MODEL.encode() not in cleaned
