"""Computes the present checklist and state of procedures, in a constant number of queries."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import select

from liasse.accounts.models import User
from liasse.clock import get_paris_date
from liasse.database.transaction import Transaction
from liasse.documents.models import Document
from liasse.documents.taxonomy import DocType
from liasse.encryption.cipher import Cipher
from liasse.procedures.candidate_query import load_candidates
from liasse.procedures.checklist import Candidate, Checklist, Choices, RequirementStatus
from liasse.procedures.matching import match_template
from liasse.procedures.models import BundleJob, Procedure
from liasse.procedures.rules import RequirementCode, Template
from liasse.procedures.schedule import find_tasks
from liasse.procedures.schemas import BundleOptions, PowerOfAttorneyForm, ProcedureState
from liasse.procedures.templates import TEMPLATES
from liasse.tasks.models import Task, TaskKind

CHECKLIST_ADAPTER = TypeAdapter(Checklist)


class BundleManifest(BaseModel):
    """What a bundle was built from."""

    doc_ids: list[str]
    identity_doc_ids: list[str]
    form: PowerOfAttorneyForm | None
    options: BundleOptions
    valid_until: date | None
    limiting_requirement_code: RequirementCode | None


@dataclass(frozen=True)
class Evaluation:
    procedure: Procedure
    checklist: Checklist
    form: PowerOfAttorneyForm | None
    deadline_at: datetime | None
    appointment_at: datetime | None
    job: BundleJob | None
    manifest: BundleManifest | None
    # May hold other procedures' documents too.
    documents_by_id: Mapping[str, Document]

    @property
    def template(self) -> Template:
        return TEMPLATES[self.procedure.template_code]

    @property
    def is_form_missing(self) -> bool:
        return self.form is not None and not self.form.is_complete

    @property
    def is_ready(self) -> bool:
        return self.checklist.missing_required_count == 0 and not self.is_form_missing

    @property
    def identity_doc_ids(self) -> list[str]:
        """The bundled documents whose watermark is burnt into the pixels."""
        doc_ids = {
            doc_id
            for match in self.checklist.matches
            if match.code is RequirementCode.IDENTITY
            for doc_id in match.doc_ids
        }
        for doc_id in self.checklist.bundle_doc_ids:
            document = self.documents_by_id.get(doc_id)
            if document and document.doc_type is DocType.ID_DOCUMENT:
                doc_ids.add(doc_id)
        return sorted(doc_ids)

    @property
    def is_bundle_current(self) -> bool:
        return (
            self.is_ready
            and self.manifest is not None
            and self.manifest.doc_ids == self.checklist.bundle_doc_ids
            and self.manifest.form == self.form
            # A document that was typed as an ID after the build has a removable watermark.
            and (
                self.manifest.options.watermark_text is None
                or set(self.identity_doc_ids) <= set(self.manifest.identity_doc_ids)
            )
        )

    @property
    def state(self) -> ProcedureState:
        if self.procedure.closed_at:
            return ProcedureState.CLOSED
        if self.is_bundle_current:
            return ProcedureState.BUNDLED
        return ProcedureState.READY if self.is_ready else ProcedureState.DRAFT

    def list_missing_inputs(self) -> list[str]:
        """Return the codes of the missing required requirements, then "form" if it is missing."""
        required_codes = {rule.code for rule in self.template.requirements if rule.is_required}
        codes = [
            match.code.value
            for match in self.checklist.matches
            if match.code in required_codes and match.status is RequirementStatus.MISSING
        ]
        return [*codes, "form"] if self.is_form_missing else codes

    def create_manifest(self, options: BundleOptions) -> BundleManifest:
        limiting_match = self.checklist.find_limiting_match()
        return BundleManifest(
            doc_ids=self.checklist.bundle_doc_ids,
            identity_doc_ids=self.identity_doc_ids,
            form=self.form,
            options=options,
            valid_until=limiting_match.valid_until if limiting_match else None,
            limiting_requirement_code=limiting_match.code if limiting_match else None,
        )


def evaluate_procedure(transaction: Transaction, user: User, procedure: Procedure) -> Evaluation:
    return evaluate_procedures(transaction, user, [procedure])[0]


def evaluate_procedures(
    transaction: Transaction, user: User, procedures: Sequence[Procedure]
) -> list[Evaluation]:
    procedure_ids = [procedure.id for procedure in procedures]
    tasks = find_tasks(transaction, procedure_ids)
    jobs = _load_jobs(transaction, procedure_ids)
    candidates = _load_open_candidates(transaction, user, procedures)
    checklists = [
        _get_checklist(procedure, candidates, tasks, transaction.today) for procedure in procedures
    ]
    doc_ids = {
        *(doc_id for checklist in checklists for doc_id in checklist.referenced_doc_ids),
        *(procedure.bundle_doc_id for procedure in procedures if procedure.bundle_doc_id),
    }
    document_query = select(Document).where(Document.id.in_(doc_ids))
    documents_by_id = {
        document.id: document
        for document in transaction.session.scalars(document_query)
        if document.user_id == user.id
    }
    cipher = transaction.get_cipher(user)
    return [
        Evaluation(
            procedure=procedure,
            checklist=checklist,
            form=read_form(cipher, procedure),
            deadline_at=_get_due_at(tasks, procedure, TaskKind.DEADLINE),
            appointment_at=_get_due_at(tasks, procedure, TaskKind.APPOINTMENT),
            job=jobs.get(procedure.id),
            manifest=_read_manifest(cipher, procedure),
            documents_by_id=documents_by_id,
        )
        for procedure, checklist in zip(procedures, checklists, strict=True)
    ]


def read_form(cipher: Cipher, procedure: Procedure) -> PowerOfAttorneyForm | None:
    if procedure.encrypted_form is None:
        return None
    return PowerOfAttorneyForm.model_validate_json(cipher.decrypt_text(procedure.encrypted_form))


def read_options(cipher: Cipher, job: BundleJob) -> BundleOptions:
    return BundleOptions.model_validate_json(cipher.decrypt_text(job.encrypted_options))


def _read_manifest(cipher: Cipher, procedure: Procedure) -> BundleManifest | None:
    if procedure.bundle_doc_id is None or procedure.encrypted_bundle_manifest is None:
        return None
    return BundleManifest.model_validate_json(
        cipher.decrypt_text(procedure.encrypted_bundle_manifest)
    )


def _load_jobs(transaction: Transaction, procedure_ids: Sequence[str]) -> dict[str, BundleJob]:
    """Refresh the procedures too, or a job that just succeeded would be seen without its bundle."""
    rows = transaction.session.execute(
        select(BundleJob, Procedure)
        .join(Procedure)
        .where(Procedure.id.in_(procedure_ids))
        .execution_options(populate_existing=True)
    )
    return {procedure.id: job for job, procedure in rows}


def _load_open_candidates(
    transaction: Transaction, user: User, procedures: Sequence[Procedure]
) -> list[Candidate]:
    open_procedures = [procedure for procedure in procedures if not procedure.closed_at]
    if not open_procedures:
        return []
    chosen_doc_ids = {
        doc_id
        for procedure in open_procedures
        for doc_ids in (procedure.extra_doc_ids, *procedure.picks.values())
        for doc_id in doc_ids
    }
    template_codes = {procedure.template_code for procedure in open_procedures}
    return load_candidates(transaction, user.id, template_codes, chosen_doc_ids)


def _get_checklist(
    procedure: Procedure,
    candidates: Sequence[Candidate],
    tasks: Mapping[tuple[str, TaskKind], Task],
    today: date,
) -> Checklist:
    if procedure.frozen_checklist:
        return CHECKLIST_ADAPTER.validate_python(procedure.frozen_checklist)
    choices = Choices(
        picks={RequirementCode(code): tuple(ids) for code, ids in procedure.picks.items()},
        skipped_codes=frozenset(map(RequirementCode, procedure.skipped_codes)),
        extra_doc_ids=tuple(procedure.extra_doc_ids),
    )
    appointment_at = _get_due_at(tasks, procedure, TaskKind.APPOINTMENT)
    appointment_date = get_paris_date(appointment_at) if appointment_at else None
    template = TEMPLATES[procedure.template_code]
    return match_template(template, candidates, choices, today, appointment_date)


def _get_due_at(
    tasks: Mapping[tuple[str, TaskKind], Task], procedure: Procedure, kind: TaskKind
) -> datetime | None:
    task = tasks.get((procedure.id, kind))
    return task.due_at if task else None
