import pytest
from django.core.management import CommandError, call_command
from pytest_django.asserts import assertContains, assertNotContains

from accounts.models import User
from content.models import Article, Quiz
from content.tests.factories import ArticleFactory, create_published_article, create_published_quiz

ARTICLES_URL = "/admin/content/article/"
QUIZZES_URL = "/admin/content/quiz/"

ARTICLE_FORM = {
    "id": "new-article",
    "category": "night-wakings",
    "position": 1,
    "title_en": "Title",
    "summary_en": "Summary",
    "body_en": "Body",
    "title_de": "Titel",
    "summary_de": "Kurzfassung",
    "body_de": "Text",
}


def submit_article(client, path, **fields):
    return client.post(f"{ARTICLES_URL}{path}/", {**ARTICLE_FORM, **fields}, follow=True)


def test_saving_creates_a_draft(editor_client):
    submit_article(editor_client, "add")

    assert Article.objects.get().status == "draft"


def test_the_publish_button_publishes(editor_client):
    submit_article(editor_client, "add", workflow="publish")

    assert Article.objects.get().status == "published"


def test_a_refused_publication_keeps_the_text_as_a_draft(editor_client):
    response = submit_article(editor_client, "add", workflow="publish", body_de="")

    assertContains(response, "Fill in body (German) before publishing.")
    assert Article.objects.values_list("status", "body_en").get() == ("draft", "Body")


def test_the_withdraw_button_withdraws(editor_client):
    article = create_published_article()

    submit_article(editor_client, f"{article.id}/change", workflow="withdraw")

    assert Article.objects.get().status == "withdrawn"


def test_marks_unpublished_changes(editor_client):
    article = create_published_article()

    response = submit_article(editor_client, f"{article.id}/change")

    assertContains(response, "Published, with unpublished changes")


def test_saving_takes_the_item_from_the_loader(editor_client):
    article = create_published_article(is_managed_by_loader=True)

    submit_article(editor_client, f"{article.id}/change")

    assert not Article.objects.get().is_managed_by_loader


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        ("[Call](tel:123)", "must start with https://"),
        ("![Moon](https://example.com/moon.png)", "cannot show images"),
    ],
)
def test_refuses_markdown_that_the_app_cannot_show(editor_client, body, expected_error):
    assertContains(submit_article(editor_client, "add", body_en=body), expected_error)


def test_the_preview_renders_markdown(editor_client):
    response = submit_article(editor_client, "add", workflow="preview", body_en="**Calm**")

    assertContains(response, "<strong>Calm</strong>")


def test_the_preview_escapes_html(editor_client):
    response = submit_article(editor_client, "add", workflow="preview", body_en="<b>Calm</b>")

    assertNotContains(response, "<b>Calm</b>")


def test_the_preview_of_a_quiz_marks_the_correct_option(editor_client):
    quiz = create_published_quiz()

    assertContains(editor_client.get(f"{QUIZZES_URL}{quiz.id}/preview/"), "Story ✓")


def test_the_preview_requires_a_login(client, db):
    article = ArticleFactory()

    assert client.get(f"{ARTICLES_URL}{article.id}/preview/").status_code == 302


def test_a_published_article_cannot_be_deleted(editor_client):
    article = create_published_article()

    response = editor_client.post(f"{ARTICLES_URL}{article.id}/delete/", {"post": "yes"})

    assert response.status_code == 403


def test_publishes_a_quiz_with_the_questions_of_the_same_form(editor_client):
    question = {
        "position": 1,
        "text_en": "Which?",
        "options_en": "A\r\nB",
        "explanation_en": "Because.",
        "text_de": "Welche?",
        "options_de": "A\r\nB",
        "explanation_de": "Darum.",
        "correct_option": 2,
    }
    form = {
        **ARTICLE_FORM,
        "workflow": "publish",
        "questions-TOTAL_FORMS": 5,
        "questions-INITIAL_FORMS": 0,
        **{f"questions-{index}-{key}": question[key] for index in range(5) for key in question},
    }

    editor_client.post(f"{QUIZZES_URL}add/", form, follow=True)

    assert len(Quiz.objects.get().versions.get().list_questions()) == 5


def test_withdrawing_many_quizzes_stops_at_seven(editor_client):
    quiz_ids = [create_published_quiz().id for _ in range(9)]

    editor_client.post(QUIZZES_URL, {"action": "withdraw_items", "_selected_action": quiz_ids})

    assert Quiz.objects.filter(status="published").count() == 7


def test_an_editor_sees_only_articles_and_quizzes(editor_client):
    apps = editor_client.get("/admin/").context["app_list"]

    assert [model["name"] for app in apps for model in app["models"]] == ["Articles", "Quizzes"]


def test_a_parent_cannot_open_the_admin(client, user):
    client.force_login(user)

    assert client.get(ARTICLES_URL).status_code == 302


def test_create_editor_grants_content_permissions_only(db):
    call_command("create_editor", "editor@example.com")

    permissions = User.objects.get().get_all_permissions()

    assert {permission.split(".")[0] for permission in permissions} == {"content"}


def test_create_editor_refuses_an_existing_account(user):
    with pytest.raises(CommandError, match="already exists"):
        call_command("create_editor", user.email)
