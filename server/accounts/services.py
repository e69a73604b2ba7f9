from uuid import UUID

from django.db import transaction

from accounts.models import Session, User
from accounts.sessions import end_sessions


def lock_user(user_id: UUID) -> User:
    """Serialise writes to one user's records. With no_key, others can still insert rows that refer to the user."""
    return User.objects.select_for_update(no_key=True).get(pk=user_id)


@transaction.atomic
def save_user(*, user: User) -> None:
    """Save a staff edit. A suspension, a withdrawn invitation or a change of e-mail ends the user's sessions."""
    stored_user = User.objects.select_for_update(no_key=True).filter(pk=user.pk).first()
    if stored_user:
        # Sign-in may have changed these since user was loaded.
        user.failed_attempt_count = stored_user.failed_attempt_count
        user.lockout_expires_at = stored_user.lockout_expires_at
    user.save()
    if not user.can_sign_in:
        end_sessions(user=user, reason=Session.EndReason.ACCOUNT_SUSPENDED)
    elif stored_user and stored_user.email != user.email:
        end_sessions(user=user, reason=Session.EndReason.EMAIL_CHANGED)
