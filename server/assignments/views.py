from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import CrewView
from accounts.flags import Flag
from assignments.queries import list_assignments
from assignments.serializers import AssignmentSerializer, HealthRecordSerializer

# Building the nested fields costs more CPU than serialising with them, and to_representation keeps no state.
ASSIGNMENT_LIST_SERIALIZER = AssignmentSerializer(many=True)


class AssignmentListView(CrewView):
    required_flag = Flag.JOINING

    @extend_schema(responses=AssignmentSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The user's assignments of every status, by planned joining date."""
        return Response(ASSIGNMENT_LIST_SERIALIZER.to_representation(list_assignments(user=self.user)))


class HealthRecordListView(CrewView):
    required_flag = Flag.HEALTH

    @extend_schema(responses=HealthRecordSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Medical exams, vaccinations and fitness results, newest first."""
        records = self.user.health_records.order_by("-date", "-created_at")
        return Response(HealthRecordSerializer(records, many=True).data)
