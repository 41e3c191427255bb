from datetime import UTC, datetime
from urllib.parse import parse_qsl

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from liasse.billing.stores.google_play import GooglePlayVerifier, ServiceAccount
from liasse.billing.verifier import InvalidReceiptError, StoreSubscription, StoreUnavailableError
from liasse.clock import SystemClock
from tests.billing.certificates import encode_private_key

KEY = rsa.generate_private_key(65537, 2048)
TOKEN = "abcdef.AO-J1O_x"
PURCHASES_PATH = "/androidpublisher/v3/applications/fr.liasse.app/purchases"
LOOKUP_ROUTE = f"GET {PURCHASES_PATH}/subscriptionsv2/tokens/{TOKEN}"
EXPIRY = datetime(2100, 1, 31, 10, 0, 0, 123456, UTC)


def build_response(state="ACTIVE", **item_changes):
    line_item = {
        "productId": "premium_yearly",
        "expiryTime": "2100-01-31T10:00:00.123456789Z",
        "autoRenewingPlan": {"autoRenewEnabled": True},
        "offerPhase": {"basePrice": {}},
    }
    return 200, {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
        "externalAccountIdentifiers": {"obfuscatedExternalAccountId": "user-id"},
        "lineItems": [line_item | item_changes],
    }


@pytest.fixture
def verifier(store_server):
    store_server.responses = {
        "POST /token": (200, {"access_token": "access-token", "expires_in": 3599}),
        LOOKUP_ROUTE: build_response(),
    }
    account = ServiceAccount(
        client_email="billing@example.com",
        private_key=encode_private_key(KEY),
        token_uri=f"{store_server.url}/token",
    )
    return GooglePlayVerifier("fr.liasse.app", account, SystemClock(), store_server.url)


def test_active_purchase_gives_the_subscription(verifier):
    assert verifier.verify_receipt(TOKEN) == StoreSubscription(
        reference=TOKEN,
        product_id="premium_yearly",
        account_token="user-id",
        expires_at=EXPIRY,
        is_trial=False,
        is_renewing=True,
        needs_acknowledgement=True,
    )


def test_access_token_is_requested_with_a_signed_assertion(verifier, store_server):
    verifier.verify_receipt(TOKEN)

    form = dict(parse_qsl(store_server.requests[0].body))
    audience = f"{store_server.url}/token"
    claims = jwt.decode(form["assertion"], KEY.public_key(), ["RS256"], audience=audience)
    assert (form["grant_type"], claims["iss"], claims["scope"]) == (
        "urn:ietf:params:oauth:grant-type:jwt-bearer",
        "billing@example.com",
        "https://www.googleapis.com/auth/androidpublisher",
    )


def test_access_token_is_reused(verifier, store_server):
    verifier.verify_receipt(TOKEN)
    verifier.verify_receipt(TOKEN)

    bearer_tokens = [request.bearer_token for request in store_server.requests]
    assert bearer_tokens == ["", "access-token", "access-token"]


def test_acknowledgement_names_the_product_and_the_token(verifier, store_server):
    route = f"POST {PURCHASES_PATH}/subscriptions/premium_yearly/tokens/{TOKEN}:acknowledge"
    store_server.responses[route] = (200, {})

    verifier.acknowledge_subscription(verifier.verify_receipt(TOKEN))

    assert store_server.requests[-1].route == route


def test_free_trial_is_recognized(verifier, store_server):
    store_server.responses[LOOKUP_ROUTE] = build_response(offerPhase={"freeTrial": {}})

    assert verifier.verify_receipt(TOKEN).is_trial


@pytest.mark.parametrize("state", ["IN_GRACE_PERIOD", "CANCELED"])
def test_entitled_state_keeps_access_until_the_expiry(verifier, store_server, state):
    store_server.responses[LOOKUP_ROUTE] = build_response(state)

    assert verifier.verify_receipt(TOKEN).expires_at == EXPIRY


@pytest.mark.parametrize("state", ["EXPIRED", "ON_HOLD", "PAUSED", "PENDING_PURCHASE_CANCELED"])
def test_other_state_gives_no_access(verifier, store_server, state):
    store_server.responses[LOOKUP_ROUTE] = build_response(state)

    assert verifier.verify_receipt(TOKEN).expires_at <= datetime.now(UTC)


@pytest.mark.parametrize("response", [build_response(productId="stickers"), (400, {}), (410, {})])
def test_purchase_that_is_not_premium_is_refused(verifier, store_server, response):
    store_server.responses[LOOKUP_ROUTE] = response

    with pytest.raises(InvalidReceiptError):
        verifier.verify_receipt(TOKEN)


@pytest.mark.parametrize("response", [build_response("PENDING"), (403, {}), (503, {}), (200, [])])
def test_lookup_without_a_verdict_can_be_retried(verifier, store_server, response):
    store_server.responses[LOOKUP_ROUTE] = response

    with pytest.raises(StoreUnavailableError):
        verifier.verify_receipt(TOKEN)


def test_refused_service_account_does_not_invalidate_the_receipt(verifier, store_server):
    store_server.responses["POST /token"] = (400, {"error": "invalid_grant"})

    with pytest.raises(StoreUnavailableError):
        verifier.verify_receipt(TOKEN)


@pytest.mark.parametrize("token", ["..", "a/b", "a?b", "a:cancel"])
def test_token_that_would_change_the_url_is_refused(verifier, token):
    with pytest.raises(InvalidReceiptError, match="not a purchase token"):
        verifier.verify_receipt(token)
