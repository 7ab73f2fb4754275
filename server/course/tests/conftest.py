import pytest

from accounts.tests.factories import build_client
from course.tests.builders import NOW, buy_product, make_progress


@pytest.fixture
def travel_to(time_machine, user):
    """Return a function that moves the clock and returns a client whose token is valid then."""

    def move_clock(instant):
        time_machine.move_to(instant.timestamp())
        return build_client(user)

    return move_clock


@pytest.fixture
def api_client(travel_to):
    return travel_to(NOW)


@pytest.fixture
def active_course(api_client):
    return buy_product(api_client, "course")["course"]


@pytest.fixture
def completed_course(api_client, active_course):
    make_progress(api_client, quiz_count=7, routine_count=10)
