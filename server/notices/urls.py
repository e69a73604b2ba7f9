from django.urls import path

from notices import views

urlpatterns = [
    path("notices", views.NoticeListView.as_view()),
    path("notices/<uuid:id>/read", views.NoticeReadView.as_view()),
]
