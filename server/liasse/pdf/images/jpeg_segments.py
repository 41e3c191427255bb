"""Segment-level reading of a JPEG (ITU-T T.81, annex B)."""

import re
from collections.abc import Iterator

# A marker other than a stuffed byte, a restart marker or padding, which all belong to a scan.
_MARKER = re.compile(rb"\xff[\xc0-\xcf\xd8-\xfe]")
_START_OF_IMAGE, _END_OF_IMAGE, _START_OF_SCAN = 0xD8, 0xD9, 0xDA
_APP0, _APP2, _APP14 = 0xE0, 0xE2, 0xEE
_LOSSLESS_FRAME_MARKERS = (0xC3, 0xC7, 0xCB, 0xCF)
_JFIF_HEADER_SIZE = 16
# The application segments that affect colours.
_RETAINED_PREFIXES = {_APP0: b"JFIF\0", _APP2: b"ICC_PROFILE\0", _APP14: b"Adobe"}


def strip_jpeg_metadata(content: bytes) -> bytes:
    """Return the first frame without EXIF, XMP, IPTC, comments, previews or trailing data."""
    return b"".join(_filter_segment(*segment) for segment in _iterate_segments(content))


def is_lossless_jpeg(content: bytes) -> bool:
    return any(marker in _LOSSLESS_FRAME_MARKERS for marker, _ in _iterate_segments(content))


def _iterate_segments(content: bytes) -> Iterator[tuple[int, bytes]]:
    """Yield the marker and bytes of the first frame's segments. A scan includes its data."""
    match = _MARKER.search(content)
    while match:
        start, end = match.span()
        marker = content[start + 1]
        if marker not in (_START_OF_IMAGE, _END_OF_IMAGE):
            end += int.from_bytes(content[end : end + 2])
        match = None if marker == _END_OF_IMAGE else _MARKER.search(content, end)
        if marker == _START_OF_SCAN:
            end = match.start() if match else len(content)
        yield marker, content[start:end]


def _filter_segment(marker: int, segment: bytes) -> bytes:
    if marker < _APP0:
        return segment
    if marker not in _RETAINED_PREFIXES or not segment.startswith(_RETAINED_PREFIXES[marker], 4):
        return b""
    if marker == _APP0 and len(segment) > _JFIF_HEADER_SIZE + 2:
        # Declares a thumbnail of 0x0 pixels in place of the embedded one.
        return b"\xff\xe0\x00\x10" + segment[4:_JFIF_HEADER_SIZE] + b"\0\0"
    return segment
