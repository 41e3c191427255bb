"""Builds the page dictionaries of a bundle from source pages and images."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Self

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

# Only these keys draw a page. The others hold annotations, actions, thumbnails and metadata.
_DRAWING_KEYS = ("/Contents", "/Resources", "/Group", "/UserUnit")


@dataclass(frozen=True)
class PageGeometry:
    """The visible area of a page, in user space, and its clockwise display rotation."""

    left: float
    bottom: float
    right: float
    top: float
    rotation: int

    @classmethod
    def from_page(cls, page: PageObject) -> Self:
        media, crop = _sort_corners(page.mediabox), _sort_corners(page.cropbox)
        left, bottom = max(media[0], crop[0]), max(media[1], crop[1])
        right, top = min(media[2], crop[2]), min(media[3], crop[3])
        corners = (left, bottom, right, top) if left < right and bottom < top else media
        return cls(*corners, rotation=int(page.rotation) // 90 % 4 * 90)

    @property
    def box(self) -> RectangleObject:
        return RectangleObject((self.left, self.bottom, self.right, self.top))

    @property
    def displayed_size(self) -> tuple[float, float]:
        width, height = self.right - self.left, self.top - self.bottom
        return (height, width) if self.rotation % 180 else (width, height)


def create_dictionary(entries: Mapping[str, PdfObject]) -> DictionaryObject:
    return DictionaryObject({NameObject(key): value for key, value in entries.items()})


def create_stream(data: bytes, entries: Mapping[str, PdfObject]) -> StreamObject:
    """`data` is already encoded with the /Filter of `entries`, if any."""
    stream = StreamObject()
    stream.set_data(data)
    stream.update(create_dictionary(entries))
    return stream


def get_encoded_data(stream: StreamObject) -> bytes:
    # The subclass for filtered streams overrides get_data to decode.
    return StreamObject.get_data(stream)


def get_dictionary(parent: DictionaryObject, key: str) -> DictionaryObject:
    """Return an empty dictionary where the entry is absent, null or a dangling reference."""
    value = parent[key] if key in parent else None  # noqa: SIM401 (get leaves references unresolved)
    return value if isinstance(value, DictionaryObject) else DictionaryObject()


def select_entries(source: DictionaryObject, *keys: str) -> dict[str, PdfObject]:
    return {key: source.raw_get(key) for key in keys if key in source}


def copy_drawing(source: PageObject) -> PageObject:
    geometry = PageGeometry.from_page(source)
    page = _create_page(source.mediabox)
    page.update(create_dictionary(select_entries(source, *_DRAWING_KEYS)))
    page.cropbox = geometry.box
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


def _create_page(media_box: ArrayObject) -> PageObject:
    page = PageObject()
    page[NameObject("/Type")] = NameObject("/Page")
    page[NameObject("/MediaBox")] = ArrayObject(FloatObject(value) for value in media_box)
    page[NameObject("/Resources")] = DictionaryObject()
    return page


def _sort_corners(box: RectangleObject) -> tuple[float, float, float, float]:
    left, right = sorted((float(box.left), float(box.right)))
    bottom, top = sorted((float(box.bottom), float(box.top)))
    return left, bottom, right, top
