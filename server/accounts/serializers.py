import re
import unicodedata
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.flags import Flag, get_feature_flags
from accounts.models import User
from core.serializers import CamelCaseSerializer


class UserSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    email = serializers.CharField()
    role = serializers.ChoiceField(User.Role.values)
    approval_status = serializers.ChoiceField(User.ApprovalStatus.values)
    feature_flags = serializers.SerializerMethodField()

    @extend_schema_field(serializers.ListField(child=serializers.ChoiceField(Flag.values)))
    def get_feature_flags(self, user: User) -> list[str]:
        return get_feature_flags(user)


class CodeField(serializers.CharField):
    """Six digits, full-width ones too. Spaces and hyphens, which come with a pasted code, are ignored."""

    def to_internal_value(self, data: Any) -> str:
        code = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", super().to_internal_value(data)))
        if not re.fullmatch(r"[0-9]{6}", code):
            raise serializers.ValidationError("Expected 6 digits.", code="invalid")
        return code


class EmailSerializer(CamelCaseSerializer):
    email = serializers.EmailField(max_length=254)


class CredentialsSerializer(EmailSerializer):
    code = CodeField(max_length=20)


class TokenSerializer(CamelCaseSerializer):
    token = serializers.CharField()


class SignInResultSerializer(TokenSerializer):
    user = UserSerializer()
