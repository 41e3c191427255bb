from collections import defaultdict
from collections.abc import Sequence
from pathlib import PurePosixPath

from liasse.web.downloads import FileNameAllocator


class PathAllocator:
    """Gives each file, and each sequence of directory names, a path of its own."""

    def __init__(self) -> None:
        self._allocators: dict[PurePosixPath, FileNameAllocator] = defaultdict(FileNameAllocator)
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
        return parent_path / self._allocators[parent_path].allocate_name(title, extension)
