"""Describes a HEIC file's primary image: its tiles, size, colour and transformations."""

from dataclasses import dataclass

from liasse.pdf.errors import FileRejectedError, RejectionReason, build_unreadable_error
from liasse.pdf.heic.boxes import BoxReader
from liasse.pdf.heic.items import Item, Items, read_items
from liasse.pdf.limits import check_pixel_count

_ALPHA_TYPES = (b"urn:mpeg:hevc:2015:auxid:1", b"urn:mpeg:mpegB:cicp:systems:auxiliary:alpha")


@dataclass(frozen=True)
class Tile:
    decoder_configuration: bytes
    extents: list[memoryview]


@dataclass(frozen=True)
class ColorCoding:
    """Code points of ITU-T H.273."""

    primaries: int
    matrix: int
    is_full_range: bool


@dataclass(frozen=True)
class Rotation:
    counterclockwise_degrees: int


@dataclass(frozen=True)
class Mirror:
    is_left_right: bool


@dataclass(frozen=True)
class Crop:
    left: int
    top: int
    width: int
    height: int


Transformation = Rotation | Mirror | Crop


@dataclass(frozen=True)
class TileGrid:
    size: tuple[int, int]
    tile_size: tuple[int, int]
    column_count: int
    tiles: list[Tile]
    color_coding: ColorCoding | None
    icc_profile: bytes | None


@dataclass(frozen=True)
class HeicImage:
    color: TileGrid
    alpha: TileGrid | None
    transformations: list[Transformation]
    displayed_size: tuple[int, int]


def read_heic_image(content: bytes) -> HeicImage:
    primary_id, items = read_items(content)
    primary = items[primary_id]
    transformed_items = [primary]
    if primary.item_type == b"iden" and primary.references.get(b"dimg"):
        transformed_items.insert(0, items[primary.references[b"dimg"][0]])
    color = _read_grid(transformed_items[0], items)
    alpha_item = next((item for item in items.values() if _is_alpha(item, primary_id)), None)
    transformations, displayed_size = _read_transformations(transformed_items, color.size)
    alpha = _read_grid(alpha_item, items) if alpha_item else None
    return HeicImage(color, alpha, transformations, displayed_size)


def _is_alpha(item: Item, primary_id: int) -> bool:
    return primary_id in item.references.get(b"auxl", []) and any(
        box.read_remainder()[4:].split(b"\0")[0] in _ALPHA_TYPES
        for box in item.find_properties(b"auxC")
    )


def _read_grid(item: Item, items: Items) -> TileGrid:
    if item.item_type == b"grid":
        descriptor = BoxReader(item.extents[0] if item.extents else b"")
        field_size = 4 if descriptor.read_integer(2) & 1 else 2
        row_count, column_count = descriptor.read_integer(1) + 1, descriptor.read_integer(1) + 1
        width, height = descriptor.read_integer(field_size), descriptor.read_integer(field_size)
        tile_items = [items[tile_id] for tile_id in item.references.get(b"dimg", [])]
    else:
        row_count, column_count, tile_items = 1, 1, [item]
        width, height = _read_size(item)
    check_pixel_count(width, height)
    if len(tile_items) != row_count * column_count:
        raise build_unreadable_error(f"HEIC grid lacks {row_count}x{column_count} tiles")
    tiles = [_read_tile(tile_item) for tile_item in tile_items]
    tile_width, tile_height = _read_size(tile_items[0])
    check_pixel_count(tile_width, tile_height)
    if not (0 < width <= tile_width * column_count and 0 < height <= tile_height * row_count):
        raise build_unreadable_error(f"HEIC tiles do not cover {width}x{height} pixels")
    color_coding, icc_profile = _read_color([tile_items[0], item])
    return TileGrid(
        (width, height), (tile_width, tile_height), column_count, tiles, color_coding, icc_profile
    )


def _read_tile(item: Item) -> Tile:
    if not item.extents:
        raise build_unreadable_error("HEIC tile has no data")
    if item.item_type != b"hvc1":
        raise FileRejectedError(
            RejectionReason.FILE_TYPE_UNSUPPORTED, f"HEIF item_type={item.item_type!r} is not HEVC"
        )
    return Tile(item.get_property(b"hvcC").read_remainder(), item.extents)


def _read_size(item: Item) -> tuple[int, int]:
    box = item.get_property(b"ispe")
    box.read_version_and_flags()
    return box.read_integer(4), box.read_integer(4)


def _read_color(items: list[Item]) -> tuple[ColorCoding | None, bytes | None]:
    """Read the `colr` properties of `items`, where a later item overrides an earlier one."""
    color_coding, icc_profile = None, None
    for box in (box for item in items for box in item.find_properties(b"colr")):
        color_type = box.read_code()
        if color_type == b"nclx":
            primaries, _, matrix = (box.read_integer(2) for _ in range(3))
            color_coding = ColorCoding(primaries, matrix, bool(box.read_integer(1) & 0x80))
        elif color_type in (b"prof", b"rICC"):
            icc_profile = box.read_remainder()
    return color_coding, icc_profile


def _read_transformations(
    items: list[Item], size: tuple[int, int]
) -> tuple[list[Transformation], tuple[int, int]]:
    """Return the transformations in the order that they apply, and the size after them."""
    transformations: list[Transformation] = []
    for box_type, box in (entry for item in items for entry in item.properties):
        if box_type == b"irot":
            quarter_turns = box.copy().read_integer(1) & 3
            transformations.append(Rotation(quarter_turns * 90))
            size = (size[1], size[0]) if quarter_turns % 2 else size
        elif box_type == b"imir":
            transformations.append(Mirror(is_left_right=bool(box.copy().read_integer(1) & 1)))
        elif box_type == b"clap":
            crop = _read_crop(box.copy(), size)
            transformations.append(crop)
            size = (crop.width, crop.height)
    return transformations, size


def _read_crop(box: BoxReader, size: tuple[int, int]) -> Crop:
    crop_width, crop_height, x_offset, y_offset = (_read_fraction(box) for _ in range(4))
    # The offsets are between the centres of the crop and of the image.
    left = max(0, int(x_offset + (size[0] - crop_width) / 2))
    top = max(0, int(y_offset + (size[1] - crop_height) / 2))
    width, height = min(round(crop_width), size[0] - left), min(round(crop_height), size[1] - top)
    if width < 1 or height < 1:
        raise build_unreadable_error(f"HEIC clap box selects {width}x{height} pixels")
    return Crop(left, top, width, height)


def _read_fraction(box: BoxReader) -> float:
    numerator, denominator = box.read_integer(4, signed=True), box.read_integer(4)
    if denominator == 0:
        raise build_unreadable_error("HEIC clap box has denominator=0")
    return numerator / denominator
