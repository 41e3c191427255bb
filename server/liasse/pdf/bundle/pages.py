"""Builds the page dictionaries of a bundle from source pages and images."""

from collections.abc import Mapping, Sequence

from pypdf import PageObject
from pypdf.generic import (
    ArrayObject,
    DictionaryObject,
    FloatObject,
    NameObject,
    PdfObject,
    RectangleObject,
    StreamObject,
)

from liasse.pdf.normalization.geometry import read_geometry
from liasse.pdf.writing import create_writer, serialize_pdf

# Only these keys draw a page. The others hold annotations, actions, thumbnails and metadata.
_DRAWING_KEYS = ("/Contents", "/Resources", "/Group", "/UserUnit")


def create_dictionary(entries: Mapping[str, PdfObject]) -> DictionaryObject:
    return DictionaryObject({NameObject(key): value for key, value in entries.items()})


def create_stream(data: bytes, entries: Mapping[str, PdfObject]) -> StreamObject:
    """`data` is already encoded with the /Filter of `entries`, if any."""
    stream = StreamObject()
    stream.set_data(data)
    stream.update(create_dictionary(entries))
    return stream


def select_entries(source: DictionaryObject, *keys: str) -> dict[str, PdfObject]:
    return {key: source.raw_get(key) for key in keys if key in source}


def copy_drawing(source: PageObject) -> PageObject:
    geometry = read_geometry(source)
    page = _create_page(source.mediabox)
    page.update(create_dictionary(select_entries(source, *_DRAWING_KEYS)))
    page.cropbox = RectangleObject(geometry.crop_box)
    page.rotation = geometry.rotation
    return page


def create_image_page(image: PdfObject, width: float, height: float) -> PageObject:
    page = _create_page(RectangleObject((0, 0, width, height)))
    page[NameObject("/Resources")] = create_dictionary(
        {"/XObject": create_dictionary({"/Image": image})}
    )
    page[NameObject("/Contents")] = create_stream(
        f"{width:f} 0 0 {height:f} 0 0 cm /Image Do".encode(), {}
    )
    return page


def serialize_pages(pages: Sequence[PageObject]) -> bytes:
    writer = create_writer()
    for page in pages:
        writer.add_page(page)
    return serialize_pdf(writer)


def _create_page(media_box: ArrayObject) -> PageObject:
    page = PageObject()
    page[NameObject("/Type")] = NameObject("/Page")
    page[NameObject("/MediaBox")] = ArrayObject(FloatObject(value) for value in media_box)
    page[NameObject("/Resources")] = DictionaryObject()
    return page
