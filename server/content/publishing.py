"""Changes of status. Each function raises `ValidationError` with a message for the editor."""

from django.core.exceptions import ValidationError
from django.db import transaction

from content.models import Article, CatalogVersion, ContentItem, Quiz, QuizVersion, Status
from content.snapshots import build_article_snapshot, build_quiz_snapshot

MIN_QUESTION_COUNT = 5
MAX_QUESTION_COUNT = 10
# The course requires passes in this many different quizzes.
MIN_PUBLISHED_QUIZ_COUNT = 7


def lock_catalog() -> CatalogVersion:
    return CatalogVersion.objects.select_for_update().get_or_create(id=1)[0]


def increment_catalog_version() -> int:
    catalog = lock_catalog()
    catalog.number += 1
    catalog.save()
    return catalog.number


def validate_filled(item: ContentItem, field_names: list[str]) -> None:
    labels = [
        str(field.verbose_name)
        for field in item._meta.fields
        if field.name in field_names and not getattr(item, field.name).strip()
    ]
    if labels:
        raise ValidationError(f"Fill in {', '.join(labels)} before publishing.")


def validate_published(item: ContentItem) -> None:
    if item.status != Status.PUBLISHED:
        raise ValidationError("It is not published.")


def get_latest_version(quiz: Quiz) -> QuizVersion | None:
    return quiz.versions.order_by("number").last()


def is_article_up_to_date(article: Article) -> bool:
    """Return whether the app receives the working copy of `article`."""
    snapshot = build_article_snapshot(article)
    return article.status == Status.PUBLISHED and article.snapshot == snapshot


def is_quiz_up_to_date(quiz: Quiz) -> bool:
    """Return whether the app receives the working copy of `quiz`."""
    version = get_latest_version(quiz)
    if version is None or quiz.status != Status.PUBLISHED:
        return False
    return bool(version.snapshot == build_quiz_snapshot(quiz))


@transaction.atomic
def publish_article(article: Article) -> None:
    validate_filled(article, ["title_de", "summary_en", "summary_de", "body_en", "body_de"])
    if is_article_up_to_date(article):
        return
    article.version = increment_catalog_version()
    article.snapshot = build_article_snapshot(article)
    article.status = Status.PUBLISHED
    article.save()


@transaction.atomic
def withdraw_article(article: Article) -> None:
    validate_published(article)
    article.version = increment_catalog_version()
    article.status = Status.WITHDRAWN
    article.is_managed_by_loader = False
    article.save()


@transaction.atomic
def publish_quiz(quiz: Quiz) -> None:
    validate_filled(quiz, ["title_de"])
    question_count = quiz.questions.count()
    if not MIN_QUESTION_COUNT <= question_count <= MAX_QUESTION_COUNT:
        raise ValidationError(
            f"A quiz needs {MIN_QUESTION_COUNT} to {MAX_QUESTION_COUNT} questions; "
            f"this one has {question_count}."
        )
    lock_catalog()
    if is_quiz_up_to_date(quiz):
        return
    quiz.versions.create(number=quiz.versions.count() + 1, snapshot=build_quiz_snapshot(quiz))
    quiz.status = Status.PUBLISHED
    quiz.save()


@transaction.atomic
def withdraw_quiz(quiz: Quiz) -> None:
    validate_published(quiz)
    lock_catalog()
    remaining_count = Quiz.objects.filter(status=Status.PUBLISHED).exclude(id=quiz.id).count()
    if remaining_count < MIN_PUBLISHED_QUIZ_COUNT:
        raise ValidationError(
            f"The course needs {MIN_PUBLISHED_QUIZ_COUNT} published quizzes. "
            "Publish another one first."
        )
    quiz.status = Status.WITHDRAWN
    quiz.is_managed_by_loader = False
    quiz.save()
