import pytest

from sync.tests.builders import create_child


@pytest.fixture
def child_id(api_client):
    return create_child(api_client)
