"""Builds the normalized PDF that replaces an original whose pages cannot be copied.

pdfium decrypts, repairs and generates missing appearances. pypdf then writes new pages that
hold only what is drawn, so that scripts, attachments and signatures are left behind.
"""

from io import BytesIO

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_raw
from pypdf import PageObject, PdfReader, PdfWriter
from pypdf.generic import DictionaryObject, FloatObject, NameObject, RectangleObject, StreamObject

from liasse.pdf.errors import build_unreadable_error
from liasse.pdf.normalization.annotations import (
    PlacedAppearance,
    list_visible_annotations,
    place_appearance,
)
from liasse.pdf.normalization.cleaning import clean_object
from liasse.pdf.normalization.content_streams import (
    balance_graphics_state,
    parse_operations,
    read_page_content,
    serialize_operations,
)
from liasse.pdf.normalization.geometry import read_geometry
from liasse.pdf.normalization.layers import Layers
from liasse.pdf.normalization.objects import (
    build_dictionary,
    get_dictionary,
    get_list,
    get_number,
    iterate_dictionaries,
)
from liasse.pdf.pdfium_documents import save_decrypted
from liasse.pdf.writing import add_object, build_stream, create_writer, serialize_pdf

_MULTIPLY_STATE_NAME = "/LiasseMultiply"


def build_pdf_rendition(document: pdfium.PdfDocument) -> bytes:
    _generate_appearances(document)
    reader = PdfReader(BytesIO(save_decrypted(document)))
    if len(reader.pages) != len(document):
        raise build_unreadable_error(f"page tree has {len(reader.pages)} of {len(document)} pages")
    writer = create_writer()
    copier = _PageCopier(reader, writer)
    for page in reader.pages:
        copier.copy_page(page)
    return serialize_pdf(writer)


def _generate_appearances(document: pdfium.PdfDocument) -> None:
    """pdfium stores the appearances that it generates to display a page in the document."""
    document.init_forms()
    bitmap = pdfium.PdfBitmap.new_native(1, 1, pdfium_raw.FPDFBitmap_BGRx)
    for page in document:
        if pdfium_raw.FPDFPage_GetAnnotCount(page):
            # The page is placed outside the bitmap, so nothing is rasterized.
            pdfium_raw.FPDF_RenderPageBitmap(bitmap, page, 9, 9, 1, 1, 0, pdfium_raw.FPDF_ANNOT)
        page.close()


class _PageCopier:
    def __init__(self, reader: PdfReader, writer: PdfWriter) -> None:
        self._writer = writer
        self._layers = Layers(reader.root_object)
        self._form_resources = get_dictionary(reader.root_object, "/AcroForm", "/DR")
        self._visited_ids: set[int] = set()
        # Keeps generated objects alive: `_visited_ids` and pypdf's clone table are keyed by id().
        self._appearances: list[PlacedAppearance] = []

    def copy_page(self, source: PageObject) -> None:
        geometry = read_geometry(source)
        appearances = [
            appearance
            for annotation in list_visible_annotations(source, self._layers)
            if (appearance := place_appearance(annotation, geometry.rotation, self._form_resources))
        ]
        self._appearances += appearances
        self._clean_objects(source, appearances)
        source_resources = get_dictionary(source, "/Resources")
        operations = parse_operations(read_page_content(source))
        operations = self._layers.filter_operations(operations, source_resources)
        content = serialize_operations(balance_graphics_state(operations))

        page = self._writer.add_blank_page(1, 1)
        page.mediabox = RectangleObject(geometry.media_box)
        page.cropbox = RectangleObject(geometry.crop_box)
        page.rotation = geometry.rotation
        if group := get_dictionary(source, "/Group"):
            page[NameObject("/Group")] = group.clone(self._writer)
        if user_unit := get_number(source, "/UserUnit"):
            page[NameObject("/UserUnit")] = FloatObject(user_unit)
        resources = DictionaryObject(source_resources.clone(self._writer))
        page[NameObject("/Resources")] = resources
        if appearances:
            content = b"q\n%s\nQ\n%s" % (content, self._draw_appearances(appearances, resources))
        stream = build_stream(content).flate_encode()
        page[NameObject("/Contents")] = add_object(self._writer, stream)

    def _clean_objects(self, source: PageObject, appearances: list[PlacedAppearance]) -> None:
        roots = [*get_list(source, "/Contents"), source.get("/Resources"), source.get("/Group")]
        roots += [appearance.form for appearance in appearances]
        for entry in iterate_dictionaries(roots, self._visited_ids):
            clean_object(entry)
            if isinstance(entry, StreamObject):
                self._layers.filter_xobject(entry, get_dictionary(source, "/Resources"))

    def _draw_appearances(
        self, appearances: list[PlacedAppearance], resources: DictionaryObject
    ) -> bytes:
        """Add `appearances` to `resources`, and return the operations that draw them."""
        # Copies, because pages can share these dictionaries.
        xobjects = DictionaryObject(get_dictionary(resources, "/XObject"))
        states = DictionaryObject(get_dictionary(resources, "/ExtGState"))
        resources.update(build_dictionary(XObject=xobjects, ExtGState=states))
        operations: list[str] = []
        for appearance in appearances:
            form = appearance.form.clone(self._writer)
            reference = getattr(form, "indirect_reference", None) or add_object(self._writer, form)
            name = f"/LiasseAnnotation{reference.idnum}"
            while name in xobjects:
                name += "_"
            xobjects[NameObject(name)] = reference
            blending = ""
            if appearance.is_highlight:
                # Viewers blend a highlight with the text under it, whatever its appearance says.
                multiply_state = build_dictionary(BM=NameObject("/Multiply"))
                states[NameObject(_MULTIPLY_STATE_NAME)] = multiply_state
                blending = f"{_MULTIPLY_STATE_NAME} gs "
            matrix = " ".join(f"{value:.6f}" for value in appearance.transformation.ctm)
            operations.append(f"q {blending}{matrix} cm {name} Do Q\n")
        return "".join(operations).encode()
