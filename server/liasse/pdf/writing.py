"""Small helpers over pypdf's writer."""

from io import BytesIO

from pypdf import PdfWriter
from pypdf.generic import DecodedStreamObject, IndirectObject, PdfObject


def create_writer() -> PdfWriter:
    writer = PdfWriter()
    writer.pdf_header = "%PDF-1.7"
    writer.metadata = None
    return writer


def add_object(writer: PdfWriter, pdf_object: PdfObject) -> IndirectObject:
    # Streams must be indirect objects, and pypdf has no public method that registers one.
    return writer._add_object(pdf_object)


def build_stream(content: bytes) -> DecodedStreamObject:
    stream = DecodedStreamObject()
    stream.set_data(content)
    return stream


def serialize_pdf(writer: PdfWriter) -> bytes:
    output = BytesIO()
    writer.write(output)
    return output.getvalue()
