import re

import pytest

from tests.support.api_user import PASSWORD


@pytest.fixture
def sign_up(client):
    def post_sign_up(email="ines@example.com", password=PASSWORD, **fields):
        return client.post("/auth/signup", json={"email": email, "password": password, **fields})

    return post_sign_up


@pytest.fixture
def sign_in(client):
    def post_sign_in(email="ines@example.com", password=PASSWORD):
        return client.post("/auth/login", json={"email": email, "password": password})

    return post_sign_in


@pytest.fixture
def read_mail(services, run_jobs):
    def read_latest_mail():
        run_jobs()
        return services.mail_sender.list_messages()[0]

    return read_latest_mail


@pytest.fixture
def read_token(read_mail):
    return lambda: re.search(r"token=(\w+)", read_mail().text)[1]
