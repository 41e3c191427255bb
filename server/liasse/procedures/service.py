"""Reads and edits procedures. Every function that writes takes a locked user."""

from collections.abc import Sequence
from datetime import UTC, datetime

from sqlalchemy import func, select

from liasse.accounts.models import User
from liasse.audit_log.models import AuditAction
from liasse.audit_log.service import record_activity
from liasse.database.base import create_id
from liasse.database.transaction import Transaction
from liasse.documents.models import Document, DocumentSource
from liasse.documents.parsing import REQUEST_PARSER_TIMEOUT_SECONDS
from liasse.errors import ApiError, ErrorCode, InvalidFieldError, NotFoundError
from liasse.events.bus import Topic
from liasse.pdf.bundle.letter import draw_letter
from liasse.pdf.bundle.request import PowerOfAttorney
from liasse.procedures import schedule, schemas
from liasse.procedures.checklist import Choices
from liasse.procedures.evaluation import (
    CHECKLIST_ADAPTER,
    Evaluation,
    evaluate_procedure,
    evaluate_procedures,
    read_form,
)
from liasse.procedures.matching import is_forbidden, match_template
from liasse.procedures.models import Procedure
from liasse.procedures.serialization import (
    serialize_procedure,
    serialize_procedures,
    serialize_template,
)
from liasse.procedures.shortlist import load_candidates
from liasse.procedures.templates import TEMPLATES
from liasse.tasks.models import TaskKind

_TASK_KIND_BY_FIELD = {"deadline_at": TaskKind.DEADLINE, "appointment_at": TaskKind.APPOINTMENT}
_FIELDS_EDITABLE_WHEN_CLOSED = {"label", "is_closed"}


def list_templates(transaction: Transaction, user: User) -> schemas.ProcedureTemplatePage:
    candidates = load_candidates(transaction, user.id, TEMPLATES.keys(), chosen_doc_ids=())
    return schemas.ProcedureTemplatePage(
        items=[
            serialize_template(
                template,
                match_template(template, candidates, Choices(), transaction.today),
                user.language,
            )
            for template in TEMPLATES.values()
        ]
    )


def list_procedures(
    transaction: Transaction, user: User, is_closed: bool | None
) -> schemas.ProcedurePage:
    query = select(Procedure).where(Procedure.user_id == user.id)
    if is_closed is not None:
        query = query.where(Procedure.closed_at.is_not(None) == is_closed)
    procedures = transaction.session.scalars(
        query.order_by(Procedure.closed_at.desc(), Procedure.created_at.desc())
    ).all()
    closed_count = transaction.session.execute(
        select(func.count(Procedure.closed_at)).where(Procedure.user_id == user.id)
    ).scalar_one()
    evaluations = evaluate_procedures(transaction, user, procedures)
    evaluations.sort(key=lambda evaluation: _get_urgency(evaluation, transaction.now))
    return schemas.ProcedurePage(
        items=serialize_procedures(transaction.get_cipher(user), evaluations),
        closed_count=closed_count,
    )


def describe_procedure(
    transaction: Transaction, user: User, procedure: Procedure
) -> schemas.Procedure:
    evaluation = evaluate_procedure(transaction, user, procedure)
    return serialize_procedure(transaction.get_cipher(user), evaluation)


def create_procedure(
    transaction: Transaction, user: User, creation: schemas.ProcedureCreation
) -> Procedure:
    if creation.id and (existing := transaction.session.get(Procedure, creation.id)):
        if (existing.user_id, existing.template_code) != (user.id, creation.template_code):
            raise ApiError(ErrorCode.CONFLICT, "id already names another procedure.")
        return existing
    cipher = transaction.get_cipher(user)
    procedure = Procedure(
        id=creation.id or create_id(),
        user_id=user.id,
        template_code=creation.template_code,
        encrypted_label=cipher.encrypt_optional_text(creation.label),
        created_at=transaction.now,
    )
    if TEMPLATES[creation.template_code].has_form:
        full_name = cipher.decrypt_optional_text(user.encrypted_full_name) or ""
        form = schemas.PowerOfAttorneyForm(principal_name=full_name[: schemas.MAX_SHORT_LENGTH])
        procedure.encrypted_form = cipher.encrypt_text(form.model_dump_json())
    transaction.session.add(procedure)
    transaction.session.flush()
    _record_change(transaction, user, procedure, AuditAction.PROCEDURE_STARTED)
    return procedure


