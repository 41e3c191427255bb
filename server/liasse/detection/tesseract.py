"""Runs Tesseract through pipes, so that no image or text reaches the disk."""

import io
import os
import subprocess
from enum import IntEnum

from PIL import Image

from liasse.detection.layout import Word

LANGUAGE = "fra"
_LINE_LEVEL = "4"
# Sparse text: forms and bills are scattered blocks, and `layout` restores the reading order.
_RECOGNITION_ARGUMENTS = ["stdin", "stdout", "-l", LANGUAGE, "--psm", "11", "--dpi", "200"]


class Thresholding(IntEnum):
    """Values of Tesseract's `thresholding_method`. Version 4 ignores it and uses Otsu."""

    OTSU = 0
    SAUVOLA = 2


def is_language_installed() -> bool:
    try:
        return LANGUAGE in _run_tesseract(["--list-langs"], b"", timeout_seconds=10).split()
    except (OSError, subprocess.SubprocessError):
        return False


def recognize_words(
    image: Image.Image, thresholding: Thresholding, timeout_seconds: float
) -> list[Word]:
    """Raise subprocess.TimeoutExpired after `timeout_seconds`."""
    buffer = io.BytesIO()
    image.save(buffer, "PPM")
    arguments = [*_RECOGNITION_ARGUMENTS, "-c", f"thresholding_method={thresholding}", "tsv"]
    table = _run_tesseract(arguments, buffer.getvalue(), timeout_seconds)
    words = []
    line_top = line_bottom = 0
    for row in table.splitlines()[1:]:
        level, *_, left, top, width, height, confidence, text = row.split("\t")
        # A word's own height depends on its letters, so it takes the height of its line.
        if level == _LINE_LEVEL:
            line_top, line_bottom = int(top), int(top) + int(height)
        elif text.strip():
            right = int(left) + int(width)
            words.append(Word(text, int(left), line_top, right, line_bottom, float(confidence)))
    return words


def _run_tesseract(arguments: list[str], stdin: bytes, timeout_seconds: float) -> str:
    return subprocess.run(
        ["tesseract", *arguments],
        input=stdin,
        capture_output=True,
        check=True,
        timeout=timeout_seconds,
        env={**os.environ, "OMP_THREAD_LIMIT": "1"},
    ).stdout.decode()
