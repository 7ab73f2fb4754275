"""Editorial rules for the articles and quizzes that ship with the server."""

import re
from collections import Counter

import pytest
import yaml

from content.loader import LIBRARY_DIRECTORY, load_library, read_article_file
from content.models import LANGUAGES, Article, Category, Quiz

ARTICLE_PATHS = sorted(LIBRARY_DIRECTORY.glob("*/*.md"))
QUIZ_PATHS = sorted(LIBRARY_DIRECTORY.glob("*/*.yaml"))

LINKED_SLUGS = {
    "bedtime-fading",
    "body-clock",
    "naps-and-daytime",
    "sleep-needs-by-age",
    "when-to-get-help",
    "why-routines-work",
}
SOURCES_HEADING_PATTERN = re.compile(r"^### (?:Sources|Quellen)$", re.MULTILINE)

each_article = pytest.mark.parametrize("path", ARTICLE_PATHS, ids=lambda path: path.name)
each_quiz = pytest.mark.parametrize("path", QUIZ_PATHS, ids=lambda path: path.name)


def read_questions(path):
    return yaml.safe_load(path.read_text(encoding="utf-8"))["questions"]


def test_every_topic_has_three_articles_and_one_quiz(db):
    load_library(LIBRARY_DIRECTORY)

    assert Counter(item.category for item in Article.objects.all()) == dict.fromkeys(Category, 3)
    assert Counter(item.category for item in Quiz.objects.all()) == dict.fromkeys(Category, 1)


def test_holds_the_articles_that_the_app_links_to():
    assert {path.name.split(".")[0] for path in ARTICLE_PATHS} >= LINKED_SLUGS


@each_article
def test_an_article_has_350_to_600_words_before_its_sources(path):
    text, _ = SOURCES_HEADING_PATTERN.split(read_article_file(path)[1])

    words = [word for word in text.split() if re.search(r"\w", word)]

    assert 350 <= len(words) <= 600


@each_article
def test_an_article_has_something_to_try(path):
    assert re.search(r"> \*\*(Try tonight|Für heute Abend)\*\*", read_article_file(path)[1])


@each_quiz
def test_a_quiz_has_five_to_ten_questions(path):
    assert 5 <= len(read_questions(path)) <= 10


@each_quiz
def test_always_choosing_one_position_fails(path):
    questions = read_questions(path)

    position_counts = Counter(question["correct_option"] for question in questions)

    assert max(position_counts.values()) / len(questions) < 0.6


@each_quiz
@pytest.mark.parametrize("language", LANGUAGES)
def test_always_choosing_the_longest_option_fails(path, language):
    def is_longest_correct(question):
        options = question[language]["options"]
        return max(options, key=len) == options[question["correct_option"] - 1]

    questions = read_questions(path)

    assert sum(map(is_longest_correct, questions)) / len(questions) < 0.6
