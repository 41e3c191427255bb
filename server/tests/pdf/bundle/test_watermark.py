import pytest
from PIL import Image, ImageChops, ImageOps, ImageStat
from pypdf.generic import ArrayObject, FloatObject, NameObject, RectangleObject

from liasse.pdf.bundle import raster
from liasse.pdf.writing import add_object, build_stream
from tests.pdf.bundle.sources import (
    WATERMARK_TEXT,
    bundle_files,
    create_noisy_image,
    create_scan_pdf,
    edit_pdf,
    extract_texts,
    read_pdf,
)
from tests.pdf.fixtures.images import encode_image
from tests.pdf.fixtures.pdfs import create_text_pdf
from tests.pdf.fixtures.reading import render_pdf


def create_blank_page(width=400, height=600, *, rotation=0, offset=0, streams=(b"",), user_unit=1):
    def edit_page(writer):
        page = writer.pages[0]
        page.mediabox = RectangleObject((0, 0, 2000, 2000))
        page.cropbox = RectangleObject((offset, offset, offset + width, offset + height))
        page.rotation = rotation
        page[NameObject("/UserUnit")] = FloatObject(user_unit)
        page[NameObject("/Contents")] = ArrayObject(
            add_object(writer, build_stream(stream)) for stream in streams
        )

    return edit_pdf(create_text_pdf(""), edit_page)


def bundle_watermarked(*files, **options):
    return bundle_files(*files, watermark_text=WATERMARK_TEXT, **options)


def test_every_page_keeps_its_text_and_gains_the_dated_watermark():
    texts = extract_texts(bundle_watermarked(create_text_pdf("premier", "second")))

    assert [text.split()[0] for text in texts] == ["premier", "second"]
    assert all(f"{WATERMARK_TEXT} 11 janvier 2027" in text for text in texts)


def test_all_pages_share_one_watermark_object():
    pages = read_pdf(bundle_watermarked(create_text_pdf("un"), create_text_pdf("deux"))).pages

    forms = {page["/Resources"]["/XObject"].raw_get("/LiasseWatermark").idnum for page in pages}
    assert len(forms) == 1


@pytest.mark.parametrize(
    "page_options",
    [
        {"width": 600, "height": 400, "rotation": 90},
        {"rotation": 180},
        {"width": 600, "height": 400, "rotation": 270, "offset": 300},
        {"offset": 700},
        {"streams": [b"0.1 0 0 0.1 0 0 cm q q", b"0 0 1 1 re W n q"]},
        {"streams": [b"Q Q Q 0 1 -1 0 0 0 cm"]},
        {"user_unit": 3},
    ],
    ids=str,
)
def test_the_watermark_looks_the_same_on_any_page(page_options):
    expected = render_pdf(bundle_watermarked(create_blank_page()))

    actual = render_pdf(bundle_watermarked(create_blank_page(**page_options)))

    assert ImageChops.difference(actual, expected).convert("L").getextrema()[1] < 20


def test_the_overlay_is_visible_but_light():
    pixels = render_pdf(bundle_watermarked(create_blank_page())).convert("L")

    assert 200 < pixels.getextrema()[0] < 235


def test_an_identity_page_has_the_watermark_in_its_only_image():
    page = read_pdf(bundle_watermarked(create_blank_page(), identity_indexes=[0])).pages[0]

    (image,) = page.images
    assert image.image.convert("L").getextrema()[0] < 215


def test_no_clean_copy_of_an_identity_page_remains():
    photo = encode_image(create_noisy_image((300, 300)), "JPEG")

    bundle = bundle_watermarked(create_scan_pdf(photo), identity_indexes=[0])

    assert (bundle.count(b"/Subtype /Image"), extract_texts(bundle)) == (1, [""])


def test_identity_pages_keep_their_position_among_the_others():
    files = [create_text_pdf("carte", "verso"), create_text_pdf("facture"), create_text_pdf("visa")]

    texts = extract_texts(bundle_watermarked(*files, identity_indexes=[0, 2]))

    assert [text[:7] for text in texts] == ["", "", "facture", ""]


def test_a_burnt_page_keeps_its_displayed_size():
    source = create_blank_page(600, 400, rotation=90, offset=50, user_unit=2)

    page = read_pdf(bundle_watermarked(source, identity_indexes=[0])).pages[0]

    assert (page.mediabox.width, page.mediabox.height, page.rotation) == (800, 1200, 0)


def test_a_burnt_page_keeps_its_colours():
    photo = encode_image(Image.new("RGB", (210, 297), (200, 30, 30)), "JPEG")

    pixels = render_pdf(bundle_watermarked(photo, identity_indexes=[0]))

    assert ImageStat.Stat(pixels).median == pytest.approx([200, 30, 30], abs=4)


def test_an_identity_page_is_copied_when_there_is_no_watermark():
    assert extract_texts(bundle_files(create_text_pdf("carte"), identity_indexes=[0])) == ["carte"]


@pytest.mark.parametrize("size", [(1512, 2016), (2016, 1134)])
def test_a_photo_is_burnt_like_any_other_page(size, monkeypatch):
    gradient = Image.radial_gradient("L").resize(size)
    photo = encode_image(ImageOps.colorize(gradient, "navy", "white"), "JPEG")
    pixels = render_pdf(bundle_watermarked(photo, identity_indexes=[0]))

    monkeypatch.setattr(raster, "open_page_photo", lambda page: None)
    expected = render_pdf(bundle_watermarked(photo, identity_indexes=[0]))

    assert ImageStat.Stat(ImageChops.difference(pixels, expected).convert("L")).mean[0] < 1


def test_a_burnt_photo_keeps_its_own_resolution():
    photo = encode_image(Image.new("RGB", (1512, 2016), "white"), "JPEG")

    (image,) = read_pdf(bundle_watermarked(photo, identity_indexes=[0])).pages[0].images

    assert image.image.width == pytest.approx(1512, abs=1)
