"""Reads a page image in any orientation."""

import time
from collections.abc import Iterator

from PIL import Image

from liasse.detection.image import (
    WHITE,
    correct_illumination,
    estimate_rotation,
    extract_ink,
    get_row_profile,
    rotate_image,
)
from liasse.detection.layout import Word
from liasse.detection.tesseract import recognize_words

MAX_IMAGE_SIZE = 2400
_MARGIN = 30
_MAX_ZOOM = 2.0
_PROBE_BAND_HEIGHT = 110
_PROBE_BAND_COUNT = 2
_MIN_WORD_CONFIDENCE = 75
_MIN_LEGIBLE_CHARACTER_COUNT = 30
_MAX_SPARSE_WORD_COUNT = 120


def read_image(image: Image.Image, deadline: float) -> Iterator[list[Word]]:
    """Yield readings of a grayscale `image`, each computed only when the caller asks for it.

    `deadline` is a time.monotonic() value, after which subprocess.TimeoutExpired is raised.
    """
    image = correct_illumination(image)
    ink = extract_ink(image)
    if ink.getbbox() is None:
        return
    angle = estimate_rotation(ink)
    ink = ink.rotate(angle, expand=True)
    box = ink.getbbox()
    image, ink = rotate_image(image, angle).crop(box), ink.crop(box)
    if _is_upside_down(image, ink, deadline):
        image = rotate_image(image, 180)
    words = _recognize(image, deadline)
    # Vertical rules or a textured table top can mislead the estimate of the rotation.
    for angle in (180, 90, 270):
        if _count_legible_characters(words) >= _MIN_LEGIBLE_CHARACTER_COUNT:
            break
        rotated = rotate_image(image, angle)
        rotated_words = _recognize(rotated, deadline)
        if _count_legible_characters(rotated_words) >= _MIN_LEGIBLE_CHARACTER_COUNT:
            image, words = rotated, rotated_words
    yield words
    legible_words = _select_legible_words(words)
    if 0 < len(legible_words) <= _MAX_SPARSE_WORD_COUNT:
        yield _recognize(_zoom_on_words(image, legible_words), deadline)


def _recognize(image: Image.Image, deadline: float) -> list[Word]:
    return recognize_words(image, timeout_seconds=deadline - time.monotonic())


def _select_legible_words(words: list[Word]) -> list[Word]:
    return [
        word
        for word in words
        if word.confidence >= _MIN_WORD_CONFIDENCE
        and sum(character.isalpha() for character in word.text) >= 4
        and word.right - word.left > word.height
    ]


def _count_legible_characters(words: list[Word]) -> int:
    return sum(len(word.text) for word in _select_legible_words(words))


def _is_upside_down(image: Image.Image, ink: Image.Image, deadline: float) -> bool:
    """Read the densest bands both ways up, in one call that costs a fraction of a page."""
    profile = get_row_profile(ink)
    tops = sorted(
        range(0, image.height, _PROBE_BAND_HEIGHT),
        key=lambda top: -sum(profile[top : top + _PROBE_BAND_HEIGHT]),
    )[:_PROBE_BAND_COUNT]
    half_height = len(tops) * (_PROBE_BAND_HEIGHT + _MARGIN)
    probe = Image.new("L", (image.width, 2 * half_height), WHITE)
    for index, top in enumerate(tops):
        band = image.crop((0, top, image.width, min(top + _PROBE_BAND_HEIGHT, image.height)))
        probe.paste(band, (0, index * (_PROBE_BAND_HEIGHT + _MARGIN)))
    probe.paste(probe.crop((0, 0, image.width, half_height)).rotate(180), (0, half_height))
    words = _recognize(probe, deadline)
    upright = [word for word in words if word.middle < half_height]
    inverted = [word for word in words if word.middle >= half_height]
    return _count_legible_characters(inverted) > _count_legible_characters(upright)


def _zoom_on_words(image: Image.Image, words: list[Word]) -> Image.Image:
    """Enlarge the region that holds text, such as a card that fills a part of the photo."""
    margin = 5 * _MARGIN
    left = max(0, min(word.left for word in words) - margin)
    top = max(0, min(word.top for word in words) - margin)
    right = min(image.width, max(word.right for word in words) + margin)
    bottom = min(image.height, max(word.bottom for word in words) + margin)
    zoom = min(_MAX_ZOOM, MAX_IMAGE_SIZE / max(right - left, bottom - top))
    size = (round((right - left) * zoom), round((bottom - top) * zoom))
    return image.resize(size, Image.Resampling.BICUBIC, box=(left, top, right, bottom))
