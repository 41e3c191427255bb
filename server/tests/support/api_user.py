from functools import partialmethod

from dev.seed.accounts import Login, create_account
from liasse.accounts.locking import lock_user
from liasse.accounts.models import User
from liasse.auth.sessions import start_session
from liasse.database.transaction import begin_transaction
from liasse.languages import Language
from tests.support.files import create_text_pdf

PASSWORD = "correct horse battery"


class ApiUser:
    """A verified account, and a client that is signed in to it."""

    def __init__(self, client, services, email):
        self.email = email
        self._client = client
        self._services = services
        login = Login(scenario="empty", email=email, password=PASSWORD, full_name="Camille Martin")
        self.id = create_account(services, login, Language.EN)
        self.start_session()

    def start_session(self):
        with begin_transaction(self._services) as transaction:
            self.tokens = start_session(transaction, transaction.session.get_one(User, self.id))

    def advance_clock(self, duration):
        """Move the server's clock, and stay signed in."""
        self._services.clock.advance_by(duration)
        self.start_session()

    def set_columns(self, **values):
        with begin_transaction(self._services) as transaction:
            user = lock_user(transaction, self.id)
            for name, value in values.items():
                setattr(user, name, value)

    def request(self, method, url, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.tokens.access_token}", **(headers or {})}
        return self._client.request(method, url, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def upload_file(self, content=None, file_name="file.pdf", **fields):
        """Return the response. `content` defaults to a PDF that differs on each call."""
        content = create_text_pdf() if content is None else content
        return self.post("/documents", files={"file": (file_name, content)}, data=fields)

    def add_document(self, content=None, file_name="file.pdf", **fields):
        """Upload a file, run its jobs, and return the document."""
        response = self.upload_file(content, file_name, **fields)
        assert response.status_code == 201, response.text
        self._services.job_queue.run_pending_jobs(self._services)
        return self.get(f"/documents/{response.json()['id']}").json()
