import json

import pytest
from cryptography.hazmat.primitives.serialization import Encoding
from pydantic import ValidationError

from liasse.billing.stores.settings import BillingSettings, create_receipt_verifiers
from liasse.billing.verifier import Store
from liasse.clock import SystemClock
from tests.billing.certificates import SigningChain, create_key, encode_private_key


def create_verifiers():
    return create_receipt_verifiers(BillingSettings(), SystemClock())


def test_no_store_is_configured_by_default():
    assert create_verifiers() == {}


def test_partly_configured_store_names_the_missing_setting(monkeypatch):
    monkeypatch.setenv("GOOGLE_PLAY__PACKAGE_NAME", "fr.liasse.app")

    with pytest.raises(ValidationError, match="service_account_file"):
        create_verifiers()


def test_google_play_is_built_from_its_key_file(monkeypatch, tmp_path):
    key = {"client_email": "a@example.com", "private_key": "key", "token_uri": "unused"}
    (tmp_path / "key.json").write_text(json.dumps(key))
    monkeypatch.setenv("GOOGLE_PLAY__PACKAGE_NAME", "fr.liasse.app")
    monkeypatch.setenv("GOOGLE_PLAY__SERVICE_ACCOUNT_FILE", str(tmp_path / "key.json"))

    assert list(create_verifiers()) == [Store.GOOGLE_PLAY]


def test_app_store_accepts_only_production_by_default(monkeypatch, tmp_path):
    (tmp_path / "root.cer").write_bytes(SigningChain().root.public_bytes(Encoding.DER))
    (tmp_path / "key.p8").write_text(encode_private_key(create_key()))
    monkeypatch.setenv("APP_STORE__BUNDLE_ID", "fr.liasse.app")
    monkeypatch.setenv("APP_STORE__ROOT_CERTIFICATE_FILE", str(tmp_path / "root.cer"))
    monkeypatch.setenv("APP_STORE__ISSUER_ID", "issuer")
    monkeypatch.setenv("APP_STORE__KEY_ID", "KEY123")
    monkeypatch.setenv("APP_STORE__PRIVATE_KEY_FILE", str(tmp_path / "key.p8"))

    assert list(create_verifiers()[Store.APP_STORE].api_url_by_environment) == ["Production"]
