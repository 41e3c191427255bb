"""Scores a document's text against each rule and picks the best one."""

import re
from dataclasses import dataclass

from liasse.detection.layout import Page
from liasse.detection.patterns import compile_pattern
from liasse.detection.rules.catalog import RULES
from liasse.detection.rules.labels import HEADING_PREFIX
from liasse.detection.rules.schema import Rule

MENTION_SCORE = 2
CELL_START_SCORE = 5
LARGE_HEADING_SCORE = 8
FIRST_HEADING_BONUS = 2
MIN_SCORE = 4
LARGE_HEADING_RATIO = 1.25


@dataclass(frozen=True)
class _Candidate:
    rule: Rule
    cue_score: int
    heading_score: int
    heading_offset: int | None


def select_rule(pages: list[Page]) -> Rule | None:
    """Return the rule with the highest score, or None when it is too low or two types tie."""
    text = "\n".join(page.text for page in pages)
    candidates = [item for rule in RULES if (item := _evaluate_rule(rule, pages, text))]
    offsets = [item.heading_offset for item in candidates if item.heading_offset is not None]
    first_offset = min(offsets, default=-1)
    scores = [
        item.cue_score
        + item.heading_score
        + (FIRST_HEADING_BONUS if item.heading_offset == first_offset else 0)
        for item in candidates
    ]
    best_score = max([*scores, MIN_SCORE])
    best = [
        item.rule for item, score in zip(candidates, scores, strict=True) if score == best_score
    ]
    return best[0] if len({rule.doc_type for rule in best}) == 1 else None


def _count_matches(patterns: tuple[str, ...], text: str) -> int:
    return sum(1 for pattern in patterns if compile_pattern(pattern).search(text))


def _evaluate_rule(rule: Rule, pages: list[Page], text: str) -> _Candidate | None:
    if rule.max_word_count and len(pages[0].words) > rule.max_word_count:
        return None
    cue_count = _count_matches(rule.cues, text)
    if cue_count < rule.min_cue_count:
        return None
    cue_count -= _count_matches(rule.counter_cues, text)
    if cue_count < rule.min_cue_count or _count_matches(rule.vetoes, text):
        return None
    heading_score, heading_offset = _score_heading(rule, pages)
    return _Candidate(rule, min(cue_count, rule.max_cue_score), heading_score, heading_offset)


def _score_heading(rule: Rule, pages: list[Page]) -> tuple[int, int | None]:
    """Return the best score, and the offset of the first heading that opens a cell of page 1."""
    best_score, offsets = 0, []
    for page_index, page in enumerate(pages):
        for match in compile_pattern(rule.heading).finditer(page.text):
            score = _score_occurrence(page, match)
            if page_index > 0:
                score = min(score, CELL_START_SCORE)
            elif score > MENTION_SCORE:
                offsets.append(match.start())
            best_score = max(best_score, score)
    return best_score, min(offsets, default=None)


def _score_occurrence(page: Page, match: re.Match[str]) -> int:
    if page.get_box(*match.span()).height >= LARGE_HEADING_RATIO * page.body_height:
        return LARGE_HEADING_SCORE
    if re.fullmatch(HEADING_PREFIX, page.get_prefix(match.start())):
        return CELL_START_SCORE
    return MENTION_SCORE
