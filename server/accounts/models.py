from typing import Any

from django.db import models
from django.db.models.functions import Lower

from core.models import BaseModel, CompanyRecord


def normalize_email(email: str) -> str:
    return email.strip().lower()


class User(CompanyRecord):
    """A seafarer or applicant. Staff are django.contrib.auth users, so crew can never log in to the admin."""

    class Role(models.TextChoices):
        APPLICANT = "applicant"
        SEAFARER = "seafarer"

    class ApprovalStatus(models.TextChoices):
        PENDING = "pending"
        APPROVED = "approved"
        SUSPENDED = "suspended"

    email = models.EmailField(unique=True)
    role = models.CharField(max_length=20, choices=Role, default=Role.APPLICANT)
    approval_status = models.CharField(max_length=20, choices=ApprovalStatus, default=ApprovalStatus.PENDING)
    is_invited = models.BooleanField(default=False, help_text="Lets a pending user sign in.")
    is_payslip_eligible = models.BooleanField(default=False)
    is_finance_eligible = models.BooleanField(default=False)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0, editable=False)
    lockout_expires_at = models.DateTimeField(null=True, editable=False)

    # Read by DRF's IsAuthenticated.
    is_authenticated = True

    class Meta:
        verbose_name = "crew member"
        constraints = [models.CheckConstraint(condition=models.Q(email=Lower("email")), name="user_email_lowercase")]

    def __str__(self) -> str:
        return self.email

    def save(self, *args: Any, **kwargs: Any) -> None:
        self.email = normalize_email(self.email)
        super().save(*args, **kwargs)

    def clean(self) -> None:
        self.email = normalize_email(self.email)

    @property
    def can_sign_in(self) -> bool:
        if self.approval_status == self.ApprovalStatus.PENDING:
            return self.is_invited
        return self.approval_status == self.ApprovalStatus.APPROVED

    @property
    def is_approved_seafarer(self) -> bool:
        return self.role == self.Role.SEAFARER and self.approval_status == self.ApprovalStatus.APPROVED


class SignInCode(BaseModel):
    """One mail with a code. The row outlives the code, because the daily mail limit counts rows."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sign_in_codes")
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Sign-in code {self.id}"


class Session(BaseModel):
    class EndReason(models.TextChoices):
        """The values are the error codes of the 401 response."""

        SIGNED_OUT = "signed_out"
        ACCOUNT_SUSPENDED = "account_suspended"
        EMAIL_CHANGED = "email_changed"
        ENDED_BY_STAFF = "ended_by_staff"

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    expires_at = models.DateTimeField(db_index=True)
    end_reason = models.CharField(max_length=20, choices=EndReason, blank=True)

    def __str__(self) -> str:
        return f"Session {self.id}"
