from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import Session, User

SESSION_LIFETIME: timedelta = settings.SIMPLE_JWT["ACCESS_TOKEN_LIFETIME"]
SESSION_ID_CLAIM = "sid"


def create_session(*, user: User) -> Session:
    return Session.objects.create(user=user, expires_at=timezone.now() + SESSION_LIFETIME)


def issue_token(*, session: Session) -> str:
    token = AccessToken()
    token[SESSION_ID_CLAIM] = session.id.hex
    return str(token)


def refresh_token(*, session: Session) -> str:
    """Issue a newer token. The older one stays valid, so a lost reply does not end the session."""
    Session.objects.filter(pk=session.pk).update(expires_at=timezone.now() + SESSION_LIFETIME)
    return issue_token(session=session)


def authenticate_token(raw_token: str | bytes) -> Session:
    """Return the token's live session with its user, or raise AuthenticationFailed with a code for the cause."""
    try:
        session_id = AccessToken(raw_token)[SESSION_ID_CLAIM]  # type: ignore[arg-type]
        session = Session.objects.select_related("user").get(pk=session_id)
    except (TokenError, KeyError, Session.DoesNotExist) as error:
        raise AuthenticationFailed("The token is invalid or has expired.", code="session_expired") from error
    if session.end_reason:
        raise AuthenticationFailed(f"The session has end_reason={session.end_reason}.", code=session.end_reason)
    if not session.user.can_sign_in:
        raise AuthenticationFailed("The user may not sign in.", code=Session.EndReason.ACCOUNT_SUSPENDED.value)
    return session


def end_session(*, session: Session, reason: Session.EndReason) -> None:
    session.end_reason = reason
    session.save(update_fields=["end_reason"])


@transaction.atomic
def end_sessions(*, user: User, reason: Session.EndReason = Session.EndReason.ENDED_BY_STAFF) -> None:
    """End every session of the user and void the live sign-in codes, which a lost phone's inbox may hold."""
    for session in user.sessions.filter(end_reason=""):
        end_session(session=session, reason=reason)
    user.sign_in_codes.update(expires_at=timezone.now())
