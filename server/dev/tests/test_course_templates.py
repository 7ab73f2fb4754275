import pytest

from course.tests.builders import RECIPIENT, get_course


def sign_in(client, template):
    body = {"template": template, "email": "parent@moonstep.test", "timeZone": "Europe/Berlin"}
    tokens = client.post("/dev/accounts", body).json()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {tokens['access']}")


@pytest.mark.parametrize(
    ("status", "quiz_count", "routine_count"),
    [("active", 3, 6), ("completed", 7, 10), ("expired", 7, 6)],
)
def test_template_has_its_course(anonymous_client, status, quiz_count, routine_count):
    sign_in(anonymous_client, f"{status}-course")

    course = get_course(anonymous_client)

    counters = course["quizzesPassed"], course["routinesCompleted"]
    assert (course["status"], counters) == (status, (quiz_count, routine_count))


def test_mailbox_serves_the_attached_certificate(
    anonymous_client, django_capture_on_commit_callbacks
):
    sign_in(anonymous_client, "completed-course")
    with django_capture_on_commit_callbacks(execute=True):
        anonymous_client.post("/course/certificate", RECIPIENT)

    assert anonymous_client.get("/dev/mailbox/0/0").content.startswith(b"%PDF-")
