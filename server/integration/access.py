"""Authentication of the integration API."""

from typing import Any, cast

from django.db.models import Model
from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication, get_authorization_header
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework.views import APIView

from audit.services import get_crew_member, record_audit_entry
from core.schema import ApiSchema
from integration.keys import find_active_key
from integration.models import IntegrationKey


class KeyAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[IntegrationKey, None] | None:
        scheme, _, secret = get_authorization_header(request).partition(b" ")
        if scheme.lower() != b"bearer":
            return None
        key = find_active_key(secret.strip())
        if key is None:
            raise AuthenticationFailed("The integration key is unknown or revoked.", code="invalid_key")
        return key, None

    def authenticate_header(self, request: Request) -> str:
        return 'Bearer realm="integration"'


class KeyAuthenticationScheme(OpenApiAuthenticationExtension):
    target_class = "integration.access.KeyAuthentication"
    name = "integrationKey"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}


class IntegrationSchema(ApiSchema):
    """Prefixes the names of operations and components, which would otherwise collide with those of the app API."""

    def get_operation_id(self) -> str:
        return f"integration_{super().get_operation_id()}"

    def get_serializer_name(self, serializer: Any, direction: Any) -> str:
        name = super().get_serializer_name(serializer, direction)
        return f"Integration{name}" if serializer.__module__.startswith("integration.") else name

    def get_tags(self) -> list[str]:
        return ["integration"]


class IntegrationView(APIView):
    """The base of every view of the integration API."""

    authentication_classes = [KeyAuthentication]
    schema = IntegrationSchema()

    @property
    def key(self) -> IntegrationKey:
        return cast(IntegrationKey, self.request.user)

    def record_action(self, action: str, *, record: Model) -> None:
        record_audit_entry(actor=f"key:{self.key.name}", action=action, record=record, user=get_crew_member(record))
