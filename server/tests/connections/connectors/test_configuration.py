import pytest

from liasse.connections.connectors.configuration import (
    ConnectorConfigurationError,
    load_connector_registry,
)

# Loading a configuration opens no connection.
SETTINGS = {"kind": "credentials", "api_url": "https://provider.invalid"}


def test_no_file_leaves_every_organization_manual():
    assert load_connector_registry(None).get_kind("edf") == "manual"


def test_organization_is_not_a_partner_by_default(load_registry):
    assert not load_registry("edf", **SETTINGS).is_partner("edf")


def test_configured_partner_does_not_count_toward_the_quota(load_registry):
    assert not load_registry("edf", **SETTINGS, is_partner=True).counts_toward_quota("edf")


@pytest.mark.parametrize(
    ("org_id", "changes", "message"),
    [
        ("edf", {"api_url": "http://provider.invalid"}, "must use https"),
        ("edf", {"kind": "oauth"}, "token_url"),
        ("edf", {"partner": True}, "Extra inputs"),
        ("unknown", {}, "not an organization"),
    ],
)
def test_invalid_configuration_names_its_cause(load_registry, org_id, changes, message):
    with pytest.raises(ConnectorConfigurationError, match=message):
        load_registry(org_id, **SETTINGS | changes)


def test_configuration_error_does_not_quote_secrets(load_registry):
    with pytest.raises(ConnectorConfigurationError) as error:
        load_registry("edf", **SETTINGS, client_secret="hunter2")

    assert "hunter2" not in str(error.value)
