from urllib.parse import parse_qsl, urlsplit

from dev.stand_ins.connectors.behaviors import ProviderSettings
from liasse.accounts.locking import lock_user
from liasse.connections.jobs import process_deadlines
from liasse.connections.models import Connection
from liasse.connections.quota import apply_plan_limits
from liasse.database.transaction import begin_transaction

NON_PARTNER_ORG_IDS = ("edf", "orange", "maif", "free", "sfr", "axa", "darty", "veolia")


def get_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def build_credentials(password="secret-password"):
    return {"identifier": "camille@example.com", "password": password}


class Driver:
    """Acts on one user's connections. `post_*` return a response; the others run the jobs too."""

    def __init__(self, user, services):
        self.user = user
        self.services = services

    def run_jobs(self):
        self.services.job_queue.run_pending_jobs(self.services)

    def get_connection(self, connection):
        return self.user.get(f"/connections/{connection['id']}").json()

    def get_status(self, connection):
        current = self.get_connection(connection)
        return current["state"], current["lastError"]

    def load_row(self, connection):
        with begin_transaction(self.services) as transaction:
            return transaction.session.get_one(Connection, connection["id"])

    def list_documents(self):
        return self.user.get("/documents").json()["items"]

    def post_connection(self, org_id="edf", password="secret-password"):
        body = {"orgId": org_id, "credentials": build_credentials(password)}
        return self.user.post("/connections", json=body)

    def post_action(self, connection, action, **body):
        return self.user.post(f"/connections/{connection['id']}/{action}", json=body)

    def post_consent(self, connection, code="normal"):
        state = get_query(connection["consentRequest"]["authorizationUrl"])["state"]
        return self.post_action(connection, "consent", state=state, code=code)

    def connect_organization(self, org_id="edf", password="secret-password"):
        """`password` is also the consent code."""
        response = self.post_connection(org_id, password)
        assert response.status_code == 201, response.text
        if response.json()["consentRequest"]:
            self.post_consent(response.json(), password)
        self.run_jobs()
        return self.get_connection(response.json())

    def connect_empty(self, org_ids):
        return [self.connect_organization(org_id, "empty") for org_id in org_ids]

    def run_action(self, connection, action, **body):
        response = self.post_action(connection, action, **body)
        assert response.is_success, response.text
        self.run_jobs()
        return self.get_connection(connection)

    def sync_connection(self, connection, count=1):
        return [self.run_action(connection, "sync") for _ in range(count)][-1]

    def set_provider(self, connection, **settings):
        self.services.provider_settings.write_settings(
            connection["id"], ProviderSettings(**settings)
        )

    def change_plan(self, plan):
        with begin_transaction(self.services) as transaction:
            user = lock_user(transaction, self.user.id)
            user.plan = plan
            apply_plan_limits(transaction, user)
        self.run_jobs()

    def run_scheduler_after(self, duration):
        self.user.advance_clock(duration)
        process_deadlines(self.services)
        self.run_jobs()
