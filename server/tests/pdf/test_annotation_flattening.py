from io import BytesIO

import pytest
from PIL import Image, ImageChops

from liasse.pdf.derivation import derive_assets
from tests.pdf.fixtures.images import BLACK, WHITE
from tests.pdf.fixtures.pdfs import (
    FIELD_RECTANGLE,
    create_annotated_pdf,
    create_appearance,
    create_field_pdf,
    create_filled_form,
    create_signed_pdf,
    create_text_field,
    create_text_operations,
)
from tests.pdf.fixtures.reading import derive_and_copy_pages, extract_text, render_pdf

STAMP = f"/Subtype /Stamp {FIELD_RECTANGLE} /AP << /N 7 0 R >>"
HALF_BLACK_APPEARANCE = create_appearance("0 0 80 30 re f")
# Inside the black half of the appearance, in pixels from the top left.
STAMP_POINT = (60, 85)


def extract_copied_text(content):
    return extract_text(derive_and_copy_pages(content)).strip()


def test_form_value_becomes_page_content():
    assert extract_copied_text(create_filled_form("Camille")) == "Camille"


def test_rendition_has_no_field_that_could_collide_with_another_copy():
    rendition = derive_assets(create_filled_form("Camille")).rendition

    assert b"/AcroForm" not in rendition
    assert b"/Widget" not in rendition


@pytest.mark.parametrize("value", ["Camille", "Éloïse, sœur, 950 €", "Łukasz Nguyễn Şahin"])
def test_form_value_without_an_appearance_stream_is_drawn(value):
    assert extract_copied_text(create_filled_form(value, has_appearance=False)) == value


def test_form_value_is_drawn_even_without_need_appearances():
    assert extract_copied_text(create_field_pdf(create_text_field("Camille"))) == "Camille"


@pytest.mark.parametrize(
    ("form", "expected"), [("/NeedAppearances true", "Camille"), ("", "Previous")]
)
def test_stale_appearance_is_redrawn_only_if_the_form_asks_for_it(form, expected):
    field = f"{create_text_field('Camille')} /AP << /N 7 0 R >>"
    content = create_field_pdf(
        field, create_appearance(create_text_operations("Previous")), form=form
    )

    assert extract_copied_text(content) == expected


def test_current_appearance_is_kept_when_the_form_asks_for_redrawing():
    field = f"{create_text_field('Camille')} /AP << /N 7 0 R >>"
    appearance = create_appearance(f"{create_text_operations('Camille')} 0 0 80 30 re f")
    content = create_field_pdf(field, appearance, form="/NeedAppearances true")

    assert render_pdf(derive_and_copy_pages(content)).getpixel((90, 85)) == BLACK


def test_options_that_share_a_value_are_told_apart_by_index():
    content = create_field_pdf("/FT /Ch /V (0) /I [1] /Opt [[(0) (Aucun)] [(0) (Autre)]]")

    assert extract_copied_text(content) == "Autre"


def test_choice_field_shows_the_label_of_its_value():
    content = create_field_pdf("/FT /Ch /V (FR) /Opt [[(BE) (Belgique)] [(FR) (France)]]")

    assert extract_copied_text(content) == "France"


@pytest.mark.parametrize(("value", "expected"), [("/Yes", True), ("/Off", False)])
def test_check_box_without_an_appearance_stream_is_marked_when_on(value, expected):
    page = render_pdf(derive_and_copy_pages(create_field_pdf(f"/FT /Btn /V {value}")))

    assert bool(ImageChops.invert(page).getbbox()) is expected


def test_field_that_lost_its_acroform_is_drawn():
    widget = f"/Subtype /Widget {FIELD_RECTANGLE} {create_text_field('Camille')}"

    assert extract_copied_text(create_annotated_pdf(widget)) == "Camille"


@pytest.mark.parametrize(("state", "expected"), [("/Yes", "checked"), ("/Off", "")])
def test_check_box_shows_its_current_state(state, expected):
    content = create_field_pdf(
        f"/FT /Btn /V {state} /AS {state} /AP << /N << /Yes 7 0 R >> >>",
        create_appearance(create_text_operations("checked")),
    )

    assert extract_copied_text(content) == expected


def test_signature_appearance_stays_visible():
    assert extract_copied_text(create_signed_pdf("Signé par Camille")) == "Signé par Camille"


def test_signature_dictionary_is_removed():
    assert b"/ByteRange" not in derive_assets(create_signed_pdf("Camille")).rendition


def test_text_box_without_an_appearance_stream_is_drawn():
    text_box = f"/Subtype /FreeText {FIELD_RECTANGLE} /DA (/Helv 10 Tf) /Contents (Lu et approuve)"

    assert extract_copied_text(create_annotated_pdf(text_box)) == "Lu et approuve"


@pytest.mark.parametrize(
    "shape", ["/Subtype /Ink /InkList [[20 115 180 115]]", "/Subtype /Line /L [20 115 180 115]"]
)
def test_stroke_without_an_appearance_stream_is_drawn(shape):
    content = create_annotated_pdf(f"{shape} {FIELD_RECTANGLE} /C [0 0 0] /BS << /W 6 >>")

    assert render_pdf(derive_and_copy_pages(content)).getpixel(STAMP_POINT) == BLACK


def test_highlight_does_not_cover_the_content_under_it():
    highlight = STAMP.replace("/Stamp", "/Highlight")
    opaque_yellow = create_appearance("1 1 0 rg 0 0 160 30 re f")
    content = create_annotated_pdf(highlight, opaque_yellow, content="0 0 200 200 re f")

    assert render_pdf(derive_and_copy_pages(content)).getpixel(STAMP_POINT) == BLACK


def test_hidden_annotation_stays_hidden():
    content = create_annotated_pdf(f"{STAMP} /F 2", HALF_BLACK_APPEARANCE)

    assert render_pdf(derive_and_copy_pages(content)).getpixel(STAMP_POINT) == WHITE


@pytest.mark.parametrize(
    ("flags", "matrix", "options"),
    [
        pytest.param(0, "", {"page": "/Rotate 90 /CropBox [10 30 190 170]"}, id="cropped-rotated"),
        pytest.param(16, "", {"page": "/Rotate 90"}, id="no-rotate-flag"),
        pytest.param(0, "/Matrix [0 1 -1 0 0 0]", {}, id="appearance-matrix"),
        pytest.param(0, "", {"content": "2 0 0 2 0 0 cm q q"}, id="unclosed-state"),
        pytest.param(0, "", {"content": "Q 2 0 0 2 0 0 cm"}, id="extra-restore"),
    ],
)
def test_flattened_annotation_stays_where_a_viewer_draws_it(flags, matrix, options):
    appearance = create_appearance("0 0 80 30 re f", matrix)
    content = create_annotated_pdf(f"{STAMP} /F {flags}", appearance, **options)

    page = render_pdf(derive_and_copy_pages(content))

    expected = ImageChops.invert(render_pdf(content)).getbbox()
    assert ImageChops.invert(page).getbbox() == pytest.approx(expected, abs=1)


def test_thumbnail_shows_form_values():
    thumbnail = derive_assets(create_filled_form("Camille", has_appearance=False)).thumbnail

    darkest_level, _ = Image.open(BytesIO(thumbnail)).convert("L").getextrema()

    assert darkest_level < 100
