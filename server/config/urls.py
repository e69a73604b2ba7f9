from django.contrib import admin
from django.urls import include, path

APP_API_AREAS = [
    "accounts",
    "sync",
    "crew",
    "documents",
    "crew_forms",
    "assignments",
    "notices",
    "vacancies",
    "payroll",
    "company",
]

urlpatterns = [
    *[path("api/v1/", include(f"{area}.urls")) for area in APP_API_AREAS],
    path("integration/v1/", include("integration.urls")),
    path("", include("operations.urls")),
    path("admin/", admin.site.urls),
]

handler400 = "core.errors.handle_bad_request"
handler404 = "core.errors.handle_not_found"
handler500 = "core.errors.handle_server_error"
