from collections.abc import Iterator, Sequence
from datetime import datetime
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from liasse.clock import PARIS
from liasse.languages import Language
from liasse.pdf.parser_pool import ParserPool
from liasse.shares.recipient.files import FileUnavailableError, SharedFile

_FILE_PERMISSIONS = 0o644 << 16


class _OutputBuffer(BytesIO):
    """Having no position makes `ZipFile` write each entry's size after its content."""

    def tell(self) -> int:
        raise OSError("the buffer is drained while it is written")

    def drain_bytes(self) -> bytes:
        content = self.getvalue()
        self.seek(0)
        self.truncate()
        return content


def stream_archive(
    files: Sequence[SharedFile], parser_pool: ParserPool, language: Language, modified_at: datetime
) -> Iterator[bytes]:
    """Yield a ZIP of `files`, holding one chunk of a PDF or one photo at a time."""
    output = _OutputBuffer()
    with ZipFile(output, "w") as archive:
        for file in files:
            name, chunks = _open_entry(file, parser_pool, language)
            entry = ZipInfo(name, modified_at.astimezone(PARIS).timetuple()[:6])
            # Streaming readers cannot find the end of a stored entry whose size follows it.
            entry.compress_type = ZIP_DEFLATED
            entry.external_attr = _FILE_PERMISSIONS
            with archive.open(entry, "w") as entry_stream:
                for chunk in chunks:
                    entry_stream.write(chunk)
                    yield output.drain_bytes()
    yield output.drain_bytes()


def _open_entry(
    file: SharedFile, parser_pool: ParserPool, language: Language
) -> tuple[str, Iterator[bytes]]:
    """The response has started, so a notice replaces an unreadable photo."""
    try:
        return file.name, file.open_content(parser_pool)
    except FileUnavailableError:
        notice = language.select_text(
            fr="Cette photo est illisible. Demandez à l’expéditeur de vous la renvoyer.",
            en="This photo could not be read. Ask the sender to share it again.",
        )
        return f"{file.name}.txt", iter([notice.encode()])
