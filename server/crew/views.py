from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import CrewView
from accounts.flags import Flag
from core.serializers import validate_input
from crew.serializers import AvailabilitySerializer, ProfileEditsSerializer, ProfileSerializer, SeaServiceSerializer
from crew.services import get_profile_state, set_availability, submit_profile_change
from sync.idempotency import idempotent


class ProfileView(CrewView):
    required_flag = Flag.PROFILE

    @extend_schema(responses=ProfileSerializer)
    def get(self, request: Request) -> Response:
        """The user's profile."""
        return Response(ProfileSerializer(get_profile_state(self.user)).data)

    @extend_schema(request=ProfileEditsSerializer, responses=ProfileSerializer)
    @idempotent
    def patch(self, request: Request) -> Response:
        """Merge edits into pendingChanges, for review by staff."""
        submit_profile_change(user=self.user, edits=validate_input(ProfileEditsSerializer, request.data))
        return self.get(request)


class AvailabilityView(CrewView):
    required_flag = Flag.PROFILE

    @extend_schema(request=AvailabilitySerializer, responses=ProfileSerializer)
    @idempotent
    def put(self, request: Request) -> Response:
        """Tell the office from which date the user can join. It takes effect without review."""
        set_availability(user=self.user, **validate_input(AvailabilitySerializer, request.data))
        return Response(ProfileSerializer(get_profile_state(self.user)).data)


class SeaServiceListView(CrewView):
    required_flag = Flag.PROFILE

    @extend_schema(responses=SeaServiceSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Contracts, the latest sign-on first."""
        return Response(SeaServiceSerializer(self.user.sea_service.order_by("-sign_on", "id"), many=True).data)
