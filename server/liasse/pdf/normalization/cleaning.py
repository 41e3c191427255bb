"""Removes metadata from the objects that a page uses, and repairs their streams."""

import zlib
from contextlib import suppress

from pypdf.generic import ArrayObject, DictionaryObject, NameObject, NullObject, StreamObject

from liasse.pdf.images.jpeg_segments import strip_jpeg_metadata
from liasse.pdf.media_types import JPEG_SIGNATURE
from liasse.pdf.normalization.objects import (
    erase_xobject,
    get_encoded_data,
    get_entry,
    get_list,
    set_encoded_data,
)

# XMP, editors' private data, associated files, and paths or copies of an image's source.
_METADATA_KEYS = (
    "/Metadata",
    "/PieceInfo",
    "/CreatorInfo",
    "/AF",
    "/OPI",
    "/Alternates",
    "/PTEX.InfoDict",
    "/PTEX.FileName",
)
# Objects through which a page's resources would bring the rest of the document along.
_DOCUMENT_LEVEL_TYPES = ("/Catalog", "/Pages", "/Page", "/Annot", "/Sig", "/Filespec")
_JPEG_END_MARKER = b"\xff\xd9"
_JPEG_2000_SIGNATURE = b"\0\0\0\x0cjP  "
_JPEG_2000_METADATA_BOXES = (b"uuid", b"xml ")
_INFLATE_CHUNK_SIZE = 16_384


def clean_object(dictionary: DictionaryObject) -> bool:
    """Clean `dictionary` in place, and return whether it changed."""
    if get_entry(dictionary, "/Type") in _DOCUMENT_LEVEL_TYPES:
        removed_keys = list(dictionary)
    else:
        removed_keys = [key for key in _METADATA_KEYS if key in dictionary]
    for key in removed_keys:
        del dictionary[key]
    is_stream_changed = isinstance(dictionary, StreamObject) and _clean_stream(dictionary)
    return is_stream_changed or bool(removed_keys)


def _clean_stream(stream: StreamObject) -> bool:
    filters = get_list(stream, "/Filter")
    if not filters:
        return False
    is_repaired = _complete_filter_parameters(stream, len(filters))
    is_repaired |= filters[0] == "/FlateDecode" and _repair_flate_data(stream)
    if filters[-1] not in ("/DCTDecode", "/JPXDecode"):
        return is_repaired
    image = stream.get_data().rstrip(b"\r\n")
    is_jpeg = filters[-1] == "/DCTDecode"
    if is_jpeg and JPEG_SIGNATURE not in image:
        # Viewers draw nothing for it, and validators refuse the file.
        erase_xobject(stream)
        return True
    stripped = _clean_jpeg(image) if is_jpeg else _strip_jpeg_2000_metadata(image)
    if stripped != image:
        set_encoded_data(stream, stripped, str(filters[-1]) if len(filters) > 1 else None)
    return is_repaired or stripped != image


def _complete_filter_parameters(stream: StreamObject, filter_count: int) -> bool:
    """pypdf silently skips the filters that a short /DecodeParms array leaves out."""
    parameters = get_entry(stream, "/DecodeParms")
    if not isinstance(parameters, ArrayObject) or len(parameters) >= filter_count:
        return False
    padding = [NullObject()] * (filter_count - len(parameters))
    stream[NameObject("/DecodeParms")] = ArrayObject([*parameters, *padding])
    return True


def _clean_jpeg(image: bytes) -> bytes:
    jpeg = strip_jpeg_metadata(image[image.index(JPEG_SIGNATURE) :])
    return jpeg.removesuffix(_JPEG_END_MARKER) + _JPEG_END_MARKER


def _strip_jpeg_2000_metadata(image: bytes) -> bytes:
    if not image.startswith(_JPEG_2000_SIGNATURE):
        return image
    boxes: list[bytes] = []
    offset = 0
    while offset < len(image):
        size = int.from_bytes(image[offset : offset + 4])
        # Sizes 0 and 1 mark a box that runs to the end or is very large: the codestream.
        end = offset + size if size >= 8 else len(image)
        if image[offset + 4 : offset + 8] not in _JPEG_2000_METADATA_BOXES:
            boxes.append(image[offset:end])
        offset = end
    return b"".join(boxes)


def _repair_flate_data(stream: StreamObject) -> bool:
    """Replace a damaged Flate stream with its readable part, which is what viewers show."""
    encoded = get_encoded_data(stream)
    if _is_valid_flate_data(encoded):
        return False
    # Without its 2-byte header, the data is inflated with no checksum verification.
    decompressor, compressor = zlib.decompressobj(-zlib.MAX_WBITS), zlib.compressobj()
    parts: list[bytes] = []
    with suppress(zlib.error):
        # A failing call discards its output, so small steps recover the most.
        for offset in range(2, len(encoded), 16):
            parts.append(
                compressor.compress(decompressor.decompress(encoded[offset : offset + 16]))
            )
    set_encoded_data(stream, b"".join(parts) + compressor.flush())
    return True


def _is_valid_flate_data(encoded: bytes) -> bool:
    decompressor = zlib.decompressobj()
    try:
        for offset in range(0, len(encoded), _INFLATE_CHUNK_SIZE):
            decompressor.decompress(encoded[offset : offset + _INFLATE_CHUNK_SIZE])
    except zlib.error:
        return False
    return decompressor.eof
