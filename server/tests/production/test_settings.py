import secrets

import pytest
from pydantic import ValidationError

from liasse.production.settings import Settings

VALID_VALUES = {
    "public_url": "https://api.liasse.test",
    "token_secret": secrets.token_hex(32),
    "master_keys": {"2027-01": secrets.token_hex(32)},
    "master_key_id": "2027-01",
    "database_url": "mysql://liasse@127.0.0.1/liasse",
    "broker_url": "amqps://broker.liasse.test",
    "s3_endpoint_url": "https://s3.liasse.test",
    "s3_region": "fr-par",
    "s3_bucket": "liasse",
    "s3_access_key_id": "key",
    "s3_secret_access_key": "key",
    "smtp_host": "smtp.liasse.test",
    "mail_sender_address": "contact@example.com",
}


def test_mail_is_encrypted_by_default():
    assert Settings(**VALID_VALUES).smtp_security == "starttls"


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"token_secret": "change-me-change-me-change-me-1234567"}, "placeholder"),
        ({"token_secret": "short"}, "at least 32"),
        ({"master_keys": {"2027-01": "0" * 64}}, "placeholder"),
        ({"master_key_id": "2026-01"}, "not in MASTER_KEYS"),
        ({"s3_region": "us-east-1"}, "not in FRENCH_REGIONS"),
        ({"public_url": "http://api.liasse.test"}, "must use https"),
        ({"s3_endpoint_url": "http://s3.liasse.test"}, "must use https"),
        ({"broker_url": "amqp://broker.liasse.test"}, "must use amqps"),
        ({"database_url": "mysql://liasse@db.liasse.test/liasse"}, "DATABASE_CA_FILE"),
        ({"broker_url": "amqps://guest:guest@broker.liasse.test"}, "BROKER_URL holds"),
        ({"s3_secret_access_key": "change-me"}, "S3_SECRET_ACCESS_KEY holds"),
        ({"smtp_security": "none"}, "SMTP_SECURITY"),
    ],
)
def test_unsafe_setting_is_refused(overrides, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        Settings(**VALID_VALUES | overrides)


def test_refusal_does_not_quote_secrets():
    with pytest.raises(ValidationError) as failure:
        Settings(**VALID_VALUES | {"s3_region": "us-east-1"})

    assert VALID_VALUES["token_secret"][:8] not in str(failure.value)
