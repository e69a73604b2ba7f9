from django.urls import path

from sync import views

urlpatterns = [
    path("me", views.CurrentUserView.as_view()),
    path("ping", views.PingView.as_view()),
]
