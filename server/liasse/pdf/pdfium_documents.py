"""Opening, saving and rendering with pdfium, which is not thread-safe."""

import re
import unicodedata
from io import BytesIO

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_raw
from PIL import Image

from liasse.pdf.errors import FileRejectedError, RejectionReason, build_unreadable_error
from liasse.pdf.limits import check_page_count
from liasse.pdf.media_types import find_pdf_header

_OBJECT_HEADER = re.compile(rb"\d\s+\d{1,5}\s+obj\b")


def open_pdf(content: bytes, password: str | None = None) -> pdfium.PdfDocument:
    """Open a complete PDF within the page limit. The caller closes the document."""
    _check_complete(content)
    for candidate in _list_password_candidates(password):
        try:
            document = pdfium.PdfDocument(content[find_pdf_header(content) :], password=candidate)
        except pdfium.PdfiumError as error:
            # For a PDF with no pages, the code is left over from an earlier file.
            if error.err_code != pdfium_raw.FPDF_ERR_PASSWORD or b"/Encrypt" not in content:
                raise build_unreadable_error(f"pdfium error code={error.err_code}") from error
        else:
            check_page_count(len(document))
            return document
    if password:
        raise FileRejectedError(RejectionReason.PASSWORD_INCORRECT, "password does not match")
    raise FileRejectedError(RejectionReason.PASSWORD_REQUIRED, "PDF has a user password")


def save_decrypted(document: pdfium.PdfDocument) -> bytes:
    output = BytesIO()
    document.save(output, flags=pdfium_raw.FPDF_REMOVE_SECURITY)
    return output.getvalue()


def render_page(document: pdfium.PdfDocument, page_index: int, long_side: int) -> Image.Image:
    page = document[page_index]
    bitmap = page.render(scale=long_side / max(page.get_size()), rev_byteorder=True)
    image: Image.Image = bitmap.to_pil().convert("RGB")
    page.close()
    return image


def _check_complete(content: bytes) -> None:
    """Refuse a truncated file, which pdfium would open with pages or form values missing."""
    last_trailer = max(content.rfind(keyword) for keyword in (b"%%EOF", b"startxref", b"trailer"))
    if last_trailer < 0 or _OBJECT_HEADER.search(content, last_trailer):
        raise build_unreadable_error("PDF is truncated: its last object has no trailer")


def _list_password_candidates(password: str | None) -> list[str | None]:
    if not password:
        return [None]
    # Phone keyboards append a space, and pasted text can have decomposed accents.
    return list(dict.fromkeys([password, unicodedata.normalize("NFC", password.strip())]))
