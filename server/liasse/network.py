from ipaddress import ip_address
from typing import Annotated
from urllib.parse import urlsplit

from pydantic import AfterValidator


def is_loopback(host: str | None) -> bool:
    try:
        return host == "localhost" or ip_address(str(host).strip("[]")).is_loopback
    except ValueError:
        return False


def require_scheme(secure_scheme: str) -> AfterValidator:
    def check_url(url: str) -> str:
        parts = urlsplit(url)
        if not parts.hostname:
            raise ValueError("must be a URL with a host")
        if parts.scheme != secure_scheme and not is_loopback(parts.hostname):
            raise ValueError(f"must use {secure_scheme}:// unless its host is loopback")
        return url

    return AfterValidator(check_url)


HttpsUrl = Annotated[str, require_scheme("https")]
