"""purchases.subscriptionsv2.get and purchases.subscriptions.acknowledge of the Play API."""

import re
from datetime import datetime, timedelta
from typing import Any

import jwt
from pydantic import AwareDatetime, BaseModel, SecretStr

from liasse.billing.stores.http import parse_response, send_request
from liasse.billing.verifier import (
    PREMIUM_PRODUCT_IDS,
    InvalidReceiptError,
    StoreSubscription,
    StoreUnavailableError,
)
from liasse.clock import Clock
from liasse.schemas import ApiModel

API_URL = "https://androidpublisher.googleapis.com"

_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
_ASSERTION_LIFETIME = timedelta(minutes=5)
_ACCESS_TOKEN_MARGIN = timedelta(minutes=1)
_PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]*", re.ASCII)
# A cancelled subscription stays paid for until its expiryTime.
_ENTITLED_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}


class ServiceAccount(BaseModel):
    """The fields of Google's JSON key file."""

    client_email: str
    private_key: SecretStr
    token_uri: str


class AccessTokenResponse(BaseModel):
    access_token: str
    expires_in: int


class AutoRenewingPlan(ApiModel):
    auto_renew_enabled: bool = False


class OfferPhase(ApiModel):
    free_trial: dict[str, Any] | None = None


class LineItem(ApiModel):
    product_id: str
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()
    offer_phase: OfferPhase = OfferPhase()


class AccountIdentifiers(ApiModel):
    obfuscated_external_account_id: str | None = None


class SubscriptionPurchase(ApiModel):
    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: tuple[LineItem, ...] = ()
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class GooglePlayVerifier:
    def __init__(
        self, package_name: str, service_account: ServiceAccount, clock: Clock, api_url: str
    ) -> None:
        self._purchases_url = f"{api_url}/androidpublisher/v3/applications/{package_name}/purchases"
        self._service_account = service_account
        self._clock = clock
        self._access_token = ""
        self._access_token_expires_at = clock.get_now()

    def verify_receipt(self, token: str) -> StoreSubscription:
        if not _PURCHASE_TOKEN_PATTERN.fullmatch(token):
            raise InvalidReceiptError("token is not a purchase token.")
        return self.fetch_subscription(token)

    def fetch_subscription(self, reference: str) -> StoreSubscription:
        response = send_request(
            "GET",
            f"{self._purchases_url}/subscriptionsv2/tokens/{reference}",
            headers=self._get_headers(),
            refusal_statuses={400, 404, 410},
        )
        purchase = parse_response(response, SubscriptionPurchase)
        if purchase.subscription_state == "SUBSCRIPTION_STATE_PENDING":
            raise StoreUnavailableError("The payment is pending.")
        return _convert_purchase(reference, purchase, self._clock.get_now())

    def acknowledge_subscription(self, subscription: StoreSubscription) -> None:
        path = f"subscriptions/{subscription.product_id}/tokens/{subscription.reference}"
        url = f"{self._purchases_url}/{path}:acknowledge"
        send_request("POST", url, headers=self._get_headers(), json={})

    def _get_headers(self) -> dict[str, str]:
        now = self._clock.get_now()
        if now >= self._access_token_expires_at:
            token = self._fetch_access_token(now)
            self._access_token = token.access_token
            lifetime = timedelta(seconds=token.expires_in)
            self._access_token_expires_at = now + lifetime - _ACCESS_TOKEN_MARGIN
        return {"Authorization": f"Bearer {self._access_token}"}

    def _fetch_access_token(self, now: datetime) -> AccessTokenResponse:
        account = self._service_account
        claims = {
            "iss": account.client_email,
            "scope": _SCOPE,
            "aud": account.token_uri,
            "iat": now,
            "exp": now + _ASSERTION_LIFETIME,
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, account.private_key.get_secret_value(), "RS256"),
        }
        response = send_request("POST", account.token_uri, data=form)
        return parse_response(response, AccessTokenResponse)


def _convert_purchase(
    reference: str, purchase: SubscriptionPurchase, now: datetime
) -> StoreSubscription:
    items = [item for item in purchase.line_items if item.product_id in PREMIUM_PRODUCT_IDS]
    if not items:
        raise InvalidReceiptError("No line item has a Premium productId.")
    # A deferred change of product adds a line item that has no expiryTime yet.
    item = max(items, key=lambda item: item.expiry_time or now)
    expires_at = item.expiry_time or now
    is_entitled = purchase.subscription_state in _ENTITLED_STATES
    is_acknowledged = purchase.acknowledgement_state != "ACKNOWLEDGEMENT_STATE_PENDING"
    return StoreSubscription(
        reference=reference,
        product_id=item.product_id,
        account_token=purchase.external_account_identifiers.obfuscated_external_account_id,
        expires_at=expires_at if is_entitled else min(expires_at, now),
        is_trial=item.offer_phase.free_trial is not None,
        is_renewing=item.auto_renewing_plan.auto_renew_enabled,
        needs_acknowledgement=is_entitled and not is_acknowledged,
    )
