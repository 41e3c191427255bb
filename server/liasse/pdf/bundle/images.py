"""Finds the images of a bundle that can be reduced, and re-encodes them."""

import math
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from io import BytesIO

import pypdfium2 as pdfium
from PIL import Image
from pypdf import PageObject
from pypdf.generic import DictionaryObject, NameObject, NumberObject, PdfObject, StreamObject

from liasse.pdf.bundle.jpeg_reduction import REDUCIBLE_MODES, reduce_jpeg
from liasse.pdf.bundle.pages import (
    create_dictionary,
    create_image_page,
    create_stream,
    select_entries,
)
from liasse.pdf.bundle.raster import open_in_pdfium, render_pixels
from liasse.pdf.images.encoding import build_jpeg_xobject
from liasse.pdf.normalization.objects import get_dictionary, get_encoded_data

_MIN_REDUCIBLE_BYTES = 16_000
_SAMPLE_KEYS = ("/Width", "/Height", "/BitsPerComponent", "/ColorSpace", "/Decode")
_ENCODING_KEYS = ("/Filter", "/DecodeParms")

PixelSize = tuple[int, int]


@dataclass(frozen=True)
class Encoding:
    data: bytes
    entries: dict[str, PdfObject]


@dataclass(frozen=True)
class ReducibleImage:
    document_id: str
    stream: StreamObject
    original: Encoding
    size: PixelSize
    # The lowest resolution at which the image is drawn.
    dpi: float

    def encode_pixels(self, max_dpi: float, quality: int) -> Encoding:
        """Return the original encoding where re-encoding would not be smaller."""
        ratio = min(1, max_dpi / self.dpi)
        size = (math.ceil(self.size[0] * ratio), math.ceil(self.size[1] * ratio))
        if mode := self._find_plain_jpeg_mode():
            # The samples keep their meaning, so the colour space and /Decode still apply.
            size_entries = {"/Width": NumberObject(size[0]), "/Height": NumberObject(size[1])}
            data = reduce_jpeg(self.original.data, mode, size, quality)
            encoding = Encoding(data, self.original.entries | size_entries)
        else:
            jpeg = build_jpeg_xobject(self._render_samples(size), quality)
            entries = select_entries(jpeg, *_SAMPLE_KEYS, *_ENCODING_KEYS)
            encoding = Encoding(jpeg.get_data(), entries)
        return encoding if len(encoding.data) < len(self.original.data) else self.original

    def apply_encoding(self, encoding: Encoding) -> None:
        for key in (*_SAMPLE_KEYS, *_ENCODING_KEYS):
            self.stream.pop(key, None)
        self.stream.update(create_dictionary(encoding.entries))
        StreamObject.set_data(self.stream, encoding.data)

    def _find_plain_jpeg_mode(self) -> str | None:
        entries = create_dictionary(self.original.entries)
        if (
            entries.get("/Filter") not in ("/DCTDecode", ["/DCTDecode"])
            or "/ColorSpace" not in entries
            or "/ColorTransform" in get_dictionary(entries, "/DecodeParms")
        ):
            return None
        mode = Image.open(BytesIO(self.original.data), formats=["JPEG"]).mode
        return mode if mode in REDUCIBLE_MODES else None

    def _render_samples(self, size: PixelSize) -> Image.Image:
        """pdfium decodes every filter and colour space, and far faster than pypdf."""
        entries = {"/Subtype": NameObject("/Image"), **self.original.entries}
        return render_pixels(
            create_image_page(create_stream(self.original.data, entries), *size), 1
        )


def find_reducible_images(document_id: str, pages: Sequence[PageObject]) -> list[ReducibleImage]:
    streams: dict[int, StreamObject] = {}
    dpi_by_size: dict[PixelSize, float] = {}
    image_pages = []
    for page in pages:
        page_streams = list(filter(_is_reducible, _list_images(page, set())))
        streams.update((id(stream), stream) for stream in page_streams)
        if page_streams:
            image_pages.append(page)
    if not streams:
        return []
    for size, dpi in _measure_placements(image_pages):
        dpi_by_size[size] = min(dpi, dpi_by_size.get(size, math.inf))
    return [
        ReducibleImage(
            document_id,
            stream,
            Encoding(
                get_encoded_data(stream), select_entries(stream, *_SAMPLE_KEYS, *_ENCODING_KEYS)
            ),
            size,
            dpi_by_size[size],
        )
        for stream in streams.values()
        if (size := _get_pixel_size(stream)) in dpi_by_size
    ]


def _list_images(owner: DictionaryObject, visited_ids: set[int]) -> Iterator[StreamObject]:
    for reference in get_dictionary(get_dictionary(owner, "/Resources"), "/XObject").values():
        stream = reference.get_object()
        if not isinstance(stream, StreamObject) or id(stream) in visited_ids:
            continue
        visited_ids.add(id(stream))
        if stream.get("/Subtype") == "/Image":
            yield stream
        else:
            yield from _list_images(stream, visited_ids)


def _is_reducible(stream: StreamObject) -> bool:
    """Bilevel scans are smaller than a JPEG; colour-key and matte masks need exact samples."""
    return (
        len(get_encoded_data(stream)) >= _MIN_REDUCIBLE_BYTES
        and stream.get("/BitsPerComponent") != 1
        and not getattr(stream.get("/ImageMask"), "value", False)
        and not isinstance(stream.get("/Mask"), list)
        and "/Matte" not in get_dictionary(stream, "/SMask")
    )


def _measure_placements(pages: Sequence[PageObject]) -> list[tuple[PixelSize, float]]:
    placements = []
    with open_in_pdfium(pages) as document:
        for page_index, page in enumerate(document):
            for image in page.get_objects(filter=[pdfium.raw.FPDF_PAGEOBJ_IMAGE]):
                matrix, container = image.get_matrix(), image.container
                while container:
                    matrix, container = matrix.multiply(container.get_matrix()), container.container
                drawn_size = (math.hypot(matrix.a, matrix.b), math.hypot(matrix.c, matrix.d))
                if all(drawn_size):
                    size = image.get_px_size()
                    dpi = _compute_dpi(size, drawn_size) / float(pages[page_index].user_unit)
                    placements.append((size, dpi))
            page.close()
    return placements


def _compute_dpi(size: PixelSize, drawn_size: tuple[float, float]) -> float:
    return 72 * min(size[0] / drawn_size[0], size[1] / drawn_size[1])


def _get_pixel_size(stream: StreamObject) -> PixelSize:
    return int(str(stream["/Width"])), int(str(stream["/Height"]))
