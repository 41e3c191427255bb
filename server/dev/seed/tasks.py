from datetime import datetime, time, timedelta

from sqlalchemy import select

from liasse.accounts.models import User
from liasse.clock import PARIS
from liasse.connections.models import Connection
from liasse.database.transaction import Transaction
from liasse.tasks.schemas import TaskCreation
from liasse.tasks.service import create_task

# Days from today, organization, French title, English title.
_DEMO_TASKS = (
    (-2, "maif", "Renouveler l’assurance habitation", "Renew home insurance"),
    (4, None, "Appeler pour le dépôt de garantie", "Call about the deposit"),
    (20, "edf", "Envoyer le relevé du compteur", "Send the meter reading"),
)


def seed_tasks(transaction: Transaction, user: User) -> None:
    connections = transaction.session.scalars(
        select(Connection).where(Connection.user_id == user.id)
    )
    connection_ids: dict[str | None, str] = {item.org_id: item.id for item in connections}
    for day_count, org_id, french_title, english_title in _DEMO_TASKS:
        creation = TaskCreation(
            title=user.language.select_text(fr=french_title, en=english_title),
            due_at=datetime.combine(transaction.today + timedelta(day_count), time(9), PARIS),
            connection_id=connection_ids.get(org_id),
        )
        create_task(transaction, user, creation)
