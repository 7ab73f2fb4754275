from django.urls import path
from django.views.decorators.gzip import gzip_page

from sync.views import SocketTicketView, SyncView

urlpatterns = [
    # Compression lets a full page arrive within the app's timeout on a slow connection.
    path("sync", gzip_page(SyncView.as_view())),
    path("sync/ticket", SocketTicketView.as_view()),
]
