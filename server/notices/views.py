from uuid import UUID

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.pagination import Cursor, CursorPagination
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import CrewView
from accounts.flags import Flag
from core.serializers import TimestampField
from notices.serializers import NoticePageSerializer, NoticeSerializer
from notices.services import count_unread_notices, get_visible_notices, mark_notice_read
from sync.idempotency import idempotent


class NoticePagination(CursorPagination):
    ordering = ("-published_at", "id")
    page_size = 20

    def decode_cursor(self, request: Request) -> Cursor | None:
        """DRF passes the cursor's position to the database unchecked."""
        cursor = super().decode_cursor(request)
        if cursor and cursor.position is not None:
            TimestampField().run_validation(cursor.position)
        return cursor


class NoticeListView(CrewView):
    required_flag = Flag.NOTICES

    @extend_schema(parameters=[OpenApiParameter("cursor", str)], responses=NoticePageSerializer)
    def get(self, request: Request) -> Response:
        """Notices, newest first."""
        pagination = NoticePagination()
        page = {
            "results": pagination.paginate_queryset(get_visible_notices(self.user), request),
            "next": pagination.get_next_link(),
            "unread_count": count_unread_notices(self.user),
        }
        return Response(NoticePageSerializer(page, context={"user": self.user}).data)


class NoticeReadView(CrewView):
    required_flag = Flag.NOTICES

    @extend_schema(request=None, responses=NoticeSerializer)
    @idempotent
    def patch(self, request: Request, id: UUID) -> Response:
        """Mark a notice as read."""
        notice = mark_notice_read(user=self.user, notice_id=id)
        return Response(NoticeSerializer(notice, context={"user": self.user}).data)
