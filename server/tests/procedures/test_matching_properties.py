from calendar import monthrange
from datetime import UTC, date, datetime, timedelta

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from liasse.documents.taxonomy import DocType, Subtype
from liasse.procedures.checklist import Candidate, Choices
from liasse.procedures.matching import match_template
from liasse.procedures.rules import DocumentKind
from liasse.procedures.templates import TEMPLATES
from tests.procedures.candidates import TODAY, create_candidate, match_requirement

SEED = 20270111
property_settings = settings(max_examples=150, deadline=None, database=None)


def add_months(day, month_count):
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    return date(year, month_index + 1, min(day.day, monthrange(year, month_index + 1)[1]))


@st.composite
def draw_scenario(draw):
    template = draw(st.sampled_from(list(TEMPLATES.values())))
    kinds = [kind for requirement in template.requirements for kind in requirement.accepted_kinds]
    candidate_strategy = st.builds(
        Candidate,
        id=st.uuids().map(str),
        kind=st.sampled_from([*kinds, DocumentKind(DocType.BANK_STATEMENT)]),
        created_at=st.integers(1, 3).map(lambda day: datetime(2027, 1, day, tzinfo=UTC)),
        issued_at=st.none() | st.dates(date(2025, 6, 1), TODAY) | st.dates(date(2026, 9, 1), TODAY),
        expires_at=st.none() | st.dates(date(2020, 1, 1), date(2030, 1, 1)),
        period_month=st.sampled_from([None, None, "2026-10", "2026-11", "2026-12"]),
        is_bundleable=st.sampled_from([True, True, True, False]),
        is_processing=st.sampled_from([False, False, False, True]),
    )
    candidates = draw(
        st.lists(candidate_strategy, min_size=1, max_size=20, unique_by=lambda c: c.id)
    )
    id_lists = st.lists(st.sampled_from([c.id for c in candidates]), max_size=3).map(tuple)
    codes = st.sampled_from([requirement.code for requirement in template.requirements])
    picks = draw(st.dictionaries(codes, id_lists, max_size=2))
    return template, candidates, Choices(picks, extra_doc_ids=draw(id_lists))


@seed(SEED)
@property_settings
@given(draw_scenario(), st.randoms())
def test_the_order_of_documents_does_not_matter(scenario, random):
    template, candidates, choices = scenario
    shuffled = random.sample(candidates, len(candidates))

    checklist = match_template(template, shuffled, choices, TODAY)

    assert checklist == match_template(template, candidates, choices, TODAY)


@seed(SEED)
@property_settings
@given(draw_scenario(), st.dates(TODAY, date(2027, 6, 1)))
def test_nothing_too_old_is_ever_bundled(scenario, appointment_date):
    template, candidates, choices = scenario

    checklist = match_template(template, candidates, choices, TODAY, appointment_date)

    for requirement, match in zip(template.requirements, checklist.matches, strict=True):
        members = [candidate for candidate in candidates if candidate.id in match.doc_ids]
        if members and requirement.max_age_months:
            issue_dates = [member.issued_at or date.min for member in members]
            limited_date = max(issue_dates) if requirement.series else min(issue_dates)
            assert add_months(limited_date, requirement.max_age_months) >= appointment_date
        elif requirement.max_years_expired is not None:
            for expiry in filter(None, (member.expires_at for member in members)):
                assert add_months(expiry, 12 * requirement.max_years_expired) >= appointment_date


@seed(SEED)
@property_settings
@given(draw_scenario())
def test_a_requirement_has_a_reason_exactly_when_it_is_missing(scenario):
    checklist = match_template(*scenario, TODAY)

    assert all((m.status == "missing") == (m.reason is not None) for m in checklist.matches)


@seed(SEED)
@property_settings
@given(st.integers(2023, 2032), st.integers(1, 12), st.integers(0, 3), st.integers(-1, 1))
def test_the_age_limit_holds_at_month_ends_and_leap_days(year, month, days_before_end, day_offset):
    issued_at = date(year, month, monthrange(year, month)[1] - days_before_end)
    bill = create_candidate(Subtype.UTILITY_BILL, issued_at.isoformat())
    today = add_months(issued_at, 3) + timedelta(day_offset)

    match = match_requirement("proof_of_address", [bill], today=today)

    assert match.status == ("missing" if day_offset > 0 else "matched")
