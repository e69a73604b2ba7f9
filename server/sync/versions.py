"""Resource versions, by which a phone learns what to refetch from one call to /me."""

import secrets
import zlib
from collections import defaultdict
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import models, transaction
from django.db.models import Q
from django.db.models.signals import post_save, pre_delete, pre_save
from django.utils import timezone

from accounts.models import User
from sync.models import ResourceVersion
from sync.publisher import publish_change


class Resource(models.TextChoices):
    PROFILE = "profile"
    SEA_SERVICE = "seaService"
    DOCUMENTS = "documents"
    FORMS = "forms"
    ASSIGNMENTS = "assignments"
    HEALTH_RECORDS = "healthRecords"
    NOTICES = "notices"
    VACANCIES = "vacancies"
    PAYSLIPS = "payslips"
    FINANCE = "finance"
    COMPANY = "company"


@transaction.atomic(savepoint=False)
def update_resource_version(*, resource: Resource, user_id: UUID | None, scheduled_at: datetime | None = None) -> None:
    """Change the version for one user, or for everyone if user_id is None; and again at a future scheduled_at."""
    now = timezone.now()
    owner_versions = ResourceVersion.objects.filter(user_id=user_id, resource=resource)  # type: ignore[misc]
    # The new token alone changes the version, so a row that another transaction is deleting is skipped: waiting for it
    # would deadlock writes that reach their records and resources in different orders.
    replaced_versions = owner_versions.exclude(scheduled_at__gt=now).select_for_update(skip_locked=True)
    ResourceVersion.objects.filter(pk__in=replaced_versions).delete()
    ResourceVersion.objects.create(user_id=user_id, resource=resource, token=secrets.randbits(40))
    if scheduled_at and scheduled_at > now:
        ResourceVersion.objects.create(
            user_id=user_id, resource=resource, token=secrets.randbits(40), scheduled_at=scheduled_at
        )
    publish_change(user_id=user_id)


def get_resource_versions(user: User) -> dict[str, str]:
    """Combine the user's and the company's tokens by XOR, so that a change of any of them changes the version."""
    now = timezone.now()
    tokens: dict[str, int] = defaultdict(int)
    rows = ResourceVersion.objects.filter(Q(user=user) | Q(user=None)).values_list("resource", "token", "scheduled_at")
    for resource, token, scheduled_at in rows:
        if scheduled_at is None or scheduled_at <= now:
            tokens[resource] ^= token
    # Approval changes which notices the user sees without changing any notice.
    tokens[Resource.NOTICES] ^= user.is_approved_seafarer
    # COMPANY_NAME is a setting, so no save reports its change.
    tokens[Resource.COMPANY] ^= zlib.crc32(settings.COMPANY_NAME.encode())
    return {resource: f"{tokens[resource]:x}" for resource in Resource.values}


def register_resource(
    model: type[models.Model],
    resources: Sequence[Resource],
    *,
    get_user_id: Callable[[Any], UUID | None] = lambda instance: instance.user_id,
    get_scheduled_at: Callable[[Any], datetime | None] = lambda instance: None,
) -> None:
    """Update the resources' versions on each save and delete of the model. QuerySet.update sends no signal."""

    def update_versions(instance: models.Model, origin: Any = None, **kwargs: Any) -> None:
        # Deleting a user cascades to the versions; a new row would violate the foreign key.
        if isinstance(origin, User) or getattr(origin, "model", None) is User:
            return
        for resource in resources:
            update_resource_version(
                resource=resource, user_id=get_user_id(instance), scheduled_at=get_scheduled_at(instance)
            )

    def update_previous_owner_versions(instance: models.Model, update_fields: Any, **kwargs: Any) -> None:
        if instance._state.adding or update_fields:
            return
        stored_instance = model._default_manager.filter(pk=instance.pk).first()
        if stored_instance and get_user_id(stored_instance) != get_user_id(instance):
            update_versions(stored_instance)

    pre_save.connect(update_previous_owner_versions, sender=model, weak=False)
    post_save.connect(update_versions, sender=model, weak=False)
    pre_delete.connect(update_versions, sender=model, weak=False)
