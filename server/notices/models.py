from django.db import models
from django.utils import timezone

from accounts.models import User
from core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from core.models import CompanyRecord
from sync.versions import Resource, register_resource


class Notice(CompanyRecord):
    class Audience(models.TextChoices):
        SEAFARERS = "seafarers", "Approved seafarers"
        EVERYONE = "everyone"

    title = models.CharField(max_length=MAX_NAME_LENGTH)
    body = models.TextField(max_length=MAX_TEXT_LENGTH)
    audience = models.CharField(max_length=20, choices=Audience, default=Audience.SEAFARERS)
    published_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return self.title


class NoticeReceipt(models.Model):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="notice_receipts", db_index=False)
    notice = models.ForeignKey(Notice, on_delete=models.CASCADE, related_name="receipts")
    read_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "notice"], name="notice_receipt_unique_per_user")]

    def __str__(self) -> str:
        return f"Receipt of notice {self.notice_id}"


register_resource(
    Notice, [Resource.NOTICES], get_user_id=lambda notice: None, get_scheduled_at=lambda notice: notice.published_at
)
