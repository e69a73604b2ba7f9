from django.urls import path

from crew import views

urlpatterns = [
    path("profile", views.ProfileView.as_view()),
    path("profile/availability", views.AvailabilityView.as_view()),
    path("sea-service", views.SeaServiceListView.as_view()),
]
