import pytest

from content.publishing import publish_quiz, withdraw_quiz
from content.services import Grade, grade_attempt
from content.tests.factories import create_published_quiz
from core.errors import ApiError

pytestmark = pytest.mark.django_db


def test_three_of_five_pass():
    quiz = create_published_quiz(question_count=5)

    assert grade_attempt(quiz.id, 1, [0, 0, 0, 1, 2]) == Grade(score_pct=60, passed=True)


def test_four_of_seven_fail():
    quiz = create_published_quiz(question_count=7)

    assert grade_attempt(quiz.id, 1, [0, 0, 0, 0, 1, 1, 1]) == Grade(score_pct=57, passed=False)


def test_grades_against_the_version_that_was_shown():
    quiz = create_published_quiz()
    quiz.questions.update(correct_option=2)
    publish_quiz(quiz)

    scores = [grade_attempt(quiz.id, version, [0] * 5).score_pct for version in (1, 2)]

    assert scores == [100, 0]


def test_grades_a_withdrawn_quiz():
    quizzes = [create_published_quiz() for _ in range(8)]
    withdraw_quiz(quizzes[0])

    assert grade_attempt(quizzes[0].id, 1, [0] * 5).passed


@pytest.mark.parametrize(
    ("version", "answers", "expected_code"),
    [
        (2, [0] * 5, "quiz_not_found"),
        (1, [0] * 4, "invalid_answers"),
        (1, [0, 0, 0, 0, 3], "invalid_answers"),
        (1, [0, 0, 0, 0, -1], "invalid_answers"),
    ],
)
def test_refuses_an_attempt_that_fits_no_version(version, answers, expected_code):
    quiz = create_published_quiz()

    with pytest.raises(ApiError) as error:
        grade_attempt(quiz.id, version, answers)

    assert error.value.get_codes() == expected_code
