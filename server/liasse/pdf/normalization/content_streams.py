"""Splits content streams into operations, verbatim and many times faster than pypdf's parser."""

import re
from collections.abc import Iterable

from pypdf.generic import DictionaryObject, StreamObject

from liasse.pdf.normalization.objects import get_list

# The operands with their surrounding white space, and the operator. A whole inline image is
# one operator.
Operation = tuple[bytes, bytes]

_MAX_NESTING_DEPTH = 6
_REGULAR = rb"[^\s\0()<>\[\]{}/%]"


def _build_operand_pattern() -> bytes:
    string = rb"\((?:[^()\\]++|\\.)*+\)"
    for _ in range(_MAX_NESTING_DEPTH):
        string = rb"\((?:[^()\\]++|\\.|" + string + rb")*+\)"
    scalar = b"|".join(
        [
            rb"[\s\0]++",
            rb"(?:[-+.\d]++|true|false|null)(?!" + _REGULAR + rb")",
            rb"/" + _REGULAR + rb"*+",
            string,
            rb"<[\da-fA-F\s]*+>",
            rb"%[^\r\n]*+",
        ]
    )
    operand = scalar
    for _ in range(_MAX_NESTING_DEPTH):
        # Viewers ignore an operator inside an array, so it must not invalidate the array.
        operand = rb"%s|(?:\[|<<)(?:%s|%s++)*+(?:\]|>>)" % (scalar, operand, _REGULAR)
    return operand


# Image data has no length, so its end is an EI that is followed by text, not by more binary data.
_INLINE_IMAGE = (
    rb"BI(?=[\s/])(?:(?:(?!ID\s).)*?/A(?:SCII)?85.*?~>\s*EI"
    rb"|.*?ID\s.*?EI(?=\Z|\s(?:[\s -~]{10}|[\s -~]*\Z)))"
)
_OPERATION = re.compile(
    rb"((?:%s)*+)(?:(%s|%s++)|(.)|\Z)" % (_build_operand_pattern(), _INLINE_IMAGE, _REGULAR),
    re.DOTALL,
)


def read_page_content(page: DictionaryObject) -> bytes:
    streams = [entry for entry in get_list(page, "/Contents") if isinstance(entry, StreamObject)]
    return b"\n".join(stream.get_data() for stream in streams)


def parse_operations(content: bytes) -> list[Operation]:
    """A stray delimiter, which viewers skip and validators refuse, becomes a space."""
    return [
        (operands + b" " if stray_byte else operands, operator)
        for operands, operator, stray_byte in _OPERATION.findall(content)
    ]


def serialize_operations(operations: Iterable[Operation]) -> bytes:
    return b"".join([operands + operator for operands, operator in operations])


def balance_graphics_state(operations: Iterable[Operation]) -> list[Operation]:
    """Pair every q with a Q, so that content drawn after `operations` is not displaced."""
    balanced: list[Operation] = []
    depth = 0
    for operands, operator in operations:
        if operator == b"q":
            depth += 1
        elif operator == b"Q":
            if depth == 0:
                balanced.append((b" ", b""))
                continue
            depth -= 1
        balanced.append((operands, operator))
    return balanced + [(b"\n", b"Q")] * depth
