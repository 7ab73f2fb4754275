from django.urls import path

from content import views

urlpatterns = [
    path("articles", views.ArticleListView.as_view()),
    path("quizzes", views.QuizListView.as_view()),
]
