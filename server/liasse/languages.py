from contextlib import suppress
from enum import StrEnum


class Language(StrEnum):
    FR = "fr"
    EN = "en"

    def select_text(self, *, fr: str, en: str) -> str:
        return fr if self is Language.FR else en


def negotiate_language(accept_language: str) -> Language:
    """Return the supported language that an Accept-Language header ranks highest, else French."""
    quality_by_language: dict[Language, float] = {}
    for entry in accept_language.lower().replace(" ", "").split(","):
        tag, _, quality = entry.partition(";q=")
        with suppress(ValueError):
            quality_by_language.setdefault(Language(tag.partition("-")[0]), float(quality or 1))
    return max(quality_by_language, key=quality_by_language.__getitem__, default=Language.FR)
