"""The files as a recipient gets them: PDFs untouched but unlocked, photos without metadata."""

from collections.abc import Iterator
from dataclasses import dataclass

from liasse.database.transaction import Transaction
from liasse.documents.models import Document
from liasse.documents.serialization import EXTENSION_BY_MEDIA_TYPE
from liasse.documents.service import open_store
from liasse.pdf.errors import FileRejectedError, ParserFailedError
from liasse.pdf.media_types import MediaType
from liasse.pdf.metadata_removal import remove_image_metadata
from liasse.pdf.parser_pool import ParserPool
from liasse.shares.queries import list_shared_documents
from liasse.shares.recipient.access import Visit
from liasse.storage.encrypted_store import EncryptedStore
from liasse.web.downloads import FileNameAllocator


class FileUnavailableError(Exception):
    """The file is not in the share, or cannot be parsed."""


@dataclass(frozen=True)
class SharedFile:
    """Usable after its transaction has ended."""

    document: Document
    title: str
    name: str
    """Unique within the share."""
    media_type: MediaType
    store: EncryptedStore

    def open_content(self, parser_pool: ParserPool) -> Iterator[bytes]:
        """`FileUnavailableError` is raised by the call itself, before any chunk is read."""
        if self.media_type is MediaType.PDF:
            return self.store.stream_file(self.document.readable_key)
        original = self.store.read_file(self.document.storage_path)
        try:
            content, _ = parser_pool.run_function(remove_image_metadata, original)
        except (FileRejectedError, ParserFailedError) as error:
            raise FileUnavailableError from error
        return iter([content])

    def open_thumbnail(self) -> Iterator[bytes]:
        if not self.document.has_thumbnail:
            raise FileUnavailableError
        return self.store.stream_file(self.document.thumbnail_key)


def list_shared_files(transaction: Transaction, visit: Visit) -> list[SharedFile]:
    store = open_store(transaction, visit.owner)
    allocator = FileNameAllocator()
    files = []
    for document in list_shared_documents(transaction, visit.share):
        title = store.cipher.decrypt_text(document.encrypted_title)
        media_type = MediaType.JPEG if document.mime is MediaType.HEIC else document.mime
        name = allocator.allocate_name(title, EXTENSION_BY_MEDIA_TYPE[media_type])
        files.append(SharedFile(document, title, name, media_type, store))
    return files


def get_shared_file(transaction: Transaction, visit: Visit, document_id: str) -> SharedFile:
    for file in list_shared_files(transaction, visit):
        if file.document.id == document_id:
            return file
    raise FileUnavailableError
