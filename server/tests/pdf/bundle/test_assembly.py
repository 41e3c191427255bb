import pytest
from pypdf.actions import JavaScript
from pypdf.generic import NameObject

from liasse.pdf.bundle.builder import build_bundle
from liasse.pdf.bundle.request import BundleSource, SourceUnusableError
from liasse.pdf.writing import add_object, build_stream
from tests.pdf.bundle.sources import (
    WATERMARK_TEXT,
    bundle_files,
    create_noisy_image,
    create_request,
    create_scan_pdf,
    edit_pdf,
    extract_texts,
    read_pdf,
)
from tests.pdf.fixtures.images import encode_image
from tests.pdf.fixtures.pdfs import create_text_pdf, encrypt_pdf


def bundle_unprocessed(content, page_count=1, **options):
    source = BundleSource("suspect", "Pièces", "Titre", page_count, is_identity=True)
    return build_bundle(create_request([source], **options), lambda _: content).content


def list_link_targets(reader, cover_page_count):
    links = [link for page in reader.pages[:cover_page_count] for link in page["/Annots"]]
    return [reader.get_page_number(link["/Dest"][0].get_object()) for link in links]


def test_keeps_every_page_in_order_with_selectable_text():
    bundle = bundle_files(create_text_pdf("un", "deux"), create_text_pdf("trois"))

    assert extract_texts(bundle) == ["un", "deux", "trois"]


@pytest.mark.parametrize("watermark_text", [None, WATERMARK_TEXT])
@pytest.mark.parametrize(
    ("content", "page_count"),
    [
        pytest.param(b"%PDF-1.7 damaged", 1, id="damaged"),
        pytest.param(create_text_pdf("un"), 2, id="a page is lost"),
        pytest.param(
            encrypt_pdf(create_text_pdf("un"), user_password="secret"), 1, id="user password"
        ),
    ],
)
def test_fails_and_names_an_input_that_cannot_be_included(content, page_count, watermark_text):
    with pytest.raises(SourceUnusableError) as raised:
        bundle_unprocessed(content, page_count, watermark_text=watermark_text)

    assert raised.value.document_id == "suspect"


def test_equal_inputs_give_equal_bytes():
    scan = create_scan_pdf(encode_image(create_noisy_image((1200, 1200)), "JPEG", quality=95))
    options = {
        "identity_indexes": [0],
        "has_cover_page": True,
        "watermark_text": WATERMARK_TEXT,
        "max_size_bytes": 500_000,
    }

    bundles = {bundle_files(create_text_pdf("carte"), scan, **options) for _ in range(2)}

    assert len(bundles) == 1


def test_drops_metadata_scripts_and_attachments():
    def add_private_data(writer):
        writer.add_metadata({"/Author": "PRIVATE"})
        writer.add_open_action(JavaScript("app.alert('PRIVATE')"))
        writer.add_attachment("PRIVATE", b"PRIVATE")
        font = writer.pages[0]["/Resources"]["/Font"]["/F1"]
        for owner in (writer.pages[0], font):
            owner[NameObject("/Metadata")] = add_object(writer, build_stream(b"PRIVATE"))

    bundle = bundle_unprocessed(edit_pdf(create_text_pdf("un"), add_private_data))

    assert b"PRIVATE" not in bundle


def test_has_one_bookmark_per_document():
    bundle = bundle_files(
        create_text_pdf("un", "deux"), create_text_pdf("trois"), has_cover_page=True
    )

    reader = read_pdf(bundle)
    assert [(item.title, reader.get_destination_page_number(item)) for item in reader.outline] == [
        ("Pièces – Titre 0", 1),
        ("Pièces – Titre 1", 3),
    ]


def test_a_bookmark_does_not_repeat_a_title_that_is_its_section():
    request = create_request([BundleSource("tax", "Avis d’impôt", "Avis d’impôt", 1)])

    bundle = build_bundle(request, lambda _: create_text_pdf("un"))

    assert [item.title for item in read_pdf(bundle.content).outline] == ["Avis d’impôt"]


def test_the_cover_gives_the_date_title_name_and_page_numbers():
    bundle = bundle_files(
        create_text_pdf("un", "deux"), create_text_pdf("trois"), has_cover_page=True
    )

    assert extract_texts(bundle)[0].startswith(
        "11 JANVIER 2027 Dossier de location Camille Martin "
        "SOMMAIRE PAGE Pièces Titre 0 2 Titre 1 4"
    )


def test_the_contents_of_100_documents_span_pages_and_link_to_each():
    reader = read_pdf(bundle_files(*[create_text_pdf("un")] * 100, has_cover_page=True))

    cover_page_count = len(reader.pages) - 100
    assert cover_page_count > 1
    assert list_link_targets(reader, cover_page_count) == list(
        range(cover_page_count, len(reader.pages))
    )


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [
        ("Łucja Nguyễn-Şahin", "Łucja Nguyễn-Şahin"),
        ("Zoe\u0308 (B\\) <b>", "Zoë (B\\) <b>"),
        ("Camille 🏠", "Camille SOMMAIRE"),
    ],
)
def test_the_cover_prints_a_name_as_text(typed_name, expected_name):
    bundle = bundle_files(create_text_pdf("un"), has_cover_page=True, owner_name=typed_name)

    assert expected_name in extract_texts(bundle)[0]


def test_the_cover_lists_a_title_that_the_font_lacks_as_a_document():
    request = create_request([BundleSource("bill", "Pièces", "电费账单", 1)], has_cover_page=True)

    bundle = build_bundle(request, lambda _: create_text_pdf("un"))

    assert "Pièces Document 2" in extract_texts(bundle.content)[0]


def test_the_cover_embeds_its_fonts():
    cover = read_pdf(bundle_files(create_text_pdf("un"), has_cover_page=True)).pages[0]

    fonts = cover["/Resources"]["/Font"].values()
    assert {"/FontFile2" in font["/FontDescriptor"] for font in fonts} == {True}
