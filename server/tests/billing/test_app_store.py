from datetime import UTC, datetime, timedelta

import jwt
import pytest

from liasse.billing.stores.app_store import AppStoreVerifier
from liasse.billing.verifier import InvalidReceiptError, StoreSubscription, StoreUnavailableError
from liasse.clock import SystemClock
from tests.billing.certificates import SigningChain, create_key, encode_private_key

NOW = datetime.now(UTC).replace(microsecond=0)
ACCOUNT_TOKEN = "7e3fb20b-4cdb-47cc-936d-99d65f608138"
STATUS_ROUTE = "GET /inApps/v1/subscriptions/2000000123"
API_KEY = create_key()


def get_milliseconds(days_from_now):
    return int((NOW + timedelta(days=days_from_now)).timestamp() * 1000)


def build_transaction(**changes):
    return {
        "transactionId": "2000000456",
        "originalTransactionId": "2000000123",
        "bundleId": "fr.liasse.app",
        "environment": "Production",
        "productId": "premium_monthly",
        "appAccountToken": ACCOUNT_TOKEN,
        "signedDate": get_milliseconds(0),
        "expiresDate": get_milliseconds(30),
        **changes,
    }


class AppStore:
    def __init__(self, server, chain):
        self.server = server
        self.chain = chain
        self.verifier = AppStoreVerifier(
            bundle_id="fr.liasse.app",
            root_certificates=[chain.root],
            api_url_by_environment={"Production": server.url},
            issuer_id="issuer",
            key_id="KEY123",
            private_key=encode_private_key(API_KEY),
            clock=SystemClock(),
        )
        self.set_status()

    def set_status(self, renewal_changes=None, **transaction_changes):
        renewal = {"signedDate": get_milliseconds(0), "autoRenewStatus": 1}
        transaction = build_transaction(**transaction_changes)
        last_transaction = {
            "originalTransactionId": "2000000123",
            "signedTransactionInfo": self.chain.sign_payload(transaction),
            "signedRenewalInfo": self.chain.sign_payload(renewal | (renewal_changes or {})),
        }
        body = {"data": [{"lastTransactions": [last_transaction]}]}
        self.server.responses[STATUS_ROUTE] = (200, body)

    def verify_transaction(self, chain=None, **changes):
        token = (chain or self.chain).sign_payload(build_transaction(**changes))
        return self.verifier.verify_receipt(token)


@pytest.fixture
def store(store_server):
    return AppStore(store_server, SigningChain())


def test_valid_transaction_gives_the_subscription(store):
    assert store.verify_transaction() == StoreSubscription(
        reference="Production:2000000123",
        product_id="premium_monthly",
        account_token=ACCOUNT_TOKEN,
        expires_at=NOW + timedelta(days=30),
        is_trial=False,
        is_renewing=True,
    )


def test_lookup_is_signed_with_the_api_key(store):
    store.verify_transaction()

    token = store.server.requests[0].bearer_token
    claims = jwt.decode(token, API_KEY.public_key(), ["ES256"], audience="appstoreconnect-v1")
    key_id = jwt.get_unverified_header(token)["kid"]
    assert (key_id, claims["iss"], claims["bid"]) == ("KEY123", "issuer", "fr.liasse.app")


def test_free_trial_is_recognized(store):
    store.set_status(offerType=1, offerDiscountType="FREE_TRIAL")

    assert store.verify_transaction().is_trial


def test_transaction_signed_before_a_refund_ends_at_the_refund(store):
    store.set_status(revocationDate=get_milliseconds(-1))

    assert store.verify_transaction().expires_at == NOW - timedelta(days=1)


def test_grace_period_extends_access(store):
    store.set_status({"gracePeriodExpiresDate": get_milliseconds(46)})

    assert store.verify_transaction().expires_at == NOW + timedelta(days=46)


def test_cancelled_subscription_is_not_renewing(store):
    store.set_status({"autoRenewStatus": 0})

    assert not store.verify_transaction().is_renewing


@pytest.mark.parametrize(
    "changes",
    [
        {"bundleId": "com.example.other"},
        {"environment": "Sandbox"},
        {"productId": "stickers"},
        {"expiresDate": None},
        {"signedDate": get_milliseconds(400)},
        {"signedDate": get_milliseconds(-400)},
    ],
    ids=lambda changes: next(iter(changes)),
)
def test_transaction_with_an_unacceptable_field_is_refused(store, changes):
    with pytest.raises(InvalidReceiptError):
        store.verify_transaction(**changes)


@pytest.mark.parametrize(
    "options", [{"leaf_oid": None}, {"intermediate_oid": None}, {"is_intermediate_ca": False}]
)
def test_chain_without_apple_extensions_is_refused(store_server, options):
    store = AppStore(store_server, SigningChain(**options))

    with pytest.raises(InvalidReceiptError):
        store.verify_transaction()


@pytest.mark.parametrize("foreign_count", [1, 2, 3])
def test_certificates_from_another_authority_are_refused(store, foreign_count):
    chain = SigningChain()
    chain.certificates[foreign_count:] = store.chain.certificates[foreign_count:]

    with pytest.raises(InvalidReceiptError):
        store.verify_transaction(chain)


def test_chain_of_two_is_refused(store):
    store.chain.certificates.pop()

    with pytest.raises(InvalidReceiptError, match="3 certificates"):
        store.verify_transaction()


def test_signature_by_another_key_is_refused(store):
    store.chain.key = create_key()

    with pytest.raises(InvalidReceiptError, match="InvalidSignatureError"):
        store.verify_transaction()


def test_unsigned_transaction_is_refused(store):
    store.chain.key = None
    token = store.chain.sign_payload(build_transaction(), "none")

    with pytest.raises(InvalidReceiptError, match="InvalidAlgorithmError"):
        store.verifier.verify_receipt(token)


def test_text_that_is_not_a_jws_is_refused(store):
    with pytest.raises(InvalidReceiptError):
        store.verifier.verify_receipt("reçu")


@pytest.mark.parametrize("status", [401, 404, 429, 500])
def test_failed_lookup_can_be_retried(store, status):
    store.server.responses[STATUS_ROUTE] = (status, {})

    with pytest.raises(StoreUnavailableError):
        store.verify_transaction()
