from django.urls import path

from accounts import apple_views, password_views, views

urlpatterns = [
    path("auth/signup", views.SignUpView.as_view()),
    path("auth/signin", views.SignInView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/signout", views.SignOutView.as_view()),
    path("auth/password/reset", password_views.PasswordResetView.as_view()),
    path("auth/password/confirm", password_views.PasswordConfirmView.as_view()),
    path("auth/password/change", password_views.PasswordChangeView.as_view()),
    path("auth/apple", apple_views.AppleSignInView.as_view()),
    path("auth/apple/callback", apple_views.AppleCallbackView.as_view()),
    path("account", views.AccountView.as_view()),
]
