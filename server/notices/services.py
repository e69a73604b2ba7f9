from uuid import UUID

from django.db import transaction
from django.db.models import F, FilteredRelation, Q, QuerySet
from django.utils import timezone

from accounts.models import User
from notices.models import Notice, NoticeReceipt
from sync.versions import Resource, update_resource_version


def get_visible_notices(user: User) -> QuerySet[Notice]:
    """Return the user's published notices, each annotated with read_at."""
    notices = Notice.objects.filter(published_at__lte=timezone.now())
    if not user.is_approved_seafarer:
        notices = notices.filter(audience=Notice.Audience.EVERYONE)
    return notices.alias(receipt=FilteredRelation("receipts", condition=Q(receipts__user=user))).annotate(
        read_at=F("receipt__read_at")
    )


def count_unread_notices(user: User) -> int:
    """A notice older than the account is not unread."""
    return get_visible_notices(user).filter(Q(read_at=None), published_at__gte=user.created_at).count()


@transaction.atomic
def mark_notice_read(*, user: User, notice_id: UUID) -> Notice:
    notices = get_visible_notices(user)
    _, is_new = NoticeReceipt.objects.get_or_create(user=user, notice=notices.get(pk=notice_id))
    if is_new:
        update_resource_version(resource=Resource.NOTICES, user_id=user.id)
    return notices.get(pk=notice_id)
