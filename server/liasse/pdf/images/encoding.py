"""Encodes RGB or grey pixels as PDF image XObjects."""

from io import BytesIO

from PIL import Image
from pypdf.generic import DictionaryObject, NameObject, NumberObject, StreamObject

from liasse.pdf.images.png_chunks import read_png_payload

JPEG_QUALITY = 82
_PNG_PREDICTOR = 15


def encode_jpeg(
    image: Image.Image, quality: int = JPEG_QUALITY, *, is_optimized: bool = True
) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=is_optimized)
    return output.getvalue()


def build_jpeg_xobject(
    image: Image.Image, quality: int = JPEG_QUALITY, *, is_optimized: bool = True
) -> StreamObject:
    encoded = encode_jpeg(image, quality, is_optimized=is_optimized)
    return _build_xobject(image, encoded, "/DCTDecode", 8)


def build_flate_xobject(image: Image.Image, bit_depth: int = 8) -> StreamObject:
    """A `bit_depth` under 8 applies to mode L, and rounds it to evenly spaced levels."""
    output = BytesIO()
    if bit_depth == 8:
        image.save(output, "PNG", compress_level=3)
    else:
        max_level = 2**bit_depth - 1
        levels = image.point(lambda value: round(value * max_level / 255))
        # Pillow packs several pixels in a byte only for palette images.
        levels.putpalette(bytes(3 * 2**bit_depth))
        levels.save(output, "PNG", bits=bit_depth)
    # PNG's image data is a valid Flate stream with a predictor.
    image_data = read_png_payload(output.getvalue(), b"IDAT")
    xobject = _build_xobject(image, image_data, "/FlateDecode", bit_depth)
    xobject[NameObject("/DecodeParms")] = DictionaryObject(
        {
            NameObject("/Predictor"): NumberObject(_PNG_PREDICTOR),
            NameObject("/Colors"): NumberObject(len(image.getbands())),
            NameObject("/BitsPerComponent"): NumberObject(bit_depth),
            NameObject("/Columns"): NumberObject(image.width),
        }
    )
    return xobject


def _build_xobject(
    image: Image.Image, encoded: bytes, filter_name: str, bit_depth: int
) -> StreamObject:
    xobject = StreamObject()
    xobject.set_data(encoded)
    color_space = "/DeviceGray" if image.mode == "L" else "/DeviceRGB"
    xobject.update(
        {
            NameObject("/Type"): NameObject("/XObject"),
            NameObject("/Subtype"): NameObject("/Image"),
            NameObject("/Width"): NumberObject(image.width),
            NameObject("/Height"): NumberObject(image.height),
            NameObject("/ColorSpace"): NameObject(color_space),
            NameObject("/BitsPerComponent"): NumberObject(bit_depth),
            NameObject("/Filter"): NameObject(filter_name),
        }
    )
    return xobject
