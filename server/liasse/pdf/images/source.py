"""Opens a JPEG or PNG without decoding it."""

from io import BytesIO

from PIL import ExifTags, Image, ImageFile, JpegImagePlugin, PngImagePlugin

from liasse.pdf.errors import FileRejectedError, RejectionReason
from liasse.pdf.images.jpeg_segments import is_lossless_jpeg, strip_jpeg_metadata
from liasse.pdf.images.png_chunks import read_png_payload, strip_png_metadata
from liasse.pdf.limits import MAX_PIXEL_COUNT, check_pixel_count
from liasse.pdf.media_types import MediaType

# Pillow's own limit is below what phones produce.
Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT

_TRANSPOSITIONS: dict[object, Image.Transpose] = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def strip_metadata(content: bytes, media_type: MediaType) -> bytes:
    if media_type is MediaType.JPEG:
        return strip_jpeg_metadata(content)
    return strip_png_metadata(content)


def open_image(
    content: bytes, media_type: MediaType
) -> tuple[ImageFile.ImageFile, Image.Transpose | None]:
    """Return the primary frame and the transposition that makes it upright."""
    image: ImageFile.ImageFile
    if media_type is MediaType.JPEG:
        # Phones cannot show this variant, and Pillow's draft mode corrupts memory on it.
        if is_lossless_jpeg(content):
            raise FileRejectedError(RejectionReason.FILE_TYPE_UNSUPPORTED, "JPEG is lossless")
        image = JpegImagePlugin.JpegImageFile(BytesIO(content))
        exif = image.info.get("exif", b"")
    else:
        # Pillow refuses a PNG with damaged or very large metadata, which viewers open.
        image = PngImagePlugin.PngImageFile(BytesIO(strip_png_metadata(content)))
        exif = read_png_payload(content, b"eXIf")
    check_pixel_count(*image.size)
    return image, _TRANSPOSITIONS.get(_read_orientation(exif))


def _read_orientation(exif_content: bytes) -> object:
    exif = Image.Exif()
    try:
        exif.load(exif_content)
        return exif.get(ExifTags.Base.Orientation)
    except Exception:
        # Damaged EXIF raises many exception types, and does not stop viewers.
        return None
