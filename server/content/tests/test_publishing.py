import pytest
from django.core.exceptions import ValidationError

from content.publishing import publish_article, publish_quiz, withdraw_article, withdraw_quiz
from content.tests.factories import ArticleFactory, QuestionFactory, create_published_quiz

pytestmark = pytest.mark.django_db


def test_an_article_needs_both_languages():
    with pytest.raises(ValidationError, match=r"body \(German\)"):
        publish_article(ArticleFactory(body_de=" "))


def test_a_draft_cannot_be_withdrawn():
    with pytest.raises(ValidationError, match="not published"):
        withdraw_article(ArticleFactory())


@pytest.mark.parametrize("question_count", [4, 11])
def test_a_quiz_needs_five_to_ten_questions(question_count):
    with pytest.raises(ValidationError, match="5 to 10 questions"):
        create_published_quiz(question_count)


def test_publishing_an_unchanged_quiz_adds_no_version():
    quiz = create_published_quiz()

    publish_quiz(quiz)

    assert quiz.versions.count() == 1


def test_the_seventh_quiz_cannot_be_withdrawn():
    quizzes = [create_published_quiz() for _ in range(7)]

    with pytest.raises(ValidationError, match="needs 7 published quizzes"):
        withdraw_quiz(quizzes[0])


@pytest.mark.parametrize(
    "fields",
    [{"options_en": "Only one"}, {"options_de": "Eins\nZwei"}, {"correct_option": 4}],
)
def test_a_question_needs_matching_options(fields):
    with pytest.raises(ValidationError) as error:
        QuestionFactory.build(**fields).clean()

    assert list(error.value.message_dict) == list(fields)
