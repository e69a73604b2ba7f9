from django.db.models import Model

from accounts.models import User
from audit.models import AuditEntry


def record_audit_entry(*, actor: str, action: str, record: Model, user: User | None) -> AuditEntry:
    """Record that `actor` ("staff:NAME" or "key:NAME") did `action` to `record`, which concerns `user`."""
    return AuditEntry.objects.create(
        actor=actor, action=action, record_type=record._meta.label_lower, record_id=str(record.pk), user=user
    )
