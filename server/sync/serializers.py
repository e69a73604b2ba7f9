import hashlib
import json
from typing import Any

from rest_framework import serializers

from accounts.models import User
from accounts.serializers import UserSerializer
from sync.versions import get_resource_versions


class CurrentUserSerializer(UserSerializer):
    resource_versions = serializers.SerializerMethodField()
    digest = serializers.CharField(default="", help_text="Changes with any other field. The socket sends it too.")

    def get_resource_versions(self, user: User) -> dict[str, str]:
        return get_resource_versions(user)

    def to_representation(self, instance: User) -> dict[str, Any]:
        data = super().to_representation(instance)
        return {**data, "digest": hashlib.blake2s(json.dumps(data).encode(), digest_size=8).hexdigest()}
