"""Prepares a photo for a share's recipient, who must not learn where it was taken."""

from io import BytesIO

from liasse.pdf.errors import reject_parser_errors
from liasse.pdf.images.decoding import decode_image
from liasse.pdf.images.source import open_image, strip_metadata
from liasse.pdf.media_types import MediaType, detect_media_type

_JPEG_QUALITY = 92


def remove_image_metadata(content: bytes) -> tuple[bytes, MediaType]:
    """Return the primary frame upright and at full resolution. HEIC becomes JPEG."""
    media_type = detect_media_type(content)
    if media_type is MediaType.PDF:
        raise ValueError(f"content has media_type={media_type}, expected an image")
    output = BytesIO()
    if media_type is MediaType.HEIC:
        decode_image(content, media_type).save(output, "JPEG", quality=_JPEG_QUALITY)
        return output.getvalue(), MediaType.JPEG

    with reject_parser_errors(media_type.name):
        image, transposition = open_image(content, media_type)
        if transposition is None:
            return strip_metadata(content, media_type), media_type
        icc_profile = image.info.get("icc_profile")
        upright = image.transpose(transposition)
        upright.save(output, media_type.name, quality=_JPEG_QUALITY, icc_profile=icc_profile)
        # Pillow carries a JPEG's comment over.
        return strip_metadata(output.getvalue(), media_type), media_type
