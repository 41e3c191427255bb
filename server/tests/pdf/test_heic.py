import random
import struct
from contextlib import suppress

import pytest
from PIL import Image

from dev.specimens.heic import (
    create_crop_property,
    create_heic,
    create_mirror_property,
    create_rotation_property,
)
from liasse.pdf.errors import FileRejectedError, RejectionReason
from liasse.pdf.heic.container import read_heic_image
from liasse.pdf.images.color_profiles import DISPLAY_P3_PRIMARIES
from liasse.pdf.images.decoding import decode_image
from liasse.pdf.media_types import MediaType
from tests.pdf.fixtures.images import (
    BLUE,
    GREEN,
    RED,
    UPRIGHT_QUADRANTS,
    YELLOW,
    create_exif,
    create_quadrant_image,
)
from tests.pdf.fixtures.reading import get_center_color, read_quadrants


def decode_generated_heic(image, max_size=None, **options):
    return decode_image(create_heic(image, **options), MediaType.HEIC, max_size)


def test_tiles_are_joined_and_cropped_to_the_image_size():
    image = decode_generated_heic(create_quadrant_image((120, 160)))

    assert (image.size, read_quadrants(image)) == ((120, 160), UPRIGHT_QUADRANTS)


def test_tiles_are_joined_when_scaled_down():
    image = decode_generated_heic(create_quadrant_image((240, 320)), max_size=(60, 80))

    assert (image.size, read_quadrants(image)) == ((60, 80), UPRIGHT_QUADRANTS)


@pytest.mark.parametrize("degrees", [90, 180, 270])
def test_rotation_is_applied(degrees):
    stored = create_quadrant_image().rotate(-degrees, expand=True)

    image = decode_generated_heic(stored, properties=[create_rotation_property(degrees)])

    assert (image.size, read_quadrants(image)) == ((120, 160), UPRIGHT_QUADRANTS)


def test_exif_orientation_is_not_applied_on_top_of_the_rotation():
    stored = create_quadrant_image().rotate(90, expand=True)
    rotation = create_rotation_property(270)

    image = decode_generated_heic(stored, properties=[rotation], exif=create_exif(orientation=6))

    assert read_quadrants(image) == UPRIGHT_QUADRANTS


@pytest.mark.parametrize(
    ("is_left_right", "expected"),
    [(True, [GREEN, RED, YELLOW, BLUE]), (False, [BLUE, YELLOW, RED, GREEN])],
)
def test_mirror_is_applied(is_left_right, expected):
    mirror = create_mirror_property(is_left_right=is_left_right)

    image = decode_generated_heic(create_quadrant_image(), properties=[mirror])

    assert read_quadrants(image) == expected


def test_crop_is_applied():
    top_right_quadrant = create_crop_property(60, 80, x_offset=30, y_offset=-40)

    image = decode_generated_heic(create_quadrant_image(), properties=[top_right_quadrant])

    assert (image.size, read_quadrants(image)) == ((60, 80), [GREEN] * 4)


def test_display_p3_primaries_are_converted_to_srgb():
    stored = Image.new("RGB", (64, 64), (200, 100, 50))

    image = decode_generated_heic(stored, primaries=DISPLAY_P3_PRIMARIES)

    assert get_center_color(image) == pytest.approx((215, 93, 31), abs=6)


def test_grid_over_the_pixel_limit_is_refused():
    content = create_heic(create_quadrant_image((120, 160)))
    oversized = content.replace(struct.pack(">HH", 120, 160), struct.pack(">HH", 20_000, 20_000))

    with pytest.raises(FileRejectedError, match=RejectionReason.PIXEL_LIMIT_EXCEEDED):
        read_heic_image(oversized)


def test_mutated_container_is_read_or_rejected_without_another_error():
    properties = [create_crop_property(100, 100, 0, 0), create_rotation_property(90)]
    content = create_heic(create_quadrant_image(), properties=properties, exif=create_exif())
    container_size = content.index(b"mdat") + 12
    generator = random.Random(20270111)
    mutation_count, readable_count = 5000, 0

    for _ in range(mutation_count):
        mutated = bytearray(content)
        for _ in range(generator.randint(1, 4)):
            value = generator.choice([0, 1, 0xFF, generator.randrange(256)])
            mutated[generator.randrange(container_size)] = value
        with suppress(FileRejectedError):
            read_heic_image(bytes(mutated))
            readable_count += 1

    assert 0 < readable_count < mutation_count
