from django.urls import include, path

from dev.views import TestAccountView, show_mailbox

urlpatterns = [
    path("dev/accounts", TestAccountView.as_view()),
    path("dev/mailbox", show_mailbox),
    path("", include("config.urls")),
]
