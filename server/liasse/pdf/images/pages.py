"""Lays images out as A4 pages."""

from io import BytesIO

from PIL import Image
from pypdf import PageObject, PdfWriter
from pypdf.generic import DictionaryObject, NameObject, StreamObject

from liasse.pdf.images.decoding import IS_BILEVEL
from liasse.pdf.images.encoding import build_flate_xobject, build_jpeg_xobject
from liasse.pdf.media_types import MediaType
from liasse.pdf.normalization.content_streams import read_page_content
from liasse.pdf.normalization.geometry import read_geometry
from liasse.pdf.normalization.objects import get_dictionary, get_encoded_data, get_entry
from liasse.pdf.writing import add_object, build_stream

A4_SIZE = (595.276, 841.89)
MAX_DPI = 200
MAX_PAGE_PIXELS = (int(A4_SIZE[0] / 72 * MAX_DPI), int(A4_SIZE[1] / 72 * MAX_DPI))

# Four grey levels keep the edges of a scaled-down black-and-white scan smooth.
_BILEVEL_BIT_DEPTH = 2
_MAX_LOSSLESS_SIZE_RATIO = 1.5
_ALWAYS_LOSSLESS_SIZE_BYTES = 300_000
_PLAIN_IMAGE_KEYS = {
    "/Type",
    "/Subtype",
    "/Width",
    "/Height",
    "/ColorSpace",
    "/BitsPerComponent",
    "/Filter",
}


def build_page_xobject(image: Image.Image, media_type: MediaType) -> StreamObject:
    """Encode `image`, without loss for a screenshot or line art, where JPEG would blur text."""
    jpeg = build_jpeg_xobject(image)
    if media_type is not MediaType.PNG:
        return jpeg
    lossless = build_flate_xobject(image, _BILEVEL_BIT_DEPTH if image.info.get(IS_BILEVEL) else 8)
    max_size = max(_ALWAYS_LOSSLESS_SIZE_BYTES, len(jpeg.get_data()) * _MAX_LOSSLESS_SIZE_RATIO)
    return lossless if len(lossless.get_data()) <= max_size else jpeg


def add_image_page(
    writer: PdfWriter, xobject: StreamObject, page_size: tuple[float, float] | None = None
) -> PageObject:
    """Add a page with `xobject` centred and uncropped. The default is A4 in its orientation."""
    width, height = int(str(xobject["/Width"])), int(str(xobject["/Height"]))
    page_width, page_height = page_size or (A4_SIZE[::-1] if width > height else A4_SIZE)
    page = writer.add_blank_page(page_width, page_height)
    xobjects = DictionaryObject({NameObject("/Image"): add_object(writer, xobject)})
    page[NameObject("/Resources")] = DictionaryObject({NameObject("/XObject"): xobjects})
    contents = build_stream(_build_content((width, height), (page_width, page_height)))
    page[NameObject("/Contents")] = add_object(writer, contents)
    return page


def open_page_photo(page: PageObject) -> Image.Image | None:
    """Return the JPEG of a page that `add_image_page` laid out, or None for any other page."""
    xobject = get_entry(get_dictionary(get_dictionary(page, "/Resources"), "/XObject"), "/Image")
    geometry = read_geometry(page)
    if not (
        isinstance(xobject, StreamObject)
        and xobject.keys() == _PLAIN_IMAGE_KEYS
        and xobject.get("/Filter") == "/DCTDecode"
        and xobject.get("/ColorSpace") in ("/DeviceRGB", "/DeviceGray")
        and (geometry.rotation, *geometry.crop_box[:2]) == (0, 0, 0)
    ):
        return None
    size = int(str(xobject["/Width"])), int(str(xobject["/Height"]))
    if read_page_content(page).strip() != _build_content(size, geometry.displayed_size):
        return None
    return Image.open(BytesIO(get_encoded_data(xobject)), formats=["JPEG"])


def _build_content(image_size: tuple[int, int], page_size: tuple[float, float]) -> bytes:
    (width, height), (page_width, page_height) = image_size, page_size
    scale = min(page_width / width, page_height / height)
    left, bottom = (page_width - width * scale) / 2, (page_height - height * scale) / 2
    matrix = f"{width * scale:.3f} 0 0 {height * scale:.3f} {left:.3f} {bottom:.3f}"
    return f"q {matrix} cm /Image Do Q".encode()
