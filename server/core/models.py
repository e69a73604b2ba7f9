import uuid

from django.db import models

from core.limits import MAX_NAME_LENGTH


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        abstract = True


class CompanyRecord(BaseModel):
    """A record that the company's system can address by its own id."""

    external_id = models.CharField(max_length=MAX_NAME_LENGTH, unique=True, null=True, blank=True)

    class Meta:
        abstract = True
