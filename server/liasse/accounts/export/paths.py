import unicodedata
from collections.abc import Sequence
from itertools import count
from pathlib import PurePosixPath

from liasse.web.downloads import build_file_name


class PathAllocator:
    """Gives paths that stay distinct where a file system ignores case or Unicode normalization."""

    def __init__(self) -> None:
        self._used_keys: set[str] = set()
        self._directory_paths: dict[tuple[str, ...], PurePosixPath] = {(): PurePosixPath()}

    def allocate_file_path(self, directory_names: Sequence[str], title: str, extension: str) -> str:
        directory_path = self._get_directory_path(tuple(directory_names))
        return str(self._allocate_path(directory_path, title, extension))

    def _get_directory_path(self, names: tuple[str, ...]) -> PurePosixPath:
        if names not in self._directory_paths:
            parent_path = self._get_directory_path(names[:-1])
            self._directory_paths[names] = self._allocate_path(parent_path, names[-1], "")
        return self._directory_paths[names]

    def _allocate_path(
        self, parent_path: PurePosixPath, title: str, extension: str
    ) -> PurePosixPath:
        stem = build_file_name(title, extension).removesuffix(extension)
        path = parent_path / f"{stem}{extension}"
        copy_numbers = count(2)
        while _get_comparison_key(path) in self._used_keys:
            path = parent_path / f"{stem} ({next(copy_numbers)}){extension}"
        self._used_keys.add(_get_comparison_key(path))
        return path


def _get_comparison_key(path: PurePosixPath) -> str:
    return unicodedata.normalize("NFD", str(path)).casefold()
