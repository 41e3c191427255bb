"""A page's boxes and rotation, as viewers interpret them."""

from dataclasses import dataclass

from pypdf.generic import DictionaryObject

from liasse.pdf.normalization.objects import Rectangle, get_number, get_numbers, get_rectangle

# What viewers assume for a page without a usable /MediaBox.
_US_LETTER: Rectangle = (0, 0, 612, 792)


@dataclass(frozen=True)
class PageGeometry:
    media_box: Rectangle
    crop_box: Rectangle
    rotation: int

    @property
    def displayed_size(self) -> tuple[float, float]:
        left, bottom, right, top = self.crop_box
        width, height = right - left, top - bottom
        return (height, width) if self.rotation % 180 else (width, height)


def read_geometry(page: DictionaryObject) -> PageGeometry:
    media_box = get_rectangle(page, "/MediaBox") or _US_LETTER
    crop_box = get_rectangle(page, "/CropBox") or media_box
    left, bottom = max(media_box[0], crop_box[0]), max(media_box[1], crop_box[1])
    right, top = min(media_box[2], crop_box[2]), min(media_box[3], crop_box[3])
    crop_box = (left, bottom, right, top) if left < right and bottom < top else media_box
    return PageGeometry(media_box, crop_box, int(get_number(page, "/Rotate") / 90) % 4 * 90)


def has_normal_geometry(page: DictionaryObject) -> bool:
    """Return whether the page's entries can be used without interpretation."""
    geometry = read_geometry(page)
    return (
        tuple(get_numbers(page, "/MediaBox")) == geometry.media_box
        and ("/CropBox" not in page or tuple(get_numbers(page, "/CropBox")) == geometry.crop_box)
        and get_number(page, "/Rotate") % 90 == 0
    )
