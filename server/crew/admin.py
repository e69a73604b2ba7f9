from collections.abc import Callable
from typing import Any

from django.contrib import admin
from django.db import transaction
from django.db.models import QuerySet
from django.http import HttpRequest

from accounts.models import User
from accounts.services import lock_user, save_user
from accounts.sessions import end_sessions
from accounts.sign_in import unlock_user
from audit.admin_base import (
    USER_SEARCH_FIELDS,
    AuditedAdmin,
    CrewRecordAdmin,
    Decision,
    NoDeletionMixin,
    ReadOnlyMixin,
    ReasonForm,
    RevisionForm,
)
from crew.models import CrewProfile, ProfileChange, SeaService
from crew.services import accept_profile_change, reject_profile_change


class CrewProfileInline(NoDeletionMixin, admin.StackedInline):
    model = CrewProfile
    # The crew member also writes it, so a page left open must not save an older value.
    readonly_fields = ["available_from"]


# Registered here because the page includes the profile. Deletion is the erase_user command.
@admin.register(User)
class CrewMemberAdmin(NoDeletionMixin, AuditedAdmin):
    actions = ["approve_users", "unlock_users", "end_user_sessions"]
    fields = [
        "email",
        "role",
        "approval_status",
        "is_invited",
        "is_payslip_eligible",
        "is_finance_eligible",
        "external_id",
        "lockout_expires_at",
    ]
    list_display = ["email", "profile__full_name", "profile__rank", "role", "approval_status"]
    list_filter = ["approval_status", "role", "is_invited"]
    list_select_related = ["profile"]
    ordering = ["email"]
    readonly_fields = ["lockout_expires_at"]
    search_fields = ["email", "profile__full_name", "=external_id"]

    def get_inlines(self, request: HttpRequest, obj: User | None) -> list[Any]:
        # Saving a new user creates the profile.
        return [CrewProfileInline] if obj else []

    def save_model(self, request: HttpRequest, obj: User, form: Any, change: bool) -> None:
        save_user(user=obj)

    @admin.action(description="Approve selected crew members", permissions=["change"])
    def approve_users(self, request: HttpRequest, users: QuerySet[User]) -> None:
        self.apply_to_users(request, users, action="approve", service=approve_user)

    @admin.action(description="Unlock sign-in of selected crew members", permissions=["change"])
    def unlock_users(self, request: HttpRequest, users: QuerySet[User]) -> None:
        self.apply_to_users(request, users, action="unlock", service=unlock_user)

    @admin.action(description="End sessions of selected crew members (lost phone)", permissions=["change"])
    def end_user_sessions(self, request: HttpRequest, users: QuerySet[User]) -> None:
        self.apply_to_users(request, users, action="end_sessions", service=end_sessions)

    def apply_to_users(
        self, request: HttpRequest, users: QuerySet[User], *, action: str, service: Callable[..., None]
    ) -> None:
        user_ids = list(users.values_list("pk", flat=True))
        # One transaction per user, so that a large selection does not hold SQLite's write lock.
        for user_id in user_ids:
            with transaction.atomic():
                user = lock_user(user_id)
                service(user=user)
                self.record_action(request, action, user)
        self.message_user(request, f"Crew members updated: {len(user_ids)}.")


def approve_user(*, user: User) -> None:
    user.approval_status = User.ApprovalStatus.APPROVED
    save_user(user=user)


@admin.register(CrewProfile)
class AvailabilityAdmin(NoDeletionMixin, CrewRecordAdmin):
    date_hierarchy = "available_from"
    fields = ["user", "full_name", "rank", "available_from"]
    list_display = ["user", "full_name", "rank", "nationality", "available_from"]
    list_filter = [("available_from", admin.EmptyFieldListFilter), "rank"]
    ordering = ["available_from"]
    readonly_fields = ["user", "full_name", "rank"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False


class RevisionReasonForm(RevisionForm, ReasonForm):
    pass


def is_pending(change: ProfileChange) -> bool:
    return change.status == ProfileChange.Status.PENDING


@admin.register(ProfileChange)
class ProfileChangeAdmin(ReadOnlyMixin, NoDeletionMixin, CrewRecordAdmin):
    change_form_template = "admin/crew/profilechange/review.html"
    decisions = [
        Decision(
            "accept",
            is_pending,
            lambda change, values: accept_profile_change(change_id=change.id, **values),
            RevisionForm,
        ),
        Decision(
            "reject",
            is_pending,
            lambda change, values: reject_profile_change(change_id=change.id, **values),
            RevisionReasonForm,
        ),
    ]
    fields = ["user", "status", "created_at", "decided_at", "reject_reason"]
    list_display = ["user", "user__profile__full_name", "status", "created_at"]
    list_filter = ["status"]
    list_select_related = ["user__profile"]
    ordering = ["-created_at"]

    def get_review_context(self, request: HttpRequest, record: ProfileChange) -> dict[str, Any]:
        requested_values = dict(record.changes)
        next_of_kin = requested_values.pop("next_of_kin", {})
        requested_values |= {f"next_of_kin_{name}": value for name, value in next_of_kin.items()}
        rows = [
            {"label": name.replace("_", " "), "current": getattr(record.user.profile, name, ""), "requested": value}
            for name, value in requested_values.items()
        ]
        return {"rows": rows, "subtitle": record.user.profile.full_name or record.user.email}


@admin.register(SeaService)
class SeaServiceAdmin(CrewRecordAdmin):
    list_display = ["vessel_name", "user", "rank", "sign_on", "sign_off"]
    list_filter = ["vessel_type", "rank"]
    ordering = ["-sign_on"]
    search_fields = [*USER_SEARCH_FIELDS, "vessel_name"]
