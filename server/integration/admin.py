from typing import Any

from django import forms
from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.db import transaction
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.template.response import TemplateResponse

from audit.admin_base import AuditedAdmin, NoDeletionMixin, ReadOnlyMixin
from integration.keys import create_key, hash_secret, revoke_keys
from integration.models import IntegrationKey


class KeyForm(forms.ModelForm):
    class Meta:
        model = IntegrationKey
        fields = ["name"]
        help_texts = {"name": "The system that will use the key. A key can read and write all data."}


@admin.register(IntegrationKey)
class IntegrationKeyAdmin(ReadOnlyMixin, NoDeletionMixin, AuditedAdmin):
    actions = ["revoke_selected_keys"]
    fields = ["name", "created_at", "revoked_at"]
    list_display = ["name", "created_at", "revoked_at"]
    list_filter = [("revoked_at", admin.EmptyFieldListFilter)]
    ordering = ["-created_at"]
    search_fields = ["name"]

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        # A key reads pay and health, so creating one would bypass those permissions.
        return bool(getattr(request.user, "is_superuser", False))

    def add_view(self, request: HttpRequest, form_url: str = "", extra_context: Any = None) -> HttpResponse:
        """Shows the secret in the response itself: a message after a redirect would be stored in a cookie."""
        if not self.has_add_permission(request):
            raise PermissionDenied

        @transaction.atomic
        def add_key(values: dict[str, Any]) -> HttpResponse:
            secret = create_key(**values)
            self.record_action(request, "create", IntegrationKey.objects.get(secret_hash=hash_secret(secret.encode())))
            context = {**self.admin_site.each_context(request), "title": "New integration key", "secret": secret}
            return TemplateResponse(request, "admin/integration/integrationkey/secret.html", context)

        form = KeyForm(request.POST if request.method == "POST" else None)
        return self.handle_form(request, form=form, submit=add_key, action_label="Add")

    @admin.action(description="Revoke selected keys", permissions=["decide"])
    def revoke_selected_keys(self, request: HttpRequest, keys: QuerySet[IntegrationKey]) -> None:
        with transaction.atomic():
            for key in keys.filter(revoked_at=None):
                self.record_action(request, "revoke", key)
            revoked_count = revoke_keys(keys=keys)
        self.message_user(request, f"Keys revoked: {revoked_count}.")
