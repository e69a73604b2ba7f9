from django.urls import path

from crew_forms import views

urlpatterns = [
    path("forms", views.FormListView.as_view()),
    path("forms/<uuid:id>/draft", views.FormDraftView.as_view()),
    path("forms/<uuid:id>/submit", views.FormSubmitView.as_view()),
    path("forms/<uuid:id>/signatures/<slug:key>", views.FormSignatureView.as_view()),
]
