import hashlib
import secrets

from django.db.models import QuerySet
from django.utils import timezone

from integration.models import IntegrationKey

SECRET_PREFIX = "seabag_"


def create_key(*, name: str) -> str:
    """Store a new key and return its secret, which cannot be read again. Keys can share a name."""
    secret = SECRET_PREFIX + secrets.token_urlsafe(32)
    key = IntegrationKey(name=name.strip(), secret_hash=hash_secret(secret.encode()))
    key.full_clean()
    key.save()
    return secret


def revoke_keys(*, keys: QuerySet[IntegrationKey]) -> int:
    """Revoke those of the keys that are active, and return their count."""
    return keys.filter(revoked_at=None).update(revoked_at=timezone.now())


def find_active_key(secret: bytes) -> IntegrationKey | None:
    return IntegrationKey.objects.filter(secret_hash=hash_secret(secret), revoked_at=None).first()


def hash_secret(secret: bytes) -> str:
    # A secret has 256 random bits, so it needs neither a salt nor a slow hash.
    return hashlib.sha256(secret).hexdigest()
