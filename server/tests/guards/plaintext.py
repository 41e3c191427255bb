from tests.guards.records import MARKER, SHARE_CODE
from tests.support.api_user import PASSWORD

_FILE_SIGNATURES = ("%PDF-1.", "JFIF\0\x01")


def find_plaintext(content, *extra_texts):
    """Return the known texts that `content`, in bytes, holds in any letter case."""
    texts = (MARKER, SHARE_CODE, PASSWORD, *_FILE_SIGNATURES, *extra_texts)
    return [text for text in texts if text.lower().encode() in content.lower()]


def read_objects(object_store):
    return b"".join(
        entry.key.encode() + b"".join(object_store.open_object(entry.key))
        for entry in object_store.list_objects()
    )
