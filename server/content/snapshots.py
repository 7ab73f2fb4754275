"""Builds the API payloads of a working copy, one per language."""

import math
from typing import Any

from content.models import LANGUAGES, Article, Quiz

WORDS_PER_MINUTE = 200

Snapshot = list[dict[str, Any]]


def build_article_snapshot(article: Article) -> Snapshot:
    def build_payload(language: str) -> dict[str, Any]:
        body = getattr(article, f"body_{language}").replace("\r\n", "\n")
        return {
            "id": article.id,
            "language": language,
            "category": article.category,
            "position": article.position,
            "title": getattr(article, f"title_{language}"),
            "summary": getattr(article, f"summary_{language}"),
            "minutes": math.ceil(len(body.split()) / WORDS_PER_MINUTE),
            "bodyMd": body,
        }

    return [build_payload(language) for language in LANGUAGES]


def build_quiz_snapshot(quiz: Quiz) -> Snapshot:
    questions = list(quiz.questions.all())
    return [
        {
            "id": quiz.id,
            "language": language,
            "category": quiz.category,
            "title": getattr(quiz, f"title_{language}"),
            "questions": [
                {
                    "text": getattr(question, f"text_{language}"),
                    "options": question.list_options(language),
                    "correctIndex": question.correct_option - 1,
                    "explanation": getattr(question, f"explanation_{language}"),
                }
                for question in questions
            ],
        }
        for language in LANGUAGES
    ]
