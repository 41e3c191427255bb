import zlib
from io import BytesIO

import pytest
from PIL import ImageChops
from pypdf import PdfReader

from liasse.pdf.derivation import derive_assets
from liasse.pdf.normalization.content_streams import parse_operations, serialize_operations
from tests.pdf.fixtures.images import CAMERA_MODEL, WHITE, create_photo
from tests.pdf.fixtures.pdfs import (
    create_annotated_pdf,
    create_appearance,
    create_dynamic_xfa_pdf,
    create_jpeg_pdf,
    create_raw_pdf,
    create_stream,
    create_text_operations,
    create_text_pdf,
    encrypt_pdf,
)
from tests.pdf.fixtures.reading import (
    derive_and_copy_pages,
    extract_text,
    get_center_color,
    list_page_sizes,
    render_pdf,
)

TEXT = create_text_operations("Avis")
PDF = create_raw_pdf(TEXT)
DAMAGED_PDFS = {
    "byte-order-mark": b"\xef\xbb\xbf" + PDF,
    "http-headers": b"HTTP/1.1 200 OK\r\nContent-Type: application/pdf\r\n\r\n" + PDF,
    "wrong-offsets": PDF.replace(b"1 0 obj", b"% inserted line\n1 0 obj"),
    "wrong-startxref": PDF.replace(b"startxref\n", b"startxref\n9"),
    "no-end-marker": PDF.removesuffix(b"%%EOF\n"),
    "wrong-stream-length": PDF.replace(b"/Length 3", b"/Length 1"),
    "stray-delimiters": create_raw_pdf(f") {TEXT} ] >"),
    "image-without-jpeg-data": create_raw_pdf(
        f"/Logo Do {TEXT}",
        resources="/XObject << /Logo 6 0 R >>",
        objects=[create_stream("1234", "/Subtype /Image /Width 1 /Height 1 /Filter /DCTDecode")],
    ),
    "short-filter-parameters": create_raw_pdf(
        zlib.compress(TEXT.encode()), content_filter="/Filter [/FlateDecode] /DecodeParms []"
    ),
    "unfinished-flate": create_raw_pdf(
        zlib.compress(TEXT.encode())[:-4], content_filter="/Filter /FlateDecode"
    ),
}


def create_layered_pdf(content, configuration, *objects, resources=""):
    return create_raw_pdf(
        content,
        resources=f"/Properties << /Layer 6 0 R >> {resources}",
        catalog=f"/OCProperties << /OCGs [6 0 R] /D << {configuration} >> >>",
        objects=["<< /Type /OCG /Name (Draft) >>", *objects],
    )


def test_plain_pdf_needs_no_rendition():
    assert derive_assets(create_text_pdf("1", "2")).rendition is None


def test_links_alone_need_no_rendition():
    assert derive_assets(create_annotated_pdf("/Subtype /Link /Rect [0 0 9 9]")).rendition is None


def test_dynamic_xfa_form_has_no_rendition_of_its_placeholder():
    assets = derive_assets(create_dynamic_xfa_pdf())

    assert (assets.is_bundleable, assets.rendition) == (False, None)


@pytest.mark.parametrize("algorithm", ["RC4-128", "AES-128", "AES-256"])
def test_owner_password_is_removed(algorithm):
    rendition = derive_assets(encrypt_pdf(PDF, algorithm=algorithm)).rendition

    assert not PdfReader(BytesIO(rendition)).is_encrypted


def test_rendition_keeps_every_page_in_order():
    content = encrypt_pdf(create_text_pdf("1", "2", "3"))

    assert extract_text(derive_assets(content).rendition).split() == ["1", "2", "3"]


@pytest.mark.parametrize("damage", DAMAGED_PDFS)
def test_damaged_pdf_that_viewers_open_is_repaired(damage):
    rendition = derive_assets(DAMAGED_PDFS[damage]).rendition

    assert PdfReader(BytesIO(rendition), strict=True).pages[0].extract_text().strip() == "Avis"


def test_reversed_media_box_is_normalized():
    content = create_raw_pdf(page="/MediaBox [300 400 0 0]")

    assert list_page_sizes(derive_and_copy_pages(content)) == [(300, 400)]


def test_exif_of_an_embedded_jpeg_is_removed():
    content = create_jpeg_pdf(create_photo(), (120, 160))

    assert CAMERA_MODEL.encode() not in derive_and_copy_pages(content)


def test_embedded_jpeg_keeps_its_pixels():
    content = create_jpeg_pdf(create_photo(), (120, 160))

    page = render_pdf(derive_and_copy_pages(content))

    assert ImageChops.difference(page, render_pdf(content)).getbbox() is None


def test_xmp_attached_to_a_resource_is_removed():
    content = create_raw_pdf(
        "/Logo Do",
        resources="/XObject << /Logo 6 0 R >>",
        objects=[create_appearance(TEXT, "/Metadata 7 0 R"), create_stream("<exif:GPSLatitude/>")],
    )

    assert b"GPSLatitude" not in derive_and_copy_pages(content)


def test_rendition_has_no_script():
    script = "<< /S /JavaScript /JS (app.alert) >>"
    content = create_raw_pdf(page=f"/AA << /O {script} >>", catalog=f"/OpenAction {script}")

    assert b"/JavaScript" not in derive_assets(encrypt_pdf(content)).rendition


@pytest.mark.parametrize(
    ("configuration", "expected"),
    [("/OFF [6 0 R]", ""), ("/BaseState /OFF", ""), ("/BaseState /OFF /ON [6 0 R]", "Avis")],
)
def test_layer_keeps_its_default_visibility(configuration, expected):
    content = create_layered_pdf(f"/OC /Layer BDC {TEXT} EMC", configuration)

    assert extract_text(derive_and_copy_pages(content)) == expected


def test_creator_of_a_layer_is_removed():
    layer = "<< /Type /OCG /Usage << /CreatorInfo << /Creator (Illustrator) >> >> >>"
    content = create_raw_pdf(TEXT, resources=f"/Properties << /Layer {layer} >>")

    assert b"Illustrator" not in derive_and_copy_pages(content)


def test_content_after_a_hidden_layer_is_kept():
    content = create_layered_pdf(f"/OC /Layer BDC /P BMC EMC EMC {TEXT}", "/OFF [6 0 R]")

    assert extract_text(derive_and_copy_pages(content)) == "Avis"


def test_xobject_of_a_hidden_layer_stays_hidden():
    content = create_layered_pdf(
        "9 0 0 9 0 0 cm /Draft Do",
        "/OFF [6 0 R]",
        create_appearance("0 0 160 30 re f", "/OC << /Type /OCMD /OCGs [6 0 R] >>"),
        resources="/XObject << /Draft 7 0 R >>",
    )

    assert get_center_color(render_pdf(derive_and_copy_pages(content))) == WHITE


@pytest.mark.parametrize(
    "content",
    [
        rb"BT [(a \) Q (b (c))) -20 <0A>] TJ ET % Q )",
        b"BT [(a) 0 Tc (b)] TJ ET",
        b"/P << /MCID 0 /A [1 2] >> BDC EMC",
        b"q BI /W 9 /H 1 /BPC 8 /CS /G ID )] EI \xff\xfe\xfd EI Q",
        b"q BI /W 9 /H 1 /F /A85 ID )]EI\n9jqo^BlbD-)>~> EI Q",
    ],
)
def test_valid_content_stream_is_parsed_verbatim(content):
    assert serialize_operations(parse_operations(content)) == content
