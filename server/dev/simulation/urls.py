from django.urls import include, path

from dev.simulation.views import BackupView, RestoreView

urlpatterns = [
    path("simulation/backup", BackupView.as_view()),
    path("simulation/restore", RestoreView.as_view()),
    path("", include("dev.urls")),
]
