"""Simulates a phone photo of a printed page."""

import math
import random
from io import BytesIO

import pypdfium2
from PIL import Image, ImageChops, ImageFilter

PAGE_LENGTH_PIXELS = 2200
FRAME_RATIO = 1.16
TABLE_COLORS = ((150, 112, 78), (96, 72, 54), (188, 160, 122), (120, 122, 126))
PAPER_COLOR = (252, 250, 244)


def generate_noise(
    generator: random.Random, grid_size: tuple[int, int], size: tuple[int, int], minimum: int
) -> Image.Image:
    """Returns random grey levels from `minimum` to 255 on a grid, interpolated to `size`."""
    grid = Image.frombytes("L", grid_size, generator.randbytes(grid_size[0] * grid_size[1]))
    levels = grid.point(lambda level: minimum + level * (255 - minimum) // 255)
    return levels.resize(size, Image.Resampling.BILINEAR).convert("RGB")


def compute_homography(
    generator: random.Random, page_size: tuple[int, int], frame_size: tuple[int, int]
) -> list[float]:
    """Returns Pillow's coefficients from frame to page: rotation and tilt about the centre."""
    angle = math.radians(generator.uniform(1, 4) * generator.choice((-1, 1)))
    cosine, sine = math.cos(angle), math.sin(angle)
    tilt_x, tilt_y = (generator.uniform(-0.05, 0.05) / length for length in frame_size)
    rows = [
        (cosine + tilt_x * page_size[0] / 2, sine + tilt_y * page_size[0] / 2, page_size[0] / 2),
        (-sine + tilt_x * page_size[1] / 2, cosine + tilt_y * page_size[1] / 2, page_size[1] / 2),
        (tilt_x, tilt_y, 1.0),
    ]
    matrix = [
        coefficient
        for a, b, c in rows
        for coefficient in (a, b, c - a * frame_size[0] / 2 - b * frame_size[1] / 2)
    ]
    return [coefficient / matrix[8] for coefficient in matrix[:8]]


def photograph_page(pdf: bytes, seed: int, *, quarter_turns: int = 0) -> bytes:
    """Returns the first page of `pdf` as a JPEG. `quarter_turns` rotates it, with no EXIF tag."""
    generator = random.Random(seed)
    with pypdfium2.PdfDocument(pdf) as document:
        scale = PAGE_LENGTH_PIXELS / max(document[0].get_size())
        page = document[0].render(scale=scale, rotation=90 * quarter_turns).to_pil().convert("RGB")
    size = (round(page.width * FRAME_RATIO), round(page.height * FRAME_RATIO))
    paper = ImageChops.multiply(page, Image.new("RGB", page.size, PAPER_COLOR))
    warped = paper.convert("RGBA").transform(
        size,
        Image.Transform.PERSPECTIVE,
        compute_homography(generator, page.size, size),
        Image.Resampling.BILINEAR,
    )
    table = Image.new("RGB", size, generator.choice(TABLE_COLORS))
    photo = ImageChops.multiply(table, generate_noise(generator, (5, 260), size, minimum=205))
    photo.paste(warped, mask=warped)
    photo = ImageChops.multiply(photo, generate_noise(generator, (3, 3), size, minimum=185))
    photo = photo.filter(ImageFilter.GaussianBlur(generator.uniform(0.5, 1)))
    photo = ImageChops.multiply(photo, generate_noise(generator, size, size, minimum=238))
    output = BytesIO()
    photo.save(output, "JPEG", quality=82)
    return output.getvalue()
