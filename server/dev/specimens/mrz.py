"""Machine-readable zones: ICAO 9303 TD1 and TD3, and the French ID card issued until 2021."""

import re
from dataclasses import dataclass
from datetime import date
from itertools import cycle

from dev.specimens.placeholders import to_ascii_upper


@dataclass(frozen=True)
class Identity:
    surname: str
    given_name: str
    born_at: date
    document_number: str
    issued_at: date
    expires_at: date


def compute_check_digit(field: str) -> str:
    values = (0 if character == "<" else int(character, 36) for character in field)
    return str(sum(value * weight for value, weight in zip(values, cycle((7, 3, 1)))) % 10)


def append_check_digit(field: str) -> str:
    return field + compute_check_digit(field)


def encode_field(text: str, length: int) -> str:
    return re.sub("[^A-Z0-9]", "<", to_ascii_upper(text)).ljust(length, "<")[:length]


def encode_checked_fields(identity: Identity) -> tuple[str, str, str]:
    return (
        append_check_digit(identity.document_number),
        append_check_digit(f"{identity.born_at:%y%m%d}"),
        append_check_digit(f"{identity.expires_at:%y%m%d}"),
    )


def build_td1_zone(identity: Identity, document_code: str, nationality: str) -> str:
    number, birth, expiry = encode_checked_fields(identity)
    first_line = encode_field(f"{document_code}FRA{number}", 30)
    composite = compute_check_digit(first_line[5:] + birth + expiry + "<" * 11)
    second_line = encode_field(f"{birth}F{expiry}{nationality}", 29) + composite
    name = encode_field(f"{identity.surname}<<{identity.given_name}", 30)
    return f"{first_line}\n{second_line}\n{name}"


def build_td3_zone(identity: Identity) -> str:
    number, birth, expiry = encode_checked_fields(identity)
    optional_data = append_check_digit("<" * 14)
    composite = compute_check_digit(number + birth + expiry + optional_data)
    first_line = encode_field(f"P<FRA{identity.surname}<<{identity.given_name}", 44)
    return f"{first_line}\n{number}FRA{birth}F{expiry}{optional_data}{composite}"


def build_legacy_card_zone(identity: Identity) -> str:
    first_line = f"IDFRA{encode_field(identity.surname, 25)}691042"
    number = append_check_digit(f"{identity.issued_at:%y%m}69104217")
    birth = append_check_digit(f"{identity.born_at:%y%m%d}")
    second_line = f"{number}{encode_field(identity.given_name, 14)}{birth}F"
    return f"{first_line}\n{second_line}{compute_check_digit(first_line + second_line)}"
