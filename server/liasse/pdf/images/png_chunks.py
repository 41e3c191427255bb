"""Chunk-level reading of a PNG (ISO/IEC 15948)."""

import zlib
from collections.abc import Iterator

from liasse.pdf.errors import build_unreadable_error
from liasse.pdf.media_types import PNG_SIGNATURE

_CRITICAL_TYPES = {b"IHDR", b"PLTE", b"IDAT", b"IEND"}
_APPEARANCE_TYPES = {b"tRNS", b"iCCP", b"sRGB", b"gAMA", b"cHRM", b"cICP", b"sBIT", b"pHYs"}


def iterate_png_chunks(content: bytes) -> Iterator[tuple[bytes, memoryview]]:
    """Yield each chunk's type and bytes, from its length to its CRC, up to IEND.

    Like viewers, this skips an ancillary chunk with a wrong CRC.
    """
    view = memoryview(content)
    offset, chunk_type = len(PNG_SIGNATURE), b""
    while chunk_type != b"IEND":
        end = offset + 12 + int.from_bytes(view[offset : offset + 4])
        if end > len(content):
            raise build_unreadable_error(f"PNG is truncated in the chunk at {offset=}")
        chunk = view[offset:end]
        chunk_type = bytes(chunk[4:8])
        if zlib.crc32(chunk[4:-4]) == int.from_bytes(chunk[-4:]):
            yield chunk_type, chunk
        elif chunk_type in _CRITICAL_TYPES:
            raise build_unreadable_error(f"PNG has a wrong CRC in the chunk at {offset=}")
        offset = end


def read_png_payload(content: bytes, chunk_type: bytes) -> bytes:
    """Return the concatenated payloads of the chunks of `chunk_type`."""
    chunks = iterate_png_chunks(content)
    return b"".join(chunk[8:-4] for found_type, chunk in chunks if found_type == chunk_type)


def strip_png_metadata(content: bytes) -> bytes:
    """Return the default frame without EXIF, text, animation frames or trailing data."""
    retained_types = _CRITICAL_TYPES | _APPEARANCE_TYPES
    chunks = [chunk for found, chunk in iterate_png_chunks(content) if found in retained_types]
    return b"".join([PNG_SIGNATURE, *chunks])
