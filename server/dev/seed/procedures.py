"""The demo account's procedures: one that lacks a document, one that is ready, one closed."""

from datetime import datetime, time, timedelta

from liasse.accounts.models import User
from liasse.clock import PARIS
from liasse.database.transaction import Transaction
from liasse.procedures.rules import StepCode, TemplateCode
from liasse.procedures.schemas import ProcedureCreation, ProcedureUpdate
from liasse.procedures.service import create_procedure, update_procedure
from liasse.procedures.templates import TEMPLATES


def seed_procedures(transaction: Transaction, user: User) -> None:
    def get_instant(day_count: int, time_of_day: time) -> datetime:
        return datetime.combine(transaction.today + timedelta(day_count), time_of_day, PARIS)

    updates = {
        TemplateCode.ID_CARD_RENEWAL: ProcedureUpdate(
            completed_steps=list(TEMPLATES[TemplateCode.ID_CARD_RENEWAL].steps), is_closed=True
        ),
        TemplateCode.PASSPORT_RENEWAL: ProcedureUpdate(
            appointment_at=get_instant(11, time(9, 30)),
            completed_steps=[StepCode.PHOTO, StepCode.TOWN_HALL_APPOINTMENT],
        ),
        TemplateCode.RENTAL_FILE: ProcedureUpdate(
            label="Rue Oberkampf", deadline_at=get_instant(3, time(18))
        ),
    }
    for code, update in updates.items():
        procedure = create_procedure(transaction, user, ProcedureCreation(template_code=code))
        update_procedure(transaction, user, procedure, update)
