"""Edits procedures. Every function takes a locked user."""

from collections.abc import Sequence

from sqlalchemy import select

from liasse.accounts.models import User
from liasse.accounts.service import get_full_name
from liasse.audit_log.models import AuditAction
from liasse.audit_log.service import record_activity
from liasse.database.base import create_id
from liasse.database.transaction import Transaction
from liasse.documents.models import Document, DocumentSource
from liasse.errors import ApiError, ErrorCode, InvalidFieldError, NotFoundError
from liasse.events.bus import Topic
from liasse.procedures import schedule, schemas
from liasse.procedures.evaluation import (
    CHECKLIST_ADAPTER,
    evaluate_procedure,
    read_form,
)
from liasse.procedures.matching import is_forbidden
from liasse.procedures.models import Procedure
from liasse.procedures.schemas import MAX_BUNDLE_DOCUMENT_COUNT
from liasse.procedures.templates import TEMPLATES
from liasse.tasks.models import TaskKind

_TASK_KIND_BY_FIELD = {"deadline_at": TaskKind.DEADLINE, "appointment_at": TaskKind.APPOINTMENT}
_FIELDS_EDITABLE_WHEN_CLOSED = {"label", "is_closed"}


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
        full_name = get_full_name(transaction, user) or ""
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
        _check_not_closed(procedure)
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


def update_requirement(
    transaction: Transaction,
    user: User,
    procedure: Procedure,
    code: str,
    choice: schemas.RequirementChoice,
) -> None:
    requirements = TEMPLATES[procedure.template_code].requirements
    requirement = next((item for item in requirements if item.code == code), None)
    if requirement is None:
        raise NotFoundError("requirement")
    _check_not_closed(procedure)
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
    _check_not_closed(procedure)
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


def _check_not_closed(procedure: Procedure) -> None:
    if procedure.closed_at:
        raise ApiError(ErrorCode.CONFLICT, "The procedure is closed. Set isClosed to false first.")


def check_document_count(document_count: int) -> None:
    if document_count > MAX_BUNDLE_DOCUMENT_COUNT:
        message = f"{document_count} documents exceed the limit of {MAX_BUNDLE_DOCUMENT_COUNT}."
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


def _record_change(
    transaction: Transaction,
    user: User,
    procedure: Procedure,
    action: AuditAction = AuditAction.PROCEDURE_UPDATED,
) -> None:
    title = schedule.get_procedure_title(transaction, user, procedure)
    record_activity(transaction, user, action, procedure.id, title)
    transaction.publish_event(user.id, Topic.PROCEDURES)
