"""A share's secrets: the id in its link, its code, and the cookie of a recipient."""

import hashlib
import hmac
import re
import secrets
import unicodedata

from liasse.auth.passwords import hash_secret, verify_secret
from liasse.services import Services
from liasse.shares.models import Share
from liasse.text import remove_invisible_characters

MAX_FAILED_CODE_COUNT = 5

_LINK_ID_SIZE_BYTES = 16
_CODE = re.compile(r"[0-9]{4,8}")
_CODE_SEPARATORS = re.compile(r"[\s.\-]")


def create_link_id() -> str:
    return secrets.token_hex(_LINK_ID_SIZE_BYTES)


def hash_link_id(link_id: str) -> str:
    return hashlib.sha256(link_id.encode()).hexdigest()


def build_share_path(link_id: str) -> str:
    return f"/s/{link_id}"


def build_share_url(services: Services, link_id: str) -> str:
    return services.public_url + build_share_path(link_id)


def normalize_code(text: str) -> str:
    code = _CODE_SEPARATORS.sub(
        "", unicodedata.normalize("NFKC", remove_invisible_characters(text))
    )
    if not _CODE.fullmatch(code):
        raise ValueError("code must have 4 to 8 digits")
    return code


def hash_code(link_id: str, code: str) -> str:
    """Four digits alone are guessed from their hash; a database dump lacks `link_id`."""
    return hash_secret(f"{link_id}:{code}")


def verify_code(share: Share, link_id: str, code: str) -> bool:
    return verify_secret(f"{link_id}:{code}", share.code_hash)


def build_access_token(services: Services, share: Share) -> str:
    """The cookie's value. It is valid for `share` alone, and only while `share` is active."""
    message = f"share_access:{share.id}".encode()
    return hmac.new(services.token_secret.encode(), message, "sha256").hexdigest()
