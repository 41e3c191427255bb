"""Prepares a photographed or scanned page for OCR."""

from itertools import pairwise

from PIL import Image, ImageChops, ImageFilter, ImageMath

WHITE = 255
MAX_SKEW_DEGREES = 15
_ANALYSIS_SIZE = 700
_MIN_INK_CONTRAST = 45


def correct_illumination(image: Image.Image) -> Image.Image:
    """Divide by the paper's brightness. The window is wider than a heading's dark banner."""
    background = _estimate_background(image, reduction=24, window_size=7)
    corrected: Image.Image = ImageMath.lambda_eval(
        lambda args: args["convert"](args["image"] * WHITE / (args["background"] + 1), "L"),
        image=image,
        background=background,
    )
    return corrected


def extract_ink(image: Image.Image) -> Image.Image:
    """Return a mask of thin dark strokes, without the table top, shadows or the paper's edge."""
    background = _estimate_background(image, reduction=4, window_size=3)
    contrast = ImageChops.subtract(background, image)
    return contrast.point(lambda value: WHITE if value > _MIN_INK_CONTRAST else 0)


def estimate_rotation(ink: Image.Image) -> float:
    """Return the counterclockwise angle that makes text lines horizontal, maybe upside down."""
    sample = ink.crop(ink.getbbox())
    sample.thumbnail((_ANALYSIS_SIZE, _ANALYSIS_SIZE), Image.Resampling.BOX)
    skews = range(-MAX_SKEW_DEGREES, MAX_SKEW_DEGREES + 1)
    angles = [float(axis + skew) for axis in (0, 90) for skew in sorted(skews, key=abs)]
    coarse_angle = max(angles, key=lambda angle: _measure_line_contrast(sample, angle))
    angles = [coarse_angle + offset for offset in (0, -0.25, 0.25, -0.5, 0.5)]
    return max(angles, key=lambda angle: _measure_line_contrast(sample, angle))


def rotate_image(image: Image.Image, angle: float, fill_color: int = WHITE) -> Image.Image:
    return image.rotate(angle, Image.Resampling.BICUBIC, expand=True, fillcolor=fill_color)


def get_row_profile(image: Image.Image) -> list[float]:
    """Return the mean value of each pixel row."""
    column = image.convert("F").resize((1, image.height), Image.Resampling.BOX)
    return list(memoryview(column.tobytes()).cast("f"))


def _estimate_background(image: Image.Image, reduction: int, window_size: int) -> Image.Image:
    """Apply a morphological closing, which removes dark details and keeps the edges of shadows."""
    closed = (
        image.reduce(reduction)
        .filter(ImageFilter.MaxFilter(window_size))
        .filter(ImageFilter.MinFilter(window_size))
    )
    return closed.resize(image.size, Image.Resampling.BILINEAR)


def _measure_line_contrast(ink: Image.Image, angle: float) -> float:
    rotated = ink.rotate(angle, expand=True)
    profile = get_row_profile(rotated)
    return sum((first - second) ** 2 for first, second in pairwise(profile)) * rotated.width**2
