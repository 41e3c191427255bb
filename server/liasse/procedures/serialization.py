from collections.abc import Callable, Sequence
from datetime import datetime, time, timedelta
from functools import cache, partial
from typing import Any

from dateutil.relativedelta import relativedelta

from liasse.clock import PARIS, get_paris_date
from liasse.documents.models import Document
from liasse.documents.schemas import Document as DocumentSchema
from liasse.documents.serialization import serialize_document
from liasse.encryption.cipher import Cipher
from liasse.languages import Language
from liasse.procedures import schemas
from liasse.procedures.checklist import Checklist, MissingReason, RequirementMatch
from liasse.procedures.evaluation import Evaluation, read_options
from liasse.procedures.rules import Requirement, Template

_GENERIC_WATERMARK_TEXT = "Réservé à cette démarche"
_SUGGESTED_DEADLINE_TIME = time(12)
_SYNC_REASONS = (MissingReason.MAX_AGE_EXCEEDED, MissingReason.INCOMPLETE_SERIES)


def serialize_template(
    template: Template, checklist: Checklist, language: Language
) -> schemas.ProcedureTemplate:
    return schemas.ProcedureTemplate(
        code=template.code,
        title=language.select_text(fr=template.french_title, en=template.title),
        requirements=[
            schemas.TemplateRequirement(**_describe_rule(requirement))
            for requirement in template.requirements
        ],
        steps=list(template.steps),
        notes=list(template.notes),
        forbidden_types=list(template.forbidden_types),
        has_form=template.has_form,
        sources=[schemas.TemplateReference.model_validate(source) for source in template.sources],
        checked_at=template.checked_at,
        readiness=_serialize_readiness(checklist),
    )


def serialize_procedure(cipher: Cipher, evaluation: Evaluation) -> schemas.Procedure:
    return serialize_procedures(cipher, [evaluation])[0]


def serialize_procedures(
    cipher: Cipher, evaluations: Sequence[Evaluation]
) -> list[schemas.Procedure]:
    # Procedures have most of their documents in common, and decrypting one is the main cost.
    get_document = cache(partial(serialize_document, cipher))
    return [_build_procedure(cipher, evaluation, get_document) for evaluation in evaluations]


def _build_procedure(
    cipher: Cipher, evaluation: Evaluation, get_document: Callable[[Document], DocumentSchema]
) -> schemas.Procedure:
    procedure, template, checklist = evaluation.procedure, evaluation.template, evaluation.checklist
    documents = {
        doc_id: get_document(evaluation.documents_by_id[doc_id])
        for doc_id in checklist.referenced_doc_ids
        if doc_id in evaluation.documents_by_id
    }
    ordered_doc_ids = [doc_id for doc_id in checklist.bundle_doc_ids if doc_id in documents]
    matches = {match.code: match for match in checklist.matches}
    job, bundle = evaluation.job, _serialize_bundle(cipher, evaluation)
    default_options = schemas.BundleOptions(watermark_text=template.default_watermark_text)
    return schemas.Procedure(
        id=procedure.id,
        user_id=procedure.user_id,
        template_code=procedure.template_code,
        label=cipher.decrypt_optional_text(procedure.encrypted_label),
        state=evaluation.state,
        deadline_at=evaluation.deadline_at,
        appointment_at=evaluation.appointment_at,
        suggested_deadline_at=_suggest_deadline(template, procedure.created_at),
        reference_date=checklist.reference_date,
        readiness=_serialize_readiness(checklist),
        requirements=[
            _serialize_requirement(requirement, matches[requirement.code], evaluation)
            for requirement in template.requirements
            # A frozen checklist lacks the requirements added to its template since.
            if requirement.code in matches
        ],
        steps=[
            schemas.ProcedureStep(code=code, is_done=code in procedure.completed_steps)
            for code in template.steps
        ],
        notes=list(template.notes),
        forbidden_types=list(template.forbidden_types),
        form=evaluation.form,
        is_form_missing=evaluation.is_form_missing,
        matched_doc_ids=checklist.matched_doc_ids,
        extra_doc_ids=list(checklist.extra_doc_ids),
        ordered_doc_ids=ordered_doc_ids,
        page_count=template.has_form
        + sum(documents[doc_id].page_count or 0 for doc_id in ordered_doc_ids),
        documents=list(documents.values()),
        can_build_bundle=evaluation.is_ready and not procedure.closed_at,
        bundle_options=read_options(cipher, job) if job else default_options,
        suggested_watermark_text=template.default_watermark_text or _GENERIC_WATERMARK_TEXT,
        bundle_job=schemas.BundleJob.model_validate(job) if job else None,
        bundle_doc_id=bundle.document.id if bundle else None,
        bundle=bundle,
        is_bundle_outdated=bundle is not None and not evaluation.is_bundle_current,
        closed_at=procedure.closed_at,
        created_at=procedure.created_at,
    )


