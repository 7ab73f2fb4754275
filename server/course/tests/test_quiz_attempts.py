from datetime import timedelta

import pytest

from content.publishing import publish_quiz
from content.tests.factories import create_published_quiz
from course.models import QuizAttempt
from course.tests.builders import (
    DEADLINE,
    NOW,
    PURCHASED_AT,
    build_attempt,
    buy_product,
    get_course,
)
from sync.tests.builders import post_sync


@pytest.fixture
def quiz(db):
    return create_published_quiz()


def post_attempt(client, *arguments, **fields):
    return client.post("/quiz-attempts", build_attempt(*arguments, **fields))


def test_three_of_five_correct_answers_pass(api_client, quiz):
    attempt = post_attempt(api_client, quiz, [0, 0, 0, 1, 1]).json()

    assert (attempt["scorePct"], attempt["passed"]) == (60, True)


def test_four_of_seven_correct_answers_fail(api_client):
    quiz = create_published_quiz(question_count=7)

    attempt = post_attempt(api_client, quiz, [0, 0, 0, 0, 1, 1, 1]).json()

    assert (attempt["scorePct"], attempt["passed"]) == (57, False)


def test_grade_in_the_request_is_ignored(api_client, quiz):
    attempt = build_attempt(quiz, [1] * 5) | {"passed": True, "scorePct": 100}

    assert api_client.post("/quiz-attempts", attempt).json()["passed"] is False


def test_attempt_is_graded_against_the_version_that_was_shown(api_client, quiz):
    quiz.questions.update(correct_option=2)
    publish_quiz(quiz)

    assert post_attempt(api_client, quiz, [0] * 5, version=1).json()["passed"] is True


def test_attempt_needs_no_entitlement(api_client, quiz):
    assert post_attempt(api_client, quiz).status_code == 200


def test_repeated_request_stores_one_attempt(api_client, quiz):
    attempt = build_attempt(quiz)

    responses = [api_client.post("/quiz-attempts", attempt).json() for _ in range(2)]

    assert responses[0] == responses[1]
    assert QuizAttempt.objects.count() == 1


def test_unknown_version_is_refused(api_client, quiz):
    assert post_attempt(api_client, quiz, version=2**70).json()["code"] == "quiz_not_found"


def test_quiz_counts_once(api_client, active_course, quiz):
    for _ in range(2):
        post_attempt(api_client, quiz)

    course = get_course(api_client)
    assert (course["quizzesPassed"], course["passedQuizIds"]) == (1, [quiz.id])


def test_failed_attempt_does_not_count(api_client, active_course, quiz):
    post_attempt(api_client, quiz, [1] * 5)

    assert get_course(api_client)["quizzesPassed"] == 0


@pytest.mark.parametrize("at", [PURCHASED_AT - timedelta(seconds=1), DEADLINE])
def test_pass_outside_the_course_period_does_not_count(active_course, travel_to, quiz, at):
    client = travel_to(DEADLINE + timedelta(days=1))

    post_attempt(client, quiz, at=at)

    assert get_course(client)["quizzesPassed"] == 0


def test_quiz_passed_before_the_purchase_counts_when_passed_again(api_client, active_course, quiz):
    post_attempt(api_client, quiz, at=PURCHASED_AT - timedelta(days=1))

    post_attempt(api_client, quiz, at=NOW)

    assert get_course(api_client)["quizzesPassed"] == 1


def test_new_enrollment_starts_without_the_earlier_passes(api_client, active_course, quiz):
    post_attempt(api_client, quiz)

    assert buy_product(api_client, "course", NOW)["course"]["passedQuizIds"] == []


def test_next_sync_delivers_a_pass(api_client, active_course, quiz):
    cursor = post_sync(api_client)["cursor"]

    post_attempt(api_client, quiz)

    assert post_sync(api_client, cursor=cursor)["course"]["passedQuizIds"] == [quiz.id]
