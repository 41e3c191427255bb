import json
from dataclasses import replace

import pytest

from liasse.connections.connectors.configuration import load_connector_registry
from tests.connections.connectors.provider_server import ProviderServer


@pytest.fixture
def server():
    with ProviderServer() as server:
        yield server


@pytest.fixture
def load_registry(tmp_path):
    def load_table(org_id, **settings):
        path = tmp_path / "connectors.toml"
        lines = [f"{name} = {json.dumps(value, default=str)}" for name, value in settings.items()]
        path.write_text("\n".join([f"[{org_id}]", *lines]))
        return load_connector_registry(path)

    return load_table


@pytest.fixture
def configure_connector(app, driver, load_registry):
    """Replace the stand-ins with one real connector, in the API and in the jobs."""

    def load_connector(org_id, **settings):
        registry = load_registry(org_id, **settings)
        app.state.services = driver.services = replace(driver.services, connectors=registry)

    return load_connector
