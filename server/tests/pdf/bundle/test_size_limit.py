import pytest
from PIL import Image, ImageStat

from liasse.pdf.bundle.request import BundleTooLargeError
from tests.pdf.bundle.sources import (
    WATERMARK_TEXT,
    bundle_files,
    create_noisy_image,
    create_scan_pdf,
    extract_texts,
    read_pdf,
)
from tests.pdf.fixtures.images import encode_image
from tests.pdf.fixtures.pdfs import create_jpeg_pdf, create_text_pdf
from tests.pdf.fixtures.reading import render_pdf

SCAN_SIDE_INCHES = 4


@pytest.fixture(scope="module")
def scan():
    return create_scan_pdf(encode_image(create_noisy_image((1200, 1200)), "JPEG", quality=95))


def find_smallest_size(*files, **options):
    with pytest.raises(BundleTooLargeError) as raised:
        bundle_files(*files, max_size_bytes=1, **options)
    return raised.value.smallest_size_bytes


def measure_dpi(bundle):
    return read_pdf(bundle).pages[0].images[0].image.width / SCAN_SIDE_INCHES


def test_leaves_images_untouched_when_the_bundle_fits(scan):
    image = read_pdf(bundle_files(scan)).pages[0].images[0]

    assert image.data == read_pdf(scan).pages[0].images[0].data


@pytest.mark.parametrize("max_size_bytes", [700_000, 300_000, 150_000, 70_000])
def test_reduces_as_little_as_fits(scan, max_size_bytes):
    bundle = bundle_files(scan, max_size_bytes=max_size_bytes)

    assert max_size_bytes * 0.55 < len(bundle) <= max_size_bytes


def test_text_stays_selectable_after_reduction(scan):
    assert extract_texts(bundle_files(scan, max_size_bytes=150_000)) == ["Texte reconnu"]


@pytest.mark.parametrize("watermark_text", [None, WATERMARK_TEXT])
def test_the_smallest_size_is_reachable_at_110_dpi(scan, watermark_text):
    smallest_size = find_smallest_size(scan, watermark_text=watermark_text)

    bundle = bundle_files(scan, max_size_bytes=smallest_size, watermark_text=watermark_text)

    assert measure_dpi(bundle) == pytest.approx(110.25, abs=0.25)


def test_an_image_under_110_dpi_keeps_its_pixels():
    scan = create_scan_pdf(encode_image(create_noisy_image((400, 400)), "JPEG", quality=95))

    assert measure_dpi(bundle_files(scan, max_size_bytes=find_smallest_size(scan))) == 100


def test_reports_the_size_of_a_bundle_with_nothing_to_reduce():
    text = create_text_pdf("un")

    assert find_smallest_size(text) == len(bundle_files(text))


def test_reduces_burnt_identity_pages_too(scan):
    options = {"identity_indexes": [0], "watermark_text": WATERMARK_TEXT}

    assert find_smallest_size(scan, **options) < len(bundle_files(scan, **options)) / 3


@pytest.mark.parametrize(
    ("mode", "image_format"), [("RGB", "JPEG"), ("L", "JPEG"), ("CMYK", "JPEG"), ("RGB", "PNG")]
)
def test_reduction_keeps_the_colours(mode, image_format):
    tinted = Image.blend(
        Image.new("RGB", (900, 900), "#ff9900"), create_noisy_image((900, 900)), 0.2
    )
    scan = create_scan_pdf(encode_image(tinted.convert(mode), image_format, quality=95))

    bundle = bundle_files(scan, max_size_bytes=find_smallest_size(scan))

    actual, expected = (render_pdf(pdf).crop((10, 570, 270, 830)) for pdf in (bundle, scan))
    assert ImageStat.Stat(actual).mean == pytest.approx(ImageStat.Stat(expected).mean, abs=3)


def test_reduction_leaves_no_dark_stripe_at_the_right_edge():
    pale = Image.blend(Image.new("RGB", (900, 900), "white"), create_noisy_image((900, 900)), 0.2)
    scan = create_scan_pdf(encode_image(pale.crop((0, 0, 893, 900)), "JPEG", quality=95))

    bundle = bundle_files(scan, max_size_bytes=find_smallest_size(scan))

    darkest_level, _ = read_pdf(bundle).pages[0].images[0].image.convert("L").getextrema()
    assert darkest_level > 150


def test_reduction_leaves_a_small_image_untouched_when_a_large_one_saves_enough(scan):
    small = create_scan_pdf(encode_image(create_noisy_image((300, 300)), "JPEG", quality=95))
    size = len(bundle_files(small, scan))

    bundle = bundle_files(small, scan, max_size_bytes=size - 10_000)

    assert read_pdf(bundle).pages[0].images[0].data == read_pdf(small).pages[0].images[0].data


def test_reduction_keeps_an_image_that_no_page_draws(scan):
    jpeg = encode_image(create_noisy_image((600, 600)), "JPEG", quality=95)
    unused = create_jpeg_pdf(jpeg, (600, 600)).replace(b"/Photo Do", b"         ")

    bundle = bundle_files(unused, scan, max_size_bytes=find_smallest_size(unused, scan))

    assert jpeg in bundle
