"""Reads the machine-readable zone of identity documents (ICAO 9303 and French formats)."""

import re
from dataclasses import dataclass
from datetime import date
from itertools import cycle

from liasse.detection.dates import build_date, expand_year
from liasse.detection.rules.identity import MRZ_FORMATS
from liasse.documents.taxonomy import Subtype

_DIGIT_LOOKALIKES = str.maketrans("oqdilzsb", "00011258")


@dataclass(frozen=True)
class MachineReadableZone:
    subtype: Subtype | None
    expires_at: date | None
    birth_date_digits: str | None


def compute_check_digit(field: str) -> int:
    values = (0 if character == "<" else int(character, 36) for character in field)
    return sum(value * weight for value, weight in zip(values, cycle((7, 3, 1)))) % 10


def read_mrz(text: str, today: date) -> MachineReadableZone | None:
    """Return the zone in normalized `text` whose date fields match their check digits.

    The composite check digit is ignored: OCR miscounts the "<" fillers that it covers.
    """
    compact_text = re.sub(r"\s", "", text).replace("«", "<")
    for mrz_format in MRZ_FORMATS:
        for match in re.finditer(mrz_format.pattern, compact_text):
            fields = {
                name: value.translate(_DIGIT_LOOKALIKES)
                for name, value in match.groupdict().items()
            }
            if all(compute_check_digit(field[:-1]) == int(field[-1]) for field in fields.values()):
                subtypes = (
                    subtype
                    for code, subtype in mrz_format.subtype_by_document_code.items()
                    if re.search(code, compact_text[: match.start()])
                )
                return MachineReadableZone(
                    subtype=next(subtypes, mrz_format.default_subtype),
                    expires_at=_parse_date(fields["expiry"], today) if "expiry" in fields else None,
                    birth_date_digits=fields["birth"][:6],
                )
    return None


def _parse_date(field: str, today: date) -> date | None:
    return build_date(expand_year(int(field[:2]), today), int(field[2:4]), int(field[4:6]))
