import shutil

import pytest
from django.core.management import CommandError, call_command

from content.loader import LIBRARY_DIRECTORY
from content.models import Article, CatalogVersion, Quiz, QuizVersion
from content.publishing import withdraw_article

pytestmark = pytest.mark.django_db

SLUG = "why-routines-work"


@pytest.fixture
def topic_directory(tmp_path):
    return shutil.copytree(LIBRARY_DIRECTORY / "bedtime-routines", tmp_path / "bedtime-routines")


def load_topic(topic_directory):
    call_command("load_content", directory=topic_directory.parent)


def append_paragraph(topic_directory):
    with (topic_directory / f"{SLUG}.en.md").open("a") as file:
        file.write("\nA new paragraph.\n")


def test_loading_twice_publishes_nothing_new(topic_directory):
    load_topic(topic_directory)
    load_topic(topic_directory)

    assert (CatalogVersion.objects.get().number, QuizVersion.objects.count()) == (3, 1)


def test_publishes_a_changed_file(topic_directory):
    load_topic(topic_directory)
    append_paragraph(topic_directory)

    load_topic(topic_directory)

    assert Article.objects.get(id=SLUG).snapshot[0]["bodyMd"].endswith("A new paragraph.")


def test_keeps_an_edited_article(topic_directory):
    load_topic(topic_directory)
    Article.objects.filter(id=SLUG).update(body_en="Edited", is_managed_by_loader=False)
    append_paragraph(topic_directory)

    load_topic(topic_directory)

    assert Article.objects.get(id=SLUG).body_en == "Edited"


def test_keeps_an_edited_quiz(topic_directory):
    load_topic(topic_directory)
    Quiz.objects.update(title_en="Edited", is_managed_by_loader=False)

    load_topic(topic_directory)

    assert Quiz.objects.get().title_en == "Edited"


def test_keeps_a_withdrawal(topic_directory):
    load_topic(topic_directory)
    withdraw_article(Article.objects.get(id=SLUG))

    load_topic(topic_directory)

    assert Article.objects.get(id=SLUG).status == "withdrawn"


def test_names_a_missing_translation(topic_directory):
    (topic_directory / f"{SLUG}.de.md").unlink()

    with pytest.raises(CommandError, match=rf"{SLUG}\.de\.md"):
        load_topic(topic_directory)


def test_loads_nothing_when_one_file_is_invalid(topic_directory):
    (topic_directory / "broken.yaml").write_text("questions: []")

    with pytest.raises(CommandError, match=r"broken\.yaml: the key 'title' is missing"):
        load_topic(topic_directory)

    assert not Article.objects.exists()
