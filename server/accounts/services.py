from django.db import transaction

from accounts.models import Session, User
from accounts.sessions import end_sessions


@transaction.atomic
def save_user(*, user: User) -> None:
    """Save a staff edit. A suspension, a withdrawn invitation or a change of e-mail ends the user's sessions."""
    stored_email = User.objects.select_for_update().filter(pk=user.pk).values_list("email", flat=True).first()
    user.save()
    if not user.can_sign_in:
        end_sessions(user=user, reason=Session.EndReason.ACCOUNT_SUSPENDED)
    elif stored_email not in (None, user.email):
        end_sessions(user=user, reason=Session.EndReason.EMAIL_CHANGED)
