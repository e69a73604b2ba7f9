from django.db import models
from rest_framework.utils.encoders import JSONEncoder

from accounts.models import User


class ResourceVersion(models.Model):
    """A random token that changes with a resource. Without a user, it applies to the whole company."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, null=True, related_name="resource_versions")
    resource = models.CharField(max_length=40)
    token = models.BigIntegerField()
    scheduled_at = models.DateTimeField(null=True, db_index=True, help_text="The token has no effect before this.")

    def __str__(self) -> str:
        return f"{self.resource} {self.token:x}"


class IdempotencyRecord(models.Model):
    """The successful response to a write, replayed when the same Idempotency-Key is sent again."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="idempotency_records", db_index=False)
    key = models.UUIDField()
    request_line = models.TextField()
    status_code = models.PositiveSmallIntegerField(default=0)
    body = models.JSONField(null=True, encoder=JSONEncoder)
    created_at = models.DateTimeField(auto_now_add=True, db_index=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "key"], name="idempotency_key_unique_per_user")]

    def __str__(self) -> str:
        return f"{self.key} {self.request_line}"
