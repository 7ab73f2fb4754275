from django.apps import AppConfig
from django.db.models.signals import post_delete


class CourseConfig(AppConfig):
    name = "course"

    def ready(self) -> None:
        from course.signals import delete_certificate_file

        post_delete.connect(delete_certificate_file, sender="course.CertificateDelivery")
