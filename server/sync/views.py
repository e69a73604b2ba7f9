from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.access import CrewView
from sync.serializers import CurrentUserSerializer


class CurrentUserView(CrewView):
    @extend_schema(responses=CurrentUserSerializer)
    def get(self, request: Request) -> Response:
        """The user, the feature flags, and a token per resource that changes when the resource does."""
        return Response(CurrentUserSerializer(self.user).data)


class PingView(APIView):
    permission_classes = []

    @extend_schema(responses={204: None})
    def get(self, request: Request) -> Response:
        """The connectivity probe."""
        return Response(status=status.HTTP_204_NO_CONTENT)
