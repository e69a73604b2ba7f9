from django.urls import path

from payroll import views

urlpatterns = [
    path("payslips", views.PayslipListView.as_view()),
    path("payslips/<uuid:id>", views.PayslipDetailView.as_view()),
    path("payslips/<uuid:id>/email", views.PayslipMailView.as_view()),
    path("finance", views.FinanceListView.as_view()),
]
