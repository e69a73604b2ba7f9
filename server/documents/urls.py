from django.urls import path

from documents import upload_views, views

urlpatterns = [
    path("documents", views.DocumentListView.as_view()),
    path("documents/<uuid:id>", views.DocumentDetailView.as_view()),
    path("documents/<uuid:id>/archive", views.DocumentArchiveView.as_view()),
    path("documents/<uuid:id>/confirm", views.DocumentConfirmView.as_view()),
    path("documents/<uuid:id>/files/<int:index>", views.DocumentFileView.as_view()),
    path("uploads", upload_views.UploadListView.as_view()),
    path("uploads/<uuid:id>", upload_views.UploadDetailView.as_view()),
]
