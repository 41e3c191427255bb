from collections.abc import Mapping
from dataclasses import astuple

from liasse.detection.patterns import compile_pattern
from liasse.detection.rules.catalog import RULES
from liasse.documents.taxonomy import DocType, Subtype


def list_patterns(value):
    if isinstance(value, Mapping):
        return list(value.values())
    if isinstance(value, tuple):
        return [pattern for item in value for pattern in list_patterns(item)]
    return [value] if isinstance(value, str) else []


PATTERNS = list_patterns(tuple(astuple(rule) for rule in RULES))


def test_every_type_and_subtype_has_a_rule():
    assert {rule.kind for rule in RULES} == {*DocType, *Subtype}


def test_no_pattern_matches_empty_text():
    assert [pattern for pattern in PATTERNS if compile_pattern(pattern).search("")] == []


def test_patterns_are_written_in_normalized_text():
    assert [pattern for pattern in PATTERNS if set(pattern) & set("àâçéèêîôû’'")] == []
