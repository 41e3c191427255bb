from random import Random
from urllib.parse import quote

import pytest
from sqlalchemy import delete

from liasse.rate_limits.models import RateLimitCounter
from tests.guards import malformed_values
from tests.guards.operations import OPERATIONS, build_request, encode_text
from tests.guards.records import SHARE_CODE

SEED = 2027
BODY_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if any(field.location == "body" for field in operation.fields)
]
MULTIPART_BODY = (
    b'--b\r\nContent-Disposition: form-data; name="title"\r\n\r\nTitle\r\n'
    b'--b\r\nContent-Disposition: form-data; name="code"; filename="a.txt"\r\n\r\n1234\r\n'
    b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n'
    b"Content-Type: application/pdf\r\n\r\n%PDF-1.7\r\n--b--\r\n"
)


def list_server_errors(responses_by_case):
    return [ascii(case)[:200] for case, response in responses_by_case if response.is_server_error]


def list_values(field):
    if field.location == "path":
        return malformed_values.TEXTS
    is_dated = "format" in field.schema or field.name in ("cursor", "periodMonth")
    return malformed_values.VALUES + (malformed_values.DATES if is_dated else [])


def generate_changes(operation):
    """Yield each value alone in each field, then seeded pairs."""
    changes = [(field, value) for field in operation.fields for value in list_values(field)]
    yield from ([change] for change in changes)
    generator = Random(SEED)
    yield from (generator.sample(changes, 2) for _ in operation.fields * 3)


@pytest.mark.parametrize("tag", sorted({each.tag for each in OPERATIONS if each.fields}))
def test_malformed_field_never_gives_a_server_error(engine, user, records, run_jobs, tag):
    def send_requests():
        for operation in (each for each in OPERATIONS if each.tag == tag):
            for changes in generate_changes(operation):
                request = build_request(operation, records)
                for field, value in changes:
                    request.set_value(field, value)
                case = operation.id, [(field.name, value) for field, value in changes]
                if (response := request.send_request(user)).status_code == 429:
                    with engine.begin() as connection:
                        connection.execute(delete(RateLimitCounter))
                    response = request.send_request(user)
                yield case, response
        # An accepted value must not break a job or a later read either.
        run_jobs()
        for operation in (each for each in OPERATIONS if each.method == "GET"):
            yield operation.id, build_request(operation, records).send_request(user)

    assert list_server_errors(send_requests()) == []


def test_malformed_json_never_gives_a_server_error(user, records):
    headers = {"Content-Type": "application/json"}

    responses = (
        (
            (each.id, body),
            build_request(each, records).send_request(user, content=body, headers=headers),
        )
        for each in BODY_OPERATIONS
        for body in malformed_values.JSON_BODIES
    )

    assert list_server_errors(responses) == []


@pytest.mark.parametrize(
    "path", ["/documents", "/tasks", "/auth/reset-password", "/s/{share_id}/unlock"]
)
def test_malformed_multipart_never_gives_a_server_error(user, records, path):
    generator = Random(SEED)
    cases = [(content_type, MULTIPART_BODY) for content_type in malformed_values.CONTENT_TYPES] + [
        (
            "multipart/form-data; boundary=b",
            malformed_values.corrupt_bytes(generator, MULTIPART_BODY),
        )
        for _ in range(100)
    ]
    url = path.format(share_id=records.share_id)

    responses = (
        ((content_type, body), user.post(url, content=body, headers={"Content-Type": content_type}))
        for content_type, body in cases
    )

    assert list_server_errors(responses) == []


def test_malformed_page_input_never_gives_a_server_error(client, records):
    share_path = f"/s/{records.share_id}"
    form_headers = {"Content-Type": "application/x-www-form-urlencoded"}
    texts = [quote(encode_text(text)[:5000], safe="") for text in malformed_values.TEXTS]

    def send_requests():
        for text in texts:
            for path in ("/auth/verify?token=", "/auth/reset-password?token=", "/s/", "/assets/"):
                yield (path, text), client.get(path + text)
            for path in ("/auth/reset-password", f"{share_path}/unlock"):
                form = f"token={text}&password={text}&code={text}"
                yield (path, text), client.post(path, content=form, headers=form_headers)
        client.post(f"{share_path}/unlock", data={"code": SHARE_CODE}).raise_for_status()
        for text in texts:
            for path in ("files", "thumbnails"):
                yield (path, text), client.get(f"{share_path}/{path}/{text}")

    assert list_server_errors(send_requests()) == []


@pytest.mark.parametrize("name", ["Authorization", "Accept-Language", "Cookie"])
def test_malformed_header_never_gives_a_server_error(client, records, name):
    values = [b"", b"Bearer \xff", b"Bearer a.b.c", b"en;q=nan,fr;q=1e999,;q=", b'a="\xff; =;']
    requests = [("GET", "/account"), ("POST", "/documents"), ("GET", f"/s/{records.share_id}")]

    responses = (
        ((path, value), client.request(method, path, headers={name: value}))
        for method, path in requests
        for value in values
    )

    assert list_server_errors(responses) == []
