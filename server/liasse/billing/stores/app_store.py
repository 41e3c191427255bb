"""Signed transactions, and Get All Subscription Statuses of the App Store Server API."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import timedelta

import jwt
from cryptography import x509
from pydantic import AwareDatetime

from liasse.billing.stores.http import parse_response, send_request
from liasse.billing.stores.signed_data import SignedPayload, decode_signed_data
from liasse.billing.verifier import PREMIUM_PRODUCT_IDS, InvalidReceiptError, StoreSubscription
from liasse.clock import Clock
from liasse.schemas import ApiModel

PRODUCTION_API_URLS = {"Production": "https://api.storekit.apple.com"}
SANDBOX_API_URLS = {"Sandbox": "https://api.storekit-sandbox.apple.com"}

_API_TOKEN_LIFETIME = timedelta(minutes=5)


class SignedTransaction(SignedPayload):
    original_transaction_id: str
    bundle_id: str
    environment: str
    product_id: str
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    app_account_token: str | None = None
    offer_discount_type: str | None = None


class SignedRenewalInfo(SignedPayload):
    auto_renew_status: int
    grace_period_expires_date: AwareDatetime | None = None


class LastTransaction(ApiModel):
    original_transaction_id: str
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(ApiModel):
    last_transactions: list[LastTransaction]


class StatusResponse(ApiModel):
    data: list[SubscriptionGroup]


@dataclass(frozen=True, kw_only=True, repr=False)
class AppStoreVerifier:
    bundle_id: str
    root_certificates: Collection[x509.Certificate]
    api_url_by_environment: Mapping[str, str]
    """A transaction from any other environment is refused."""
    issuer_id: str
    key_id: str
    private_key: str
    clock: Clock

    def verify_receipt(self, token: str) -> StoreSubscription:
        # `token` stays validly signed after a refund, so the state comes from the lookup.
        return self.fetch_subscription(_get_reference(self._decode_transaction(token)))

    def fetch_subscription(self, reference: str) -> StoreSubscription:
        environment, _, original_transaction_id = reference.partition(":")
        last_transaction = self._fetch_last_transaction(environment, original_transaction_id)
        transaction = self._decode_transaction(last_transaction.signed_transaction_info)
        renewal = decode_signed_data(
            last_transaction.signed_renewal_info, SignedRenewalInfo, self.root_certificates
        )
        grace_period_end = renewal.grace_period_expires_date or transaction.expires_date
        account_token = transaction.app_account_token
        return StoreSubscription(
            reference=_get_reference(transaction),
            product_id=transaction.product_id,
            account_token=account_token and account_token.lower(),
            expires_at=transaction.revocation_date
            or max(transaction.expires_date, grace_period_end),
            is_trial=transaction.offer_discount_type == "FREE_TRIAL",
            is_renewing=renewal.auto_renew_status == 1,
        )

    def acknowledge_subscription(self, subscription: StoreSubscription) -> None:
        """The App Store has no acknowledgement: the app finishes the transaction."""

    def _decode_transaction(self, token: str) -> SignedTransaction:
        transaction = decode_signed_data(token, SignedTransaction, self.root_certificates)
        if transaction.bundle_id != self.bundle_id:
            raise InvalidReceiptError(f"bundleId {transaction.bundle_id} is another app's.")
        if transaction.product_id not in PREMIUM_PRODUCT_IDS:
            raise InvalidReceiptError(f"productId {transaction.product_id} is not Premium.")
        return transaction

    def _fetch_last_transaction(
        self, environment: str, original_transaction_id: str
    ) -> LastTransaction:
        api_url = self.api_url_by_environment.get(environment)
        if api_url is None:
            raise InvalidReceiptError(f"environment {environment} is not accepted.")
        response = send_request(
            "GET",
            f"{api_url}/inApps/v1/subscriptions/{original_transaction_id}",
            headers={"Authorization": f"Bearer {self._create_api_token()}"},
            # Some 404 codes are retryable, and a signed transaction proves that the id exists.
            refusal_statuses={400},
        )
        for group in parse_response(response, StatusResponse).data:
            for last_transaction in group.last_transactions:
                if last_transaction.original_transaction_id == original_transaction_id:
                    return last_transaction
        raise InvalidReceiptError("No subscription has this originalTransactionId.")

    def _create_api_token(self) -> str:
        now = self.clock.get_now()
        claims = {
            "iss": self.issuer_id,
            "iat": now,
            "exp": now + _API_TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self.bundle_id,
        }
        return jwt.encode(claims, self.private_key, "ES256", {"kid": self.key_id})


def _get_reference(transaction: SignedTransaction) -> str:
    return f"{transaction.environment}:{transaction.original_transaction_id}"
