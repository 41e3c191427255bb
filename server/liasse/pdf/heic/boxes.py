"""Bounds-checked reading of ISO base media file format boxes (ISO/IEC 14496-12)."""

from collections.abc import Iterator

from liasse.pdf.errors import build_unreadable_error


class BoxReader:
    def __init__(self, payload: bytes | memoryview) -> None:
        self._remainder = memoryview(payload)

    def copy(self) -> "BoxReader":
        return BoxReader(self._remainder)

    def read_view(self, size: int) -> memoryview:
        if not 0 <= size <= len(self._remainder):
            raise build_unreadable_error(
                f"HEIC field has size={size} with {len(self._remainder)} bytes remaining"
            )
        view, self._remainder = self._remainder[:size], self._remainder[size:]
        return view

    def read_remainder(self) -> bytes:
        return bytes(self.read_view(len(self._remainder)))

    def read_integer(self, size: int, *, signed: bool = False) -> int:
        return int.from_bytes(self.read_view(size), signed=signed)

    def read_code(self) -> bytes:
        return bytes(self.read_view(4))

    def read_version_and_flags(self) -> tuple[int, int]:
        return self.read_integer(1), self.read_integer(3)

    def iterate_boxes(self) -> Iterator[tuple[bytes, "BoxReader"]]:
        """Yield the type and payload of each remaining box."""
        while len(self._remainder) >= 8:
            size, box_type = self.read_integer(4), self.read_code()
            if size == 0:
                payload_size = len(self._remainder)
            elif size == 1:
                payload_size = self.read_integer(8) - 16
            else:
                payload_size = size - 8
            yield box_type, BoxReader(self.read_view(payload_size))

    def find_box(self, box_type: bytes) -> "BoxReader | None":
        boxes = self.copy().iterate_boxes()
        return next((box for found_type, box in boxes if found_type == box_type), None)

    def get_box(self, box_type: bytes) -> "BoxReader":
        box = self.find_box(box_type)
        if box is None:
            raise build_unreadable_error(f"HEIC has no {box_type.decode()} box")
        return box
