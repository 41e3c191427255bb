from collections import defaultdict
from collections.abc import Sequence

from liasse.web.downloads import FileNameAllocator


class PathAllocator:
    """Gives each file, and each sequence of directory names, a path of its own."""

    def __init__(self) -> None:
        self._allocator_by_prefix: dict[str, FileNameAllocator] = defaultdict(FileNameAllocator)
        self._prefix_by_names: dict[tuple[str, ...], str] = {(): ""}

    def allocate_file_path(self, directory_names: Sequence[str], title: str, extension: str) -> str:
        prefix = self._get_prefix(tuple(directory_names))
        return prefix + self._allocator_by_prefix[prefix].allocate_name(title, extension)

    def _get_prefix(self, names: tuple[str, ...]) -> str:
        if names not in self._prefix_by_names:
            self._prefix_by_names[names] = self.allocate_file_path(names[:-1], names[-1], "") + "/"
        return self._prefix_by_names[names]
