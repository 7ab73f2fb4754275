from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.entitlements import get_entitlement
from accounts.models import User
from content.serializers import ArticleChangesSerializer, ArticleQuerySerializer, QuizListSerializer
from content.services import list_article_changes, list_published_quizzes
from core.serializers import ERROR_RESPONSES


class HasPro(BasePermission):
    code = "pro_required"
    message = "The account has no active Pro entitlement."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return get_entitlement(cast(User, request.user)).tier == "pro"


class ArticleListView(APIView):
    permission_classes = [IsAuthenticated, HasPro]

    @extend_schema(
        parameters=[ArticleQuerySerializer],
        responses={200: ArticleChangesSerializer, **ERROR_RESPONSES},
    )
    def get(self, request: Request) -> Response:
        """Return the articles published or withdrawn after `since`, in all languages."""
        query = ArticleQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        return Response(list_article_changes(query.validated_data["since"]))


class QuizListView(APIView):
    permission_classes = [IsAuthenticated, HasPro]

    @extend_schema(responses={200: QuizListSerializer, **ERROR_RESPONSES})
    def get(self, request: Request) -> Response:
        """Return the latest version of every published quiz, in all languages."""
        return Response({"quizzes": list_published_quizzes()})
