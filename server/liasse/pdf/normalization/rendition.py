"""Builds the normalized PDF that replaces an original whose pages cannot be copied.

pdfium decrypts and repairs the file. pypdf then writes new pages that hold only what is drawn,
so that scripts, attachments and signatures are left behind.
"""

from io import BytesIO
from itertools import chain

import pypdfium2 as pdfium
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
from liasse.pdf.normalization.missing_appearances import (
    add_missing_appearances,
    generate_pdfium_appearances,
)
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
    generate_pdfium_appearances(document)
    reader = PdfReader(BytesIO(save_decrypted(document)))
    if len(reader.pages) != len(document):
        raise build_unreadable_error(f"page tree has {len(reader.pages)} of {len(document)} pages")
    layers, form = Layers(reader.root_object), get_dictionary(reader.root_object, "/AcroForm")
    page_annotations = [list_visible_annotations(page, layers) for page in reader.pages]
    add_missing_appearances(list(chain.from_iterable(page_annotations)), form)
    writer = create_writer()
    copier = _PageCopier(writer, layers, get_dictionary(form, "/DR"))
    for page, annotations in zip(reader.pages, page_annotations, strict=True):
        copier.copy_page(page, annotations)
    return serialize_pdf(writer)


class _PageCopier:
    def __init__(self, writer: PdfWriter, layers: Layers, form_resources: DictionaryObject) -> None:
        self._writer = writer
        self._layers = layers
        self._form_resources = form_resources
        self._visited_ids: set[int] = set()

    def copy_page(self, source: PageObject, annotations: list[DictionaryObject]) -> None:
        geometry = read_geometry(source)
        appearances = [
            appearance
            for annotation in annotations
            if (appearance := place_appearance(annotation, geometry.rotation, self._form_resources))
        ]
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
