"""The operations of openapi.json, and a valid request for each."""

import json
import re
from dataclasses import asdict, dataclass
from pathlib import Path
from urllib.parse import quote

from tests.guards.records import MARKER, build_credentials, build_share_body, create_marked_pdf
from tests.procedures.scenarios import get_instant
from tests.support.api_user import PASSWORD

_OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
_CATALOG_PARAMETERS = {"code": "identity", "org_id": "edf"}


@dataclass(frozen=True)
class Field:
    location: str
    """path, query or body."""
    name: str
    """Dotted for a field of a nested object."""
    schema: dict

    @property
    def is_list(self):
        return self.schema.get("type") == "array"

    @property
    def is_id(self):
        has_id_name = re.search(r"(^id|_id|Id)s?$", self.name)
        return bool(has_id_name) or "{12}" in json.dumps(self.schema)


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    tag: str
    fields: list[Field]
    is_multipart: bool


@dataclass
class Request:
    operation: Operation
    values: dict
    """By location, then by name."""

    def set_value(self, target, value):
        *parent_names, name = target.name.split(".")
        container = self.values[target.location]
        for parent_name in parent_names:
            if not isinstance(container.get(parent_name), dict):
                container[parent_name] = {}
            container = container[parent_name]
        container[name] = value
        return self

    def send_request(self, client, **options):
        """`options` replace the body."""
        path_values = {name: _quote_value(value) for name, value in self.values["path"].items()}
        query = "&".join(
            f"{name}={_quote_value(value)}" for name, value in self.values["query"].items()
        )
        url = f"{self.operation.path.format(**path_values)}?{query}"
        return client.request(self.operation.method, url, **(options or self._encode_body()))

    def _encode_body(self):
        body = self.values["body"]
        if self.operation.is_multipart:
            parts = {name: (None, encode_text(value)) for name, value in body.items()}
            return {"files": {"file": ("file.pdf", create_marked_pdf())} | parts}
        # Unlike httpx, json.dumps accepts NaN and lone surrogates.
        return {"content": json.dumps(body), "headers": {"Content-Type": "application/json"}}


def encode_text(value):
    return str(value).encode(errors="surrogatepass")


def _quote_value(value):
    # httpx refuses a URL of more than 65,536 characters.
    return quote(encode_text(value)[:5000], safe="")


def _resolve_schema(schema):
    if "$ref" in schema:
        return _OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return _resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def _list_body_fields(schema, prefix=""):
    for name, property_schema in _resolve_schema(schema).get("properties", {}).items():
        yield Field("body", prefix + name, _resolve_schema(property_schema))
        yield from _list_body_fields(property_schema, f"{prefix}{name}.")


def _parse_operation(path, method, description):
    fields = [
        Field(parameter["in"], parameter["name"], _resolve_schema(parameter["schema"]))
        for parameter in description.get("parameters", [])
    ]
    contents = description.get("requestBody", {}).get("content", {})
    for content in contents.values():
        fields += _list_body_fields(content["schema"])
    return Operation(
        id=description["operationId"],
        method=method.upper(),
        path=path,
        tag=description["tags"][0],
        fields=fields,
        is_multipart="multipart/form-data" in contents,
    )


def _list_operations():
    """Deletions come last, children first, so that one account can serve every operation."""
    operations = [
        _parse_operation(path, method, description)
        for path, descriptions in _OPENAPI["paths"].items()
        for method, description in descriptions.items()
    ]
    deletions = [operation for operation in operations if operation.method == "DELETE"]
    return [each for each in operations if each not in deletions] + deletions[::-1]


OPERATIONS = _list_operations()


def _build_bodies(records):
    email = {"email": "visitor@example.com"}
    return {
        "signUp": email | {"password": PASSWORD},
        "signIn": email | {"password": PASSWORD},
        "resendVerification": email,
        "requestPasswordReset": email,
        "verifyEmail": {"token": MARKER},
        "refreshSession": {"refreshToken": MARKER},
        "signOut": {"refreshToken": MARKER},
        "verifyPassword": {"password": PASSWORD},
        "deleteAccount": {"password": PASSWORD},
        "changePassword": {"currentPassword": PASSWORD, "newPassword": PASSWORD},
        "submitReceipt": {"store": "app_store", "token": MARKER},
        "unlockDocument": {"password": MARKER},
        "createProcedure": {"templateCode": "rental_file"},
        "addProcedureDocument": {"docId": records.document_id},
        "createTask": {"title": MARKER, "dueAt": get_instant(5)},
        "createShare": build_share_body(records.document_id),
        "createConnection": {"orgId": "fnac", "credentials": build_credentials()},
        "reconnectConnection": {"credentials": build_credentials()},
        "completeConsent": {"state": MARKER},
        "markDocumentsSeen": {"documentIds": [records.document_id]},
        "saveInfoEntry": {"connectionId": records.connection_id, "label": "a", "value": "b"},
    }


def build_request(operation, records):
    """Return a request that passes validation, on `records`."""
    body = _build_bodies(records).get(operation.id, {})
    return Request(
        operation, {"path": asdict(records) | _CATALOG_PARAMETERS, "query": {}, "body": body}
    )