def _describe_rule(requirement: Requirement) -> dict[str, Any]:
    return {
        "code": requirement.code,
        "is_required": requirement.is_required,
        "is_skippable": requirement.is_skippable,
        "accepted_types": [kind._asdict() for kind in requirement.accepted_kinds],
        "series": requirement.series and vars(requirement.series),
        "max_age_months": requirement.max_age_months,
        "max_years_expired": requirement.max_years_expired,
    }


def _serialize_requirement(
    requirement: Requirement, match: RequirementMatch, evaluation: Evaluation
) -> schemas.ProcedureRequirement:
    nearest = evaluation.documents_by_id.get(match.nearest_doc_id or "")
    nearest_age_months = None
    if nearest and nearest.issued_at:
        age = relativedelta(evaluation.checklist.reference_date, nearest.issued_at)
        nearest_age_months = 12 * age.years + age.months
    return schemas.ProcedureRequirement(
        **_describe_rule(requirement),
        status=match.status,
        reason=match.reason,
        doc_ids=list(match.doc_ids),
        valid_until=match.valid_until,
        nearest_doc_id=match.nearest_doc_id,
        nearest_age_months=nearest_age_months,
        sync_connection_id=(
            nearest.connection_id if nearest and match.reason in _SYNC_REASONS else None
        ),
        periods=[
            schemas.RequirementPeriod(
                period=period.name, is_present=bool(period.doc_ids), doc_ids=list(period.doc_ids)
            )
            for period in match.periods
        ],
        missing_periods=[period.name for period in match.periods if not period.doc_ids],
        is_picked=bool(match.picked_doc_ids),
        picked_doc_ids=list(match.picked_doc_ids),
        needs_expiry_date=match.needs_expiry_date,
        is_expiry_estimated=match.is_expiry_estimated,
        is_too_old_at_appointment=match.is_too_old_at_appointment,
    )


def _serialize_readiness(checklist: Checklist) -> schemas.Readiness:
    return schemas.Readiness(
        required_count=checklist.required_count,
        satisfied_count=checklist.required_count - checklist.missing_required_count,
        missing_count=checklist.missing_required_count,
    )


def _serialize_bundle(cipher: Cipher, evaluation: Evaluation) -> schemas.BuiltBundle | None:
    document = evaluation.documents_by_id.get(evaluation.procedure.bundle_doc_id or "")
    manifest = evaluation.manifest
    if document is None or manifest is None:
        return None
    if evaluation.is_bundle_current:
        # The user may have corrected a date since the build.
        manifest = evaluation.create_manifest(manifest.options)
    return schemas.BuiltBundle(
        document=serialize_document(cipher, document),
        options=manifest.options,
        valid_until=manifest.valid_until,
        limiting_requirement_code=manifest.limiting_requirement_code,
    )


def _suggest_deadline(template: Template, started_at: datetime) -> datetime | None:
    if template.suggested_deadline_days is None:
        return None
    day = get_paris_date(started_at) + timedelta(days=template.suggested_deadline_days)
    return datetime.combine(day, _SUGGESTED_DEADLINE_TIME, PARIS)
