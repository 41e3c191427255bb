"""Matches documents to a template's requirements. Pure: no database and no clock."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import replace
from datetime import date, datetime

from dateutil.relativedelta import relativedelta

from liasse.documents.taxonomy import DocType, Subtype
from liasse.procedures.checklist import (
    Candidate,
    Checklist,
    Choices,
    MissingReason,
    Period,
    RequirementMatch,
    RequirementStatus,
)
from liasse.procedures.rules import PeriodUnit, Requirement, Series, Template

PASSPORT_VALIDITY_YEARS = 10
LONGEST_ID_VALIDITY_YEARS = 15
_EXPIRY_REASONS = (MissingReason.MAX_AGE_EXCEEDED, MissingReason.EXPIRED)


def match_template(
    template: Template,
    candidates: Iterable[Candidate],
    choices: Choices,
    today: date,
    appointment_date: date | None = None,
) -> Checklist:
    reference_date = max(today, appointment_date or today)
    allowed = {
        candidate.id: candidate
        for candidate in sorted(candidates, key=_get_recency_key, reverse=True)
        if not is_forbidden(template, candidate.kind.doc_type, is_bundle=candidate.is_bundle)
    }
    matches = []
    for requirement in template.requirements:
        match = _match_requirement(requirement, allowed, choices, reference_date)
        if reference_date > today and match.reason in _EXPIRY_REASONS:
            is_usable_today = bool(_match_requirement(requirement, allowed, choices, today).doc_ids)
            match = replace(match, is_too_old_at_appointment=is_usable_today)
        matches.append(match)
    required_statuses = [
        match.status
        for requirement, match in zip(template.requirements, matches, strict=True)
        if requirement.is_required
    ]
    return Checklist(
        reference_date=reference_date,
        matches=tuple(matches),
        extra_doc_ids=tuple(doc_id for doc_id in choices.extra_doc_ids if doc_id in allowed),
        required_count=len(required_statuses),
        missing_required_count=required_statuses.count(RequirementStatus.MISSING),
    )


def is_forbidden(template: Template, doc_type: DocType, *, is_bundle: bool) -> bool:
    return is_bundle or doc_type in template.forbidden_types


def _match_requirement(
    requirement: Requirement,
    allowed: Mapping[str, Candidate],
    choices: Choices,
    reference_date: date,
) -> RequirementMatch:
    """`allowed` is ordered newest first, as is every list derived from it."""
    if requirement.is_skippable and requirement.code in choices.skipped_codes:
        return RequirementMatch(requirement.code, RequirementStatus.SKIPPED)
    picked_ids = set(choices.picks.get(requirement.code, ()))
    if picked_ids and picked_ids <= allowed.keys():
        picked = [candidate for candidate in allowed.values() if candidate.id in picked_ids]
        match = _match_pick(requirement, picked, reference_date)
        return replace(match, picked_doc_ids=tuple(candidate.id for candidate in picked))
    accepted = [
        candidate for candidate in allowed.values() if candidate.kind in requirement.accepted_kinds
    ]
    if not accepted:
        return RequirementMatch(
            requirement.code, RequirementStatus.MISSING, MissingReason.NO_CANDIDATE
        )
    if requirement.series:
        return _match_series(requirement, requirement.series, accepted, reference_date)
    for candidate in accepted:
        if not _find_missing_reason(requirement, candidate, reference_date):
            return _build_matched_result(requirement, [candidate], age_limited=[candidate])
    return _build_missing_result(requirement, _find_nearest_candidate(accepted), reference_date)


def _match_pick(
    requirement: Requirement, picked: Sequence[Candidate], reference_date: date
) -> RequirementMatch:
    age_limited = picked[:1] if requirement.series else picked
    for candidate in picked:
        if _find_file_reason(candidate) or (
            candidate in age_limited
            and _find_missing_reason(requirement, candidate, reference_date)
        ):
            return _build_missing_result(requirement, candidate, reference_date)
    return _build_matched_result(requirement, picked, age_limited)


def _match_series(
    requirement: Requirement, series: Series, accepted: Sequence[Candidate], reference_date: date
) -> RequirementMatch:
    readable = [candidate for candidate in accepted if not _find_file_reason(candidate)]
    # The latest period ends the series, so that a reissued old pay slip does not shift it back.
    newest = max(
        (candidate for candidate in readable if candidate.issued_at),
        key=lambda candidate: _get_period_name(candidate, series.unit) or "",
        default=None,
    )
    if newest is None or _find_missing_reason(requirement, newest, reference_date):
        unreadable = [candidate for candidate in accepted if _find_file_reason(candidate)]
        undated = [candidate for candidate in readable if not candidate.issued_at]
        failing = [*unreadable, *undated, *([newest] if newest else [])]
        nearest = _find_nearest_candidate(sorted(failing, key=_get_recency_key, reverse=True))
        return _build_missing_result(requirement, nearest, reference_date)

    members_by_period: dict[str | None, list[Candidate]] = {}
    for candidate in readable:
        members_by_period.setdefault(_get_period_name(candidate, series.unit), []).append(candidate)
    names = _list_period_names(_get_period_name(newest, series.unit) or "", series)
    members = [member for name in reversed(names) for member in members_by_period.get(name, [])]
    match = replace(
        _build_matched_result(requirement, members, age_limited=[newest]),
        periods=tuple(
            Period(name, tuple(member.id for member in members_by_period.get(name, [])))
            for name in names
        ),
    )
    missing_names = [name for name in names if name not in members_by_period]
    if not missing_names:
        return match

    reason, nearest = MissingReason.INCOMPLETE_SERIES, newest
    for candidate in accepted:
        name = _get_period_name(candidate, series.unit)
        could_complete = (
            name in missing_names or name > names[-1]
            if name
            else candidate.created_at > newest.created_at
        )
        if could_complete and (
            candidate_reason := _find_missing_reason(requirement, candidate, date.min)
        ):
            reason, nearest = candidate_reason, candidate
            break
    return replace(
        match, status=RequirementStatus.MISSING, reason=reason, nearest_doc_id=nearest.id
    )


def _find_nearest_candidate(failing: Sequence[Candidate]) -> Candidate:
    """Prefer the document that the user just added: it is being read, or lacks only its date."""
    newest = failing[0]
    for candidate in failing:
        if candidate.is_processing:
            return candidate
    for candidate in failing:
        if not candidate.issued_at and candidate.created_at > newest.created_at:
            return candidate
    return newest


def _find_file_reason(candidate: Candidate) -> MissingReason | None:
    if candidate.is_processing:
        return MissingReason.PROCESSING
    return None if candidate.is_bundleable else MissingReason.NOT_BUNDLEABLE


def _find_missing_reason(
    requirement: Requirement, candidate: Candidate, reference_date: date
) -> MissingReason | None:
    if file_reason := _find_file_reason(candidate):
        return file_reason
    has_age_limit = requirement.max_age_months is not None
    if has_age_limit and not candidate.issued_at:
        return MissingReason.ISSUE_DATE_MISSING
    valid_until = _compute_valid_until(requirement, candidate)
    if valid_until and valid_until < reference_date:
        return MissingReason.MAX_AGE_EXCEEDED if has_age_limit else MissingReason.EXPIRED
    return None


def _compute_valid_until(requirement: Requirement, candidate: Candidate) -> date | None:
    if requirement.max_age_months is not None and candidate.issued_at:
        return _add_months(candidate.issued_at, requirement.max_age_months)
    if requirement.max_years_expired is not None and (expiry := _compute_expiry(candidate)):
        return _add_months(expiry, 12 * requirement.max_years_expired)
    return None


def _compute_expiry(candidate: Candidate) -> date | None:
    if candidate.expires_at or not candidate.issued_at:
        return candidate.expires_at
    is_passport = candidate.kind.subtype is Subtype.PASSPORT
    years = PASSPORT_VALIDITY_YEARS if is_passport else LONGEST_ID_VALIDITY_YEARS
    return _add_months(candidate.issued_at, 12 * years)


def _add_months(start: date, month_count: int) -> date:
    """Clamp to the end of the month, and to `date.max` for an expiry typed as 9999-12-31."""
    try:
        end: date = start + relativedelta(months=month_count)
    except ValueError:
        return date.max
    return end


def _build_matched_result(
    requirement: Requirement, members: Sequence[Candidate], age_limited: Sequence[Candidate]
) -> RequirementMatch:
    limits = (_compute_valid_until(requirement, candidate) for candidate in age_limited)
    valid_until = min(filter(None, limits), default=None)
    lacks_expiry = requirement.max_years_expired is not None and not any(
        member.expires_at for member in members
    )
    return RequirementMatch(
        requirement.code,
        RequirementStatus.MATCHED,
        doc_ids=tuple(member.id for member in members),
        valid_until=valid_until,
        needs_expiry_date=lacks_expiry and valid_until is None,
        is_expiry_estimated=lacks_expiry and valid_until is not None,
    )


def _build_missing_result(
    requirement: Requirement, nearest: Candidate, reference_date: date
) -> RequirementMatch:
    return RequirementMatch(
        requirement.code,
        RequirementStatus.MISSING,
        _find_missing_reason(requirement, nearest, reference_date),
        nearest_doc_id=nearest.id,
        valid_until=_compute_valid_until(requirement, nearest),
    )


def _get_recency_key(candidate: Candidate) -> tuple[date, datetime, str]:
    return (candidate.issued_at or date.min, candidate.created_at, candidate.id)


def _get_period_name(candidate: Candidate, unit: PeriodUnit) -> str | None:
    issue_month = candidate.issued_at.isoformat()[:7] if candidate.issued_at else None
    if unit is PeriodUnit.MONTH:
        return candidate.period_month or issue_month
    return issue_month[:4] if issue_month else None


def _list_period_names(last_name: str, series: Series) -> list[str]:
    """Return the names of the series that ends at `last_name`, oldest first."""
    offsets = range(1 - series.period_count, 1)
    if series.unit is PeriodUnit.YEAR:
        return [f"{int(last_name) + offset:04d}" for offset in offsets]
    year, month = last_name.split("-")
    indexes = (int(year) * 12 + int(month) - 1 + offset for offset in offsets)
    return [f"{index // 12:04d}-{index % 12 + 1:02d}" for index in indexes]
