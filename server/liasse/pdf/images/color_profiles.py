"""ICC profiles for wide-gamut images that name their primaries and embed no profile."""

import struct

DISPLAY_P3_PRIMARIES = 12
BT2020_PRIMARIES = 9

_D50_WHITE = (0.9642, 1.0, 0.8249)
# XYZ of red, green and blue, adapted to D50. Keyed by ITU-T H.273 colour primaries.
_COLORANTS = {
    DISPLAY_P3_PRIMARIES: (
        (0.51512, 0.24120, -0.00105),
        (0.29198, 0.69225, 0.04189),
        (0.15710, 0.06657, 0.78407),
    ),
    BT2020_PRIMARIES: (
        (0.67348, 0.27904, -0.00193),
        (0.16566, 0.67534, 0.02998),
        (0.12505, 0.04562, 0.79684),
    ),
}
_SRGB_CURVE_PARAMETERS = (2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045)
_HEADER_SIZE = 128


def build_profile_for_primaries(primaries: int) -> bytes | None:
    """Return a matrix profile (ICC.1:2010) with the sRGB curve, or None where sRGB applies."""
    if primaries not in _COLORANTS:
        return None
    curve = struct.pack(">4s4xH2x", b"para", 3) + _pack_fixed_point(_SRGB_CURVE_PARAMETERS)
    tags = dict.fromkeys((b"rTRC", b"gTRC", b"bTRC"), curve)
    points = (*_COLORANTS[primaries], _D50_WHITE)
    for signature, point in zip((b"rXYZ", b"gXYZ", b"bXYZ", b"wtpt"), points, strict=True):
        tags[signature] = b"XYZ \0\0\0\0" + _pack_fixed_point(point)

    table = struct.pack(">I", len(tags))
    offset = _HEADER_SIZE + 4 + 12 * len(tags)
    for signature, value in tags.items():
        table += struct.pack(">4sII", signature, offset, len(value))
        offset += len(value)
    header = struct.pack(">I4xB3x12s12x4s28x", offset, 4, b"mntrRGB XYZ ", b"acsp")
    header += _pack_fixed_point(_D50_WHITE)
    return header.ljust(_HEADER_SIZE, b"\0") + table + b"".join(tags.values())


def _pack_fixed_point(values: tuple[float, ...]) -> bytes:
    return b"".join(struct.pack(">i", round(value * 65536)) for value in values)
