from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.core.mail import EmailMessage
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from accounts.services import lock_user
from core.errors import MailUnavailableError, RetryLaterError
from core.mail import send_message
from payroll.models import Payslip, PayslipMail
from payroll.pdf import format_period, render_payslip_pdf
from payroll.wording import WORDING

MAIL_LIMIT_WINDOW = timedelta(days=1)
# Two years of payslips, which a bank or an embassy can ask for at once.
MAX_MAIL_COUNT_PER_WINDOW = 24
# Also stops a retry that arrives while the first request still waits for the mail server.
REPEAT_MAIL_INTERVAL = timedelta(minutes=1)


def get_published_payslips(user: User) -> QuerySet[Payslip]:
    return user.payslips.filter(published_at__lte=timezone.now())


@transaction.atomic
def reserve_mail(payslip: Payslip, language: str) -> PayslipMail:
    """Count one mail against the limits of the payslip's owner, or raise RetryLaterError."""
    user = lock_user(payslip.user_id)
    now = timezone.now()
    user_mails = PayslipMail.objects.filter(payslip__user=user)
    user_mails.filter(created_at__lte=now - MAIL_LIMIT_WINDOW).delete()
    if user_mails.count() >= MAX_MAIL_COUNT_PER_WINDOW:
        raise RetryLaterError(
            f"At most {MAX_MAIL_COUNT_PER_WINDOW} payslips a day are mailed.",
            retry_after_seconds=(
                user_mails.earliest("created_at").created_at + MAIL_LIMIT_WINDOW - now
            ).total_seconds(),
        )
    if recent_mail := payslip.mails.filter(language=language, created_at__gt=now - REPEAT_MAIL_INTERVAL).first():
        raise RetryLaterError(
            f"payslip_id={payslip.id} was mailed less than {REPEAT_MAIL_INTERVAL.seconds} s ago.",
            retry_after_seconds=(recent_mail.created_at + REPEAT_MAIL_INTERVAL - now).total_seconds(),
        )
    return payslip.mails.create(language=language)


def build_payslip_message(payslip: Payslip, language: str) -> EmailMessage:
    wording = WORDING[language]
    period = format_period(payslip.period, language)
    return EmailMessage(
        subject=f"{wording['title']} {period}",
        body="\n\n".join([wording["mail_body"].format(period=period), wording["contact"], settings.COMPANY_NAME]),
        to=[payslip.user.email],
        attachments=[
            (f"payslip-{payslip.period}.pdf", render_payslip_pdf(payslip=payslip, language=language), "application/pdf")
        ],
    )


def send_payslip_mail(*, user: User, payslip_id: UUID, language: str) -> None:
    """Mail the payslip as a PDF to the user's own address. Call it outside any transaction."""
    payslip = get_published_payslips(user).get(pk=payslip_id)
    mail = reserve_mail(payslip, language)
    try:
        send_message(build_payslip_message(payslip, language))
    except MailUnavailableError:
        mail.delete()
        raise
