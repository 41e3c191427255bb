"""Runs Tesseract through pipes, so that no image or text reaches the disk."""

import io
import os
import subprocess

from PIL import Image

from liasse.detection.layout import Word

TIMEOUT_SECONDS = 20


def is_tesseract_installed() -> bool:
    try:
        return "fra" in _run_tesseract(["--list-langs"]).split()
    except (OSError, subprocess.SubprocessError):
        return False


def recognize_words(image: Image.Image) -> list[Word]:
    buffer = io.BytesIO()
    image.save(buffer, "PPM")
    table = _run_tesseract(
        ["stdin", "stdout", "-l", "fra", "--psm", "11", "tsv"], buffer.getvalue()
    )
    words = []
    for row in table.splitlines()[1:]:
        *_, left, top, width, height, confidence, text = row.split("\t")
        if text.strip():
            x, y = int(left), int(top)
            words.append(Word(text, x, y, x + int(width), y + int(height), float(confidence)))
    return words


def _run_tesseract(arguments: list[str], stdin: bytes = b"") -> str:
    return subprocess.run(
        ["tesseract", *arguments],
        input=stdin,
        capture_output=True,
        check=True,
        timeout=TIMEOUT_SECONDS,
        env={**os.environ, "OMP_THREAD_LIMIT": "1"},
    ).stdout.decode()
