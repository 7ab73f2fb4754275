import pytest

from accounts.tests.factories import UserFactory, build_client


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def api_client(user):
    return build_client(user)


@pytest.fixture
def anonymous_client(db):
    return build_client(None)
