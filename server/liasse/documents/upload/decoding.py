"""Decodes an upload's text, which clients encode in several ways."""

import re
from urllib.parse import unquote, unquote_to_bytes

from python_multipart.multipart import parse_options_header

# RFC 8187: charset'language'value. `parse_options_header` drops this parameter.
_EXTENDED_FILE_NAME = re.compile(rb""";\s*filename\*="?[\w-]*'[\w-]*'([^;"]+)""", re.IGNORECASE)


def decode_text(content: bytes) -> str:
    """Text that is not UTF-8 is read as Windows-1252, a superset of printable Latin-1."""
    try:
        return content.decode()
    except UnicodeDecodeError:
        return content.decode("cp1252", errors="replace")


def parse_file_name(content_disposition: bytes) -> str:
    if match := _EXTENDED_FILE_NAME.search(content_disposition):
        return decode_text(unquote_to_bytes(match[1]))
    file_name = decode_text(parse_options_header(content_disposition)[1].get(b"filename", b""))
    # Browsers and React Native percent-encode a name. Other clients send "20%de" as it is.
    try:
        return unquote(file_name, errors="strict")
    except UnicodeDecodeError:
        return file_name
