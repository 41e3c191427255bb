import re
import unicodedata

from liasse.text import remove_invisible_characters

_SEPARATORS = re.compile(r"[\s()./\-\u2010-\u2015\u2212]")
_E164_NUMBER = re.compile(r"\+[1-9][0-9]{7,14}")
_FRENCH_NUMBER = re.compile(r"(?:\+?330?|0)?([1-9][0-9]{8})")
# Overseas mobiles are dialled like any French number, but have their own country code.
_COUNTRY_CODE_BY_PREFIX = {
    "639": "262",
    "690": "590",
    "691": "590",
    "692": "262",
    "693": "262",
    "694": "594",
    "696": "596",
    "697": "596",
}


def normalize_phone_number(text: str) -> str:
    """Return the E.164 form of a mobile number. One with no country code is taken as French."""
    number = unicodedata.normalize("NFKC", remove_invisible_characters(text)).replace("(0)", "")
    number = re.sub(r"^00", "+", _SEPARATORS.sub("", number))
    if match := _FRENCH_NUMBER.fullmatch(number):
        digits = match[1]
        if not digits.startswith(("6", "7")):
            raise ValueError("a French mobile number must start with 06 or 07")
        return f"+{_COUNTRY_CODE_BY_PREFIX.get(digits[:3], '33')}{digits}"
    if number.startswith("+33") or not _E164_NUMBER.fullmatch(number):
        raise ValueError("number must have 10 digits, or start with + and a country code")
    return number
