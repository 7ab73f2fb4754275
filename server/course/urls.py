from django.urls import path

from course import views

urlpatterns = [
    path("course", views.CourseView.as_view()),
    path("course/offer", views.CourseOfferView.as_view()),
    path("course/certificate", views.CertificateView.as_view()),
    path("course/certificate/resend", views.CertificateResendView.as_view()),
    path("quiz-attempts", views.QuizAttemptView.as_view()),
]
