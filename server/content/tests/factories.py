import factory

from content.models import Article, Category, Question, Quiz
from content.publishing import publish_article, publish_quiz


class ArticleFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Article

    id = factory.Sequence(lambda index: f"article-{index}")
    category = Category.BEDTIME_ROUTINES
    title_en = "A calm evening"
    title_de = "Ein ruhiger Abend"
    summary_en = "Less is more."
    summary_de = "Weniger ist mehr."
    body_en = "Dim the lights."
    body_de = "Dimm das Licht."


class QuizFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Quiz

    id = factory.Sequence(lambda index: f"quiz-{index}")
    category = Category.BEDTIME_ROUTINES
    title_en = "Routines"
    title_de = "Routinen"


class QuestionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Question

    text_en = "What comes last?"
    options_en = "Story\nRace\nCartoon"
    explanation_en = "A story is calm."
    text_de = "Was kommt zuletzt?"
    options_de = "Geschichte\nWettlauf\nTrickfilm"
    explanation_de = "Eine Geschichte beruhigt."
    correct_option = 1


def create_published_article(**fields):
    article = ArticleFactory(**fields)
    publish_article(article)
    return article


def create_published_quiz(question_count=5, **fields):
    """Return a quiz at version 1. Each question has three options, and index 0 is correct."""
    quiz = QuizFactory(**fields)
    QuestionFactory.create_batch(question_count, quiz=quiz)
    publish_quiz(quiz)
    return quiz
