"""One account cannot read or use another's course, and its deletion leaves nothing of it."""

import pytest
from django.apps import apps
from django.core.files.storage import default_storage

from accounts.tests.factories import UserFactory, build_client
from billing.models import StoreTransaction
from content.tests.factories import create_published_quiz
from course.models import CertificateDelivery
from course.tests.builders import RECIPIENT, build_attempt, buy_product, get_course
from sync.tests.builders import post_sync


@pytest.fixture
def delivery(api_client, completed_course):
    api_client.post("/course/certificate", RECIPIENT)
    return CertificateDelivery.objects.get()


@pytest.fixture
def other_client(api_client):
    return build_client(UserFactory())


@pytest.mark.parametrize(
    ("method", "url", "expected_code"),
    [
        ("get", "/course", "no_course"),
        ("get", "/course/certificate", "course_not_completed"),
        ("post", "/course/certificate", "course_not_completed"),
        ("post", "/course/certificate/resend", "course_not_completed"),
    ],
)
def test_other_account_cannot_reach_the_course(delivery, other_client, method, url, expected_code):
    assert getattr(other_client, method)(url, RECIPIENT).json()["code"] == expected_code


@pytest.mark.parametrize(
    ("method", "url"),
    [
        ("get", "/course"),
        ("get", "/course/certificate"),
        ("post", "/course/certificate"),
        ("post", "/course/certificate/resend"),
        ("post", "/quiz-attempts"),
        ("post", "/purchases"),
    ],
)
def test_anonymous_request_is_refused(anonymous_client, method, url):
    assert getattr(anonymous_client, method)(url).status_code == 401


def test_other_account_gets_no_credit_for_the_work(completed_course, other_client):
    course = buy_product(other_client, "course")["course"]

    assert (course["quizzesPassed"], course["routinesCompleted"]) == (0, 0)


def test_other_account_syncs_only_its_own_course(completed_course, other_client):
    buy_product(other_client, "pro_yearly")

    assert post_sync(other_client)["course"] is None


def test_other_account_cannot_read_or_use_an_attempt_by_its_id(api_client, other_client):
    attempt = build_attempt(create_published_quiz())
    api_client.post("/quiz-attempts", attempt)
    buy_product(other_client, "course")

    response = other_client.post("/quiz-attempts", attempt | {"answers": [1] * 5})

    assert response.json()["scorePct"] == 0
    assert get_course(other_client)["quizzesPassed"] == 0


def test_user_deletion_leaves_only_the_transaction_digest(user, delivery):
    user.delete()

    models = [
        *apps.get_app_config("course").get_models(),
        *apps.get_app_config("billing").get_models(),
    ]
    assert [model for model in models if model.objects.exists()] == [StoreTransaction]


def test_user_deletion_removes_the_stored_pdf(user, delivery, django_capture_on_commit_callbacks):
    assert default_storage.exists(delivery.pdf.name)

    with django_capture_on_commit_callbacks(execute=True):
        user.delete()

    assert not default_storage.exists(delivery.pdf.name)
