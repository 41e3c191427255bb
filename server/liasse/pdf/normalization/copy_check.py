"""Decides whether an original's pages can be copied into a bundle as they are."""

from io import BytesIO

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_raw
from pypdf import PageObject, PdfReader
from pypdf.generic import DictionaryObject, StreamObject

from liasse.pdf.media_types import find_pdf_header
from liasse.pdf.normalization.annotations import list_visible_annotations
from liasse.pdf.normalization.cleaning import clean_object
from liasse.pdf.normalization.content_streams import (
    balance_graphics_state,
    parse_operations,
    read_page_content,
    serialize_operations,
)
from liasse.pdf.normalization.geometry import has_normal_geometry
from liasse.pdf.normalization.layers import Layers
from liasse.pdf.normalization.objects import get_entry, get_list, iterate_dictionaries


def is_copyable(content: bytes, document: pdfium.PdfDocument) -> bool:
    """`document` is `content` opened by pdfium, whose reading pypdf must agree with."""
    is_repaired = not pdfium_raw.FPDF_DocumentHasValidCrossReferenceTable(document)
    if is_repaired or find_pdf_header(content) != 0:
        return False
    try:
        reader = PdfReader(BytesIO(content), strict=True)
        if reader.is_encrypted or len(reader.pages) != len(document):
            return False
        layers = Layers(reader.root_object)
        visited_ids: set[int] = set()
        return (
            layers.is_empty
            and not any(list_visible_annotations(page, layers) for page in reader.pages)
            and all(_is_page_clean(page, visited_ids) for page in reader.pages)
        )
    except Exception:
        # pypdf raises many exception types on files that pdfium can rewrite.
        return False


def _is_page_clean(page: PageObject, visited_ids: set[int]) -> bool:
    resources, contents = get_entry(page, "/Resources"), get_list(page, "/Contents")
    if not (
        has_normal_geometry(page)
        and isinstance(resources, DictionaryObject)
        and all(isinstance(entry, StreamObject) for entry in contents)
    ):
        return False
    roots = [resources, get_entry(page, "/Group"), *contents]
    if any(clean_object(entry) for entry in iterate_dictionaries(roots, visited_ids)):
        return False
    content = read_page_content(page)
    return serialize_operations(balance_graphics_state(parse_operations(content))) == content
