from pathlib import Path
from uuid import uuid4


def write_atomically(path: Path, content: bytes) -> None:
    """Other processes see the whole file or none of it."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.parent.parent / f"{uuid4()}.partial"
    temporary_path.write_bytes(content)
    temporary_path.replace(path)
