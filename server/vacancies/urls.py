from django.urls import path

from vacancies import views

urlpatterns = [
    path("vacancies", views.VacancyListView.as_view()),
    path("vacancies/<uuid:id>/apply", views.VacancyApplyView.as_view()),
]
