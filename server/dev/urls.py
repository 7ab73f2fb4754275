from django.urls import include, path

from dev.mailbox import show_attachment, show_mailbox
from dev.views import TestAccountView

urlpatterns = [
    path("dev/accounts", TestAccountView.as_view()),
    path("dev/mailbox", show_mailbox),
    path("dev/mailbox/<int:message_index>/<int:attachment_index>", show_attachment),
    path("", include("config.urls")),
]
