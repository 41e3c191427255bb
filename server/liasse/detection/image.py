"""Prepares a photographed or scanned page for OCR."""

import operator
from collections.abc import Callable
from itertools import pairwise

from PIL import Image, ImageChops, ImageFilter, ImageMath, ImageOps

WHITE = 255
MAX_SKEW_DEGREES = 15
_ANALYSIS_SIZE = 700
_TARGET_SIZE = 1900
_MAX_ZOOM = 2.5
_MIN_INK_CONTRAST = 35
_MAX_BANNER_LEVEL = 165
_TENSOR_WINDOW_SIZE = 8
_MIN_HARRIS_RESPONSE = 50


def correct_illumination(image: Image.Image) -> Image.Image:
    """Divide by the paper's brightness. The window is wider than a heading's dark banner."""
    background = _estimate_background(image, reduction=24, window_size=7)
    return _apply_formula(lambda a, b: a * WHITE / (b + 1), image, background).convert("L")


def find_text_regions(image: Image.Image) -> Image.Image:
    """Return a mask of the regions whose edges run in several directions, as those of text do.

    Wood grain, table rules and the paper's edge run in one direction, so the Harris response
    (the structure tensor's determinant over its trace) is low there.
    """
    pixels = image.reduce(2).convert("F")
    width, height = pixels.size
    origin = pixels.crop((0, 0, width - 1, height - 1))
    dx = _apply_formula(operator.sub, pixels.crop((1, 0, width, height - 1)), origin)
    dy = _apply_formula(operator.sub, pixels.crop((0, 1, width - 1, height)), origin)
    tensor = [
        _apply_formula(operator.mul, first, second).reduce(_TENSOR_WINDOW_SIZE)
        for first, second in ((dx, dx), (dy, dy), (dx, dy))
    ]
    response = _apply_formula(lambda xx, yy, xy: (xx * yy - xy * xy) / (xx + yy + 1), *tensor)
    mask = _apply_threshold(response.convert("L"), _MIN_HARRIS_RESPONSE)
    # A word covers several windows, and a speck or a corner of the paper only one or two.
    mask = _apply_threshold(mask.filter(ImageFilter.BoxBlur(1)), WHITE * 2.5 / 9)
    return mask.filter(ImageFilter.MaxFilter(5)).resize(image.size, Image.Resampling.NEAREST)


def invert_banners(image: Image.Image) -> Image.Image:
    """Turn light text on horizontal dark bands into dark text on white, which OCR reads better."""
    sample = image.reduce(4)
    dark = ImageOps.invert(_apply_threshold(sample, _MAX_BANNER_LEVEL))
    # A band is mostly dark over a wide window, which a line of bold text is not.
    centers = _apply_threshold(dark.filter(ImageFilter.BoxBlur((16, 3))), 0.75 * WHITE)
    # Fill the letters horizontally only, so that the band does not absorb the row under it.
    filled = _erode_mask(_dilate_mask(dark, (20, 0)), (19, 0))
    bands = _dilate_mask(_erode_mask(filled, (0, 4)), (0, 5))
    banners = ImageChops.darker(_dilate_mask(centers, (24, 8)), bands)
    banners = banners.resize(image.size, Image.Resampling.NEAREST)
    opened = sample.filter(ImageFilter.MinFilter(7)).filter(ImageFilter.MaxFilter(9))
    letters = ImageChops.subtract(image, opened.resize(image.size), scale=0.7)
    return Image.composite(ImageOps.invert(letters), image, banners)


def extract_ink(image: Image.Image) -> Image.Image:
    """Return a mask of thin dark strokes."""
    background = _estimate_background(image, reduction=4, window_size=3)
    return _apply_threshold(ImageChops.subtract(background, image), _MIN_INK_CONTRAST)


def estimate_rotation(ink: Image.Image) -> float:
    """Return the counterclockwise angle that makes text lines horizontal, maybe upside down."""
    sample = ink.crop(ink.getbbox())
    sample.thumbnail((_ANALYSIS_SIZE, _ANALYSIS_SIZE), Image.Resampling.BOX)
    skews = range(-MAX_SKEW_DEGREES, MAX_SKEW_DEGREES + 1)
    angles = [float(axis + skew) for axis in (0, 90) for skew in sorted(skews, key=abs)]
    coarse_angle = max(angles, key=lambda angle: _measure_line_contrast(sample, angle))
    angles = [coarse_angle + offset for offset in (0, -0.25, 0.25, -0.5, 0.5)]
    return max(angles, key=lambda angle: _measure_line_contrast(sample, angle))


def rotate_image(image: Image.Image, angle: float) -> Image.Image:
    return image.rotate(angle, Image.Resampling.BICUBIC, expand=True, fillcolor=WHITE)


def enlarge_image(image: Image.Image) -> Image.Image:
    """Sharpen `image`, and scale a small one up to the letter size that Tesseract reads best."""
    zoom = min(max(_TARGET_SIZE / max(image.size), 1), _MAX_ZOOM)
    sharpened = image.filter(ImageFilter.UnsharpMask(radius=2, percent=120, threshold=0))
    size = (round(image.width * zoom), round(image.height * zoom))
    return sharpened.resize(size, Image.Resampling.BICUBIC)


def get_row_profile(image: Image.Image) -> list[float]:
    """Return the mean value of each pixel row."""
    column = image.convert("F").resize((1, image.height), Image.Resampling.BOX)
    return list(memoryview(column.tobytes()).cast("f"))


def _apply_formula(formula: Callable[..., object], *images: Image.Image) -> Image.Image:
    """Apply an arithmetic `formula` to `images`, pixel by pixel."""
    operands = {f"image{index}": image for index, image in enumerate(images)}
    result: Image.Image = ImageMath.lambda_eval(
        lambda args: formula(*(args[name] for name in operands)), **operands
    )
    return result


def _apply_threshold(image: Image.Image, level: float) -> Image.Image:
    return image.point(lambda value: WHITE if value > level else 0)


def _dilate_mask(mask: Image.Image, radii: tuple[int, int]) -> Image.Image:
    return _apply_threshold(mask.filter(ImageFilter.BoxBlur(radii)), 0)


def _erode_mask(mask: Image.Image, radii: tuple[int, int]) -> Image.Image:
    return _apply_threshold(mask.filter(ImageFilter.BoxBlur(radii)), WHITE - 1)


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
