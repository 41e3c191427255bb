from cryptography import x509
from pydantic import BaseModel, FilePath
from pydantic_settings import BaseSettings, SettingsConfigDict

from liasse.billing.stores.app_store import PRODUCTION_API_URLS, SANDBOX_API_URLS, AppStoreVerifier
from liasse.billing.stores.google_play import API_URL, GooglePlayVerifier, ServiceAccount
from liasse.billing.verifier import ReceiptVerifier, Store
from liasse.clock import Clock


class AppStoreSettings(BaseModel):
    bundle_id: str
    root_certificate_file: FilePath
    issuer_id: str
    key_id: str
    private_key_file: FilePath
    accepts_sandbox: bool = False


class GooglePlaySettings(BaseModel):
    package_name: str
    service_account_file: FilePath


class BillingSettings(BaseSettings):
    """Read from APP_STORE__* and GOOGLE_PLAY__*. A partly configured store is an error."""

    model_config = SettingsConfigDict(env_nested_delimiter="__", env_ignore_empty=True)

    app_store: AppStoreSettings | None = None
    google_play: GooglePlaySettings | None = None


def create_receipt_verifiers(
    settings: BillingSettings, clock: Clock
) -> dict[Store, ReceiptVerifier]:
    verifiers: dict[Store, ReceiptVerifier] = {}
    if app_store := settings.app_store:
        sandbox_urls = SANDBOX_API_URLS if app_store.accepts_sandbox else {}
        root = x509.load_der_x509_certificate(app_store.root_certificate_file.read_bytes())
        verifiers[Store.APP_STORE] = AppStoreVerifier(
            bundle_id=app_store.bundle_id,
            root_certificates=[root],
            api_url_by_environment=PRODUCTION_API_URLS | sandbox_urls,
            issuer_id=app_store.issuer_id,
            key_id=app_store.key_id,
            private_key=app_store.private_key_file.read_text(),
            clock=clock,
        )
    if google_play := settings.google_play:
        account = ServiceAccount.model_validate_json(google_play.service_account_file.read_bytes())
        verifiers[Store.GOOGLE_PLAY] = GooglePlayVerifier(
            google_play.package_name, account, clock, API_URL
        )
    return verifiers
