"""A write that is not idempotent by itself, so that each repetition leaves a row."""

from django.urls import path
from rest_framework.response import Response

from accounts.access import CrewView
from core.errors import ConflictError
from notices.models import Notice
from sync.idempotency import idempotent


class NoticeWriteView(CrewView):
    @idempotent
    def post(self, request):
        notice = Notice.objects.create(title="Title", body="Body")
        match request.data.get("outcome"):
            case "refusal":
                raise ConflictError
            case "returned_refusal":
                return Response({"code": "conflict"}, status=409)
            case "crash":
                raise RuntimeError("The write failed after its first statement.")
            case "no_content":
                return Response(status=204)
        return Response({"id": notice.id, "publishedAt": notice.published_at}, status=201)


urlpatterns = [path("api/write", NoticeWriteView.as_view()), path("api/other-write", NoticeWriteView.as_view())]
