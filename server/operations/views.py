from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_safe

from operations.health import get_health_status


@require_safe
def report_health(request: HttpRequest) -> JsonResponse:
    health_status = get_health_status()
    return JsonResponse(health_status, status=200 if all(health_status.values()) else 503)
