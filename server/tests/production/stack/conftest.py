import pytest

from dev.api_client import ApiClient
from dev.production_stack.backing_services import BackingServices
from dev.production_stack.client import StackUser
from dev.production_stack.stack import start_stack


@pytest.fixture(scope="package")
def stack(tmp_path_factory):
    """These tests stop shared services, so the integration suite must not run in parallel."""
    directory = tmp_path_factory.mktemp("stack")
    connectors_path = directory / "connectors.toml"
    # The API's own 404 stands for a failing provider, so that credentials are stored and sent.
    provider_url = f"http://127.0.0.1:{BackingServices().stack_port}/provider"
    connectors_path.write_text(f'[edf]\nkind = "credentials"\napi_url = "{provider_url}"\n')
    with start_stack(directory, extra_settings={"CONNECTORS_FILE": str(connectors_path)}) as stack:
        yield stack


@pytest.fixture
def user(stack):
    return StackUser(stack)


@pytest.fixture
def visitor(stack):
    return ApiClient(stack.api_urls)
