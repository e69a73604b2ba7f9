from django.urls import path

from assignments import views

urlpatterns = [
    path("assignments", views.AssignmentListView.as_view()),
    path("health-records", views.HealthRecordListView.as_view()),
]
