"""Generates source files, and bundles them as the worker does: through their renditions."""

from datetime import date
from io import BytesIO
from random import Random

import pypdfium2 as pdfium
from PIL import Image, ImageFilter
from pypdf import PdfReader, PdfWriter
from reportlab.lib.pagesizes import A4
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas

from liasse.pdf.bundle.builder import build_bundle
from liasse.pdf.bundle.request import BundleRequest, BundleSource
from liasse.pdf.derivation import derive_assets
from liasse.pdf.writing import serialize_pdf

WATERMARK_TEXT = "Réservé à ma candidature locative"


def create_request(sources, **options):
    defaults = {
        "title": "Dossier de location",
        "owner_name": "Camille Martin",
        "built_on": date(2027, 1, 11),
        "max_size_bytes": 50_000_000,
        "has_cover_page": False,
    }
    return BundleRequest(sources=tuple(sources), **defaults | options)


def bundle_files(*files, identity_indexes=(), **options):
    sources, contents = [], {}
    for index, content in enumerate(files):
        assets = derive_assets(content)
        document_id = f"document-{index}"
        contents[document_id] = assets.rendition or content
        sources.append(
            BundleSource(
                document_id,
                "Pièces",
                f"Titre {index}",
                assets.page_count,
                index in identity_indexes,
            )
        )
    return build_bundle(create_request(sources, **options), contents.get).content


def edit_pdf(content, edit):
    writer = PdfWriter(clone_from=BytesIO(content))
    edit(writer)
    return serialize_pdf(writer)


def create_noisy_image(size, mode="RGB", seed=0):
    """Grainy like a scan, so that it compresses badly."""
    noise = Image.frombytes("L", size, Random(seed).randbytes(size[0] * size[1]))
    return noise.filter(ImageFilter.BoxBlur(1)).convert(mode)


def create_scan_pdf(image_content, drawn_size=(288, 288)):
    """One image on an A4 page. At the default size, 1200 pixels are 300 dpi."""
    output = BytesIO()
    canvas = Canvas(output, pagesize=A4, invariant=True)
    canvas.drawImage(ImageReader(BytesIO(image_content)), 0, 0, *drawn_size)
    canvas.drawString(72, 760, "Texte reconnu")
    canvas.save()
    return output.getvalue()


def read_pdf(content):
    return PdfReader(BytesIO(content))


def extract_texts(content):
    with pdfium.PdfDocument(content) as document:
        return [" ".join(page.get_textpage().get_text_range().split()) for page in document]
