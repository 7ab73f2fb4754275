from django.urls import include, path

from dev.views import TestAccountView

urlpatterns = [
    path("dev/accounts", TestAccountView.as_view()),
    path("", include("config.urls")),
]
