import pytest

from content.publishing import publish_article, withdraw_article
from content.serializers import ArticleChangesSerializer
from content.tests.factories import ArticleFactory, create_published_article


def list_titles(response):
    return [article["title"] for article in response.data["articles"]]


def test_delivers_a_published_article_in_both_languages(pro_client):
    create_published_article()

    assert list_titles(pro_client.get("/articles")) == ["A calm evening", "Ein ruhiger Abend"]


def test_matches_the_documented_schema(pro_client):
    create_published_article()

    body = pro_client.get("/articles").json()

    assert ArticleChangesSerializer(body).data == body


def test_rounds_the_reading_minutes_up(pro_client):
    create_published_article(body_en="word " * 401)

    assert pro_client.get("/articles").data["articles"][0]["minutes"] == 3


def test_omits_a_draft(pro_client):
    ArticleFactory()

    assert pro_client.get("/articles").data == {"articles": [], "withdrawnIds": [], "version": 0}


def test_omits_unpublished_changes(pro_client):
    article = create_published_article()
    article.title_en = "Work in progress"
    article.save()

    assert "Work in progress" not in list_titles(pro_client.get("/articles"))


def test_delivers_only_changes_after_since(pro_client):
    changed_article = create_published_article()
    create_published_article()
    since = pro_client.get("/articles").data["version"]
    changed_article.title_en = "Revised"
    publish_article(changed_article)

    response = pro_client.get("/articles", {"since": since})

    assert list_titles(response) == ["Revised", "Ein ruhiger Abend"]


def test_delivers_a_withdrawal(pro_client):
    article = create_published_article()
    since = article.version
    withdraw_article(article)

    response = pro_client.get("/articles", {"since": since})

    assert (response.data["articles"], response.data["withdrawnIds"]) == ([], [article.id])


def test_delivers_an_article_that_is_published_again(pro_client):
    article = create_published_article()
    withdraw_article(article)
    since = article.version
    publish_article(article)

    assert len(pro_client.get("/articles", {"since": since}).data["articles"]) == 2


def test_delivers_everything_to_a_cursor_ahead_of_the_catalog(pro_client):
    create_published_article()

    assert len(pro_client.get("/articles", {"since": 10**30}).data["articles"]) == 2


@pytest.mark.parametrize("since", ["-1", "soon", "1.5"])
def test_refuses_an_invalid_since(pro_client, since):
    response = pro_client.get("/articles", {"since": since})

    assert (response.status_code, list(response.data["fieldErrors"])) == (400, ["since"])
