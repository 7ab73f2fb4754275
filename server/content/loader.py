"""Loads the library: one directory per topic, with its Markdown articles and YAML quizzes."""

import re
from pathlib import Path
from typing import Any

import yaml
from django.core.exceptions import ValidationError
from django.db import transaction

from content.models import LANGUAGES, Article, ContentItem, Question, Quiz
from content.publishing import lock_catalog, publish_article, publish_quiz

LIBRARY_DIRECTORY = Path(__file__).parent / "library"

FRONT_MATTER_PATTERN = re.compile(r"---\n(.*?)\n---\n(.*)", re.DOTALL)


class LibraryError(Exception):
    """The library cannot be loaded. The message names the file and the cause."""


def read_article_file(path: Path) -> tuple[dict[str, Any], str]:
    """Return the front matter and the Markdown body."""
    match = FRONT_MATTER_PATTERN.fullmatch(path.read_text(encoding="utf-8"))
    if match is None:
        raise ValidationError(f"{path.name} has no front matter.")
    return yaml.safe_load(match[1]), match[2].strip()


def save_item(item: ContentItem) -> None:
    item.is_managed_by_loader = True
    item.full_clean()
    item.save()


def load_article(slug: str, english_path: Path) -> None:
    article = Article.objects.filter(id=slug).first() or Article(id=slug)
    article.category = english_path.parent.name
    for language in LANGUAGES:
        front_matter, body = read_article_file(english_path.with_name(f"{slug}.{language}.md"))
        setattr(article, f"title_{language}", front_matter["title"])
        setattr(article, f"summary_{language}", front_matter["summary"])
        setattr(article, f"body_{language}", body)
        if language == "en":
            article.position = front_matter["position"]
    save_item(article)
    publish_article(article)


def load_quiz(slug: str, path: Path) -> None:
    document = yaml.safe_load(path.read_text(encoding="utf-8"))
    quiz = Quiz.objects.filter(id=slug).first() or Quiz(id=slug)
    quiz.category = path.parent.name
    quiz.title_en = document["title"]["en"]
    quiz.title_de = document["title"]["de"]
    save_item(quiz)

    quiz.questions.all().delete()
    for position, entry in enumerate(document["questions"], start=1):
        question = Question(quiz=quiz, position=position, correct_option=entry["correct_option"])
        for language in LANGUAGES:
            setattr(question, f"text_{language}", entry[language]["text"])
            setattr(question, f"options_{language}", "\n".join(entry[language]["options"]))
            setattr(question, f"explanation_{language}", entry[language]["explanation"])
        question.full_clean()
        question.save()
    publish_quiz(quiz)


@transaction.atomic
def load_library(directory: Path) -> list[Path]:
    """Publish new and changed items. Return the files skipped because of an editor's changes."""
    if not directory.is_dir():
        raise LibraryError(f"{directory} is not a directory.")
    lock_catalog()
    skipped_paths = []
    for items, suffix, load_item in [
        (Article.objects, ".en.md", load_article),
        (Quiz.objects, ".yaml", load_quiz),
    ]:
        for path in sorted(directory.glob(f"*/*{suffix}")):
            slug = path.name.removesuffix(suffix)
            if items.filter(id=slug, is_managed_by_loader=False).exists():
                skipped_paths.append(path)
                continue
            try:
                load_item(slug, path)
            except KeyError as error:
                raise LibraryError(f"{path}: the key {error} is missing.") from error
            except (OSError, TypeError, UnicodeError, ValidationError, yaml.YAMLError) as error:
                raise LibraryError(f"{path}: {error}") from error
    return skipped_paths