def update_procedure(
    transaction: Transaction, user: User, procedure: Procedure, update: schemas.ProcedureUpdate
) -> None:
    fields = update.model_fields_set
    if update.is_closed is False and procedure.closed_at:
        procedure.closed_at = procedure.frozen_checklist = None
        schedule.update_task_completion(transaction, user, procedure)
    if fields - _FIELDS_EDITABLE_WHEN_CLOSED:
        check_open(procedure)
    if "label" in fields:
        procedure.encrypted_label = transaction.get_cipher(user).encrypt_optional_text(update.label)
        schedule.rename_tasks(transaction, user, procedure)
    for field, kind in _TASK_KIND_BY_FIELD.items():
        if field in fields:
            schedule.set_due_at(transaction, user, procedure, kind, getattr(update, field))
    if "extra_doc_ids" in fields:
        doc_ids = update.extra_doc_ids or []
        procedure.extra_doc_ids = _check_documents(transaction, user, procedure, doc_ids)
    if "completed_steps" in fields:
        _set_completed_steps(procedure, update.completed_steps or [])
    if update.form:
        _update_form(transaction, user, procedure, update.form)
    if update.is_closed and not procedure.closed_at:
        checklist = evaluate_procedure(transaction, user, procedure).checklist
        procedure.frozen_checklist = CHECKLIST_ADAPTER.dump_python(checklist, mode="json")
        procedure.closed_at = transaction.now
        schedule.update_task_completion(transaction, user, procedure)
    _record_change(transaction, user, procedure)


def choose_for_requirement(
    transaction: Transaction,
    user: User,
    procedure: Procedure,
    code: str,
    choice: schemas.RequirementChoice,
) -> None:
    requirements = TEMPLATES[procedure.template_code].requirements
    requirement = next((each for each in requirements if each.code == code), None)
    if requirement is None:
        raise NotFoundError("requirement")
    check_open(procedure)
    if choice.is_skipped and not requirement.is_skippable:
        raise InvalidFieldError("isSkipped", "not_skippable", f"{code} cannot be skipped.")
    if "doc_ids" in choice.model_fields_set:
        doc_ids = _check_documents(transaction, user, procedure, choice.doc_ids or [])
        procedure.picks = {**procedure.picks, code: doc_ids}
    if choice.is_skipped:
        procedure.skipped_codes = sorted({*procedure.skipped_codes, code})
    elif choice.is_skipped is False or choice.doc_ids:
        procedure.skipped_codes = sorted({*procedure.skipped_codes} - {code})
    _record_change(transaction, user, procedure)


def add_document(transaction: Transaction, user: User, procedure: Procedure, doc_id: str) -> None:
    check_open(procedure)
    _check_documents(transaction, user, procedure, [doc_id])
    checklist = evaluate_procedure(transaction, user, procedure).checklist
    if doc_id in checklist.bundle_doc_ids:
        return
    check_document_count(len(checklist.bundle_doc_ids) + 1)
    procedure.extra_doc_ids = [*checklist.extra_doc_ids, doc_id]
    _record_change(transaction, user, procedure)


def delete_procedure(transaction: Transaction, user: User, procedure: Procedure) -> None:
    """Its tasks and its job go with it. Its documents and its bundle stay in the safe."""
    _record_change(transaction, user, procedure, AuditAction.PROCEDURE_DELETED)
    transaction.session.delete(procedure)
    transaction.publish_event(user.id, Topic.TASKS)


