from django.contrib import admin
from django.urls import include, path

from accounts.sign_in_limits import limit_admin_login
from core.views import HealthView

urlpatterns = [
    path("admin/login/", limit_admin_login(admin.site.login)),
    path("admin/", admin.site.urls),
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("course.urls")),
    path("", include("billing.urls")),
    path("", include("sync.urls")),
    path("", include("content.urls")),
]
