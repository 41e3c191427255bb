"""Reads templates and procedures, each with its present checklist."""

from datetime import UTC, datetime

from sqlalchemy import func, select

from liasse.accounts.models import User
from liasse.database.transaction import Transaction
from liasse.documents.parsing import REQUEST_PARSER_TIMEOUT_SECONDS
from liasse.errors import ApiError, ErrorCode, NotFoundError
from liasse.pdf.bundle.letter import draw_letter
from liasse.pdf.bundle.request import PowerOfAttorney
from liasse.procedures import schemas
from liasse.procedures.candidate_query import load_candidates
from liasse.procedures.checklist import Choices
from liasse.procedures.evaluation import (
    Evaluation,
    evaluate_procedure,
    evaluate_procedures,
)
from liasse.procedures.matching import match_template
from liasse.procedures.models import Procedure
from liasse.procedures.serialization import (
    serialize_procedure,
    serialize_procedures,
    serialize_template,
)
from liasse.procedures.templates import TEMPLATES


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
    evaluations.sort(key=lambda evaluation: _get_sort_key(evaluation, transaction.now))
    return schemas.ProcedurePage(
        items=serialize_procedures(transaction.get_cipher(user), evaluations),
        closed_count=closed_count,
    )


def describe_procedure(
    transaction: Transaction, user: User, procedure: Procedure
) -> schemas.Procedure:
    evaluation = evaluate_procedure(transaction, user, procedure)
    return serialize_procedure(transaction.get_cipher(user), evaluation)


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


def _get_sort_key(evaluation: Evaluation, now: datetime) -> tuple[bool, datetime]:
    """A missed deadline stays urgent. A past appointment does not."""
    is_closed = evaluation.procedure.closed_at is not None
    dates = [datetime.max.replace(tzinfo=UTC)]
    if not is_closed and evaluation.deadline_at:
        dates.append(evaluation.deadline_at)
    if not is_closed and evaluation.appointment_at and evaluation.appointment_at > now:
        dates.append(evaluation.appointment_at)
    return is_closed, min(dates)
