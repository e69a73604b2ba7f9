"""Sign-in by e-mailed code."""

import secrets
from datetime import timedelta

from django.conf import settings
from django.core.mail import EmailMessage
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.crypto import salted_hmac

from accounts.models import Session, SignInCode, User, normalize_email
from accounts.sessions import create_session
from core.errors import ApiError, MailUnavailableError, RetryLaterError
from core.mail import send_message

CODE_LIFETIME = timedelta(minutes=10)
LOCKOUT_DURATION = timedelta(minutes=15)
MAX_FAILED_ATTEMPT_COUNT = 5
MAIL_LIMIT_WINDOW = timedelta(days=1)
MAX_MAIL_COUNT_PER_WINDOW = 10
LIMITED_MAIL_INTERVAL = timedelta(hours=1)


class AccountNotAuthorisedError(ApiError):
    status_code = 403
    default_code = "account_not_authorised"
    default_detail = "Account not authorised – contact your crewing office"


class WrongCodeError(ApiError):
    default_code = "wrong_code"
    default_detail = "The code is wrong, used or expired."


class LockedOutError(RetryLaterError):
    default_code = "locked_out"


class TooManyCodesError(RetryLaterError):
    default_code = "too_many_codes"


def issue_sign_in_code(*, email: str) -> None:
    code = f"{secrets.randbelow(1_000_000):06d}"
    with transaction.atomic():
        user = lock_authorised_user(email)
        check_mail_limit(user)
        sign_in_code = SignInCode.objects.create(
            user=user, code_hash=hash_code(user, code), expires_at=timezone.now() + CODE_LIFETIME
        )
    body = render_to_string("accounts/sign_in_code.txt", {"code": code, "company_name": settings.COMPANY_NAME})
    try:
        send_message(EmailMessage(subject="Your Seabag code / Kode Seabag Anda", body=body, to=[user.email]))
    except MailUnavailableError:
        sign_in_code.delete()
        raise


def verify_sign_in_code(*, email: str, code: str) -> Session:
    with transaction.atomic():
        user = lock_authorised_user(email)
        now = timezone.now()
        live_codes = user.sign_in_codes.filter(expires_at__gt=now)
        if live_codes.filter(code_hash=hash_code(user, code)).exists():
            live_codes.update(expires_at=now)
            unlock_user(user=user)
            return create_session(user=user)

        user.failed_attempt_count += 1
        if user.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT:
            user.failed_attempt_count = 0
            user.lockout_expires_at = now + LOCKOUT_DURATION
            live_codes.update(expires_at=now)
        user.save(update_fields=["failed_attempt_count", "lockout_expires_at"])

    # Raised after the commit, so that the failed attempt is counted.
    check_lockout(user)
    raise WrongCodeError


def unlock_user(*, user: User) -> None:
    User.objects.filter(pk=user.pk).update(failed_attempt_count=0, lockout_expires_at=None)


def lock_authorised_user(email: str) -> User:
    """Return the user with the row locked, which serialises concurrent attempts on one account."""
    user = User.objects.select_for_update().filter(email=normalize_email(email)).first()
    if user is None or not user.can_sign_in:
        raise AccountNotAuthorisedError
    check_lockout(user)
    return user


def check_lockout(user: User) -> None:
    now = timezone.now()
    if user.lockout_expires_at and user.lockout_expires_at > now:
        raise LockedOutError(
            f"Sign-in is locked after {MAX_FAILED_ATTEMPT_COUNT} wrong codes.",
            retry_after_seconds=(user.lockout_expires_at - now).total_seconds(),
        )


def check_mail_limit(user: User) -> None:
    now = timezone.now()
    sent_times = list(
        user.sign_in_codes.filter(created_at__gt=now - MAIL_LIMIT_WINDOW).values_list("created_at", flat=True)
    )
    if len(sent_times) < MAX_MAIL_COUNT_PER_WINDOW:
        return
    remaining_seconds = (max(sent_times) + LIMITED_MAIL_INTERVAL - now).total_seconds()
    if remaining_seconds > 0:
        raise TooManyCodesError(
            f"After {MAX_MAIL_COUNT_PER_WINDOW} codes in a day, one code an hour is sent.",
            retry_after_seconds=remaining_seconds,
        )


def hash_code(user: User, code: str) -> str:
    return salted_hmac("accounts.sign_in_code", f"{user.id}:{code}", algorithm="sha256").hexdigest()
