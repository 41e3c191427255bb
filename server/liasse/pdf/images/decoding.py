"""Decodes a JPEG, PNG or HEIC into upright, opaque sRGB or grey pixels."""

from math import ceil

from PIL import Image

from liasse.pdf.errors import reject_parser_errors
from liasse.pdf.heic.container import read_heic_image
from liasse.pdf.images.color import convert_to_8_bit, convert_to_srgb
from liasse.pdf.images.source import open_image
from liasse.pdf.media_types import MediaType

# Key of `Image.info`: the source had only black and white pixels.
IS_BILEVEL = "is_bilevel"
# Decoders halve an image almost for free. Accepting slightly less than `max_size` lets a
# 12-megapixel photo skip resampling, which takes longer than decoding.
_MIN_DECODED_SCALE = 0.9


def decode_image(
    content: bytes, media_type: MediaType, max_size: tuple[int, int] | None = None
) -> Image.Image:
    """Return the primary frame in mode RGB or L, with no metadata.

    `max_size` bounds the short side and the long side, in that order.
    """
    with reject_parser_errors(media_type.name):
        image: Image.Image
        if media_type is MediaType.HEIC:
            # Importing PyAV loads FFmpeg, which only HEIC needs.
            from liasse.pdf.heic.decoding import decode_heic

            heic = read_heic_image(content)
            min_width, _ = _get_min_decoded_size(heic.displayed_size, max_size)
            image, transposition = decode_heic(heic, heic.displayed_size[0] / min_width), None
        else:
            image, transposition = open_image(content, media_type)
            image.draft(None, _get_min_decoded_size(image.size, max_size))
        image.load()
        icc_profile = image.info.get("icc_profile")
        image = convert_to_8_bit(image)
        is_bilevel = image.mode == "L" and not any(image.histogram()[1:255])
        size = _fit_size(image.size, max_size)
        if image.size != size:
            image = image.resize(size, Image.Resampling.LANCZOS, reducing_gap=2)
        image = convert_to_srgb(image, icc_profile)
        if transposition is not None:
            image = image.transpose(transposition)
        image.info = {IS_BILEVEL: is_bilevel}
        return image


def _get_min_decoded_size(
    size: tuple[int, int], max_size: tuple[int, int] | None
) -> tuple[int, int]:
    width, height = _fit_size(size, max_size)
    return ceil(width * _MIN_DECODED_SCALE), ceil(height * _MIN_DECODED_SCALE)


def _fit_size(size: tuple[int, int], max_size: tuple[int, int] | None) -> tuple[int, int]:
    if max_size is None:
        return size
    scale = min(1, max_size[0] / min(size), max_size[1] / max(size))
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))
