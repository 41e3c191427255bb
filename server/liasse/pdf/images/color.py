"""Conversion of any decoded image to opaque 8-bit sRGB or grey."""

from functools import lru_cache
from io import BytesIO

from PIL import Image, ImageCms


def convert_to_8_bit(image: Image.Image) -> Image.Image:
    """Return `image` in mode L, RGB or CMYK, with its transparency composited on white."""
    if image.mode == "I;16":
        return _convert_16_bit_grey(image)
    if image.mode == "CMYK":
        return image
    mode = "L" if _is_grey(image) else "RGB"
    if not image.has_transparency_data:
        return image if image.mode == mode else image.convert(mode)
    if image.mode not in ("LA", "RGBA"):
        image = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(image, mask=image)
    return background if mode == "RGB" else background.convert(mode)


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if image.mode == "L":
        return image
    transform = _build_transform(icc_profile, image.mode) if icc_profile else None
    if transform:
        return transform.apply(image)
    return image if image.mode == "RGB" else image.convert("RGB")


def _is_grey(image: Image.Image) -> bool:
    if image.mode == "P":
        palette = image.getpalette() or []
        return palette[0::3] == palette[1::3] == palette[2::3]
    return image.mode in ("1", "L", "LA")


def _convert_16_bit_grey(image: Image.Image) -> Image.Image:
    # Pillow's own conversion clips at 255 instead of scaling.
    grey = Image.frombytes("L", image.size, image.tobytes(), "raw", "L;16")
    if "transparency" in image.info:
        levels = [255 * (level == image.info["transparency"]) for level in range(2**16)]
        grey.paste(255, mask=image.convert("I").point(levels, "L"))
    return grey


@lru_cache(maxsize=8)
def _build_transform(icc_profile: bytes, mode: str) -> ImageCms.ImageCmsTransform | None:
    """Return None for an sRGB profile, and for an unusable one, which viewers ignore too."""
    try:
        source = ImageCms.ImageCmsProfile(BytesIO(icc_profile))
        if (source.profile.profile_description or "").startswith("sRGB"):
            return None
        return ImageCms.buildTransform(source, ImageCms.createProfile("sRGB"), mode, "RGB")
    except (OSError, ImageCms.PyCMSError):
        return None
