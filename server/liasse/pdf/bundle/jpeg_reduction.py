"""Scales a JPEG down without a conversion to RGB, which would triple the memory it takes."""

import math
from fractions import Fraction
from typing import cast

import av
from av.codec.context import Flags
from av.video.reformatter import ColorRange
from PIL import Image

from liasse.pdf.images.encoding import encode_jpeg

_PIXEL_FORMAT_BY_MODE = {"RGB": "yuvj420p", "L": "gray"}
REDUCIBLE_MODES = tuple(_PIXEL_FORMAT_BY_MODE)


def reduce_jpeg(content: bytes, mode: str, size: tuple[int, int], quality: int) -> bytes:
    """`mode` is Pillow's mode of `content`, and of the result."""
    frame = _decode_frame(content).reformat(
        *size,
        format=_PIXEL_FORMAT_BY_MODE[mode],
        dst_color_range=ColorRange.JPEG,
        interpolation="AREA",
        threads=1,
    )
    if mode == "RGB":
        return _encode_color_frame(frame, quality)
    # FFmpeg writes no grey JPEG. Pillow takes any buffer, and maps this mode without a copy.
    plane = frame.planes[0]
    image = Image.frombuffer("L", size, cast(bytes, plane), "raw", "L", plane.line_size, 1)
    return encode_jpeg(image, quality)


def _decode_frame(content: bytes) -> av.VideoFrame:
    """The decoder ends here, as it would keep the full-size frame in memory."""
    decoder = av.CodecContext.create("mjpeg", "r")
    decoder.thread_count = 1
    return decoder.decode(av.Packet(content))[0]


def _encode_color_frame(frame: av.VideoFrame, quality: int) -> bytes:
    encoder = av.CodecContext.create("mjpeg", "w")
    encoder.width, encoder.height, encoder.pix_fmt = frame.width, frame.height, frame.format.name
    encoder.time_base = Fraction(1)
    encoder.thread_count = 1
    # Leaves FFmpeg's version out of the file.
    encoder.flags |= Flags.bitexact
    # Gives about the size of libjpeg's `quality`, from 45 to 85.
    encoder.qmin = encoder.qmax = math.ceil((100 - quality) / 10)
    (packet,) = encoder.encode(frame) + encoder.encode(None)
    return bytes(packet)