def build_letter(transaction: Transaction, user: User, procedure: Procedure) -> bytes:
    form = evaluate_procedure(transaction, user, procedure).form
    if form is None:
        raise NotFoundError("letter")
    if not form.is_complete:
        raise ApiError(ErrorCode.PROCEDURE_NOT_READY, "A required field of `form` is empty.")
    return transaction.services.parser_pool.run_function(
        draw_letter,
        PowerOfAttorney(**form.model_dump()),
        transaction.today,
        timeout_seconds=REQUEST_PARSER_TIMEOUT_SECONDS,
    )


def check_open(procedure: Procedure) -> None:
    if procedure.closed_at:
        raise ApiError(ErrorCode.CONFLICT, "The procedure is closed. Set isClosed to false first.")


def check_document_count(document_count: int) -> None:
    if document_count > schemas.MAX_BUNDLE_DOCUMENT_COUNT:
        message = f"{document_count} documents exceed {schemas.MAX_BUNDLE_DOCUMENT_COUNT} a bundle."
        raise InvalidFieldError("docIds", "too_long", message)


def _check_documents(
    transaction: Transaction, user: User, procedure: Procedure, doc_ids: Sequence[str]
) -> list[str]:
    """Return `doc_ids` without repetitions."""
    unique_ids = list(dict.fromkeys(doc_ids))
    documents = transaction.session.scalars(
        select(Document).where(Document.id.in_(unique_ids), Document.user_id == user.id)
    ).all()
    if len(documents) < len(unique_ids):
        raise NotFoundError("Document")
    template = TEMPLATES[procedure.template_code]
    for document in documents:
        is_bundle = document.source is DocumentSource.BUNDLE
        if is_forbidden(template, document.doc_type, is_bundle=is_bundle):
            reason = "bundle" if is_bundle else document.doc_type.value
            raise ApiError(
                ErrorCode.DOCUMENT_FORBIDDEN,
                f"Template {template.code} does not take a {reason}.",
                {"docId": document.id, "reason": reason},
            )
    return unique_ids


def _set_completed_steps(procedure: Procedure, steps: Sequence[str]) -> None:
    if unknown_steps := {*steps} - {*TEMPLATES[procedure.template_code].steps}:
        message = f"Template {procedure.template_code} has no step {min(unknown_steps)}."
        raise InvalidFieldError("completedSteps", "unknown_step", message)
    procedure.completed_steps = sorted({*steps})


def _update_form(
    transaction: Transaction, user: User, procedure: Procedure, changes: schemas.PowerOfAttorneyForm
) -> None:
    cipher = transaction.get_cipher(user)
    form = read_form(cipher, procedure)
    if form is None:
        raise InvalidFieldError("form", "no_form", f"{procedure.template_code} has no form.")
    form = form.model_copy(update=changes.model_dump(exclude_unset=True))
    procedure.encrypted_form = cipher.encrypt_text(form.model_dump_json())


def _get_urgency(evaluation: Evaluation, now: datetime) -> tuple[bool, datetime]:
    """A missed deadline stays urgent. A past appointment does not."""
    is_closed = evaluation.procedure.closed_at is not None
    dates = [datetime.max.replace(tzinfo=UTC)]
    if not is_closed and evaluation.deadline_at:
        dates.append(evaluation.deadline_at)
    if not is_closed and evaluation.appointment_at and evaluation.appointment_at > now:
        dates.append(evaluation.appointment_at)
    return is_closed, min(dates)


def _record_change(
    transaction: Transaction,
    user: User,
    procedure: Procedure,
    action: AuditAction = AuditAction.PROCEDURE_UPDATED,
) -> None:
    title = schedule.get_procedure_title(transaction, user, procedure)
    record_activity(transaction, user, action, procedure.id, title)
    transaction.publish_event(user.id, Topic.PROCEDURES)
