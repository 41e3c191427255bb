import pytest

from liasse.pdf.derivation import derive_assets
from liasse.pdf.errors import FileRejectedError, RejectionReason
from liasse.pdf.limits import MAX_PAGE_COUNT
from liasse.pdf.scan import assemble_scan
from tests.pdf.fixtures.images import BLUE, GREEN, RED, YELLOW, create_photo
from tests.pdf.fixtures.pdfs import create_text_pdf
from tests.pdf.fixtures.reading import list_page_sizes, read_quadrants, render_pdf

PORTRAIT, LANDSCAPE = create_photo((120, 160)), create_photo((160, 120))


def test_each_image_becomes_an_a4_page_in_order():
    scan = assemble_scan([PORTRAIT, PORTRAIT, LANDSCAPE], [0, 0, 0])

    assert list_page_sizes(scan) == [(595, 842), (595, 842), (842, 595)]


def test_rotation_is_clockwise_and_follows_the_exif_orientation():
    scan = assemble_scan([create_photo(orientation=6)], [90])

    assert read_quadrants(render_pdf(scan)) == [BLUE, RED, YELLOW, GREEN]


def test_same_input_gives_the_same_bytes():
    arguments = [PORTRAIT, LANDSCAPE], [0, 180]

    assert assemble_scan(*arguments) == assemble_scan(*arguments)


def test_scan_needs_no_rendition():
    assert derive_assets(assemble_scan([PORTRAIT], [0])).rendition is None


@pytest.mark.parametrize(
    ("pages", "reason"),
    [
        ([], RejectionReason.FILE_EMPTY),
        ([PORTRAIT, PORTRAIT[:-200]], RejectionReason.FILE_UNREADABLE),
        ([create_text_pdf("1")], RejectionReason.FILE_TYPE_UNSUPPORTED),
        ([PORTRAIT] * (MAX_PAGE_COUNT + 1), RejectionReason.PAGE_LIMIT_EXCEEDED),
    ],
)
def test_unusable_pages_are_refused_with_their_reason(pages, reason):
    with pytest.raises(FileRejectedError, match=reason):
        assemble_scan(pages, [0] * len(pages))


@pytest.mark.parametrize("rotations", [[], [45]])
def test_invalid_rotations_are_refused(rotations):
    with pytest.raises(ValueError, match="rotations"):
        assemble_scan([PORTRAIT], rotations)
