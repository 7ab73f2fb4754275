from dataclasses import dataclass
from typing import Any

from rest_framework import status

from content.models import Article, CatalogVersion, QuizVersion, Status
from core.errors import ApiError

PASS_SCORE_PCT = 60


@dataclass(frozen=True)
class Grade:
    score_pct: int
    passed: bool


def grade_attempt(quiz_id: str, quiz_version: int, answers: list[int]) -> Grade:
    """Grade `answers`, one option index per question, against the version that was shown.

    That version may since have been replaced or withdrawn. Raises `ApiError` with the code
    `quiz_not_found` or `invalid_answers`.
    """
    version = QuizVersion.objects.filter(quiz_id=quiz_id, number=quiz_version).first()
    if version is None:
        raise ApiError(
            "quiz_not_found",
            f"Quiz {quiz_id} has no version {quiz_version}.",
            status.HTTP_404_NOT_FOUND,
        )
    questions = version.list_questions()
    if len(answers) != len(questions):
        raise ApiError(
            "invalid_answers", f"answers has {len(answers)} items; expected {len(questions)}."
        )

    correct_count = 0
    for index, (answer, question) in enumerate(zip(answers, questions, strict=True)):
        if not 0 <= answer < len(question["options"]):
            raise ApiError("invalid_answers", f"answers[{index}] is {answer}, which is no option.")
        correct_count += answer == question["correctIndex"]
    score_pct = 100 * correct_count // len(questions)
    return Grade(score_pct, score_pct >= PASS_SCORE_PCT)


def list_article_changes(since: int) -> dict[str, Any]:
    """Return the publications and withdrawals after the catalog version `since`."""
    # Read first, so that a concurrent publication is delivered twice and never skipped.
    version = CatalogVersion.objects.values_list("number", flat=True).first() or 0
    # A cursor ahead of the catalog comes from before a restored backup.
    cursor = since if since <= version else 0
    changed_articles = Article.objects.filter(version__gt=cursor).order_by("version")
    rows = list(changed_articles.values("id", "status", "version", "snapshot"))
    return {
        "articles": [
            {**payload, "version": row["version"]}
            for row in rows
            if row["status"] == Status.PUBLISHED
            for payload in row["snapshot"]
        ],
        "withdrawnIds": [row["id"] for row in rows if row["status"] == Status.WITHDRAWN],
        "version": version,
    }


def list_published_quizzes() -> list[dict[str, Any]]:
    latest_versions = (
        QuizVersion.objects.filter(quiz__status=Status.PUBLISHED)
        .order_by("quiz_id", "-number")
        .distinct("quiz_id")
    )
    return [
        {**payload, "version": version.number}
        for version in latest_versions
        for payload in version.snapshot
    ]
