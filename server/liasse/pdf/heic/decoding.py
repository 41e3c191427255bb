"""Decodes HEIC tile by tile: given the whole file, PyAV returns only the first tile."""

from concurrent.futures import ThreadPoolExecutor
from math import ceil

import av
from av.video.reformatter import ColorRange, Colorspace, Interpolation
from PIL import Image

from liasse.pdf.errors import build_unreadable_error
from liasse.pdf.heic.container import (
    ColorCoding,
    Crop,
    HeicImage,
    Mirror,
    Rotation,
    Tile,
    TileGrid,
    Transformation,
)
from liasse.pdf.images.color_profiles import build_profile_for_primaries

_THREAD_COUNT = 4
# Keyed by H.273 matrix coefficients. Other values are BT.601, HEIF's default.
_COLORSPACES = {1: Colorspace.ITU709, 7: Colorspace.SMPTE240M, 9: Colorspace.BT2020}


def decode_heic(heic: HeicImage, max_reduction: float) -> Image.Image:
    """Return the displayed image, scaled down by at most `max_reduction`.

    The container's transformations already include what the EXIF orientation says.
    """
    grid = heic.color
    reduction = 1
    while reduction * 2 <= max_reduction and not any(s % (reduction * 2) for s in grid.tile_size):
        reduction *= 2
    image = _decode_grid(grid, "RGB", reduction)
    if heic.alpha:
        image.putalpha(_decode_grid(heic.alpha, "L", 1).resize(image.size))
    for transformation in heic.transformations:
        image = _apply_transformation(image, transformation, reduction)
    if grid.icc_profile:
        image.info["icc_profile"] = grid.icc_profile
    elif grid.color_coding:
        image.info["icc_profile"] = build_profile_for_primaries(grid.color_coding.primaries)
    return image


def _decode_grid(grid: TileGrid, mode: str, reduction: int) -> Image.Image:
    canvas = Image.new(mode, (ceil(grid.size[0] / reduction), ceil(grid.size[1] / reduction)))
    tile_width, tile_height = (side // reduction for side in grid.tile_size)

    def paste_tiles(first_index: int) -> None:
        decoders: dict[bytes, av.VideoCodecContext] = {}
        # One reformatter keeps its conversion tables from tile to tile.
        reformatter = av.video.reformatter.VideoReformatter()
        for index in range(first_index, len(grid.tiles), _THREAD_COUNT):
            frame = _decode_tile(grid.tiles[index], decoders)
            tile = _convert_frame(frame, reformatter, mode, grid.color_coding)
            row, column = divmod(index, grid.column_count)
            canvas.paste(tile.reduce(reduction), (column * tile_width, row * tile_height))

    with ThreadPoolExecutor(_THREAD_COUNT) as executor:
        list(executor.map(paste_tiles, range(_THREAD_COUNT)))
    return canvas


def _decode_tile(tile: Tile, decoders: dict[bytes, av.VideoCodecContext]) -> av.VideoFrame:
    decoder = decoders.get(tile.decoder_configuration)
    if decoder is None:
        decoder = decoders[tile.decoder_configuration] = av.CodecContext.create("hevc", "r")
        decoder.extradata = tile.decoder_configuration
        decoder.thread_count = 1
    frames = decoder.decode(av.Packet(b"".join(tile.extents))) + decoder.decode(None)
    decoder.flush_buffers()
    if not frames:
        raise build_unreadable_error("HEIC tile decodes to 0 frames")
    return frames[0]


def _convert_frame(
    frame: av.VideoFrame,
    reformatter: av.video.reformatter.VideoReformatter,
    mode: str,
    color_coding: ColorCoding | None,
) -> Image.Image:
    coding = color_coding or ColorCoding(
        frame.color_primaries, frame.colorspace, frame.color_range != ColorRange.MPEG
    )
    converted = reformatter.reformat(
        frame,
        format="rgb24" if mode == "RGB" else "gray",
        src_colorspace=_COLORSPACES.get(coding.matrix, Colorspace.ITU601),
        src_color_range=ColorRange.JPEG if coding.is_full_range else ColorRange.MPEG,
        dst_color_range=ColorRange.JPEG,
        interpolation=Interpolation.BILINEAR,
        threads=1,
    )
    plane = converted.planes[0]
    size = (converted.width, converted.height)
    return Image.frombytes(mode, size, memoryview(plane), "raw", mode, plane.line_size)


def _apply_transformation(
    image: Image.Image, transformation: Transformation, reduction: int
) -> Image.Image:
    match transformation:
        case Rotation(degrees):
            return image.rotate(degrees, expand=True) if degrees else image
        case Mirror(is_left_right=True):
            return image.transpose(Image.Transpose.FLIP_LEFT_RIGHT)
        case Mirror():
            return image.transpose(Image.Transpose.FLIP_TOP_BOTTOM)
        case Crop(left, top, width, height):
            right, bottom = ceil((left + width) / reduction), ceil((top + height) / reduction)
            return image.crop((left // reduction, top // reduction, right, bottom))
