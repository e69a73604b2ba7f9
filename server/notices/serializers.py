from typing import Any

from rest_framework import serializers

from core.serializers import CamelCaseSerializer


class NoticeSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    body = serializers.CharField()
    published_at = serializers.DateTimeField()
    read_at = serializers.DateTimeField(allow_null=True)
    is_unread = serializers.SerializerMethodField(help_text="False also for a notice older than the account.")

    def get_is_unread(self, notice: Any) -> bool:
        return notice.read_at is None and bool(notice.published_at >= self.context["user"].created_at)


class NoticePageSerializer(CamelCaseSerializer):
    results = NoticeSerializer(many=True)
    next = serializers.CharField(allow_null=True, help_text="The URL of the next, older page.")
    unread_count = serializers.IntegerField()
