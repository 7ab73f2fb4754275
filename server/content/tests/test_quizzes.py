from content.publishing import publish_quiz, withdraw_quiz
from content.serializers import QuizListSerializer
from content.tests.factories import QuizFactory, create_published_quiz


def test_matches_the_documented_schema(pro_client):
    create_published_quiz()

    body = pro_client.get("/quizzes").json()

    assert QuizListSerializer(body).data == body


def test_delivers_only_the_latest_version_in_both_languages(pro_client):
    quiz = create_published_quiz()
    quiz.title_en = "Revised"
    publish_quiz(quiz)

    quizzes = pro_client.get("/quizzes").data["quizzes"]

    assert [(quiz["title"], quiz["version"]) for quiz in quizzes] == [
        ("Revised", 2),
        ("Routinen", 2),
    ]


def test_omits_a_draft(pro_client):
    QuizFactory()

    assert pro_client.get("/quizzes").data == {"quizzes": []}


def test_omits_a_withdrawn_quiz(pro_client):
    quizzes = [create_published_quiz() for _ in range(8)]
    withdraw_quiz(quizzes[0])

    quiz_ids = {quiz["id"] for quiz in pro_client.get("/quizzes").data["quizzes"]}

    assert quiz_ids == {quiz.id for quiz in quizzes[1:]}
