from dataclasses import replace

import pytest

from liasse.database.engine import create_database_engine
from liasse.languages import Language, negotiate_language
from liasse.web.downloads import build_file_name
from tests.support.assertions import get_error
from tests.support.files import create_text_pdf


def test_health_is_200_when_the_database_answers(client):
    assert client.get("/health").status_code == 200


@pytest.fixture
def database_outage(client, app, services, database_url):
    engine = create_database_engine(database_url.set(database="liasse_missing_database"))
    app.state.services = replace(services, engine=engine)


def test_health_is_503_when_the_database_does_not(client, database_outage):
    assert get_error(client.get("/health")) == (503, "service_unavailable")


def test_browser_gets_a_page_during_an_outage(client, database_outage):
    response = client.get("/s/any", headers={"Accept": "text/html", "Accept-Language": "en"})

    assert (response.status_code, "briefly unavailable" in response.text) == (503, True)


def test_unknown_route_has_the_error_body(client):
    assert client.get("/unknown").json().keys() == {"code", "message", "details"}


@pytest.mark.parametrize("content_type", ["application/json", "application/x-www-form-urlencoded"])
def test_body_that_is_not_json_is_refused_with_its_cause(client, content_type):
    response = client.post("/auth/login", content="a=b", headers={"Content-Type": content_type})

    assert response.json()["message"].startswith("The body must be a JSON object")


def test_oversized_json_body_is_refused(client):
    response = client.post("/auth/login", json={"email": "a" * 1_000_000})

    assert get_error(response) == (413, "request_too_large")


def test_responses_are_not_cacheable(user):
    assert user.get("/account").headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("en-GB,en;q=0.9,fr;q=0.8", Language.EN),
        ("de, en;q=0.5, fr-CA;q=0.7", Language.FR),
        ("de,en;q=0.1", Language.EN),
        ("", Language.FR),
    ],
)
def test_language_follows_the_highest_quality(header, expected):
    assert negotiate_language(header) is expected


@pytest.mark.parametrize(
    ("title", "expected"),
    [("../a", "-a.pdf"), ("...", "document.pdf"), ("é" * 200, "é" * 100 + ".pdf")],
)
def test_file_name_is_safe(title, expected):
    assert build_file_name(title, ".pdf") == expected


def test_long_list_is_compressed(user):
    assert user.get("/procedure-templates").headers["Content-Encoding"] == "gzip"


def test_download_keeps_its_length(user):
    document = user.add_document(create_text_pdf(page_count=10))

    response = user.get(f"/documents/{document['id']}/content")

    assert response.headers["Content-Length"] == str(document["sizeBytes"])
