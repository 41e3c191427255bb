"""Reads an upload as it arrives. FastAPI's `UploadFile` would write plaintext to disk."""

import tempfile
from collections.abc import AsyncIterator
from contextlib import ExitStack, asynccontextmanager
from dataclasses import dataclass, field
from typing import IO

from cryptography.cobblestone import Cobblestone256Encryptor
from fastapi import Request
from python_multipart import MultipartParser
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import parse_options_header

from liasse.documents.intake import check_file_size
from liasse.documents.upload.decoding import decode_text, parse_file_name
from liasse.encryption.cipher import Cipher
from liasse.errors import InvalidFieldError

MAX_PART_COUNT = 120

# The most that headers, boundaries and text parts may add to the files' size.
_MAX_OVERHEAD_BYTES = 100_000
_MAX_UNSPOOLED_SIZE_BYTES = 1 << 20


class Part:
    """A part's content, spooled under a key that exists only in this object."""

    def __init__(self, name: str, file_name: str, spool: IO[bytes]) -> None:
        self.name = name
        self.file_name = file_name
        self.size_bytes = 0
        self._key = Cobblestone256Encryptor.generate_key()
        self._encryptor = Cobblestone256Encryptor(self._key, b"")
        self._spool = spool

    def write_chunk(self, chunk: bytes) -> None:
        self.size_bytes += len(chunk)
        self._spool.write(self._encryptor.update(chunk))

    def read_content(self) -> bytes:
        """Callable once."""
        self._spool.write(self._encryptor.finalize())
        self._spool.seek(0)
        chunks = iter(lambda: self._spool.read(_MAX_UNSPOOLED_SIZE_BYTES), b"")
        return b"".join(Cipher(self._key).decrypt_chunks(chunks, ""))


@dataclass
class _PartCollector:
    stack: ExitStack
    parts: list[Part] = field(default_factory=list)
    is_complete: bool = False
    header_name: bytes = b""
    header_value: bytes = b""
    disposition: bytes = b""

    def create_parser(self, boundary: bytes) -> MultipartParser:
        return MultipartParser(
            boundary,
            {
                "on_header_field": self.append_header_name,
                "on_header_value": self.append_header_value,
                "on_header_end": self.end_header,
                "on_headers_finished": self.begin_part,
                "on_part_data": self.append_content,
                "on_end": self.end_body,
            },
        )

    def append_header_name(self, data: bytes, start: int, end: int) -> None:
        self.header_name += data[start:end]

    def append_header_value(self, data: bytes, start: int, end: int) -> None:
        self.header_value += data[start:end]

    def end_header(self) -> None:
        if self.header_name.lower() == b"content-disposition":
            self.disposition = self.header_value
        self.header_name = self.header_value = b""

    def begin_part(self) -> None:
        if len(self.parts) == MAX_PART_COUNT:
            message = f"The body has more than {MAX_PART_COUNT} parts."
            raise InvalidFieldError("file", "too_many_parts", message)
        name = decode_text(parse_options_header(self.disposition)[1].get(b"name", b""))
        self.parts.append(Part(name, parse_file_name(self.disposition), self.open_spool()))
        self.disposition = b""

    def open_spool(self) -> IO[bytes]:
        return self.stack.enter_context(tempfile.SpooledTemporaryFile(_MAX_UNSPOOLED_SIZE_BYTES))

    def append_content(self, data: bytes, start: int, end: int) -> None:
        self.parts[-1].write_chunk(data[start:end])

    def end_body(self) -> None:
        self.is_complete = True


@asynccontextmanager
async def receive_parts(request: Request) -> AsyncIterator[list[Part]]:
    """Yield the body's parts. Reading stops as soon as the size limit is certain to be passed."""
    check_file_size(int(request.headers.get("content-length", 0)) - _MAX_OVERHEAD_BYTES)
    boundary = parse_options_header(request.headers.get("content-type"))[1].get(b"boundary")
    if not boundary:
        raise InvalidFieldError("file", "missing", "Content-Type must be multipart/form-data.")
    with ExitStack() as stack:
        collector = _PartCollector(stack)
        size_bytes = 0
        try:
            parser = collector.create_parser(boundary)
            async for chunk in request.stream():
                size_bytes += len(chunk)
                check_file_size(size_bytes - _MAX_OVERHEAD_BYTES)
                parser.write(chunk)
        except FormParserError as error:
            message = "The multipart body is malformed."
            raise InvalidFieldError("file", "malformed", message) from error
        if not collector.is_complete:
            raise InvalidFieldError("file", "truncated", "The body has no closing boundary.")
        yield collector.parts
