from django.db.models import Model

from accounts.models import User
from audit.models import AuditEntry


def get_crew_member(record: Model) -> User | None:
    """Return the user whom record concerns, or None for a record of the whole company."""
    return record if isinstance(record, User) else getattr(record, "user", None)


def record_audit_entry(*, actor: str, action: str, record: Model, user: User | None) -> AuditEntry:
    """Record that `actor` ("staff:NAME" or "key:NAME") did `action` to `record`, which concerns `user`."""
    return AuditEntry.objects.create(
        actor=actor, action=action, record_type=record._meta.label_lower, record_id=str(record.pk), user=user
    )
