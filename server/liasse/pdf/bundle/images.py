"""Finds the images of a bundle that can be reduced, and re-encodes them."""

import math
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from io import BytesIO
from typing import cast

import pypdfium2 as pdfium
from PIL import Image
from pypdf import PageObject, PdfWriter
from pypdf.generic import DictionaryObject, NameObject, NumberObject, PdfObject, StreamObject

from liasse.pdf.bundle.jpeg_reduction import REDUCIBLE_MODES, reduce_jpeg
from liasse.pdf.bundle.pages import (
    create_dictionary,
    create_image_page,
    create_stream,
    select_entries,
)
from liasse.pdf.bundle.raster import open_in_pdfium, render_pixels
from liasse.pdf.bundle.request import BundleSource
from liasse.pdf.images.encoding import build_jpeg_xobject
from liasse.pdf.normalization.objects import get_dictionary, get_encoded_data, get_number

_MIN_REDUCIBLE_BYTES = 16_000
_SAMPLE_KEYS = ("/Width", "/Height", "/BitsPerComponent", "/ColorSpace", "/Decode")
_ENCODING_KEYS = ("/Filter", "/DecodeParms")
# Measured peaks of a re-encoding: through FFmpeg, and through pdfium and Pillow.
_JPEG_BYTES_PER_PIXEL = 4.4
_RENDERED_BYTES_PER_PIXEL = 12

PixelSize = tuple[int, int]


@dataclass(frozen=True)
class Encoding:
    data: bytes
    entries: dict[str, PdfObject]


@dataclass(eq=False)
class ReducibleImage:
    """An image of the bundle. Its data can be released, and read again from its source."""

    source: BundleSource
    source_object_id: tuple[int, int]
    stream: StreamObject
    pixel_size: PixelSize
    original_entries: dict[str, PdfObject]
    original_size_bytes: int
    # The lowest resolution at which the image is drawn, or None if it is never drawn.
    dpi: float | None = None

    @property
    def is_released(self) -> bool:
        return not get_encoded_data(self.stream)

    @property
    def size_bytes(self) -> int:
        return len(get_encoded_data(self.stream)) or self.original_size_bytes

    @property
    def encoding_memory_bytes(self) -> int:
        per_pixel = _JPEG_BYTES_PER_PIXEL if self._is_plain_jpeg() else _RENDERED_BYTES_PER_PIXEL
        return int(math.prod(self.pixel_size) * per_pixel) + 2 * self.original_size_bytes

    def encode_pixels(self, original_data: bytes, max_dpi: float, quality: int) -> Encoding:
        """Return the original encoding where re-encoding would not be smaller."""
        original = Encoding(original_data, self.original_entries)
        if self.dpi is None:
            return original
        ratio = min(1, max_dpi / self.dpi)
        size = (math.ceil(self.pixel_size[0] * ratio), math.ceil(self.pixel_size[1] * ratio))
        mode = self._is_plain_jpeg() and Image.open(BytesIO(original_data), formats=["JPEG"]).mode
        if mode and mode in REDUCIBLE_MODES:
            # The samples keep their meaning, so the colour space and /Decode still apply.
            size_entries = {"/Width": NumberObject(size[0]), "/Height": NumberObject(size[1])}
            data = reduce_jpeg(original_data, mode, size, quality)
            encoding = Encoding(data, original.entries | size_entries)
        else:
            jpeg = build_jpeg_xobject(_render_samples(original, size), quality)
            entries = select_entries(jpeg, *_SAMPLE_KEYS, *_ENCODING_KEYS)
            encoding = Encoding(jpeg.get_data(), entries)
        return encoding if len(encoding.data) < len(original_data) else original

    def apply_encoding(self, encoding: Encoding) -> None:
        for key in (*_SAMPLE_KEYS, *_ENCODING_KEYS):
            self.stream.pop(key, None)
        self.stream.update(create_dictionary(encoding.entries))
        StreamObject.set_data(self.stream, encoding.data)

    def release_data(self) -> None:
        StreamObject.set_data(self.stream, b"")

    def _is_plain_jpeg(self) -> bool:
        entries = create_dictionary(self.original_entries)
        return (
            entries.get("/Filter") in ("/DCTDecode", ["/DCTDecode"])
            and "/ColorSpace" in entries
            and "/ColorTransform" not in get_dictionary(entries, "/DecodeParms")
        )


def find_reducible_images(
    source: BundleSource, pages: Sequence[PageObject], writer: PdfWriter
) -> list[ReducibleImage]:
    """`pages` are read from `source`, and already copied into `writer`."""
    images = []
    visited_ids: set[int] = set()
    for page in pages:
        for original in filter(_is_reducible, _list_images(page, visited_ids)):
            if not (reference := getattr(original, "indirect_reference", None)):
                continue
            # Cloning an object again returns its earlier copy.
            stream = cast(StreamObject, reference.clone(writer).get_object())
            image = ReducibleImage(
                source,
                (reference.idnum, reference.generation),
                stream,
                _get_pixel_size(stream),
                select_entries(stream, *_SAMPLE_KEYS, *_ENCODING_KEYS),
                len(get_encoded_data(stream)),
            )
            images.append(image)
    return images


def measure_resolutions(images: Sequence[ReducibleImage], pages: Sequence[PageObject]) -> None:
    """Set the `dpi` of `images`, which `pages` draw. This needs none of their data."""
    dpi_by_size: dict[PixelSize, float] = {}
    for size, dpi in _measure_placements([p for p in pages if any(_list_images(p, set()))]):
        dpi_by_size[size] = min(dpi, dpi_by_size.get(size, math.inf))
    for image in images:
        image.dpi = dpi_by_size.get(image.pixel_size)


def _render_samples(image: Encoding, size: PixelSize) -> Image.Image:
    """pdfium decodes every filter and colour space, and far faster than pypdf."""
    entries = {"/Subtype": NameObject("/Image"), **image.entries}
    return render_pixels(create_image_page(create_stream(image.data, entries), *size), 1)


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
    return int(get_number(stream, "/Width")), int(get_number(stream, "/Height"))
