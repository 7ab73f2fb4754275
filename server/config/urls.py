from django.contrib import admin
from django.urls import include, path

from core.views import HealthView

urlpatterns = [
    path("admin/", admin.site.urls),
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("course.urls")),
    path("", include("billing.urls")),
    path("", include("sync.urls")),
    path("", include("content.urls")),
]
