from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import CrewView
from company.serializers import CompanySerializer
from company.services import get_company


class CompanyView(CrewView):
    @extend_schema(responses=CompanySerializer)
    def get(self, request: Request) -> Response:
        """The company's crewing and emergency contacts and its complaint procedure."""
        return Response(CompanySerializer(get_company()).data)
