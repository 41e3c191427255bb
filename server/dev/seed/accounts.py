from dataclasses import replace
from typing import Literal

from pydantic import TypeAdapter
from sqlalchemy import select

from dev.seed.connections import seed_connections
from dev.seed.documents import seed_documents
from dev.seed.procedures import seed_procedures
from dev.seed.shares import seed_shares
from dev.seed.tasks import seed_tasks
from dev.settings import REPOSITORY_DIRECTORY
from dev.stand_ins.in_process import DeferredJobQueue
from liasse.accounts.locking import lock_user
from liasse.accounts.models import User
from liasse.accounts.service import build_user, set_full_name
from liasse.auth.passwords import hash_secret
from liasse.database.transaction import begin_transaction
from liasse.languages import Language
from liasse.schemas import ApiModel
from liasse.services import Services

Scenario = Literal["empty", "demo"]

# Each step takes a transaction and the locked user. Its jobs finish before the next step starts.
_DEMO_STEPS = (
    seed_documents,
    seed_connections,
    seed_procedures,
    seed_tasks,
    seed_shares,
)


class Login(ApiModel):
    scenario: Scenario
    email: str
    password: str
    full_name: str


def create_account(services: Services, login: Login, language: Language) -> str:
    """Create a verified account, and return its id."""
    with begin_transaction(services) as transaction:
        user = build_user(transaction, login.email, hash_secret(login.password), language)
        user.verified_at = transaction.now
        set_full_name(transaction, user, login.full_name)
        transaction.session.add(user)
    if login.scenario == "demo":
        _seed_demo_records(services, user.id)
    return user.id


def _seed_demo_records(services: Services, user_id: str) -> None:
    job_queue = DeferredJobQueue()
    services = replace(services, job_queue=job_queue)
    for seed_step in _DEMO_STEPS:
        with begin_transaction(services) as transaction:
            seed_step(transaction, lock_user(transaction, user_id))
        job_queue.run_pending_jobs(services)


def seed_login_accounts(services: Services) -> None:
    """Create the accounts of dev/accounts.json that do not exist yet."""
    logins_json = (REPOSITORY_DIRECTORY / "dev" / "accounts.json").read_bytes()
    for login in TypeAdapter(list[Login]).validate_json(logins_json):
        with begin_transaction(services) as transaction:
            user_id = transaction.session.scalar(select(User.id).where(User.email == login.email))
        if user_id is None:
            create_account(services, login, Language.EN)
