import base64
import re
import ssl
from datetime import timedelta

import pytest
from cryptography.hazmat.primitives.asymmetric.padding import PKCS1v15
from cryptography.hazmat.primitives.hashes import SHA256

from tests.connections.connectors.certificates import create_loopback_identity
from tests.connections.connectors.provider_server import Answer, ProviderServer

BANK_ID = "bnp-paribas"
BALANCES_PATH = "/v1/accounts/A1/balances"


def build_page(resource_id="A1", next_href=None):
    account = {
        "resourceId": resource_id,
        "name": "Compte courant",
        "accountId": {"iban": "FR7630006000011234567890189"},
        "cashAccountType": "CACC",
    }
    links = {"self": {"href": "v1/accounts"}} | ({"next": {"href": next_href}} if next_href else {})
    return {"accounts": [account], "_links": links}


def build_balances(**amount_json_by_type):
    """Amounts are JSON text, so that a number keeps all its digits."""
    balances = ",".join(
        f'{{"balanceType":"{name}","balanceAmount":{{"currency":"EUR","amount":{amount}}}}}'
        for name, amount in amount_json_by_type.items()
    )
    return f'{{"balances":[{balances}]}}'.encode()


def list_balances(connection):
    return [account["balance"] for account in connection["bankAccounts"]]


@pytest.fixture(scope="module")
def identities(tmp_path_factory):
    directory = tmp_path_factory.mktemp("certificates")
    names = ("bank", "client", "seal")
    return {name: create_loopback_identity(directory / f"{name}.pem") for name in names}


@pytest.fixture
def server(identities):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH, cafile=identities["client"].path)
    context.verify_mode = ssl.CERT_REQUIRED
    context.load_cert_chain(identities["bank"].path)
    with ProviderServer(context) as server:
        server.set_answers("/token", {"access_token": "a1", "refresh_token": "r1"})
        server.set_answers("/v1/accounts", build_page())
        server.set_answers(BALANCES_PATH, build_balances(CLBD='"12.25"'))
        yield server


@pytest.fixture(autouse=True)
def settings(server, identities, configure_connector):
    settings = {
        "kind": "bank",
        "api_url": f"{server.url}/v1",
        "authorization_url": f"{server.url}/authorize",
        "token_url": f"{server.url}/token",
        "client_id": "PSDFR-ACPR-00000",
        "ca_file": identities["bank"].path,
        "certificate_file": identities["client"].path,
        "key_file": identities["client"].path,
        "signing_key_file": identities["seal"].path,
        "signing_key_id": "seal-1",
    }
    configure_connector(BANK_ID, **settings)
    return settings


def test_account_is_read_over_mutual_tls(driver):
    [account] = driver.connect_organization(BANK_ID)["bankAccounts"]

    assert (account["accountLabel"], account["ibanMasked"]) == ("Compte courant", "FR76 •••• 0189")
    assert (account["balance"], account["currency"]) == ("12.25", "EUR")


@pytest.mark.parametrize("names", [("ca_file",), ("certificate_file", "key_file")])
def test_untrusted_certificate_on_either_side_stops_every_request(
    driver, server, identities, settings, configure_connector, names
):
    configure_connector(BANK_ID, **settings | dict.fromkeys(names, identities["seal"].path))

    connection = driver.connect_organization(BANK_ID)

    assert (connection["lastError"], server.requests) == ("provider_unavailable", [])


def test_no_content_means_no_accounts(driver, server):
    server.set_answers("/v1/accounts", Answer(status=204))

    connection = driver.connect_organization(BANK_ID)

    assert (connection["state"], connection["bankAccounts"]) == ("active", [])


@pytest.mark.parametrize(
    ("amount_json", "expected"),
    [('"-84.20"', "-84.20"), ("0.10", "0.10"), ("12", "12"), ("9999999999999.99999",) * 2],
)
def test_amounts_keep_their_exact_decimal_value(driver, server, amount_json, expected):
    server.set_answers(BALANCES_PATH, build_balances(CLBD=amount_json))

    assert list_balances(driver.connect_organization(BANK_ID)) == [expected]


@pytest.mark.parametrize("amount_json", ['"NaN"', "1e999", "null"])
def test_invalid_amount_fails_the_sync(driver, server, amount_json):
    server.set_answers(BALANCES_PATH, build_balances(CLBD=amount_json))

    assert driver.connect_organization(BANK_ID)["lastError"] == "provider_unavailable"


def test_instant_balance_is_preferred(driver, server):
    server.set_answers(BALANCES_PATH, build_balances(OTHR=1, CLBD=2, XPCD=3))

    assert list_balances(driver.connect_organization(BANK_ID)) == ["3"]


@pytest.mark.parametrize("status", [204, 403, 404])
def test_account_without_a_readable_balance_is_left_out(driver, server, status):
    server.set_answers(BALANCES_PATH, Answer(status=status))

    connection = driver.connect_organization(BANK_ID)

    assert (connection["state"], connection["bankAccounts"]) == ("active", [])


def test_next_page_is_read(driver, server):
    server.set_answers("/v1/accounts", build_page(next_href="v1/accounts?page=2"))
    server.set_answers("/v1/accounts?page=2", build_page("A2"))
    server.set_answers("/v1/accounts/A2/balances", build_balances(CLBD=5))

    assert list_balances(driver.connect_organization(BANK_ID)) == ["12.25", "5"]


def test_next_link_to_another_origin_is_not_followed(driver, server):
    with ProviderServer() as other_server:
        next_href = f"{other_server.url}/v1/accounts?page=2"
        server.set_answers("/v1/accounts", build_page(next_href=next_href))

        driver.connect_organization(BANK_ID)

    assert (len(server.list_requests("/v1/accounts?page=2")), other_server.requests) == (1, [])


def test_revoked_consent_needs_action(driver, server):
    server.set_answers("/v1/accounts", Answer(status=403))

    assert driver.get_status(driver.connect_organization(BANK_ID)) == (
        "needs_action",
        "consent_expired",
    )


def test_only_attended_reads_carry_the_users_address(driver, server):
    driver.connect_organization(BANK_ID)

    driver.run_scheduler_after(timedelta(hours=24))

    requests = server.list_requests("/v1/accounts")
    assert [request.headers["PSU-IP-Address"] for request in requests] == ["testclient", None]


def test_requests_are_signed_with_the_seal_key(driver, server, identities):
    driver.connect_organization(BANK_ID)

    headers = server.list_requests(BALANCES_PATH)[0].headers
    parameters = dict(re.findall(r'(\w+)="([^"]*)"', headers["Signature"]))
    signature = base64.b64decode(parameters.pop("signature"))
    message = (
        f"(request-target): get {BALANCES_PATH}\n"
        f"x-request-id: {headers['X-Request-ID']}\npsu-ip-address: testclient"
    )
    identities["seal"].public_key.verify(signature, message.encode(), PKCS1v15(), SHA256())
    assert parameters == {
        "keyId": "seal-1",
        "algorithm": "rsa-sha256",
        "headers": "(request-target) x-request-id psu-ip-address",
    }
