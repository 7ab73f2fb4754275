from typing import Any

from rest_framework import serializers

from content.models import LANGUAGES


class ArticleQuerySerializer(serializers.Serializer[Any]):
    since = serializers.IntegerField(
        min_value=0, default=0, help_text="The `version` of the previous response."
    )


class ContentItemSerializer(serializers.Serializer[Any]):
    id = serializers.CharField(help_text="The slug, which all languages of an item share.")
    language = serializers.ChoiceField(LANGUAGES)
    category = serializers.CharField()
    title = serializers.CharField()
    version = serializers.IntegerField()


class ArticleSerializer(ContentItemSerializer):
    position = serializers.IntegerField()
    summary = serializers.CharField()
    minutes = serializers.IntegerField()
    bodyMd = serializers.CharField()


class ArticleChangesSerializer(serializers.Serializer[Any]):
    articles = ArticleSerializer(many=True)
    withdrawnIds = serializers.ListField(child=serializers.CharField())
    version = serializers.IntegerField()


class QuestionSerializer(serializers.Serializer[Any]):
    text = serializers.CharField()
    options = serializers.ListField(child=serializers.CharField())
    correctIndex = serializers.IntegerField()
    explanation = serializers.CharField()


class QuizSerializer(ContentItemSerializer):
    questions = QuestionSerializer(many=True)


class QuizListSerializer(serializers.Serializer[Any]):
    quizzes = QuizSerializer(many=True)
