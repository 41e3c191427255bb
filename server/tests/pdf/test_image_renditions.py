from io import BytesIO

import pytest
from PIL import Image, ImageChops

from liasse.pdf.derivation import derive_assets
from liasse.pdf.images.color_profiles import DISPLAY_P3_PRIMARIES, build_profile_for_primaries
from tests.pdf.fixtures.images import (
    CAMERA_MODEL,
    RED,
    UPRIGHT_QUADRANTS,
    WHITE,
    create_photo,
    create_quadrant_image,
    create_text_image,
    create_two_frame_jpeg,
    encode_image,
)
from tests.pdf.fixtures.reading import (
    get_center_color,
    get_page_image,
    list_page_sizes,
    read_quadrants,
    render_pdf,
)

A4_WIDTH_INCHES = 210 / 25.4


def render_rendition(content):
    return render_pdf(derive_assets(content).rendition)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@pytest.mark.parametrize("orientation", range(1, 9))
def test_exif_orientation_is_applied_once(orientation, image_format):
    page = render_rendition(create_photo(orientation=orientation, image_format=image_format))

    assert read_quadrants(page) == UPRIGHT_QUADRANTS


@pytest.mark.parametrize("orientation", [0, 9])
def test_invalid_exif_orientation_is_treated_as_upright(orientation):
    page = render_rendition(create_photo(orientation=orientation))

    assert read_quadrants(page) == UPRIGHT_QUADRANTS


def test_damaged_exif_is_ignored():
    content = encode_image(create_quadrant_image(), "JPEG", exif=b"Exif\0\0damaged")

    assert read_quadrants(render_rendition(content)) == UPRIGHT_QUADRANTS


@pytest.mark.parametrize(
    ("size", "expected"), [((3000, 4000), (595, 842)), ((4000, 3000), (842, 595))]
)
def test_photo_becomes_an_a4_page_in_its_displayed_orientation(size, expected):
    rendition = derive_assets(create_photo(size, orientation=6)).rendition

    assert list_page_sizes(rendition) == [expected]


@pytest.mark.parametrize("size", [(2480, 3508), (3024, 4032), (6120, 8160)])
def test_large_photo_is_scaled_down_to_between_180_and_200_dpi(size):
    image = get_page_image(derive_assets(create_photo(size)).rendition)

    assert 180 <= image["/Width"] / A4_WIDTH_INCHES <= 200


def test_elongated_image_is_not_cropped():
    page = render_rendition(create_photo((100, 1000)))

    assert ImageChops.invert(page).getbbox() == pytest.approx((256, 0, 340, 842), abs=1)


@pytest.mark.parametrize(
    ("mode", "options"),
    [
        ("RGBA", {}),
        ("LA", {}),
        ("I;16", {"transparency": 0}),
        ("P", {"transparency": 0}),
        ("RGB", {"transparency": (0, 0, 0)}),
    ],
)
def test_transparency_becomes_white(mode, options):
    content = encode_image(Image.new(mode, (40, 40)), "PNG", **options)

    assert get_center_color(render_rendition(content)) == WHITE


def test_16_bit_grey_is_scaled_and_not_clipped():
    content = encode_image(Image.new("I;16", (40, 40), 0x8000), "PNG")

    assert get_center_color(render_rendition(content)) == (128, 128, 128)


def test_cmyk_is_not_inverted():
    content = encode_image(Image.new("CMYK", (40, 40), (0, 255, 255, 0)), "JPEG")

    assert get_center_color(render_rendition(content)) == pytest.approx(RED, abs=5)


def test_display_p3_is_converted_to_srgb():
    profile = build_profile_for_primaries(DISPLAY_P3_PRIMARIES)
    srgb_red_in_p3 = Image.new("RGB", (40, 40), (234, 51, 35))

    page = render_rendition(encode_image(srgb_red_in_p3, "PNG", icc_profile=profile))

    assert get_center_color(page) == pytest.approx(RED, abs=5)


def test_damaged_icc_profile_is_ignored():
    content = encode_image(create_quadrant_image(), "JPEG", icc_profile=b"damaged")

    assert read_quadrants(render_rendition(content)) == UPRIGHT_QUADRANTS


def test_embedded_preview_does_not_become_a_page():
    assert len(list_page_sizes(derive_assets(create_two_frame_jpeg()).rendition)) == 1


def test_primary_frame_is_the_one_shown():
    assert read_quadrants(render_rendition(create_two_frame_jpeg())) == UPRIGHT_QUADRANTS


def test_derived_assets_have_no_exif():
    assets = derive_assets(create_photo())

    assert CAMERA_MODEL.encode() not in assets.rendition + assets.thumbnail


def test_screenshot_keeps_its_exact_pixels():
    screenshot = create_text_image((1170, 2000), "RGB")

    image = get_page_image(derive_assets(encode_image(screenshot, "PNG")).rendition)

    assert image.get_data() == screenshot.tobytes()


def test_1_bit_scan_stays_small():
    content = encode_image(create_text_image(), "PNG")

    assert len(derive_assets(content).rendition) < 2 * len(content)


def test_thumbnail_is_an_upright_jpeg_of_360_pixels():
    assets = derive_assets(create_photo((600, 800), orientation=6))

    thumbnail = Image.open(BytesIO(assets.thumbnail))

    assert (thumbnail.format, thumbnail.size) == ("JPEG", (270, 360))
