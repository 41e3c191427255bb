import re
from uuid import uuid4

import httpx

from dev.api_client import ApiClient
from dev.production_stack.polling import wait_until
from dev.production_stack.stack import ProductionStack

PASSWORD = "correct horse battery"


def wait_for_link(stack: ProductionStack, recipient: str, path_pattern: str) -> str:
    """Return the path of the link in the newest mail to `recipient`."""
    with httpx.Client(base_url=f"{stack.backing_services.test_mailpit_url}/api/v1") as mailpit:
        parameters = {"query": f"to:{recipient}"}
        messages = wait_until(lambda: mailpit.get("/search", params=parameters).json()["messages"])
        text = mailpit.get(f"/message/{messages[0]['ID']}").json()["Text"]
    return str(re.findall(f"{re.escape(stack.settings.public_url)}({path_pattern})", text)[0])


class StackUser(ApiClient):
    """Signs up, opens the e-mailed link and signs in. The access token is not refreshed."""

    def __init__(self, stack: ProductionStack) -> None:
        super().__init__(stack.api_urls)
        self.email = f"{uuid4().hex}@example.com"
        login = {"email": self.email, "password": PASSWORD}
        self.post("/auth/signup", json=login | {"fullName": "Camille Martin"}).raise_for_status()
        self.verification_path = wait_for_link(stack, self.email, r"/auth/verify\?token=\w+")
        self.get(self.verification_path).raise_for_status()
        self.tokens = self.post("/auth/login", json=login).raise_for_status().json()
        self.http.headers["Authorization"] = f"Bearer {self.tokens['accessToken']}"
        self.id: str = self.get("/account").json()["id"]
