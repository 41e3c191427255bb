"""Reads a page image in any orientation."""

import time
from collections.abc import Iterator

from PIL import Image, ImageOps

from liasse.detection.image import (
    WHITE,
    correct_illumination,
    enlarge_image,
    estimate_rotation,
    extract_ink,
    find_text_regions,
    get_row_profile,
    invert_banners,
    rotate_image,
)
from liasse.detection.layout import Word
from liasse.detection.spelling import correct_spelling
from liasse.detection.tesseract import Thresholding, recognize_words

# Tesseract misreads letters that touch the edge of the image.
_MARGIN = 20
_PROBE_BAND_HEIGHT = 110
_PROBE_BAND_GAP = 30
_PROBE_BAND_COUNT = 2
_ZOOM_MARGIN = 150
_MIN_WORD_CONFIDENCE = 75
_MIN_LEGIBLE_CHARACTER_COUNT = 20
# A denser page takes too long to read twice.
_MAX_REREAD_WORD_COUNT = 250


def read_image(image: Image.Image, deadline: float) -> Iterator[list[Word]]:
    """Yield up to two readings of a grayscale `image`. The second is computed only on demand.

    `deadline` is a time.monotonic() value, after which subprocess.TimeoutExpired is raised.
    """
    corrected = correct_illumination(image)
    text_regions = find_text_regions(corrected)
    ink = Image.composite(extract_ink(image), Image.new("L", image.size), text_regions)
    angle = estimate_rotation(ink)
    ink = ink.rotate(angle, expand=True)
    if (box := ink.getbbox()) is None:
        return
    image = invert_banners(rotate_image(corrected, angle)).crop(box)
    text_regions = text_regions.rotate(angle, expand=True).crop(box)
    image = Image.composite(image, Image.new("L", image.size, WHITE), text_regions)
    image = enlarge_image(ImageOps.expand(image, _MARGIN, WHITE))
    ink = ImageOps.expand(ink.crop(box), _MARGIN).resize(image.size)
    image = rotate_image(image, _find_orientation(image, ink, deadline))

    words = _recognize_before_deadline(image, deadline)
    yield correct_spelling(words)
    if len(words) > _MAX_REREAD_WORD_COUNT:
        return
    if _count_legible_characters(words) < _MIN_LEGIBLE_CHARACTER_COUNT:
        # The probe may have sampled a portrait or a barcode in place of text.
        image = rotate_image(image, 180)
    else:
        image = enlarge_image(_crop_to_words(image, _select_legible_words(words)))
    yield correct_spelling(_recognize_before_deadline(image, deadline, Thresholding.SAUVOLA))


def _recognize_before_deadline(
    image: Image.Image, deadline: float, thresholding: Thresholding = Thresholding.OTSU
) -> list[Word]:
    return recognize_words(image, thresholding, timeout_seconds=deadline - time.monotonic())


def _select_legible_words(words: list[Word]) -> list[Word]:
    """Tesseract reads vertical text too: such a word is taller than it is wide."""
    return [
        word
        for word in words
        if word.confidence >= _MIN_WORD_CONFIDENCE
        and sum(character.isalpha() for character in word.text) >= 4
        and word.right - word.left > word.height
    ]


def _count_legible_characters(words: list[Word]) -> int:
    return sum(len(word.text) for word in _select_legible_words(words))


def _find_orientation(image: Image.Image, ink: Image.Image, deadline: float) -> int:
    """Return the multiple of 90 degrees that makes a sample of `image` most legible."""
    counts: dict[int, int] = {}
    for angle in (0, 90):
        sample = _sample_bands(rotate_image(image, angle), ink.rotate(angle, expand=True))
        counts[angle], counts[angle + 180] = _score_both_orientations(sample, deadline)
        if max(counts.values()) >= _MIN_LEGIBLE_CHARACTER_COUNT:
            break
    return max(counts, key=lambda angle: counts[angle])


def _sample_bands(image: Image.Image, ink: Image.Image) -> Image.Image:
    """Stack the horizontal bands of `image` that hold the most ink."""
    profile = get_row_profile(ink)
    tops = sorted(
        range(0, image.height, _PROBE_BAND_HEIGHT // 2),
        key=lambda top: -sum(profile[top : top + _PROBE_BAND_HEIGHT]),
    )
    step = _PROBE_BAND_HEIGHT + _PROBE_BAND_GAP
    sample = Image.new("L", (image.width, _PROBE_BAND_COUNT * step), WHITE)
    for index in range(_PROBE_BAND_COUNT):
        if tops:
            bottom = min(tops[0] + _PROBE_BAND_HEIGHT, image.height)
            sample.paste(image.crop((0, tops[0], image.width, bottom)), (0, index * step))
            tops = [top for top in tops if abs(top - tops[0]) >= 2 * _PROBE_BAND_HEIGHT]
    return sample


def _score_both_orientations(sample: Image.Image, deadline: float) -> tuple[int, int]:
    """Return the legible character counts of `sample` upright and upside down, from one call."""
    probe = Image.new("L", (sample.width, 2 * sample.height))
    probe.paste(sample)
    probe.paste(sample.rotate(180), (0, sample.height))
    words = _recognize_before_deadline(probe, deadline)
    return (
        _count_legible_characters([word for word in words if word.middle < sample.height]),
        _count_legible_characters([word for word in words if word.middle >= sample.height]),
    )


def _crop_to_words(image: Image.Image, words: list[Word]) -> Image.Image:
    """Drop the clutter around the text, such as the objects beside a card on a table."""
    left = max(0, min(word.left for word in words) - _ZOOM_MARGIN)
    top = max(0, min(word.top for word in words) - _ZOOM_MARGIN)
    right = min(image.width, max(word.right for word in words) + 2 * _ZOOM_MARGIN)
    bottom = min(image.height, max(word.bottom for word in words) + 2 * _ZOOM_MARGIN)
    return image.crop((left, top, right, bottom))
