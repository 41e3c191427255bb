"""Gives an appearance stream to each annotation that lacks a usable one.

pdfium draws markup such as ink and highlights. Text is drawn here, because pdfium clips it and
drops or misplaces characters outside Latin-1, such as œ and the typographic apostrophe.
"""

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_raw
from pypdf import PageObject
from pypdf.generic import BooleanObject, DictionaryObject, NameObject, StreamObject

from liasse.pdf.normalization.annotations import select_appearance
from liasse.pdf.normalization.appearance_drawing import (
    LINE_SUBTYPES,
    can_draw_text,
    draw_appearances,
)
from liasse.pdf.normalization.fields import (
    get_displayed_text,
    get_field_entry,
)
from liasse.pdf.normalization.objects import build_dictionary, get_dictionary, get_entry

# Added to the annotations that had no appearance before pdfium drew them.
_GENERATED_KEY = "LiasseGenerated"


def generate_pdfium_appearances(document: pdfium.PdfDocument) -> None:
    """pdfium stores the appearances that it generates to display a page in `document`."""
    bitmap = pdfium.PdfBitmap.new_native(1, 1, pdfium_raw.FPDFBitmap_BGRx)
    for page in document:
        annotation_count = pdfium_raw.FPDFPage_GetAnnotCount(page)
        for index in range(annotation_count):
            annotation = pdfium_raw.FPDFPage_GetAnnot(page, index)
            if not pdfium_raw.FPDFAnnot_HasKey(annotation, b"AP"):
                pdfium_raw.FPDFAnnot_SetStringValue(annotation, _GENERATED_KEY.encode(), None)
            pdfium_raw.FPDFPage_CloseAnnot(annotation)
        if annotation_count:
            # The page is placed outside the bitmap, so nothing is rasterized.
            pdfium_raw.FPDF_RenderPageBitmap(bitmap, page, 9, 9, 1, 1, 0, pdfium_raw.FPDF_ANNOT)
        page.close()


def add_missing_appearances(annotations: list[DictionaryObject], form: DictionaryObject) -> None:
    """`form` is the document's AcroForm."""
    may_be_stale = get_entry(form, "/NeedAppearances") == BooleanObject(True)
    selected = [entry for entry in annotations if _needs_drawing(entry, may_be_stale)]
    for annotation, appearance in zip(selected, draw_appearances(selected, form), strict=True):
        annotation[NameObject("/AP")] = build_dictionary(N=appearance)


def _needs_drawing(annotation: DictionaryObject, may_be_stale: bool) -> bool:
    subtype, appearance = get_entry(annotation, "/Subtype"), select_appearance(annotation)
    if subtype not in ("/Widget", "/FreeText", *LINE_SUBTYPES):
        return False
    if appearance is None:
        # A button often has no appearance for its off state, on purpose.
        is_button = get_field_entry(annotation, "/FT") == "/Btn"
        return not (is_button and get_dictionary(annotation, "/AP", "/N"))
    text = get_displayed_text(annotation)
    if not can_draw_text(text):
        return False
    if f"/{_GENERATED_KEY}" in annotation:
        return True
    return (
        may_be_stale and subtype == "/Widget" and bool(text) and not _shows_text(appearance, text)
    )


def _shows_text(appearance: StreamObject, text: str) -> bool:
    page = PageObject()
    resources = get_dictionary(appearance, "/Resources")
    page.update(build_dictionary(Contents=appearance, Resources=resources))
    try:
        shown_text = page.extract_text()
    except Exception:
        # pypdf raises many exception types on a damaged appearance, which is then replaced.
        return False
    return "".join(shown_text.split()) == "".join(text.split())
