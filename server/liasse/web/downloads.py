import re
import unicodedata
from collections import defaultdict
from collections.abc import Iterator
from itertools import count
from typing import Any
from urllib.parse import quote

_RESERVED_CHARACTERS = re.compile(r'[\x00-\x1f\x7f<>:"/\\|?*\u202a-\u202e\u2066-\u2069]')
_WINDOWS_DEVICE_NAME = re.compile(r"^(con|prn|aux|nul|com\d|lpt\d)(?= *(\.|$))", re.IGNORECASE)
# File systems allow 255 bytes; the rest is room for an extension and a " (2)" suffix.
_MAX_STEM_SIZE_BYTES = 200

BINARY_RESPONSE: dict[int | str, dict[str, Any]] = {
    200: {"content": {"*/*": {"schema": {"type": "string", "format": "binary"}}}}
}


def build_file_name(title: str, extension: str) -> str:
    """Return a name for `title` that is valid on every common file system."""
    stem = title[: -len(extension)] if extension and title.lower().endswith(extension) else title
    stem = _RESERVED_CHARACTERS.sub("-", stem)
    stem = stem.encode()[:_MAX_STEM_SIZE_BYTES].decode(errors="ignore").strip(" .")
    return _WINDOWS_DEVICE_NAME.sub(r"\1_", stem or "document") + extension


def build_content_disposition(file_name: str, *, is_inline: bool = False) -> str:
    """RFC 6266: `filename*` holds the exact name, and `filename` an ASCII approximation."""
    ascii_name = unicodedata.normalize("NFKD", file_name).encode("ascii", "ignore").decode()
    ascii_name = _RESERVED_CHARACTERS.sub("-", ascii_name)
    disposition = "inline" if is_inline else "attachment"
    encoded_name = quote(file_name, safe="")
    return f"{disposition}; filename=\"{ascii_name}\"; filename*=UTF-8''{encoded_name}"


class FileNameAllocator:
    """Gives names that stay distinct where a file system ignores case or Unicode normalization."""

    def __init__(self) -> None:
        self._used_keys: set[str] = set()
        self._copy_numbers_by_name: dict[str, Iterator[int]] = defaultdict(lambda: count(2))

    def allocate_name(self, title: str, extension: str) -> str:
        name = build_file_name(title, extension)
        stem = name.removesuffix(extension)
        copy_numbers = self._copy_numbers_by_name[name]
        while (key := unicodedata.normalize("NFD", name).casefold()) in self._used_keys:
            name = f"{stem} ({next(copy_numbers)}){extension}"
        self._used_keys.add(key)
        return name
